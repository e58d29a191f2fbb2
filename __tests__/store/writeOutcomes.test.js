import { selectWriteByClientId } from '../../src/store/queueSlice';
import {
  buildErrorResponse,
  NETWORK_FAILURE,
  TIMEOUT,
} from '../support/fakeServer';
import {
  buildStockOut,
  holdRequest,
  INSUFFICIENT_STOCK,
  setUpDevice,
  setUpOfflineDevice,
} from '../support/queueHelpers';

const ROUTE = 'POST /movements';
const TRANSIENT_FAILURES = [
  ['a timeout', TIMEOUT],
  ...[429, 502, 503, 504].map(status => [status, buildErrorResponse(status)]),
];

jest.useFakeTimers();

describe('while the form waits', () => {
  async function submitWithResponse(response) {
    const device = await setUpDevice();
    device.server.respondOnce(ROUTE, response);
    return { device, result: await device.submit(buildStockOut()) };
  }

  test('2xx reports the saved record', async () => {
    const { result } = await submitWithResponse({
      status: 201,
      data: { id: 'movement-9' },
    });

    expect(result).toEqual({ outcome: 'saved', record: { id: 'movement-9' } });
  });

  test.each([
    ['an unreachable server', NETWORK_FAILURE],
    ['the page of a captive portal', { data: '<html>Log in to Wi-Fi</html>' }],
  ])('%s leaves the write queued', async (name, response) => {
    const { device, result } = await submitWithResponse(response);

    expect(result).toEqual({ outcome: 'queued' });
    expect(device.getStatuses()).toEqual({ 'stock-out': 'pending' });
  });

  test.each(TRANSIENT_FAILURES)(
    '%s leaves the write queued as unconfirmed',
    async (name, response) => {
      const { device, result } = await submitWithResponse(response);

      expect(result.outcome).toBe('unconfirmed');
      expect(device.getStatuses()).toEqual({ 'stock-out': 'pending' });
    },
  );

  test('Retry of an unconfirmed write sends the original payload', async () => {
    const { device } = await submitWithResponse(TIMEOUT);

    const result = await device.submit(buildStockOut({ qty: '99' }));

    expect(result.outcome).toBe('saved');
    expect(device.server.committedWrites).toMatchObject([
      { data: { qty: '12' } },
    ]);
  });

  test('a 500 on Retry leaves an unconfirmed write queued', async () => {
    const { device } = await submitWithResponse(TIMEOUT);
    device.server.respondOnce(ROUTE, buildErrorResponse(500));

    const result = await device.submit(buildStockOut());

    expect(result.outcome).toBe('unconfirmed');
    expect(device.getStatuses()).toEqual({ 'stock-out': 'pending' });
  });

  test('Retry of a write that has since synced is saved without a request', async () => {
    const { device } = await submitWithResponse(TIMEOUT);
    await device.sync();
    await device.setReachable(false);

    expect(await device.submit(buildStockOut())).toEqual({ outcome: 'saved' });
  });

  test.each([
    [500, buildErrorResponse(500, { message: 'Server error' }), 'Server error'],
    [409, INSUFFICIENT_STOCK, 'Only 10 in stock'],
  ])(
    '%s dequeues the write and reports the message',
    async (status, response, message) => {
      const { device, result } = await submitWithResponse(response);

      expect(result).toMatchObject({
        outcome: 'rejected',
        error: { status, message },
      });
      expect(device.getStatuses()).toEqual({});
      expect(device.getStoredText()).not.toContain('stock-out');
    },
  );

  test('a refused write can be corrected under the same clientId', async () => {
    const { device } = await submitWithResponse(INSUFFICIENT_STOCK);

    await device.submit(buildStockOut({ qty: '10' }));

    expect(device.server.committedWrites).toMatchObject([
      { data: { clientId: 'stock-out', qty: '10' } },
    ]);
  });

  test('401 signs out and keeps the write in storage', async () => {
    const { device, result } = await submitWithResponse(
      buildErrorResponse(401),
    );

    expect(result).toEqual({ outcome: 'queued' });
    expect(device.getState().session.status).toBe('signedOut');
    expect(device.getStoredText()).toContain('stock-out');
  });

  test('a storage failure rejects the write without sending it', async () => {
    const device = await setUpDevice();
    jest
      .spyOn(device.storage, 'setItem')
      .mockRejectedValueOnce(new Error('SQLITE_FULL'));

    const result = await device.submit(buildStockOut());
    await device.sync();

    expect(result).toMatchObject({
      outcome: 'rejected',
      error: { code: 'storage_error' },
    });
    expect(device.listRequests('/movements')).toEqual([]);
  });

  test('a write behind a backlog is queued without waiting', async () => {
    const device = await setUpDevice();
    const { arrival } = holdRequest(device.server, ROUTE);
    device.submit(buildStockOut({ clientId: 'first' }));
    await arrival;

    const result = await device.submit(buildStockOut({ clientId: 'second' }));

    expect(result).toEqual({ outcome: 'queued' });
    expect(device.listRequests('/movements')).toHaveLength(1);
  });

  test('a write does not wait for a slow sync', async () => {
    const device = await setUpDevice();
    const { arrival } = holdRequest(device.server, 'GET /sync');
    device.sync();
    await arrival;

    expect((await device.submit(buildStockOut())).outcome).toBe('saved');
  });
});

describe('sent later from the queue', () => {
  async function reconnectWithResponse(response) {
    const device = await setUpOfflineDevice([buildStockOut()]);
    device.server.respond(ROUTE, response);
    await device.setReachable(true);
    return device;
  }

  test('2xx removes the write from the queue and from storage', async () => {
    const device = await reconnectWithResponse({ status: 201, data: {} });

    expect(device.getStatuses()).toEqual({});
    expect(device.storage.entries.has('queue/member-1/stock-out')).toBe(false);
  });

  test.each([
    ['an unreachable server', NETWORK_FAILURE],
    ...TRANSIENT_FAILURES,
  ])(
    '%s is retried after 1, 2, 5, 10, 30 and 30 seconds',
    async (name, response) => {
      const requestTimes = [];
      const device = await reconnectWithResponse(() => {
        requestTimes.push(Date.now());
        return response;
      });

      await jest.advanceTimersByTimeAsync(80000);

      expect(requestTimes.map(time => (time - requestTimes[0]) / 1000)).toEqual(
        [0, 1, 3, 8, 18, 48, 78],
      );
      expect(device.getStatuses()).toEqual({ 'stock-out': 'pending' });
    },
  );

  test('500 fails the write on the fifth attempt', async () => {
    const device = await reconnectWithResponse(buildErrorResponse(500));

    await jest.advanceTimersByTimeAsync(80000);

    expect(device.listRequests('/movements')).toHaveLength(5);
    expect(device.getStatuses()).toEqual({ 'stock-out': 'failed' });
  });

  test('401 clears the token and the cache', async () => {
    const device = await reconnectWithResponse(buildErrorResponse(401));

    expect(device.getState()).toMatchObject({
      session: { status: 'signedOut', token: null },
      cache: { cursor: null },
    });
  });

  test("another 4xx fails the write with the server's message", async () => {
    const device = await reconnectWithResponse(INSUFFICIENT_STOCK);

    expect(selectWriteByClientId(device.getState(), 'stock-out')).toMatchObject(
      {
        status: 'failed',
        error: { message: 'Only 10 in stock' },
      },
    );
  });
});
