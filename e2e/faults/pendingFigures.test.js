const {
  createCustomer,
  createProduct,
  createSupplier,
} = require('../support/records');
const { pickAction } = require('./actions');
const creditActionTypes = require('./actions/credit');
const app = require('./support/app');
const { expect, test } = require('./support/fixtures');
const { createRandom } = require('./support/random');

const ACTION_COUNT = 150;
const SEED = Number(process.env.FAULT_SEED ?? 1);
const FIGURE_NAMES_BY_TABLE = {
  contacts: [
    'balance',
    'availableCredit',
    'openingBalance',
    'openingDiscountAmount',
    'openingOutstandingAmount',
  ],
  orders: ['status', 'total', 'adjustmentAmount', 'paid', 'outstandingAmount'],
};

/** Returns the quantities and amounts that the device shows, by path. */
function readFigures(device) {
  const records = app.selectRecords(device.getState());
  const figures = {};
  // A stock level has a provisional id until it syncs.
  for (const level of app.listRecords(records.stockLevels)) {
    figures[`stockLevels/${level.productId}/${level.warehouseId}`] = level.qty;
  }
  for (const [tableName, names] of Object.entries(FIGURE_NAMES_BY_TABLE)) {
    for (const record of app.listRecords(records[tableName])) {
      for (const name of names) {
        figures[`${tableName}/${record.id}/${name}`] = record[name];
      }
    }
  }
  return figures;
}

/** Queues `action` offline, then syncs, and discards it if the server refuses it. */
async function submitOffline(device, action) {
  device.network.isOffline = true;
  await device.dispatch(app.submitWrite(action));
  const pendingFigures = readFigures(device);
  device.network.isOffline = false;
  await device.syncUntilIdle();

  const isRefused = app.selectFailedCount(device.getState()) > 0;
  if (isRefused) {
    await device.dispatch(app.discardWrite(action.clientId));
  }
  return { pendingFigures, isRefused };
}

test('a pending write shows the figures that the server then computes', async ({
  openDevice,
  owner,
}) => {
  await owner.api.post('/warehouses', { name: 'North yard' });
  await createProduct(owner);
  await createCustomer(owner);
  await createSupplier(owner);
  const device = await openDevice({ account: owner });
  const random = createRandom(SEED);
  let savedCount = 0;

  while (savedCount < ACTION_COUNT) {
    const action = pickAction(device.getState(), random);
    const { pendingFigures, isRefused } = await submitOffline(device, action);

    if (!isRefused) {
      expect(pendingFigures, JSON.stringify(action)).toEqual(
        readFigures(device),
      );
      savedCount += 1;
    }
  }
});

test('a pending change of credit shows the final figures, whether it is saved or refused', async ({
  openDevice,
  owner,
}) => {
  await createProduct(owner);
  await createCustomer(owner);
  const device = await openDevice({ account: owner });
  const random = createRandom(SEED);

  for (let index = 0; index < ACTION_COUNT; index += 1) {
    const action = pickAction(device.getState(), random, creditActionTypes);
    const { pendingFigures } = await submitOffline(device, action);

    expect(pendingFigures, JSON.stringify(action)).toEqual(readFigures(device));
  }
});
