import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useDispatch } from 'react-redux';

import ErrorBoundary from './src/components/ErrorBoundary';
import ToastProvider from './src/components/ToastProvider';
import { AdaptersContext } from './src/hooks/useAdapters';
import { useDownloadCleanup } from './src/hooks/useDownloadCleanup';
import { useLanguagePreference } from './src/hooks/useLanguagePreference';
import { useQueueNotices } from './src/hooks/useQueueNotices';
import { useSyncTriggers } from './src/hooks/useSyncTriggers';
import { i18n } from './src/i18n';
import RootNavigator from './src/navigation/RootNavigator';
import { createStore } from './src/store/createStore';
import { restoreSession } from './src/store/sessionThunks';
import { useColors } from './src/theme';

let appStore;

// Android mounts App again when it recreates the activity. A second store would
// share the storage of the first, whose retry timer still sends the queue.
function getStore(apiUrl) {
  appStore ??= createStore({
    apiUrl,
    storage: createAsyncStorage('panebook'),
    getLanguage: () => i18n.language,
  });
  return appStore;
}

function StoreEffects({ apiUrl }) {
  const dispatch = useDispatch();
  useLanguagePreference();
  useSyncTriggers(apiUrl);
  useQueueNotices();
  useDownloadCleanup();
  useEffect(() => {
    dispatch(restoreSession());
  }, [dispatch]);
  return null;
}

export default function App({ adapters, apiUrl }) {
  const colors = useColors();
  const store = getStore(apiUrl);

  return (
    <GestureHandlerRootView
      style={[styles.root, { backgroundColor: colors.page }]}
    >
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <Provider store={store}>
            <AdaptersContext value={adapters}>
              <StoreEffects apiUrl={apiUrl} />
              <ToastProvider>
                <ErrorBoundary>
                  <RootNavigator />
                </ErrorBoundary>
              </ToastProvider>
            </AdaptersContext>
          </Provider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
