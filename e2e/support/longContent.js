const { createOwner } = require('./accounts');
const {
  createCustomer,
  createOrder,
  createProduct,
  createSupplier,
  fulfillOrder,
  postStockIn,
} = require('./records');

const LONG_NAME =
  'Greater Bay Area Architectural Curtain Wall and Safety Glass Engineering Company Limited';

/** Returns the owner of a company with long names, the largest amounts and a sale below cost. */
async function createLongContentOwner(stack) {
  const owner = await createOwner(stack, { name: LONG_NAME });
  const product = await createProduct(owner, { name: LONG_NAME });
  const customer = await createCustomer(owner, { name: LONG_NAME });
  const supplier = await createSupplier(owner, { name: LONG_NAME });
  const createOrderOfOne = (contact, unitPrice) =>
    createOrder(owner, contact, {
      lines: [{ productId: product.id, qty: '1', unitPrice }],
    });

  await fulfillOrder(owner, await createOrderOfOne(supplier, '999999999.99'));
  await fulfillOrder(owner, await createOrderOfOne(customer, '111111111.11'));
  await createOrderOfOne(customer, '888888888.88');
  await postStockIn(owner, product, { qty: '999999', unitCost: '0.00' });
  return owner;
}

module.exports = { createLongContentOwner, LONG_NAME };
