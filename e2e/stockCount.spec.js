const { expect, test: baseTest } = require('./support/fixtures');
const {
  addStock,
  fetchStockLevel,
  openStockShortcut,
  postStockOut,
} = require('./support/stockedCompany');

const QTY_LABEL = 'Counted quantity of Clear float 6 mm';

const test = baseTest.extend({
  /** Has 7 sheets on the books. */
  product: async ({ owner }, provideFixture) => {
    const { product } = await addStock(owner, '7');
    await provideFixture(product);
  },

  /** A warehouse keeper's phone with the count open. */
  device: async ({ createEmployee, openDevice, product }, provideFixture) => {
    const device = await openDevice({
      account: await createEmployee('warehouse'),
    });
    await openStockShortcut(device, 'StockCount');
    await device.getField(`Counted quantity of ${product.name}`).waitFor();
    await provideFixture(device);
  },
});

async function postCount(device) {
  await device.pressButton('Post count');
  await expect(device.getText('Count posted')).toBeVisible();
}

test('a count continues after a restart', async ({
  device,
  owner,
  product,
}) => {
  await device.fillField(QTY_LABEL, '5');
  await device.pressButton('Continue later');
  await device.waitUntilStored('draftKey');

  await device.launchApp();
  await openStockShortcut(device, 'StockCount');
  await device.pressButton('Review');
  await postCount(device);

  expect(await fetchStockLevel(owner, product)).toMatchObject({
    qty: '5.000',
    stockValue: '650.00',
  });
});

test('a scanned sheet is counted', async ({ device, owner, product }) => {
  await device.pressButton('Count by scanning');
  await device.scanCode(product.sku);
  await device.pressButton('Done');
  await device.pressButton('Review');
  await postCount(device);

  expect(await fetchStockLevel(owner, product)).toMatchObject({ qty: '1.000' });
});

test('stock that moves during a count is resolved before posting', async ({
  device,
  owner,
  product,
}) => {
  await device.fillField(QTY_LABEL, '5');
  await postStockOut(owner, product, '3');

  await device.pressButton('Review');
  await device.page.getByRole('radio', { name: 'Keep my count, 5' }).click();
  await postCount(device);

  expect(await fetchStockLevel(owner, product)).toMatchObject({ qty: '5.000' });
});

test('an offline count that became stale is resolved from the queue', async ({
  device,
  owner,
  product,
}) => {
  await device.setOffline(true);
  await device.fillField(QTY_LABEL, '5');
  await device.pressButton('Review');
  await device.pressButton('Post count');
  await postStockOut(owner, product, '3');

  await device.setOffline(false);
  await device.pressButton('1 change needs your attention.');
  await device.pressButton('Edit');
  await device.page
    .getByRole('radio', { name: 'Keep the difference, 2' })
    .click();
  await postCount(device);

  await expect(device.getText('Everything is synced')).toBeVisible();
  expect(await fetchStockLevel(owner, product)).toMatchObject({ qty: '2.000' });
});
