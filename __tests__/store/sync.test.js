import { getRecord, listRecords } from '../../src/store/table';
import { buildMovement, buildOrder } from '../support/factories';
import { createFakeServer, TIMEOUT } from '../support/fakeServer';
import { buildHistoryRecords } from '../support/historyRecords';
import { holdRequest, setUpDevice } from '../support/queueHelpers';

const CLOSED_ORDER_FIELDS = { status: 'completed', outstandingAmount: '0.00' };

/** Syncs all but the last of `records` as a snapshot, then the last as a delta. */
async function syncLastRecord(tableName, records) {
  const device = await setUpDevice(
    createFakeServer({ records: { [tableName]: records.slice(0, -1) } }),
  );
  device.server.saveRecords({ [tableName]: records.slice(-1) });
  await device.sync();
  return device.getState().cache[tableName];
}

test('prunes movements to the latest 500', async () => {
  const table = await syncLastRecord(
    'movements',
    buildHistoryRecords(buildMovement, 501),
  );

  expect(listRecords(table)).toHaveLength(500);
  expect(getRecord(table, '1')).toBeUndefined();
});

test.each([
  ['draft', { status: 'draft' }],
  ['confirmed', { status: 'confirmed' }],
  ['unpaid', { outstandingAmount: '0.01' }],
])('keeps an old %s order while pruning closed ones', async (name, fields) => {
  const [oldest, ...others] = buildHistoryRecords(
    buildOrder,
    502,
    CLOSED_ORDER_FIELDS,
  );

  const table = await syncLastRecord('orders', [
    { ...oldest, ...fields },
    ...others,
  ]);

  expect(getRecord(table, '1')).toMatchObject(fields);
  expect(getRecord(table, '2')).toBeUndefined();
});

test('keeps an old order that the last sync closed', async () => {
  const [oldest, ...others] = buildHistoryRecords(
    buildOrder,
    501,
    CLOSED_ORDER_FIELDS,
  );

  const table = await syncLastRecord('orders', [...others, oldest]);

  expect(getRecord(table, '1').status).toBe('completed');
});

test('a sync without changes keeps the identity of cached values', async () => {
  const device = await setUpDevice();
  const { company, products } = device.getState().cache;

  await device.sync();

  expect(device.getState().cache.company).toBe(company);
  expect(device.getState().cache.products).toBe(products);
});

test('requests made during a sync share one further sync', async () => {
  const device = await setUpDevice();
  const { arrival, release } = holdRequest(device.server, 'GET /sync');
  device.sync();
  await arrival;
  device.server.requests = [];

  const requests = [device.sync(), device.sync(), device.sync()];
  release();
  await Promise.all(requests);

  expect(device.listRequests('/sync')).toHaveLength(1);
});

test('a sync that timed out is repeated with the timeout of a snapshot', async () => {
  const device = await setUpDevice();
  device.server.requests = [];
  device.server.respondOnce('GET /sync', TIMEOUT);

  await device.sync();
  await device.sync();

  expect(device.listRequests('/sync').map(({ timeout }) => timeout)).toEqual([
    15000, 120000,
  ]);
});
