const { expect, test } = require('./support/fixtures');
const {
  expectStock,
  fillLineQty,
  openOrder,
  pressMenuAction,
} = require('./support/orderActions');
const { postReceipt } = require('./support/orderSamples');
const {
  createCustomer,
  createOrder,
  createProduct,
  postStockIn,
} = require('./support/records');

const PRODUCT_NAME = 'Clear float 6 mm';

/** Sells 10 sheets at 90.00 from a stock of 100 at 130.00, and ships 4 of them. */
async function arrangeSale(owner) {
  const product = await createProduct(owner, { name: PRODUCT_NAME });
  await postStockIn(owner, product, { qty: '100', unitCost: '130.00' });
  const order = await createOrder(owner, await createCustomer(owner), {
    lines: [{ productId: product.id, qty: '10', unitPrice: '90.00' }],
  });
  return owner.api.post(`/orders/${order.id}/fulfillments`, {
    lines: [{ lineId: order.lines[0].id, qty: '4' }],
  });
}

function expectBalance({ api }, order, balance) {
  return expect
    .poll(() => api.get(`/contacts/${order.contactId}`))
    .toMatchObject({ balance });
}

async function returnSheets(device, qty) {
  await pressMenuAction(device, 'Return from customer');
  await fillLineQty(device, PRODUCT_NAME, qty);
  await device.pressButton('Confirm return');
  await device.getText('Return recorded').waitFor();
}

test('a customer return restocks the glass and credits the customer', async ({
  openDevice,
  owner,
}) => {
  const order = await arrangeSale(owner);
  const device = await openDevice({ account: owner });
  await openOrder(device, order);

  await returnSheets(device, '3');

  await expect(device.getText('3 returned')).toBeVisible();
  await expectBalance(owner, order, '630.00');
  await expectStock(device, PRODUCT_NAME, '99 sheets', '¥130.00');
});

test('a return on a paid order leads to its refund', async ({
  openDevice,
  owner,
}) => {
  const order = await arrangeSale(owner);
  await postReceipt(owner, order, { orderId: order.id, amount: '900.00' });
  const device = await openDevice({ account: owner });
  await openOrder(device, order);
  await returnSheets(device, '3');

  await device.pressButton('Record refund');
  await device.pressButton('Save');

  await expectBalance(owner, order, '0.00');
});

test('closing a part-shipped order bills only what was shipped', async ({
  openDevice,
  owner,
}) => {
  const order = await arrangeSale(owner);
  const device = await openDevice({ account: owner });
  await openOrder(device, order);

  await pressMenuAction(device, 'Close order');
  await device.pressButton('Close order');

  await expect(device.getText('Completed')).toBeVisible();
  await expectBalance(owner, order, '360.00');
});

test('reversing a shipment restores the stock and the quantity to ship', async ({
  openDevice,
  owner,
}) => {
  const order = await arrangeSale(owner);
  const device = await openDevice({ account: owner });
  await openOrder(device, order);

  await device.pressButton('Shipment');
  await device.pressButton('Reverse');
  await device.fillField('Reason', 'Wrong order');
  await device.pressButton('Reverse');

  await expect(device.getText('The order is open again')).toBeVisible();
  await expect(device.getText('10 to ship')).toBeVisible();
  await expectStock(device, PRODUCT_NAME, '100 sheets', '¥130.00');
});
