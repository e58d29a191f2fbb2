const { runManageCommand } = require('../../scripts/support/commands');
const { createProduct, postStockIn } = require('../support/records');
const app = require('./support/app');
const { findCacheDifferences } = require('./support/cacheChecks');
const { backUpDatabase } = require('./support/database');
const { expect, test } = require('./support/fixtures');

async function runWhileStopped({ celeryWorker, servers }, runTask) {
  const services = [celeryWorker, ...servers];
  await Promise.all(services.map(service => service.stop()));
  const result = await runTask();
  await Promise.all(services.map(service => service.start()));
  return result;
}

test('a write succeeds while Redis is down', async ({ owner, stopRedis }) => {
  await stopRedis();

  expect((await createProduct(owner)).sku).toBe('CL-6-2440');
});

test('a device catches up through its socket when Redis returns', async ({
  openDevice,
  owner,
  stack,
  stopRedis,
}) => {
  const product = await createProduct(owner);
  const device = await openDevice({ account: owner, serverIndex: 1 });
  const logOffset = stack.readLog().length;
  await stopRedis();
  await expect
    .poll(() => stack.readLog().slice(logOffset))
    .toContain('Closing a socket');
  await postStockIn(owner, product, { qty: '5' });

  await stack.redisServer.start();
  await postStockIn(owner, product, { qty: '2' });

  await expect
    .poll(() => app.selectOnHandQty(device.getState(), product.id))
    .toBe('7.000');
});

test('after a restore, devices drop the lost writes and send the queued ones', async ({
  openDevice,
  owner,
  stack,
}) => {
  const product = await createProduct(owner);
  await postStockIn(owner, product, { qty: '100' });
  const restoreDatabase = await runWhileStopped(stack, () =>
    backUpDatabase(stack),
  );
  await postStockIn(owner, product, { qty: '20' });
  const onlineDevice = await openDevice({ account: owner });
  const offlineDevice = await openDevice({ account: owner, serverIndex: 1 });
  offlineDevice.network.isOffline = true;
  await offlineDevice.dispatch(
    app.submitWrite({
      type: 'createMovement',
      clientId: crypto.randomUUID(),
      payload: {
        type: 'in',
        productId: product.id,
        warehouseId: owner.warehouse.id,
        qty: '3',
      },
    }),
  );

  await runWhileStopped(stack, async () => {
    await restoreDatabase();
    runManageCommand(['force_snapshots'], stack.variables);
  });
  offlineDevice.network.isOffline = false;

  for (const device of [offlineDevice, onlineDevice]) {
    await device.syncUntilIdle();
    expect(app.selectOnHandQty(device.getState(), product.id)).toBe('103.000');
    expect(await findCacheDifferences(device)).toEqual([]);
  }
});
