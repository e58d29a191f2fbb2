import { createContext, useContext } from 'react';

/** Provided around tab screens: `{ menuRoutes, openMenu }`. */
export const TabContext = createContext(null);

/** Provided by SplitView: true inside its detail pane. */
export const DetailPaneContext = createContext(false);

/** Provided by SidebarLayout: the key of the stack route that the sidebar has opened. */
export const SidebarRouteKeyContext = createContext(null);

export function useScreenPlacement() {
  const tab = useContext(TabContext);
  const isDetailPane = useContext(DetailPaneContext);
  const sidebarRouteKey = useContext(SidebarRouteKeyContext);
  return {
    isTab: tab !== null,
    isDetailPane,
    sidebarRouteKey,
    menuRoutes: tab?.menuRoutes,
    openMenu: tab?.openMenu,
  };
}
