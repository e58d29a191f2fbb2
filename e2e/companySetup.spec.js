const { createEmail, signInThroughApi } = require('./support/accounts');
const { expect, test } = require('./support/fixtures');

test('Company Setup opens a new company with one warehouse', async ({
  openDevice,
  stack,
}) => {
  const email = createEmail();
  const device = await openDevice();
  await device.signIn(email);

  await device.fillField('Company name', 'Harbour Glass');
  await device.fillField('First warehouse', 'North yard');
  await device.pressButton('Create company');

  await expect(device.getNavigationTab('Products')).toBeVisible();
  const { api } = await signInThroughApi(stack, email);
  const { results: warehouses } = await api.get('/warehouses');
  expect(warehouses).toMatchObject([{ name: 'North yard' }]);
});
