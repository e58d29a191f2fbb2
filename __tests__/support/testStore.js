import { connectivityChanged } from '../../src/store/connectionSlice';
import { createStore } from '../../src/store/createStore';
import { sessionStarted, syncReceived } from '../../src/store/events';
import { signedOutSessionRestored } from '../../src/store/sessionSlice';
import { signOut } from '../../src/store/sessionThunks';
import { createFakeServer } from './fakeServer';
import { createMemoryStorage } from './memoryStorage';

const openStores = [];

// Sign-out stops the retry timer and the timers of RTK Query.
afterEach(() =>
  Promise.all(openStores.splice(0).map(store => store.dispatch(signOut()))),
);

/** Creates a store as at launch, before restoreSession(). */
export function createTestStore({
  server,
  storage = createMemoryStorage(),
  getLanguage = () => 'en',
}) {
  const store = createStore({
    apiUrl: 'http://localhost:8000',
    storage,
    getLanguage,
    httpAdapter: server.httpAdapter,
  });
  openStores.push(store);
  return store;
}

function buildSessionStart(member, sessionFields, writes) {
  const session = {
    token: `token-${member.id}`,
    email: member.email,
    members: [member],
    memberId: member.id,
    ...sessionFields,
  };
  const queuedWrites = writes.map((write, index) => ({
    clientId: `client-${index + 1}`,
    memberId: member.id,
    sequence: index,
    createdAt: '2026-03-02T02:41:00.000Z',
    status: 'pending',
    ...write,
  }));
  return sessionStarted({ session, queue: { writes: queuedWrites } });
}

/**
 * Creates a signed-in store whose cache holds the server's records, without a request.
 *
 * @param {object} [options]
 * @param {string} [options.role] Ignored if `server` is given, as is `records`.
 * @param {object} [options.records] See createFakeServer.
 * @param {object[]} [options.writes] Queued writes; each needs a type and a payload.
 * @param {boolean} [options.isOnline] false also makes the server unreachable.
 * @param {boolean} [options.isSynced] false leaves the cache empty, as on first load.
 * @param {object | null} [options.session] Session fields, or null for signed out.
 */
export function setUpStore({
  role,
  records,
  server = createFakeServer({ role, records }),
  storage = createMemoryStorage(),
  writes = [],
  isOnline = true,
  isSynced = true,
  session: sessionFields,
  getLanguage,
} = {}) {
  const store = createTestStore({ server, storage, getLanguage });
  store.dispatch(signedOutSessionRestored());
  if (sessionFields !== null) {
    store.dispatch(buildSessionStart(server.member, sessionFields, writes));
  }
  if (isSynced && store.getState().session.memberId) {
    store.dispatch(
      syncReceived({
        response: server.buildSyncResponse(),
        committedClientIds: [],
        receivedAt: new Date().toISOString(),
      }),
    );
  }
  server.isReachable = isOnline;
  store.dispatch(connectivityChanged(isOnline));
  return { store, server, storage };
}
