const { createOwner } = require('./support/accounts');
const { expect, test } = require('./support/fixtures');
const { createProduct } = require('./support/records');

test('the chosen language survives a restart', async ({
  openDevice,
  owner,
}) => {
  const device = await openDevice({ account: owner });
  await device.openRoute('Settings');
  await device.pressButton('Language');
  await device.pressButton('简体中文');
  await expect(device.getButton('语言')).toBeVisible();
  await device.waitUntilStored('"language":"zh"');

  await device.launchApp();

  await expect(device.getNavigationTab('商品')).toBeVisible();
});

test('switching company shows only that company’s records', async ({
  openDevice,
  owner,
  stack,
}) => {
  const otherOwner = await createOwner(stack, { name: 'Bay Mirrors' });
  await createProduct(owner, { name: 'Clear float 6 mm' });
  await createProduct(otherOwner, { name: 'Silver mirror 4 mm' });
  const device = await openDevice({ account: owner });
  await otherOwner.api.post('/members/invite', {
    email: owner.email,
    role: 'sales',
  });

  await device.openRoute('Settings');
  await device.pressButton('Switch company');
  await device.pressButton('Bay Mirrors');
  await device.openRoute('Products');

  await expect(device.getText('Silver mirror 4 mm')).toBeVisible();
  await expect(device.getText('Clear float 6 mm')).toBeHidden();
});

test('signing out on all devices signs out a lost phone', async ({
  openDevice,
  owner,
}) => {
  const lostDevice = await openDevice({ account: owner, serverIndex: 1 });
  const device = await openDevice({ account: owner });

  await device.openRoute('Settings');
  await device.pressButton('Sign out on all devices');
  await expect(device.getText('Sign out on all devices?')).toBeVisible();
  await device.pressButton('Sign out');

  await expect(device.getField('Email')).toBeVisible();
  await expect(lostDevice.getField('Email')).toBeVisible();
});
