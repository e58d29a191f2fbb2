import { retryWrite } from '../../src/store/queueThunks';
import {
  buildStockOut,
  INSUFFICIENT_STOCK,
  setUpOfflineDevice,
} from '../support/queueHelpers';

const COUNT_CURSOR = 'cursor-after-count';
const COUNT = {
  type: 'createStockCount',
  clientId: 'count',
  payload: {
    warehouseId: 'warehouse-1',
    lines: [{ productId: 'product-1', expectedQty: '10', countedQty: '10' }],
  },
};

async function setUpQueue(writes) {
  const device = await setUpOfflineDevice(writes);
  device.server.respond('POST /stock-counts', {
    data: { movements: [], syncCursor: COUNT_CURSOR },
  });
  return { device, entryCursor: device.getState().cache.cursor };
}

function listSentCursors(device) {
  return device.listRequests('/movements').map(({ data }) => data.syncCursor);
}

test("a movement queued after a count sends the count's cursor", async () => {
  const { device } = await setUpQueue([COUNT, buildStockOut()]);

  await device.setReachable(true);

  expect(listSentCursors(device)).toEqual([COUNT_CURSOR]);
});

test('it keeps that cursor after the count has synced and the app restarts', async () => {
  const { device } = await setUpQueue([COUNT, buildStockOut()]);
  device.server.respondOnce('POST /movements', { status: 503 });
  await device.setReachable(true);

  await (await device.restart()).sync();

  expect(listSentCursors(device)).toEqual([COUNT_CURSOR, COUNT_CURSOR]);
});

test('it keeps that cursor when it fails and is edited', async () => {
  const { device } = await setUpQueue([COUNT, buildStockOut()]);
  device.server.respondOnce('POST /movements', INSUFFICIENT_STOCK);
  await device.setReachable(true);

  await device.submit(buildStockOut());

  expect(listSentCursors(device)).toEqual([COUNT_CURSOR, COUNT_CURSOR]);
});

test('a movement entered before a count keeps its cursor when it is retried after it', async () => {
  const { device, entryCursor } = await setUpQueue([buildStockOut(), COUNT]);
  device.server.respondOnce('POST /movements', INSUFFICIENT_STOCK);
  device.server.respond('GET /sync', { status: 503 });
  await device.setReachable(true);

  await device.dispatch(retryWrite('stock-out'));

  expect(listSentCursors(device)).toEqual([entryCursor, entryCursor]);
});

test('a movement entered before a failed count is edited keeps its cursor', async () => {
  const { device, entryCursor } = await setUpQueue([COUNT, buildStockOut()]);
  device.server.respondOnce('POST /stock-counts', INSUFFICIENT_STOCK);
  device.server.respondOnce('POST /movements', INSUFFICIENT_STOCK);
  device.server.respond('GET /sync', { status: 503 });
  await device.setReachable(true);
  await device.submit(COUNT);
  await device.sync();

  await device.dispatch(retryWrite('stock-out'));

  expect(listSentCursors(device)).toEqual([entryCursor, entryCursor]);
});
