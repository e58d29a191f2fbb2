const { readFile } = require('fs/promises');
const { expect, test } = require('./support/fixtures');
const {
  createCustomer,
  createOrder,
  createProduct,
  createSupplier,
  fulfillOrder,
} = require('./support/records');

/** Receives 100 at 130.00 and ships 30 at 180.00, which leaves the product low on stock. */
async function recordTrade(owner) {
  const product = await createProduct(owner, { lowStock: '70' });
  const customer = await createCustomer(owner, { name: '东方门窗' });
  const purchase = await createOrder(owner, await createSupplier(owner), {
    lines: [{ productId: product.id, qty: '100', unitPrice: '130.00' }],
  });
  await fulfillOrder(owner, purchase);
  const sale = await createOrder(owner, customer, {
    lines: [{ productId: product.id, qty: '30', unitPrice: '180.00' }],
  });
  await fulfillOrder(owner, sale);
  return { customer, product };
}

test('each tile of Home opens the records behind its figure', async ({
  openDevice,
  owner,
}) => {
  await recordTrade(owner);
  const device = await openDevice({ account: owner });

  await device.pressButton('Sales today, ¥5,400.00');
  await expect(device.getButton('Clear float 6 mm, ¥5,400.00')).toBeVisible();
  await device.pressButton('Back');

  await device.pressButton('Purchases today, ¥13,000.00');
  await expect(device.getButton('Northern Float, ¥13,000.00')).toBeVisible();
  await device.pressButton('Back');

  await device.pressButton('Receivables, ¥5,400.00');
  await expect(device.getText('东方门窗')).toBeVisible();
  await device.openRoute('Home');

  await device.pressButton('Payables, ¥13,000.00');
  await expect(device.getText('Northern Float')).toBeVisible();
  await device.openRoute('Home');

  await device.pressButton('Low stock, 1 product');
  await expect(device.getButton('Low stock 1')).toHaveAttribute(
    'aria-selected',
    'true',
  );
});

test('an open report follows a sale made on another device', async ({
  openDevice,
  owner,
}) => {
  const { customer, product } = await recordTrade(owner);
  const device = await openDevice({ account: owner, serverIndex: 1 });
  await device.pressButton('Sales today, ¥5,400.00');
  await device.getButton('Clear float 6 mm, ¥5,400.00').waitFor();

  await createOrder(owner, customer, {
    lines: [{ productId: product.id, qty: '5', unitPrice: '180.00' }],
  });

  await expect(device.getButton('Clear float 6 mm, ¥6,300.00')).toBeVisible();
});

test('a report is shared as a CSV file in its current grouping', async ({
  openDevice,
  owner,
}) => {
  await recordTrade(owner);
  const device = await openDevice({ account: owner });
  await device.openRoute('Reports');
  await device.pressButton('Gross profit');
  await device.page.getByRole('tab', { name: 'Customer' }).click();

  const { path } = await device.shareFile('Share as CSV');

  expect((await readFile(path, 'utf8')).split('\r\n')).toEqual([
    '\ufeffCustomer,Revenue,Cost,Gross profit,Margin (%)',
    '东方门窗,5400.00,3900.00,1500.00,27.8',
    'Total,5400.00,3900.00,1500.00,27.8',
    '',
  ]);
});
