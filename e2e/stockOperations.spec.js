const { expect, test } = require('./support/fixtures');
const { pressMenuAction } = require('./support/orderActions');
const { createProduct, postStockIn } = require('./support/records');
const {
  addStock,
  fetchStockLevel,
  openProduct,
  openStockShortcut,
  pickProduct,
  postStockOut,
} = require('./support/stockedCompany');

const QTY_LABEL = 'Quantity of Clear float 6 mm';

test('a scanned transfer carries the cost to the other warehouse', async ({
  createEmployee,
  openDevice,
  owner,
}) => {
  const { product, shopFloor } = await addStock(owner);
  const device = await openDevice({
    account: await createEmployee('warehouse'),
  });
  await openStockShortcut(device, 'Transfer');

  await device.pressButton('Scan');
  await device.scanCode(product.sku);
  await device.fillField(QTY_LABEL, '30');
  await device.pressButton('Review transfer');
  await device.pressButton('Confirm transfer');

  await expect(device.getText('Stock transferred')).toBeVisible();
  expect(await fetchStockLevel(owner, product, shopFloor)).toMatchObject({
    qty: '30.000',
    stockValue: '3900.00',
  });
});

test('a queued transfer with one short line moves nothing until it is edited', async ({
  openDevice,
  owner,
}) => {
  const { product, shopFloor } = await addStock(owner, '10');
  const mirror = await createProduct(owner, { name: 'Mirror', sku: 'MR' });
  await postStockIn(owner, mirror, { qty: '5' });
  const device = await openDevice({ account: owner });
  await openStockShortcut(device, 'Transfer');
  await device.setOffline(true);
  await pickProduct(device, 'Add product', 'Mirror');
  await pickProduct(device, 'Add product', product.name);
  await device.fillField(QTY_LABEL, '7');
  await device.pressButton('Review transfer');
  await device.pressButton('Confirm transfer');
  await postStockOut(owner, product, '7');

  await device.setOffline(false);
  await device.pressButton('1 change needs your attention.');
  expect(await fetchStockLevel(owner, mirror, shopFloor)).toBeUndefined();
  await device.pressButton('Edit');
  await device.fillField(QTY_LABEL, '3');
  await device.pressButton('Review transfer');
  await device.pressButton('Confirm transfer');

  await expect(device.getText('Everything is synced')).toBeVisible();
  expect(await fetchStockLevel(owner, product, shopFloor)).toMatchObject({
    qty: '3.000',
  });
});

test('breakage leaves stock at average cost, with its reason', async ({
  openDevice,
  owner,
}) => {
  const { product } = await addStock(owner);
  const device = await openDevice({ account: owner });
  await openStockShortcut(device, 'Breakage');

  await pickProduct(device, 'Choose a product', product.name);
  await device.fillField('Broken quantity', '2');
  await device.pressButton('Handling');
  await device.pressButton('Record breakage');

  await expect(device.getText('Breakage recorded')).toBeVisible();
  const { results: movements } = await owner.api.get('/movements');
  expect(movements[0]).toMatchObject({
    qty: '-2.000',
    costAmount: '-260.00',
    reason: 'handling',
  });
});

test('sheets opened into a new m² product carry their cost', async ({
  createEmployee,
  openDevice,
  owner,
}) => {
  const { product } = await addStock(owner);
  const device = await openDevice({
    account: await createEmployee('warehouse'),
  });
  await openStockShortcut(device, 'Conversion');

  await pickProduct(device, 'Choose the sheets', product.name);
  await device.fillField('Sheets to open', '2');
  await device.pressButton('New m² product');
  await device.pressButton('Save');
  await expect(device.getText('0 → 8.930 m²')).toBeVisible();
  await device.pressButton('Open sheets');

  await expect(device.getText('Sheets opened for cutting')).toBeVisible();
  const { results: products } = await owner.api.get('/products');
  const areaProduct = products.find(({ unit }) => unit === 'm2');
  expect(await fetchStockLevel(owner, areaProduct)).toMatchObject({
    qty: '8.930',
    stockValue: '260.00',
  });
});

test('the owner gives a cost to stock that has none', async ({
  openDevice,
  owner,
}) => {
  const product = await createProduct(owner, { purchasePrice: '0.00' });
  await postStockIn(owner, product, { qty: '50' });
  const device = await openDevice({ account: owner });
  await openProduct(device, product.name);

  await pressMenuAction(device, 'Correct cost');
  await device.fillField('New average cost', '120');
  await device.pressButton('Save cost');

  await expect(device.getText('Cost corrected')).toBeVisible();
  expect(await fetchStockLevel(owner, product)).toMatchObject({
    qty: '50.000',
    stockValue: '6000.00',
  });
});
