import { selectOnHandQty } from '../../../src/store/selectors/stock';
import { getRecord } from '../../../src/store/table';
import {
  buildMember,
  buildProduct,
  buildStockLevel,
} from '../../support/factories';
import { createFakeServer } from '../../support/fakeServer';
import { createMemoryStorage } from '../../support/memoryStorage';
import {
  buildStockOut,
  launchDevice,
  setUpDevice,
  setUpOfflineDevice,
} from '../../support/queueHelpers';

function setUpTwoProducts() {
  const products = [
    buildProduct({ id: 'a1-clear', purchasePrice: '123.45' }),
    buildProduct({ id: 'b2-grey' }),
  ];
  return setUpDevice(createFakeServer({ records: { products } }));
}

async function restartOffline(device) {
  device.server.isReachable = false;
  return (await device.restart()).getState().cache;
}

async function renameGreyProduct(device) {
  device.server.saveRecords({
    products: [buildProduct({ id: 'b2-grey', name: 'Euro grey' })],
  });
  await device.sync();
}

async function changeRoleToWarehouse(device) {
  Object.assign(device.server, {
    member: buildMember({ role: 'warehouse' }),
    isSnapshotRequired: true,
  });
  await device.sync();
}

test('a one-record sync writes one chunk and then the cursor', async () => {
  const device = await setUpTwoProducts();
  const setEntry = jest.spyOn(device.storage.entries, 'set');

  await renameGreyProduct(device);

  expect(setEntry.mock.calls.map(([key]) => key)).toEqual([
    'cache/chunks/products/b2',
    'cache/header',
  ]);
});

test('a write counts once, wherever termination interrupts the save of its sync', async () => {
  const device = await setUpOfflineDevice([buildStockOut({ qty: '4' })]);
  const { server, storage } = device;
  const storageCopies = [];
  const { setMany } = storage;
  storage.setMany = async entries => {
    await setMany(entries);
    storageCopies.push(createMemoryStorage(storage.entries));
  };
  server.saveRecords({ stockLevels: [buildStockLevel({ qty: '6.000' })] });
  await device.setReachable(true);
  server.isReachable = false;

  const quantities = new Set();
  for (const storageCopy of storageCopies) {
    const { getState } = await launchDevice({ server, storage: storageCopy });
    quantities.add(selectOnHandQty(getState(), 'product-1'));
  }

  expect([...quantities]).toEqual(['6.000']);
});

test('the stored cursor does not advance past a chunk that failed to save', async () => {
  const device = await setUpTwoProducts();
  jest
    .spyOn(device.storage, 'setMany')
    .mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await renameGreyProduct(device);

  expect((await restartOffline(device)).cursor).toBe('1');
});

test('the next sync stores a chunk that failed to save', async () => {
  const device = await setUpTwoProducts();
  jest
    .spyOn(device.storage, 'setMany')
    .mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await renameGreyProduct(device);

  await device.sync();

  expect(
    getRecord((await restartOffline(device)).products, 'b2-grey').name,
  ).toBe('Euro grey');
});

test('a deleted record stays deleted after a restart', async () => {
  const device = await setUpTwoProducts();
  device.server.deleteRecord('products', 'b2-grey');

  await device.sync();

  expect((await restartOffline(device)).products.b2).toEqual({});
});

test('a role change leaves no hidden price in storage', async () => {
  const device = await setUpTwoProducts();
  device.server.deleteRecord('products', 'a1-clear');

  await changeRoleToWarehouse(device);

  expect(device.getStoredText()).toContain('b2-grey');
  expect(device.getStoredText()).not.toMatch(/123\.45|purchasePrice/);
});

test.each(['removeMany', 'setMany'])(
  'a snapshot interrupted in %s leaves no old record after a restart',
  async method => {
    const device = await setUpTwoProducts();
    jest
      .spyOn(device.storage, method)
      .mockRejectedValueOnce(new Error('Killed'));
    await changeRoleToWarehouse(device);
    device.server.isReachable = false;

    const restartedDevice = await device.restart();

    expect(restartedDevice.getState().cache.cursor).toBeNull();
    expect(restartedDevice.getStoredText()).not.toContain('123.45');
  },
);

test.each([
  [
    'a corrupt chunk',
    entries => entries.set('cache/chunks/products/a1', '{"a1'),
  ],
  ['a missing chunk', entries => entries.delete('cache/chunks/products/a1')],
  ['a corrupt header', entries => entries.set('cache/header', '{')],
])(
  'a cache with %s is replaced by a snapshot',
  async (name, corruptEntries) => {
    const device = await setUpTwoProducts();
    corruptEntries(device.storage.entries);

    const restartedDevice = await device.restart();
    await restartedDevice.sync();

    expect(
      getRecord(restartedDevice.getState().cache.products, 'a1-clear')
        .purchasePrice,
    ).toBe('123.45');
  },
);
