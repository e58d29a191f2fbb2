// Arranges debts through the API, and leads a Device to the screens that settle them.

const { createCustomer, createOrder, createProduct } = require('./records');

/** Creates a customer with a confirmed sale for each {total, date?} of sales. */
async function createDebtor(owner, sales, customerFields) {
  const customer = await createCustomer(owner, customerFields);
  const product = await createProduct(owner);
  const orders = [];
  for (const { total, ...fields } of sales) {
    const lines = [{ productId: product.id, qty: '1', unitPrice: total }];
    orders.push(await createOrder(owner, customer, { lines, ...fields }));
  }
  return { customer, orders };
}

function createReceipt({ api }, customer, fields) {
  return api.post('/finance-entries', {
    type: 'receipt',
    contactId: customer.id,
    method: 'cash',
    ...fields,
  });
}

function selectTab({ page }, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

async function openCustomer(device, name) {
  await device.openRoute('Contacts');
  await device.page.getByRole('searchbox').fill(name);
  await device.pressButton(name);
}

module.exports = { createDebtor, createReceipt, openCustomer, selectTab };
