import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { usePagedHistory } from '../../src/hooks/usePagedHistory';
import { requestSync } from '../../src/store/syncThunks';
import { buildOrder } from '../support/factories';
import { buildErrorResponse, createFakeServer } from '../support/fakeServer';
import { buildHistoryRecords } from '../support/historyRecords';
import { setUpStore } from '../support/testStore';

const ORDERS = buildHistoryRecords(buildOrder, 504, {
  status: 'completed',
  outstandingAmount: '0.00',
  lines: [],
});
// The cache holds the open order '1' and the closed orders '4' to '503'.
const CACHED_ORDERS = [
  { ...ORDERS[0], status: 'confirmed' },
  ...ORDERS.slice(3, 503),
].reverse();

jest.useFakeTimers();

function buildPage(results, next = null) {
  return { data: { results, next } };
}

function renderHistory({
  responses = [],
  orders = CACHED_ORDERS,
  cachedRecords = orders,
  isOnline,
}) {
  const server = createFakeServer({ records: { orders } });
  server.respond('GET /orders', () => responses.shift());
  const { store } = setUpStore({ server, isOnline });
  const { result } = renderHook(
    () =>
      usePagedHistory({
        resource: 'orders',
        filters: { kind: 'sale' },
        cachedRecords,
      }),
    {
      wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
    },
  );
  async function runAndSettle(action) {
    await act(async () => action());
    await act(() => jest.advanceTimersByTimeAsync(100));
  }
  return {
    result,
    server,
    loadMore: () => runAndSettle(result.current.loadMore),
    sync: () => runAndSettle(() => store.dispatch(requestSync())),
    listLastIds: count =>
      result.current.records.slice(-count).map(({ id }) => id),
    listParams: () =>
      server.requests
        .filter(({ url }) => url === '/orders')
        .map(({ params }) => params),
  };
}

test('pages from the oldest of the latest 500, not from an old open order', async () => {
  const history = renderHistory({
    responses: [buildPage([ORDERS[3], ORDERS[2], ORDERS[1], ORDERS[0]])],
  });

  await history.loadMore();

  expect(history.listParams()).toEqual([
    { kind: 'sale', before: '2026-01-01T00:04:00.001Z' },
  ]);
  expect(history.listLastIds(5)).toEqual(['5', '4', '3', '2', '1']);
});

test('an old record from a delta sync does not move the start of paging', async () => {
  const history = renderHistory({});
  history.server.saveRecords({ orders: [ORDERS[1]] });
  await history.sync();

  await history.loadMore();

  expect(history.listParams()[0].before).toBe('2026-01-01T00:04:00.001Z');
});

test('continues past a page that holds only cached records', async () => {
  const history = renderHistory({
    responses: [
      buildPage([ORDERS[3]], 'http://localhost:8000/orders?cursor=abc'),
      buildPage([ORDERS[2]]),
    ],
  });

  await history.loadMore();

  await waitFor(() => expect(history.listLastIds(2)).toEqual(['3', '1']));
  expect(history.listParams()[1]).toEqual({ cursor: 'abc' });
});

test('refetches from the new boundary after a sync prunes a record', async () => {
  const history = renderHistory({ responses: [buildPage([ORDERS[2]])] });
  await history.loadMore();
  history.server.saveRecords({ orders: [ORDERS[503]] });

  await history.sync();

  expect(history.listParams()[1].before).toBe('2026-01-01T00:05:00.001Z');
});

test('loads older records at once if none of the cached ones match', async () => {
  const history = renderHistory({
    cachedRecords: [],
    responses: [buildPage([ORDERS[2]])],
  });

  await waitFor(() => expect(history.listLastIds(1)).toEqual(['3']));
});

test.each([
  ['the cache holds the whole history', { orders: ORDERS.slice(0, 3) }],
  ['the device is offline', { isOnline: false }],
])('requests nothing and reports no error if %s', async (name, options) => {
  const history = renderHistory(options);
  history.server.isReachable = true;

  await history.loadMore();

  expect(history.listParams()).toEqual([]);
  expect(history.result.current.error).toBeUndefined();
});

test('loadMore retries after an error', async () => {
  const history = renderHistory({
    responses: [buildErrorResponse(500), buildPage([ORDERS[2]])],
  });
  await history.loadMore();
  expect(history.result.current.error.status).toBe(500);

  await history.loadMore();

  expect(history.listLastIds(2)).toEqual(['3', '1']);
});
