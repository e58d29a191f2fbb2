import { selectSupersededWrites } from '../../src/store/queueSlice';
import { selectOrderById } from '../../src/store/selectors/orders';
import { selectProductById } from '../../src/store/selectors/products';
import { selectOnHandQty } from '../../src/store/selectors/stock';
import { buildOrder, buildStockLevel } from '../support/factories';
import {
  buildErrorResponse,
  createFakeServer,
  LOST_RESPONSE,
} from '../support/fakeServer';
import {
  buildStockOut,
  holdRequest,
  setUpDevice,
  setUpOfflineDevice,
  WRITE_CHAIN,
} from '../support/queueHelpers';

jest.useFakeTimers({ now: new Date('2026-03-03T02:00:00Z') });

function buildRename(name, id = 'product-1') {
  return { type: 'updateProduct', clientId: name, payload: { id, name } };
}

/** Takes 3 of 10 out of stock and returns each quantity that the app showed. */
async function recordShownQuantities(device, response) {
  const quantities = new Set();
  device.subscribe(() =>
    quantities.add(selectOnHandQty(device.getState(), 'product-1')),
  );
  device.server.respondOnce('POST /movements', () => {
    device.server.saveRecords({
      stockLevels: [buildStockLevel({ qty: '7.000' })],
    });
    return response;
  });
  await device.submit(buildStockOut({ qty: '3' }));
  await jest.advanceTimersByTimeAsync(5000);
  return [...quantities];
}

test('a quantity does not flicker between the save and the sync', async () => {
  expect(await recordShownQuantities(await setUpDevice())).toEqual(['7.000']);
});

describe('the response is lost after the commit', () => {
  test('the quantity is not counted twice', async () => {
    expect(
      await recordShownQuantities(await setUpDevice(), LOST_RESPONSE),
    ).toEqual(['7.000']);
  });

  test('the sync settles the write without a second request', async () => {
    const device = await setUpDevice();

    await recordShownQuantities(device, LOST_RESPONSE);

    expect(device.getStatuses()).toEqual({});
    expect(device.listRequests('/movements')).toHaveLength(1);
  });
});

test('a write is sent again with its clientId after the app is killed mid-send', async () => {
  const device = await setUpDevice();
  const { arrival } = holdRequest(device.server, 'POST /movements');
  device.submit(buildStockOut());
  await arrival;

  const restartedDevice = await device.restart();
  await restartedDevice.sync();

  expect(
    device.listRequests('/movements').map(({ data }) => data.clientId),
  ).toEqual(['stock-out', 'stock-out']);
  expect(restartedDevice.getStatuses()).toEqual({});
});

test('a synced write is not pending again if the app is killed before it leaves storage', async () => {
  const device = await setUpDevice();
  jest
    .spyOn(device.storage, 'removeItem')
    .mockRejectedValueOnce(new Error('Killed'));
  await recordShownQuantities(device);
  device.server.isReachable = false;

  const restartedDevice = await device.restart();

  expect(selectOnHandQty(restartedDevice.getState(), 'product-1')).toBe(
    '7.000',
  );
});

describe('two devices edit one product', () => {
  async function editOnBothDevices() {
    const offlineDevice = await setUpOfflineDevice([
      buildRename('Earlier name'),
    ]);
    jest.setSystemTime(Date.now() + 60000);
    offlineDevice.server.isReachable = true;
    const onlineDevice = await setUpDevice(offlineDevice.server);
    await onlineDevice.submit(buildRename('Later name'));
    await offlineDevice.sync();
    return { offlineDevice, onlineDevice };
  }

  test('the later edit wins although it arrives first', async () => {
    const { offlineDevice } = await editOnBothDevices();

    expect(selectProductById(offlineDevice.getState(), 'product-1').name).toBe(
      'Later name',
    );
  });

  test('only the device whose edit lost gets a notice', async () => {
    const { offlineDevice, onlineDevice } = await editOnBothDevices();

    expect(selectSupersededWrites(offlineDevice.getState())).toMatchObject([
      { payload: { name: 'Earlier name' } },
    ]);
    expect(selectSupersededWrites(onlineDevice.getState())).toEqual([]);
  });
});

describe('a draft is deleted on another device', () => {
  async function setUpDeletedDraft() {
    const device = await setUpDevice(
      createFakeServer({
        records: { orders: [buildOrder({ status: 'draft' })] },
      }),
    );
    device.server.deleteRecord('orders', 'order-1');
    return device;
  }

  test('the next sync removes it', async () => {
    const device = await setUpDeletedDraft();

    await device.sync();

    expect(selectOrderById(device.getState(), 'order-1')).toBeUndefined();
  });

  test('its offline confirmation fails and is kept', async () => {
    const device = await setUpDeletedDraft();
    device.server.respond(
      'POST /orders/order-1/confirm',
      buildErrorResponse(404),
    );
    await device.setReachable(false);

    await device.submit({
      type: 'confirmOrder',
      clientId: 'confirm',
      payload: { orderId: 'order-1' },
    });
    await device.setReachable(true);

    expect(device.getStatuses()).toEqual({ confirm: 'failed' });
  });
});

test('a record created and then edited offline keeps the edit', async () => {
  const [, productWrite] = WRITE_CHAIN;
  const device = await setUpOfflineDevice([
    productWrite,
    buildRename('Grey mirror 4 mm', 'product-2'),
  ]);

  await device.setReachable(true);

  expect(device.getStatuses()).toEqual({});
  expect(selectProductById(device.getState(), 'product-2').name).toBe(
    'Grey mirror 4 mm',
  );
});

test('an offline stock-out carries the syncCursor from when it was entered', async () => {
  const device = await setUpOfflineDevice([buildStockOut()]);
  device.server.saveRecords({
    stockLevels: [buildStockLevel({ qty: '20.000' })],
  });
  device.server.respondOnce('POST /movements', buildErrorResponse(503));
  await device.setReachable(true);

  await device.sync();

  expect(device.getState().cache.cursor).toBe('2');
  expect(device.server.committedWrites[0].data.syncCursor).toBe('1');
});

test('an offline chain is sent in order after a restart', async () => {
  const device = await (await setUpOfflineDevice(WRITE_CHAIN)).restart();

  await device.setReachable(true);

  expect(device.server.committedWrites.map(({ url }) => url)).toEqual([
    '/contacts',
    '/products',
    '/movements',
    '/orders',
    '/orders/order-2/fulfillments',
  ]);
});
