const { expect, test } = require('./support/fixtures');
const { createProduct } = require('./support/records');

test('a write to one server process reaches a device on the other', async ({
  openDevice,
  owner,
}) => {
  const device = await openDevice({ account: owner, serverIndex: 1 });
  await device.openRoute('Products');

  await createProduct(owner, { name: 'Euro grey 5 mm' });

  await expect(device.getText('Euro grey 5 mm')).toBeVisible();
});

test('a device catches up after airplane mode', async ({
  openDevice,
  owner,
}) => {
  const device = await openDevice({ account: owner });
  await device.openRoute('Products');
  await device.setOffline(true);
  await expect(device.getText(/^Offline\./)).toBeVisible();
  await createProduct(owner, { name: 'Euro grey 5 mm' });

  await device.setOffline(false);

  await expect(device.getText('Euro grey 5 mm')).toBeVisible();
});
