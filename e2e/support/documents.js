const {
  createCustomer,
  createOrder,
  createProduct,
  fulfillOrder,
  postStockIn,
} = require('./records');

/** Returns a sale of 30 sheets to Riverside Glazing that has been shipped. */
async function createShippedSale(account) {
  const product = await createProduct(account);
  await postStockIn(account, product, { qty: '50' });
  const order = await createOrder(account, await createCustomer(account), {
    lines: [{ productId: product.id, qty: '30', unitPrice: '180.00' }],
  });
  return fulfillOrder(account, order);
}

async function openDeliveryNote(device, order) {
  await device.openRoute('Sales');
  await device.pressButton(`${order.number} · Riverside Glazing`);
  await device.pressButton(device.t('orderDetail.events.fulfillment_sale'));
  await device.pressButton(device.t('orderDetail.deliveryNote'));
}

/** Opens Labels with every product of the list. */
async function openLabels(device) {
  await device.openRoute('Products');
  await device.pressButton(device.t('products.actions.labels'));
}

module.exports = { createShippedSale, openLabels, openDeliveryNote };
