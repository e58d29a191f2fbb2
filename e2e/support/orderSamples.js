// Orders for screenshots. Each function takes the owner's Account of an empty company.

const { createOwner } = require('./accounts');
const { openOrder } = require('./orderActions');
const {
  createCustomer,
  createOrder,
  createProduct,
  createSupplier,
  postStockIn,
} = require('./records');

const SHEET_NAME = 'Clear float 6 mm';

function createAreaProduct(account) {
  return createProduct(account, {
    name: 'Euro grey 8 mm',
    sku: 'GR-8',
    glassType: 'grey',
    thicknessMm: '8',
    unit: 'm2',
  });
}

/** A sale of 30 sheets, of which 24 are in stock, and of 4 edged pieces. */
async function createSale(account, fields, customerFields) {
  const sheet = await createProduct(account, { name: SHEET_NAME });
  const area = await createAreaProduct(account);
  await postStockIn(account, sheet, { qty: '24' });
  await postStockIn(account, area, { qty: '44.652' });
  const customer = await createCustomer(account, {
    address: '18 Riverside Road, Pudong',
    ...customerFields,
  });
  return createOrder(account, customer, {
    lines: [
      { productId: sheet.id, qty: '30', unitPrice: '180.00' },
      {
        productId: area.id,
        widthMm: 1200,
        heightMm: 800,
        pieceCount: 4,
        unitPrice: '95.00',
        edgingPricePerM: '5.00',
      },
    ],
    ...fields,
  });
}

function createQuotation(account) {
  return createSale(account, { status: 'draft' });
}

function postReceipt({ api }, order, fields) {
  return api.post('/finance-entries', {
    type: 'receipt',
    method: 'wechat',
    date: order.date,
    contactId: order.contactId,
    ...fields,
  });
}

/** The sale of createSale, with 20 sheets shipped and 4,000.00 received. */
async function createPartlyShippedSale(account, fields, customerFields) {
  const order = await createSale(account, fields, customerFields);
  await account.api.post(`/orders/${order.id}/fulfillments`, {
    lines: [{ lineId: order.lines[0].id, qty: '20' }],
  });
  await postReceipt(account, order, { orderId: order.id, amount: '4000.00' });
  return order;
}

async function createPurchase(account) {
  const sheet = await createProduct(account, { name: SHEET_NAME });
  const area = await createAreaProduct(account);
  return createOrder(account, await createSupplier(account), {
    lines: [
      { productId: sheet.id, qty: '50', unitPrice: '27.00', priceUnit: 'm2' },
      { productId: area.id, qty: '223.260', unitPrice: '52.00' },
    ],
  });
}

/** Returns a scenario that opens the order of createSample(account), then calls run(context). */
function buildOrderScenario(createSample, run, options) {
  return {
    createAccount: createOwner,
    async run(context) {
      await openOrder(context.device, await createSample(context.account));
      await run?.(context);
    },
    ...options,
  };
}

module.exports = {
  buildOrderScenario,
  createPartlyShippedSale,
  createPurchase,
  createQuotation,
  createSale,
  postReceipt,
  SHEET_NAME,
};
