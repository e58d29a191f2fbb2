const { expect, test } = require('./support/fixtures');
const {
  expectStock,
  fillLineQty,
  openOrder,
  receiveOrder,
  shipOrder,
} = require('./support/orderActions');
const {
  createCustomer,
  createOrder,
  createProduct,
  createSupplier,
  postStockIn,
} = require('./support/records');

/** Creates a product with the optional `stock` ({qty, unitCost}), and a one-line order for it. */
async function arrangeOrder(owner, createContact, line, stock) {
  const product = await createProduct(owner, { purchasePrice: '99.00' });
  if (stock) {
    await postStockIn(owner, product, stock);
  }
  const order = await createOrder(owner, await createContact(owner), {
    lines: [{ productId: product.id, ...line }],
  });
  return { order, product };
}

test('receiving a whole purchase order stocks it at its price and completes it', async ({
  openDevice,
  owner,
}) => {
  const { order, product } = await arrangeOrder(owner, createSupplier, {
    qty: '50',
    unitPrice: '120.00',
  });
  const device = await openDevice({ account: owner });
  await openOrder(device, order);

  await receiveOrder(device);

  await expect(device.getText('Completed')).toBeVisible();
  await expectStock(device, product.name, '50 sheets', '¥120.00');
});

test('receiving at another price updates the average cost', async ({
  openDevice,
  owner,
}) => {
  const { order, product } = await arrangeOrder(
    owner,
    createSupplier,
    { qty: '50', unitPrice: '140.00' },
    { qty: '50', unitCost: '120.00' },
  );
  const device = await openDevice({ account: owner });
  await openOrder(device, order);

  await receiveOrder(device);

  await expectStock(device, product.name, '100 sheets', '¥130.00');
});

test('shipping a sale lowers the stock and reports its gross profit', async ({
  openDevice,
  owner,
}) => {
  const { order, product } = await arrangeOrder(
    owner,
    createCustomer,
    { qty: '30', unitPrice: '180.00' },
    { qty: '100', unitCost: '130.00' },
  );
  const device = await openDevice({ account: owner });
  await openOrder(device, order);

  await shipOrder(device);

  await expectStock(device, product.name, '70 sheets', '¥130.00');
  await device.pressButton('Back');
  await device.openRoute('Reports');
  await device.pressButton('Gross profit');
  await expect(device.getText('Total gross profit')).toBeVisible();
  await expect(device.getText('¥1,500.00').first()).toBeVisible();
});

test('shipping more than the stock is refused and keeps the form', async ({
  openDevice,
  owner,
}) => {
  const { order } = await arrangeOrder(
    owner,
    createCustomer,
    { qty: '12', unitPrice: '180.00' },
    { qty: '10' },
  );
  const device = await openDevice({ account: owner });
  await openOrder(device, order);

  await device.pressButton('Ship');
  await device.pressButton('Confirm shipment');

  await expect(device.getText('Only 10 in stock')).toBeVisible();
  await expect(device.getField('Quantity of Clear float 6 mm')).toHaveValue(
    '12',
  );
  const { lines } = await owner.api.get(`/orders/${order.id}`);
  expect(lines).toMatchObject([{ fulfilledQty: '0.000' }]);
});

test('a warehouse keeper receives a whole purchase order in 3 taps from Home', async ({
  createEmployee,
  openDevice,
  owner,
}) => {
  await arrangeOrder(owner, createSupplier, { qty: '50', unitPrice: '120.00' });
  const device = await openDevice({
    account: await createEmployee('warehouse'),
  });

  await device.pressButton('Northern Float');
  await device.pressButton('Receive');
  await device.pressButton('Receive into stock');

  await expect(device.getText('Received into stock')).toBeVisible();
  await expect(device.getText('Completed')).toBeVisible();
});

test('an offline shipment that the server refuses can be edited and sent again', async ({
  openDevice,
  owner,
}) => {
  const { order, product } = await arrangeOrder(
    owner,
    createCustomer,
    { qty: '12', unitPrice: '180.00' },
    { qty: '10' },
  );
  const device = await openDevice({ account: owner });
  await openOrder(device, order);
  await device.setOffline(true);
  await shipOrder(device);
  await device.setOffline(false);

  await device.pressButton('1 change needs your attention.');
  await device.pressButton('Edit');
  await fillLineQty(device, product.name, '10');
  await device.pressButton('Confirm shipment');

  await expect
    .poll(() => owner.api.get(`/orders/${order.id}`))
    .toMatchObject({ lines: [{ fulfilledQty: '10.000' }] });
});

test('a long order is received without mounting every line', async ({
  openDevice,
  owner,
}) => {
  const product = await createProduct(owner);
  const line = { productId: product.id, qty: '2', unitPrice: '120.00' };
  const order = await createOrder(owner, await createSupplier(owner), {
    lines: Array(100).fill(line),
  });
  const device = await openDevice({ account: owner });
  await openOrder(device, order);
  await device.pressButton('Receive');

  await device.getText('0 → 2').hover();
  await expect(async () => {
    await device.page.mouse.wheel(0, 100000);
    expect(await device.getText('198 → 200').isVisible()).toBe(true);
  }).toPass();
  expect(await device.page.getByRole('textbox').count()).toBeLessThan(50);
  await device.pressButton('Receive into stock');

  await expect(device.getText('200 of 200')).toBeVisible();
});
