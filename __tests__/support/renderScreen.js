import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import ConfirmProvider from '../../src/components/ConfirmProvider';
import ToastProvider from '../../src/components/ToastProvider';
import { AdaptersContext } from '../../src/hooks/useAdapters';
import { i18n } from '../../src/i18n';
import { createTestAdapters } from './testAdapters';
import { setUpStore } from './testStore';

const Stack = createNativeStackNavigator();

// Destinations render nothing, so a test loads only the screen that it covers.
const DESTINATION_ROUTE_NAMES =
  `Previous Home ToDo Products Sales Purchases Stock Finance
  SignIn SignInCode CompanySetup ProductDetail ProductForm OrderDetail OrderForm
  Fulfillment OrderReturn Scan Transfer StockCount Breakage Conversion Revaluation
  StockCountScan StockCountReview
  Contacts ContactDetail ContactForm Statement FinanceEntryForm Reports Report Queue
  Team Member Warehouses Settings Import Labels CodeScan`.split(/\s+/);

function EmptyScreen() {
  return null;
}

/**
 * Renders `element` as the route `routeName`, above a route named 'Previous',
 * with the real store and a fake server. `destinations` maps further route names
 * to their real screens. Other options go to setUpStore.
 *
 * @returns The render result, and {store, server, storage, adapters, navigation, getCurrentRoute}.
 */
export function renderScreen(
  element,
  {
    params,
    routeName = 'Subject',
    destinations = {},
    language = 'en',
    adapters = createTestAdapters(),
    ...storeOptions
  } = {},
) {
  i18n.changeLanguage(language);
  const context = setUpStore({
    ...storeOptions,
    getLanguage: () => i18n.language,
  });
  const navigation = createNavigationContainerRef();
  const initialState = {
    routes: [{ name: 'Previous' }, { name: routeName, params }],
  };

  const result = render(
    <Provider store={context.store}>
      <AdaptersContext.Provider value={adapters}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <ToastProvider>
              <ConfirmProvider>
                <NavigationContainer
                  ref={navigation}
                  initialState={initialState}
                >
                  <Stack.Navigator screenOptions={{ headerShown: false }}>
                    <Stack.Screen name={routeName}>
                      {screenProps => (
                        <element.type {...screenProps} {...element.props} />
                      )}
                    </Stack.Screen>
                    {DESTINATION_ROUTE_NAMES.filter(
                      name => name !== routeName,
                    ).map(name => (
                      <Stack.Screen
                        key={name}
                        name={name}
                        component={destinations[name] ?? EmptyScreen}
                      />
                    ))}
                  </Stack.Navigator>
                </NavigationContainer>
              </ConfirmProvider>
            </ToastProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </AdaptersContext.Provider>
    </Provider>,
  );

  function getCurrentRoute() {
    const route = navigation.getCurrentRoute();
    return { name: route.name, params: route.params };
  }

  return { ...result, ...context, adapters, navigation, getCurrentRoute };
}
