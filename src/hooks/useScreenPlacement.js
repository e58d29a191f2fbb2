import { createContext, useContext } from 'react';

/** Provided around tab screens: `{ menuRoutes, openMenu }`. */
export const TabContext = createContext(null);

/** Provided by SplitView: true inside its detail pane. */
export const DetailPaneContext = createContext(false);

export function useScreenPlacement() {
  const tab = useContext(TabContext);
  const isDetailPane = useContext(DetailPaneContext);
  return {
    isTab: tab !== null,
    isDetailPane,
    menuRoutes: tab?.menuRoutes,
    openMenu: tab?.openMenu,
  };
}
