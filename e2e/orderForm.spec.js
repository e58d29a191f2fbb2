const { expect, test } = require('./support/fixtures');
const {
  addLine,
  chooseContact,
  chooseLineOption,
  CUT_PRODUCT_FIELDS,
  typeCutSizes,
} = require('./support/orderForm');
const {
  createCustomer,
  createOrder,
  createProduct,
} = require('./support/records');

async function openFirstSale(device) {
  await device.openRoute('Sales');
  await device.pressButton('Add first sale');
}

async function confirmOrder(device) {
  await device.pressButton('Confirm');
  await expect(device.getText('Order confirmed')).toBeVisible();
  return (await device.account.api.get('/orders')).results;
}

test('a purchase from a new supplier is drafted, edited and confirmed', async ({
  openDevice,
  owner,
}) => {
  const product = await createProduct(owner);
  const device = await openDevice({ account: owner });
  await device.openRoute('Purchases');
  await device.pressButton('Add first purchase');
  await device.pressButton('Supplier');
  await device.pressButton('New supplier');
  await device.fillField('Name', 'Northern Float');
  await device.pressButton('Save');
  await addLine(device, product, '40');
  await device.pressButton('Save draft');

  await device.pressButton('Edit');
  await device.fillField('Quantity of Clear float 6 mm', '50');
  await device.fillField('Price of Clear float 6 mm', '140');

  expect(await confirmOrder(device)).toMatchObject([
    { kind: 'purchase', status: 'confirmed', total: '7000.00' },
  ]);
});

test('the total of cut sizes in the form equals the server’s', async ({
  openDevice,
  owner,
}) => {
  await owner.api.patch(`/companies/${owner.company.id}`, {
    minBillableAreaM2: '0.3',
  });
  const product = await createProduct(owner, CUT_PRODUCT_FIELDS);
  const customer = await createCustomer(owner);
  const device = await openDevice({ account: owner });
  await openFirstSale(device);
  await chooseContact(device, customer);
  await addLine(device, product);

  await chooseLineOption(device, product.name, 'Cut to size');
  await typeCutSizes(device, [
    ['1200', '800', '4'],
    ['425', '308', '10'],
    ['1333', '777', '3'],
  ]);
  await device.fillField('Edging per metre', '5.25');
  await chooseLineOption(device, 'Line 3', 'Extra charge or note');
  await device.fillField('Extra charge, line 3', '12.5');

  await expect(device.getText('¥1,035.70')).toBeVisible();
  expect(await confirmOrder(device)).toMatchObject([
    {
      total: '1035.70',
      lines: [{ amount: '391.20' }, { amount: '316.97' }, { amount: '327.53' }],
    },
  ]);
});

test('scanning a sheet twice makes one line of two', async ({
  openDevice,
  owner,
}) => {
  await createProduct(owner, { barcode: '6901234567892' });
  const device = await openDevice({ account: owner });
  await openFirstSale(device);
  const qtyField = device.getField('Quantity of Clear float 6 mm');

  await device.pressButton('Scan');
  await device.scanCode('6901234567892');
  await expect(qtyField).toHaveValue('1');
  await device.pressButton('Scan');
  await device.scanCode('6901234567892');

  await expect(qtyField).toHaveValue('2');
});

test('swiping a line to the left removes it', async ({ openDevice, owner }) => {
  const product = await createProduct(owner);
  const device = await openDevice({ account: owner });
  await openFirstSale(device);
  await addLine(device, product);
  const { mouse } = device.page;
  const { y } = await device.getText('2440 × 1830 · 0 in stock').boundingBox();

  await mouse.move(300, y);
  await mouse.down();
  await mouse.move(60, y, { steps: 10 });
  await mouse.up();

  await expect(device.getText(product.name)).toHaveCount(0);
});

test('a long order scrolls to an invalid line that is not mounted', async ({
  openDevice,
  owner,
}) => {
  const product = await createProduct(owner);
  const archivedProduct = await createProduct(owner, {
    name: 'Mirror',
    sku: 'MR-4',
  });
  const buildLine = ({ id }) => ({ productId: id, qty: '1', unitPrice: '10' });
  const order = await createOrder(owner, await createCustomer(owner), {
    lines: [...Array(59).fill(product), archivedProduct].map(buildLine),
  });
  await owner.api.post(`/orders/${order.id}/cancel`);
  await owner.api.patch(`/products/${archivedProduct.id}`, { archived: true });
  const device = await openDevice({ account: owner });
  await device.openRoute('Sales');
  await device.pressButton(`${order.number} · Riverside Glazing`);
  await device.pressButton(device.t('orderDetail.duplicate'));
  const invalidField = device.getField('Quantity of Mirror');
  await device.getButton('Save draft').waitFor();
  await expect(invalidField).toHaveCount(0);

  await device.pressButton('Save draft');

  await expect(invalidField).toBeInViewport({ timeout: 30000 });
});
