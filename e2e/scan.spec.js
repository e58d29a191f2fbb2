const { expect, test: baseTest } = require('./support/fixtures');
const {
  createCustomer,
  createOrder,
  createProduct,
  postStockIn,
} = require('./support/records');

const BARCODE = '6901234567892';

/** Opens Home as the warehouse keeper, with 55 sheets of one product in stock. */
const test = baseTest.extend({
  device: async ({ createEmployee, openDevice, owner }, provideFixture) => {
    const product = await createProduct(owner, { barcode: BARCODE });
    await postStockIn(owner, product, { qty: '55' });
    const account = await createEmployee('warehouse');
    await provideFixture(await openDevice({ account }));
  },
});

test('a scan out records a movement and lowers the stock', async ({
  device,
  owner,
}) => {
  await device.pressButton('Scan out');

  await device.scanCode(BARCODE);
  await device.fillField('Quantity', '5');
  await device.pressButton('Save stock-out');

  await expect(device.getText(/^1 saved/)).toBeVisible();
  await device.pressButton('Close scanner');
  await device.openRoute('Products');
  await expect(device.getText('50 sheets')).toBeVisible();
  const { results } = await owner.api.get('/movements?type=out');
  expect(results).toMatchObject([{ sourceType: 'scan', qty: '-5.000' }]);
});

test('scanning out takes 2 taps from Home, then 1 per further item', async ({
  device,
  owner,
}) => {
  const mirror = await createProduct(owner, { name: 'Mirror', sku: 'MR-4' });
  await postStockIn(owner, mirror, { qty: '8' });
  await device.launchApp();

  await device.pressButton('Scan out');
  await device.scanCode(BARCODE);
  await device.pressButton('Save stock-out');
  await expect(device.getText(/^1 saved/)).toBeVisible();
  await device.scanCode('MR-4');
  await device.pressButton('Save stock-out');

  await expect(device.getText('2 saved · last: −1 Mirror')).toBeVisible();
});

test('an unknown code becomes a product, and the scan continues with it', async ({
  device,
}) => {
  await device.pressButton('Scan in');

  await device.scanCode('4006381333931');
  await device.pressButton('Create product with this barcode');

  await expect(device.getField('Barcode')).toHaveValue('4006381333931');
  await device.pressButton('5');
  await device.fillField('Name', 'Euro grey 5 mm');
  await device.pressButton('Save');
  await device.pressButton('Save stock-in');
  await expect(
    device.getText('1 saved · last: +1 Euro grey 5 mm'),
  ).toBeVisible();
});

test('with the camera denied, a USB scanner enters codes without a tap', async ({
  device,
}) => {
  await device.setCameraStatus('denied');
  await device.pressButton('Scan out');
  await expect(device.getButton('Open Settings')).toBeVisible();

  await device.page.keyboard.type(`${BARCODE}\n`);
  await device.pressButton('Save stock-out');
  await expect(device.getText(/^1 saved/)).toBeVisible();
  await device.page.keyboard.type('CL-6-2440\n');

  await expect(device.getText('54 → 53')).toBeVisible();
});

test('the camera starts once access is granted in Settings', async ({
  device,
}) => {
  await device.setCameraStatus('denied');
  await device.pressButton('Scan in');
  await expect(device.getText('Camera access is off')).toBeVisible();

  await device.setCameraStatus('granted');
  await device.scanCode(BARCODE);

  await expect(device.getText('55 → 56')).toBeVisible();
});

test('reversing a scan from its product restores the stock', async ({
  device,
}) => {
  await device.openRoute('Products');
  await device.pressButton('Clear float 6 mm');
  await device.getText('+55').click();

  await device.pressButton('Reverse');
  await device.pressButton('Reverse movement');

  await expect(device.getText('Movement reversed')).toBeVisible();
  await expect(device.getText('Reversed')).toBeVisible();
  await expect(device.getButton('Reversal: Stock in')).toContainText('−55');
});

test('a scanned product ships on the order that waits for it', async ({
  device,
  owner,
}) => {
  const {
    results: [product],
  } = await owner.api.get('/products');
  await createOrder(owner, await createCustomer(owner), {
    lines: [{ productId: product.id, qty: '10', unitPrice: '180' }],
  });
  await device.pressButton('Scan out');
  await device.scanCode(BARCODE);
  await device.fillField('Quantity', '4');

  await device.pressButton('Ship the order for Riverside Glazing');
  await device.pressButton('Confirm shipment');

  await expect(device.getField('Barcode or SKU')).toBeVisible();
  const { results } = await owner.api.get('/movements?type=out');
  expect(results).toMatchObject([{ sourceType: 'sale', qty: '-4.000' }]);
});
