const { randomUUID } = require('crypto');
const { createProduct, postStockIn } = require('../support/records');
const app = require('./support/app');
const { expect, test } = require('./support/fixtures');

/** Returns the actions of an offline device, and of an online colleague, on 10 sheets. */
async function setUpStock({ openDevice, owner }) {
  const product = await createProduct(owner);
  await postStockIn(owner, product, { qty: '10' });
  const device = await openDevice({ account: owner });
  device.network.isOffline = true;

  const productId = product.id;
  const warehouseId = owner.warehouse.id;
  const buildCount = (expectedQty, countedQty) => ({
    warehouseId,
    lines: [{ productId, expectedQty, countedQty }],
  });
  const queueWrite = (type, payload) =>
    device.dispatch(app.submitWrite({ type, payload, clientId: randomUUID() }));
  return {
    queueCount: (...quantities) =>
      queueWrite('createStockCount', buildCount(...quantities)),
    queueStockOut: qty =>
      queueWrite('createMovement', {
        productId,
        warehouseId,
        type: 'out',
        qty,
      }),
    postOtherCount: (...quantities) =>
      owner.api.post('/stock-counts', buildCount(...quantities)),
    async syncLevel() {
      device.network.isOffline = false;
      await device.syncUntilIdle();
      return app.selectStockLevel(device.getState(), productId, warehouseId);
    },
  };
}

test("movements entered after the device's own counts need no recount", async ({
  openDevice,
  owner,
}) => {
  const stock = await setUpStock({ openDevice, owner });

  await stock.queueCount('10', '9');
  await stock.queueStockOut('2');
  await stock.queueCount('7', '7');
  await stock.queueStockOut('1');

  expect(await stock.syncLevel()).toMatchObject({
    qty: '6.000',
    needsRecount: false,
  });
});

test("a movement entered between the device's count and a colleague's needs a recount", async ({
  openDevice,
  owner,
}) => {
  const stock = await setUpStock({ openDevice, owner });

  await stock.queueCount('10', '10');
  await stock.queueStockOut('2');
  await stock.postOtherCount('10', '10');

  expect(await stock.syncLevel()).toMatchObject({
    qty: '8.000',
    needsRecount: true,
  });
});
