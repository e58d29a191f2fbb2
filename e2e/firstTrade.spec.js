const { createEmail } = require('./support/accounts');
const { test } = require('./support/fixtures');
const {
  expectStock,
  receiveOrder,
  shipOrder,
} = require('./support/orderActions');
const { addLine } = require('./support/orderForm');

const PRODUCT = { name: 'Clear 6 mm' };

async function addProduct(device) {
  await device.openRoute('Products');
  for (const name of ['Add first product', 'Clear', '6', '2440×1830', 'Save']) {
    await device.pressButton(name);
  }
}

async function confirmOrder(device, { contactKind, contactName, qty, price }) {
  await device.pressButton(device.t(`forms.${contactKind}.label`));
  await device.pressButton(`New ${contactKind}`);
  await device.fillField('Name', contactName);
  await device.pressButton('Save');
  await addLine(device, PRODUCT, qty);
  await device.fillField(`Price of ${PRODUCT.name}`, price);
  await device.pressButton('Confirm');
}

async function buySheets(device, fields) {
  await device.openRoute('Purchases');
  await device.pressButton(/^(New|Add first) purchase$/);
  await confirmOrder(device, { contactKind: 'supplier', ...fields });
  await receiveOrder(device);
  await device.pressButton('Back');
}

async function sellSheets(device, fields) {
  await device.openRoute('Sales');
  await device.pressButton('Add first sale');
  await confirmOrder(device, { contactKind: 'customer', ...fields });
  await shipOrder(device);
}

test('a new user signs in, buys twice, sells, and sees the stock at its average cost', async ({
  openDevice,
}) => {
  test.slow();
  const device = await openDevice();
  await device.signIn(createEmail());
  await device.fillField('Company name', 'Harbour Glass');
  await device.fillField('First warehouse', 'North yard');
  await device.pressButton('Create company');
  await addProduct(device);

  await buySheets(device, {
    contactName: 'Northern Float',
    qty: '50',
    price: '120',
  });
  await buySheets(device, {
    contactName: 'Shahe Glassworks',
    qty: '50',
    price: '140',
  });
  await sellSheets(device, {
    contactName: 'Riverside Glazing',
    qty: '30',
    price: '180',
  });

  await expectStock(device, PRODUCT.name, '70 sheets', '¥130.00');
});
