import { combineReducers, configureStore } from '@reduxjs/toolkit';

import { createApiClient } from '../api/apiClient';
import { cacheReducer } from './cacheSlice';
import { connectionReducer } from './connectionSlice';
import { draftsReducer } from './draftsSlice';
import { preferencesReducer } from './preferencesSlice';
import { queueReducer } from './queueSlice';
import { serverApi } from './serverApi';
import { selectSessionMember, sessionReducer } from './sessionSlice';
import { refreshMemberships, signOut } from './sessionThunks';
import { createCacheStorage } from './storage/cacheStorage';
import { createQueueStorage } from './storage/queueStorage';
import { createSettingsStorage } from './storage/settingsStorage';
import { createSyncScheduler } from './syncScheduler';
import { runSyncCycle } from './syncThunks';

const rootReducer = combineReducers({
  session: sessionReducer,
  preferences: preferencesReducer,
  drafts: draftsReducer,
  connection: connectionReducer,
  queue: queueReducer,
  cache: cacheReducer,
  [serverApi.reducerPath]: serverApi.reducer,
});

function createSettingsMiddleware(settingsStorage) {
  return store => next => action => {
    const previousState = store.getState();
    const result = next(action);
    settingsStorage.saveChangedSlices(store.getState(), previousState);
    return result;
  };
}

/**
 * Creates a store with its own API client, storage and sync loop. It uses no
 * native module, so it also runs in Node. Dispatch restoreSession() to start.
 *
 * @param {object} options
 * @param {string} options.apiUrl
 * @param {import('@react-native-async-storage/async-storage').AsyncStorage} options.storage
 * @param {() => string} [options.getLanguage] The Accept-Language of requests.
 * @param {import('axios').AxiosAdapter} [options.httpAdapter]
 */
export function createStore({ apiUrl, storage, getLanguage, httpAdapter }) {
  function getSession() {
    const state = store.getState();
    return {
      token: state.session.token,
      generation: state.session.generation,
      companyId: selectSessionMember(state)?.companyId,
      language: getLanguage?.(),
    };
  }

  const services = {
    getSession,
    apiClient: createApiClient({
      apiUrl,
      httpAdapter,
      getSession,
      onUnauthorized: error => store.dispatch(signOut(error)),
    }),
    cacheStorage: createCacheStorage(storage),
    queueStorage: createQueueStorage(storage),
    settingsStorage: createSettingsStorage(storage),
    syncScheduler: createSyncScheduler(signal =>
      store.dispatch(runSyncCycle(signal)),
    ),
    // A failure is harmless: the next sync calls it again.
    onMembershipMissing: () =>
      store.dispatch(refreshMemberships()).catch(() => {}),
    // By clientId: the callbacks of the forms that wait for a write's result.
    resultListeners: new Map(),
  };

  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks traverse the whole cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(
        serverApi.middleware,
        createSettingsMiddleware(services.settingsStorage),
      ),
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
  return store;
}
