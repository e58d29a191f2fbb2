const { expect, test } = require('./support/fixtures');
const { addLine } = require('./support/orderForm');
const { createProduct, postStockIn } = require('./support/records');

const BARCODE = '6901234567892';

async function saveQtyAndClose(device, type, qty) {
  await device.fillField('Quantity', qty);
  await device.pressButton(`Save stock-${type}`);
  await expect(device.getText(/^1 saved/)).toBeVisible();
  await device.pressButton('Close scanner');
}

/** From Home, posts `qty` of the product with BARCODE and closes the scanner. */
async function scanProduct(device, type, qty) {
  await device.pressButton(`Scan ${type}`);
  await device.scanCode(BARCODE);
  await saveQtyAndClose(device, type, qty);
}

async function listMovementQuantities({ api }) {
  const { results } = await api.get('/movements');
  return results.map(movement => movement.qty).reverse();
}

test('an offline stock-in is pending, syncs once and reaches a second device', async ({
  createEmployee,
  openDevice,
  owner,
}) => {
  await createProduct(owner, { barcode: BARCODE });
  const keeper = await createEmployee('warehouse');
  const phone = await openDevice({ account: keeper, serverIndex: 0 });
  const ownerPhone = await openDevice({ account: owner, serverIndex: 1 });
  await ownerPhone.openRoute('Products');
  await phone.setOffline(true);
  await scanProduct(phone, 'in', '6');
  await phone.openRoute('Stock');
  await expect(phone.getText('Pending')).toBeVisible();

  await phone.setOffline(false);

  await expect(ownerPhone.getText('6 sheets')).toBeVisible();
  await expect(phone.getText('Pending')).toBeHidden();
  expect(await listMovementQuantities(owner)).toEqual(['6.000']);
});

test('a queued stock-out fails for lack of stock and succeeds on retry', async ({
  openDevice,
  owner,
}) => {
  const product = await createProduct(owner, { barcode: BARCODE });
  await postStockIn(owner, product, { qty: '10' });
  const device = await openDevice({ account: owner });
  await device.setOffline(true);
  await scanProduct(device, 'out', '12');
  await device.setOffline(false);
  await device.pressButton('1 change needs your attention.');
  await expect(device.getText('Only 10 in stock')).toBeVisible();
  await postStockIn(owner, product, { qty: '5' });

  await device.pressButton(/^Retry/);

  await expect
    .poll(() => listMovementQuantities(owner))
    .toEqual(['10.000', '5.000', '-12.000']);
  await expect(device.getText('Failed')).toBeHidden();
});

test('a customer, product, stock-in, sale and shipment made offline sync in order', async ({
  openDevice,
  owner,
}) => {
  const customer = { kind: 'customer', name: 'Oak Interiors' };
  const product = { name: 'Euro grey 5 mm' };
  const device = await openDevice({ account: owner });
  await device.setOffline(true);

  await device.pressButton('Scan in');
  await device.scanCode(BARCODE);
  await device.pressButton('Create product with this barcode');
  await device.pressButton('5');
  await device.fillField('Name', product.name);
  await device.fillField('Sale price', '180');
  await device.pressButton('Save');
  await saveQtyAndClose(device, 'in', '20');
  await device.pressButton('New sale');
  await device.pressButton('Customer');
  await device.pressButton('New customer');
  await device.fillField('Name', customer.name);
  await device.pressButton('Save');
  await addLine(device, product, '5');
  await device.pressButton('Confirm');
  await device.pressButton('Ship');
  await device.pressButton('Confirm shipment');
  await expect(
    device.getText('Offline. 5 changes are saved on this device.'),
  ).toBeVisible();
  await device.setOffline(false);

  await expect
    .poll(() => listMovementQuantities(owner))
    .toEqual(['20.000', '-5.000']);
  const { results: orders } = await owner.api.get('/orders');
  expect(orders).toMatchObject([{ status: 'completed', total: '900.00' }]);
  const { results: contacts } = await owner.api.get('/contacts');
  expect(contacts).toMatchObject([{ ...customer, balance: '900.00' }]);
  await expect(device.getText(orders[0].number)).toBeVisible();
});
