const { createEmail, signInThroughApi } = require('./support/accounts');
const { expect, test } = require('./support/fixtures');

test('Company Setup leads to Home with zero tiles and one warehouse', async ({
  openDevice,
  stack,
}) => {
  const email = createEmail();
  const device = await openDevice();
  await device.signIn(email);

  await device.fillField('Company name', 'Harbour Glass');
  await device.fillField('First warehouse', 'North yard');
  await device.pressButton('Create company');

  await expect(device.getButton('Sales today, ¥0.00')).toBeVisible();
  await expect(device.getButton('Purchases today, ¥0.00')).toBeVisible();
  await expect(device.getButton('Receivables, ¥0.00')).toBeVisible();
  await expect(device.getButton('Payables, ¥0.00')).toBeVisible();
  await expect(device.getButton('Low stock, 0 products')).toBeVisible();
  const { api } = await signInThroughApi(stack, email);
  const { results: warehouses } = await api.get('/warehouses');
  expect(warehouses).toMatchObject([{ name: 'North yard' }]);
});
