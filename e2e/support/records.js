// Arranges data through the API. Each function takes an Account and returns the stored record.

function createProduct({ api }, fields) {
  return api.post('/products', {
    name: 'Clear float 6 mm',
    sku: 'CL-6-2440',
    glassType: 'clear',
    thicknessMm: '6',
    widthMm: 2440,
    heightMm: 1830,
    unit: 'sheet',
    purchasePrice: '120.00',
    salePrice: '180.00',
    lowStock: '0',
    ...fields,
  });
}

function createCustomer({ api }, fields) {
  return api.post('/contacts', {
    kind: 'customer',
    name: 'Riverside Glazing',
    ...fields,
  });
}

function createSupplier({ api }, fields) {
  return api.post('/contacts', {
    kind: 'supplier',
    name: 'Northern Float',
    ...fields,
  });
}

function postStockIn({ api, warehouse }, product, fields) {
  return api.post('/movements', {
    type: 'in',
    productId: product.id,
    warehouseId: warehouse.id,
    ...fields,
  });
}

/** Creates a confirmed sale for a customer, or a confirmed purchase for a supplier. */
function createOrder({ api, company, warehouse }, contact, fields) {
  return api.post('/orders', {
    kind: contact.kind === 'customer' ? 'sale' : 'purchase',
    contactId: contact.id,
    warehouseId: warehouse.id,
    // The Swedish locale formats a date as YYYY-MM-DD.
    date: new Date().toLocaleDateString('sv', { timeZone: company.timeZone }),
    status: 'confirmed',
    ...fields,
  });
}

function fulfillOrder({ api }, order) {
  return api.post(`/orders/${order.id}/fulfillments`, {
    lines: order.lines.map(({ id, qty, pieceCount }) =>
      pieceCount ? { lineId: id, pieceCount } : { lineId: id, qty },
    ),
  });
}

module.exports = {
  createCustomer,
  createOrder,
  createProduct,
  createSupplier,
  fulfillOrder,
  postStockIn,
};
