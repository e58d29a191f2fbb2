import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import ConfirmProvider from '../components/ConfirmProvider';
import Splash from '../components/Splash';
import { useColors } from '../theme';
import { renderScreens } from './renderScreens';
import {
  COMPANY_SETUP_ROUTES,
  SIGN_IN_ROUTES,
  TABS_ROUTE_NAME,
} from './routeRegistry';
import SidebarLayout from './SidebarLayout';
import Tabs from './Tabs';
import { useMemberRoutes } from './useMemberRoutes';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = { headerShown: false };

function renderSidebarLayout(layoutProps) {
  return <SidebarLayout {...layoutProps} />;
}

/** Unmounts when the session changes, which also closes an open confirmation. */
function SessionContainer(containerProps) {
  const colors = useColors();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [colors],
  );
  return (
    <ConfirmProvider>
      <NavigationContainer theme={theme} {...containerProps} />
    </ConfirmProvider>
  );
}

function AuthNavigator({ routes }) {
  return (
    <SessionContainer>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {renderScreens(Stack, routes)}
      </Stack.Navigator>
    </SessionContainer>
  );
}

function MemberNavigator() {
  const navigationRef = useNavigationContainerRef();
  const { tabRoutes, stackRoutes } = useMemberRoutes();

  // Actions do not reach a child navigator, so navigate('Products') from a pushed
  // screen arrives here.
  function forwardActionToTabs({ type, payload }) {
    if (tabRoutes.some(route => route.name === payload?.name)) {
      navigationRef.dispatch(
        StackActions.popTo(TABS_ROUTE_NAME, {
          screen: payload.name,
          params: payload.params,
        }),
      );
    } else {
      console.warn(
        `Unhandled navigation action: type=${type} name=${payload?.name}`,
      );
    }
  }

  return (
    <SessionContainer
      ref={navigationRef}
      onUnhandledAction={forwardActionToTabs}
    >
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        layout={renderSidebarLayout}
      >
        <Stack.Screen name={TABS_ROUTE_NAME} component={Tabs} />
        {renderScreens(Stack, stackRoutes)}
      </Stack.Navigator>
    </SessionContainer>
  );
}

export default function RootNavigator() {
  const status = useSelector(state => state.session.status);
  const memberId = useSelector(state => state.session.memberId);

  if (status === 'restoring') {
    return <Splash />;
  }
  if (status === 'signedOut') {
    return <AuthNavigator key={status} routes={SIGN_IN_ROUTES} />;
  }
  if (!memberId) {
    return <AuthNavigator key={status} routes={COMPANY_SETUP_ROUTES} />;
  }
  // The key discards the screens of the previous company after a switch.
  return <MemberNavigator key={memberId} />;
}
