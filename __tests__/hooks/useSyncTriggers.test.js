import NetInfo from '@react-native-community/netinfo';
import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';

import { useSyncTriggers } from '../../src/hooks/useSyncTriggers';
import { signOut } from '../../src/store/sessionThunks';
import { buildErrorResponse } from '../support/fakeServer';
import { setUpStore } from '../support/testStore';

const TOPIC = 'company:company-1';
let sockets;

// The transport of the real phoenix client. It answers every frame with "ok".
class FakeWebSocket {
  readyState = 0;

  constructor(url, protocols) {
    Object.assign(this, { url, protocols });
    sockets.push(this);
  }

  open() {
    this.readyState = 1;
    this.onopen();
  }

  send(frame) {
    const [joinRef, ref, topic] = JSON.parse(frame);
    setTimeout(() =>
      this.receive([
        joinRef,
        ref,
        topic,
        'phx_reply',
        { status: 'ok', response: {} },
      ]),
    );
  }

  receive(frame) {
    this.onmessage({ data: JSON.stringify(frame) });
  }

  close(code) {
    this.readyState = 3;
    this.onclose({ code });
  }
}

jest.useFakeTimers();

beforeEach(() => {
  sockets = [];
  global.WebSocket = FakeWebSocket;
  AppState.currentState = 'active';
});

function renderTriggers() {
  const { store, server } = setUpStore();
  renderHook(() => useSyncTriggers('https://localhost'), {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  async function countSyncs(trigger, durationMs = 5) {
    server.requests = [];
    await act(async () => trigger());
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
    return server.requests.length;
  }
  return {
    store,
    server,
    countSyncs,
    joinChannel: () => countSyncs(() => sockets[0].open()),
  };
}

test('offers the token as a subprotocol and keeps it out of the URL', () => {
  renderTriggers();

  expect(sockets).toMatchObject([
    {
      url: 'wss://localhost/socket/websocket?vsn=2.0.0',
      protocols: ['phoenix', 'base64url.bearer.phx.dG9rZW4tbWVtYmVyLTE'],
    },
  ]);
});

test('syncs on channel join', async () => {
  expect(await renderTriggers().joinChannel()).toBe(1);
});

test.each([
  ['a new cursor', '2', 1],
  ["the cache's cursor", '1', 0],
])('record_changed with %s', async (name, cursor, expectedCount) => {
  const { countSyncs, joinChannel } = renderTriggers();
  await joinChannel();

  expect(
    await countSyncs(() =>
      sockets[0].receive([null, null, TOPIC, 'record_changed', { cursor }]),
    ),
  ).toBe(expectedCount);
});

test('signs out a deactivated member when the server closes the socket', async () => {
  const { store, server, countSyncs, joinChannel } = renderTriggers();
  await joinChannel();
  server.respond('GET /sync', buildErrorResponse(401));

  await countSyncs(() => sockets[0].close(1008));

  expect(store.getState().session.status).toBe('signedOut');
});

test('does not reconnect after sign-out', async () => {
  const { store, countSyncs, joinChannel } = renderTriggers();
  await joinChannel();

  await countSyncs(() => store.dispatch(signOut()), 60000);

  expect(sockets).toMatchObject([{ readyState: 3 }]);
});

test('syncs on return to the foreground', async () => {
  const { countSyncs } = renderTriggers();
  const [, notifyAppState] = AppState.addEventListener.mock.lastCall;

  expect(await countSyncs(() => notifyAppState('active'))).toBe(1);
});

test.each([
  ['active', 2],
  ['background', 0],
])(
  'while %s, syncs %i times in two minutes',
  async (appState, expectedCount) => {
    AppState.currentState = appState;

    expect(await renderTriggers().countSyncs(() => {}, 120000)).toBe(
      expectedCount,
    );
  },
);

test('syncs when the connection returns', async () => {
  const { countSyncs } = renderTriggers();
  const [notifyConnection] = NetInfo.addEventListener.mock.lastCall;
  notifyConnection({ isConnected: false });

  expect(await countSyncs(() => notifyConnection({ isConnected: true }))).toBe(
    1,
  );
});

test("probes the server's /health for reachability", () => {
  renderTriggers();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe(
    'https://localhost/health',
  );
});
