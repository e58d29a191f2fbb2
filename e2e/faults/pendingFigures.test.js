const {
  createCustomer,
  createProduct,
  createSupplier,
} = require('../support/records');
const { pickAction } = require('./actions');
const app = require('./support/app');
const { expect, test } = require('./support/fixtures');
const { createRandom } = require('./support/random');

const ACTION_COUNT = 150;
const SEED = Number(process.env.FAULT_SEED ?? 1);
const FIGURE_NAMES_BY_TABLE = {
  contacts: ['balance', 'availableCredit'],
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
    device.network.isOffline = true;
    await device.dispatch(app.submitWrite(action));
    const pendingFigures = readFigures(device);
    device.network.isOffline = false;
    await device.syncUntilIdle();

    if (app.selectFailedCount(device.getState()) > 0) {
      await device.dispatch(app.discardWrite(action.clientId));
    } else {
      expect(pendingFigures, JSON.stringify(action)).toEqual(
        readFigures(device),
      );
      savedCount += 1;
    }
  }
});
