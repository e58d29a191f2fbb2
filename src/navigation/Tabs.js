import {
  createNavigatorFactory,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../hooks/useLayout';
import { TabContext } from '../hooks/useScreenPlacement';
import HeaderMenu from './HeaderMenu';
import { renderScreens } from './renderScreens';
import TabBar from './TabBar';
import TabScene from './TabScene';
import { useMemberRoutes } from './useMemberRoutes';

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
