const { createEmail } = require('./support/accounts');
const { expect, test } = require('./support/fixtures');

test('a new user reaches Company Setup with the mailed code', async ({
  openDevice,
}) => {
  const device = await openDevice();

  await device.signIn(createEmail());

  await expect(device.getText('Set up your company')).toBeVisible();
});

test('a session survives a restart of the app', async ({ openDevice }) => {
  const device = await openDevice();
  const email = createEmail();
  await device.signIn(email);
  await device.waitUntilStored(email);

  await device.launchApp();

  await expect(device.getText('Set up your company')).toBeVisible();
});

test('one server process accepts the token that the other issued', async ({
  createEmployee,
  openDevice,
}) => {
  const account = await createEmployee('sales');

  const device = await openDevice({ account, serverIndex: 1 });

  await expect(device.getNavigationTab('Products')).toBeVisible();
});
