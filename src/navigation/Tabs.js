import {
  createNavigatorFactory,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { Activity, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../hooks/useLayout';
import { TabContext } from '../hooks/useScreenPlacement';
import HeaderMenu from './HeaderMenu';
import { renderScreens } from './renderScreens';
import TabBar from './TabBar';
import { useMemberRoutes } from './useMemberRoutes';

/**
 * Mounts on first focus. While hidden, Activity keeps the tab's state and removes its
 * effects, store subscriptions included, so a sync does not re-render it.
 */
function TabScene({ isFocused, children }) {
  const [isMounted, setIsMounted] = useState(isFocused);
  if (isFocused && !isMounted) {
    setIsMounted(true);
  }
  if (!isMounted) {
    return null;
  }
  return (
    <Activity mode={isFocused ? 'visible' : 'hidden'}>
      <View style={StyleSheet.absoluteFill}>{children}</View>
    </Activity>
  );
}

function TabNavigator({ children }) {
  const { state, descriptors, navigation, NavigationContent } =
    useNavigationBuilder(TabRouter, { children, backBehavior: 'firstRoute' });
  const { isWide } = useLayout();
  const focusedRoute = state.routes[state.index];

  return (
    <NavigationContent>
      <View style={styles.scenes}>
        {state.routes.map(route => (
          <TabScene key={route.key} isFocused={route === focusedRoute}>
            {descriptors[route.key].render()}
          </TabScene>
        ))}
      </View>
      {!isWide && (
        <TabBar
          activeName={focusedRoute.name}
          onSelect={name => navigation.navigate(name)}
        />
      )}
    </NavigationContent>
  );
}

const Tab = createNavigatorFactory(TabNavigator)();

export default function Tabs({ navigation }) {
  const { menuRoutes, tabRoutes } = useMemberRoutes();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const tabContext = useMemo(
    () => ({ menuRoutes, openMenu: () => setIsMenuVisible(true) }),
    [menuRoutes],
  );

  function openMenuRoute(name) {
    setIsMenuVisible(false);
    navigation.navigate(name);
  }

  return (
    <TabContext value={tabContext}>
      <Tab.Navigator>{renderScreens(Tab, tabRoutes)}</Tab.Navigator>
      {isMenuVisible && (
        <HeaderMenu
          onSelect={openMenuRoute}
          onClose={() => setIsMenuVisible(false)}
        />
      )}
    </TabContext>
  );
}

const styles = StyleSheet.create({
  scenes: { flex: 1 },
});
