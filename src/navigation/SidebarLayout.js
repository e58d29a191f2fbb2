import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import StatusBarBackground from '../components/StatusBarBackground';
import { useLayout } from '../hooks/useLayout';
import { SidebarRouteKeyContext } from '../hooks/useScreenPlacement';
import { TABS_ROUTE_NAME } from './routeRegistry';
import Sidebar from './Sidebar';
import { useMemberRoutes } from './useMemberRoutes';

/**
 * Places the sidebar beside the whole stack. `children` keeps its position in the
 * tree at every width, so a rotation remounts no screen.
 */
export default function SidebarLayout({ state, navigation, children }) {
  const insets = useSafeAreaInsets();
  const { isWide } = useLayout();
  const { tabRoutes, menuRoutes } = useMemberRoutes();

  const [tabsRoute, firstPushedRoute] = state.routes;
  const activeMenuRoute = menuRoutes.find(
    route => route.name === firstPushedRoute?.name,
  );
  const activeTabName =
    getFocusedRouteNameFromRoute(tabsRoute) ?? tabRoutes[0].name;

  function openTab(name) {
    navigation.popTo(TABS_ROUTE_NAME, { screen: name });
  }

  function openMenuRoute(name) {
    const menuRoute =
      name === firstPushedRoute?.name ? firstPushedRoute : { name };
    navigation.reset({ index: 1, routes: [tabsRoute, menuRoute] });
  }

  const leftInset = isWide ? 0 : insets.left;
  return (
    <View style={styles.row}>
      {isWide && (
        <Sidebar
          activeName={activeMenuRoute?.name ?? activeTabName}
          onSelectTab={openTab}
          onSelectMenuRoute={openMenuRoute}
        />
      )}
      <View
        style={[
          styles.stack,
          { marginLeft: leftInset, marginRight: insets.right },
        ]}
      >
        <SidebarRouteKeyContext
          value={isWide && activeMenuRoute ? firstPushedRoute.key : null}
        >
          {children}
        </SidebarRouteKeyContext>
      </View>
      {isWide && <StatusBarBackground />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  stack: { flex: 1, overflow: 'hidden' },
});
