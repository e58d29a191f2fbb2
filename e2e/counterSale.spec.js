const { expect, test } = require('./support/fixtures');
const { openOrder } = require('./support/orderActions');
const { addLine, chooseContact } = require('./support/orderForm');
const {
  createCustomer,
  createOrder,
  createProduct,
  postStockIn,
} = require('./support/records');

async function createShop(owner) {
  const product = await createProduct(owner, { salePrice: '182.50' });
  await postStockIn(owner, product, { qty: '10' });
  return { product, customer: await createCustomer(owner) };
}

async function enterCounterSale(device, { customer, product }, qty) {
  await device.pressButton('New sale');
  await chooseContact(device, customer);
  await addLine(device, product, qty);
  await device.page.getByRole('switch', { name: 'Counter sale' }).click();
}

async function listRecords({ api }, path) {
  return (await api.get(path)).results;
}

test('a counter sale is shipped and paid in 8 taps from Home', async ({
  createEmployee,
  openDevice,
  owner,
}) => {
  const shop = await createShop(owner);
  const device = await openDevice({ account: await createEmployee('sales') });
  await device.page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => (window.tapCount += 1), true);
  });

  await enterCounterSale(device, shop, '3');
  await device.pressButton('WeChat Pay');
  await device.pressButton('Complete sale');

  await expect(device.getText('Sale shipped and paid')).toBeVisible();
  expect(await device.page.evaluate(() => window.tapCount)).toBe(8);
  expect(await listRecords(owner, '/orders')).toMatchObject([
    { status: 'completed', paid: '547.50', lines: [{ fulfilledQty: '3.000' }] },
  ]);
  expect(await listRecords(owner, '/finance-entries')).toMatchObject([
    { type: 'receipt', amount: '547.50', method: 'wechat' },
  ]);
});

test('an offline counter sale with a round-off syncs once', async ({
  openDevice,
  owner,
}) => {
  const shop = await createShop(owner);
  const device = await openDevice({ account: owner });
  await device.getButton('New sale').waitFor();
  await device.setOffline(true);
  await enterCounterSale(device, shop, '3');
  await device.pressButton('Take ¥540.00');
  await device.pressButton('Complete sale');
  await expect(device.getText('Pending').first()).toBeVisible();

  await device.setOffline(false);

  await expect(device.getText('Pending')).toHaveCount(0);
  expect(await listRecords(owner, '/orders')).toMatchObject([
    {
      status: 'completed',
      paid: '540.00',
      discountAmount: '7.50',
      outstandingAmount: '0.00',
    },
  ]);
});

test('a queued counter sale that lacks stock is corrected from the queue', async ({
  openDevice,
  owner,
}) => {
  const shop = await createShop(owner);
  const device = await openDevice({ account: owner });
  await enterCounterSale(device, shop, '8');
  await device.setOffline(true);
  await device.pressButton('Complete sale');
  await postStockIn(owner, shop.product, { type: 'out', qty: '4' });
  await device.setOffline(false);

  await device.pressButton('1 change needs your attention.');
  await expect(device.getText('Only 6 in stock')).toBeVisible();
  await device.pressButton('Edit');
  await device.fillField('Quantity of Clear float 6 mm', '6');
  await device.pressButton('Complete sale');

  await expect(device.getText('Sale shipped and paid')).toBeVisible();
  expect(await listRecords(owner, '/orders')).toMatchObject([
    { status: 'completed', paid: '1095.00' },
  ]);
});

test('an accepted quotation is shipped and paid in two taps', async ({
  openDevice,
  owner,
}) => {
  const { customer, product } = await createShop(owner);
  const quotation = await createOrder(owner, customer, {
    status: 'draft',
    lines: [{ productId: product.id, qty: '3', unitPrice: '170.00' }],
  });
  const device = await openDevice({ account: owner });
  await openOrder(device, quotation);

  await device.pressButton(device.t('orderDetail.counterSaleOffer'));
  await device.pressButton('Complete sale');

  await expect(device.getText('Sale shipped and paid')).toBeVisible();
  expect(await listRecords(owner, '/orders')).toMatchObject([
    { number: quotation.number, status: 'completed', paid: '510.00' },
  ]);
});
