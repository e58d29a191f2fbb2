import { createQueueStorage } from '../../../src/store/storage/queueStorage';
import { createFakeServer } from '../../support/fakeServer';
import { createMemoryStorage } from '../../support/memoryStorage';
import {
  buildStockOut,
  launchDevice,
  setUpOfflineDevice,
} from '../../support/queueHelpers';

// An entry as version 1 stored it. Devices may hold it for ever: never update it.
const VERSION_1_KEY = 'queue/member-1/stored';
const VERSION_1_VALUE =
  '{"version":1,"write":{"type":"createMovement","clientId":"stored","memberId":"member-1",' +
  '"sequence":1772419260000,"payload":{"id":"movement-7","type":"out","productId":"product-1",' +
  '"warehouseId":"warehouse-1","qty":"12","date":"2026-03-02","syncCursor":"1"},' +
  '"createdAt":"2026-03-02T02:41:00.000Z","status":"pending","isReplacement":false}}';

jest.useFakeTimers();

async function signInWithStoredEntry(value) {
  const storage = createMemoryStorage([[VERSION_1_KEY, value]]);
  const device = await launchDevice({ server: createFakeServer(), storage });
  await device.signIn();
  return device;
}

test('sends a write that version 1 stored', async () => {
  const device = await signInWithStoredEntry(VERSION_1_VALUE);

  expect(device.listRequests('/movements')[0].data).toEqual({
    clientId: 'stored',
    id: 'movement-7',
    type: 'out',
    productId: 'product-1',
    warehouseId: 'warehouse-1',
    qty: '12',
    date: '2026-03-02',
    syncCursor: '1',
  });
});

test('migrates a write of an earlier version', async () => {
  const storage = createMemoryStorage([[VERSION_1_KEY, VERSION_1_VALUE]]);
  const addNote = write => ({
    ...write,
    payload: { ...write.payload, note: 'Migrated' },
  });

  const { writes } = await createQueueStorage(storage, [addNote]).loadQueue(
    'member-1',
  );

  expect(writes[0].payload).toMatchObject({ qty: '12', note: 'Migrated' });
});

test.each([
  ['truncated JSON', VERSION_1_VALUE.slice(0, 80)],
  ['a later version', VERSION_1_VALUE.replace('"version":1', '"version":99')],
  [
    'an unknown type',
    VERSION_1_VALUE.replace('createMovement', 'createPallet'),
  ],
])('reports an entry with %s and never overwrites it', async (name, value) => {
  const device = await signInWithStoredEntry(value);

  await device.submit(buildStockOut());
  await device.sync();

  expect(device.getState().queue.hasUnreadableWrites).toBe(true);
  expect(device.storage.entries.get(VERSION_1_KEY)).toBe(value);
});

test("keeps the order when the device's clock is set back", async () => {
  const device = await (
    await setUpOfflineDevice([buildStockOut({ clientId: 'first' })])
  ).restart();
  jest.setSystemTime(Date.now() - 3600000);

  await device.submit(buildStockOut({ clientId: 'second' }));

  expect(Object.keys((await device.restart()).getStatuses())).toEqual([
    'first',
    'second',
  ]);
});
