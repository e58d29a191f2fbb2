const { createOwner } = require('./accounts');
const { createProduct, postStockIn } = require('./records');

/** Adds `shopFloor`, a second warehouse, and `product`, with `qty` sheets at 130.00 in the first. */
async function addStock(owner, qty = '100') {
  const shopFloor = await owner.api.post('/warehouses', { name: 'Shop floor' });
  const product = await createProduct(owner);
  await postStockIn(owner, product, { qty, unitCost: '130.00' });
  return { shopFloor, product };
}

/** Returns the owner's Account of a new company, with the results of addStock. */
async function createStockedOwner(stack) {
  const owner = await createOwner(stack);
  return { ...owner, ...(await addStock(owner)) };
}

function postStockOut(owner, product, qty) {
  return postStockIn(owner, product, { type: 'out', qty });
}

async function fetchStockLevel(owner, product, warehouse = owner.warehouse) {
  const { stockLevels } = await owner.api.get('/sync');
  return stockLevels.find(
    level =>
      level.productId === product.id && level.warehouseId === warehouse.id,
  );
}

/** Opens Transfer, StockCount, Breakage or Conversion from the Stock tab. */
async function openStockShortcut(device, routeName) {
  await device.openRoute('Stock');
  await device.pressButton(device.t(`stock.shortcuts.${routeName}`));
}

/** Presses the button that opens a product picker, and chooses the product called `name`. */
async function pickProduct(device, buttonName, name) {
  await device.pressButton(buttonName);
  await device.page.getByRole('searchbox').fill(name);
  await device.pressButton(name);
}

/** From a tab screen, opens the detail of the product called `name`. */
async function openProduct(device, name) {
  await device.openRoute('Products');
  await device.page.getByRole('searchbox').fill(name);
  await device.pressButton(name);
}

module.exports = {
  addStock,
  createStockedOwner,
  fetchStockLevel,
  openProduct,
  openStockShortcut,
  pickProduct,
  postStockOut,
};
