const { createEmail } = require('./support/accounts');
const { expect, test } = require('./support/fixtures');
const { createProduct, postStockIn } = require('./support/records');

async function openMember(device, name) {
  await device.openRoute('Team');
  await device.pressButton(name);
}

test('an invited employee signs in to the company', async ({
  openDevice,
  owner,
}) => {
  const email = createEmail('keeper');
  const ownerDevice = await openDevice({ account: owner });
  await ownerDevice.openRoute('Team');
  await ownerDevice.pressButton('Invite an employee');
  await ownerDevice.fillField('Email', email);
  await ownerDevice.page.getByRole('radio', { name: 'Warehouse' }).click();
  await ownerDevice.pressButton('Send invitation');
  await expect(ownerDevice.getText('Invited')).toBeVisible();

  const keeperDevice = await openDevice();
  await keeperDevice.signIn(email);

  await expect(keeperDevice.getNavigationTab('Stock')).toBeVisible();
  await expect(ownerDevice.getText('Invited')).toBeHidden();
});

test('the warehouse role sees no price and no Finance tab', async ({
  createEmployee,
  openDevice,
  owner,
}) => {
  const product = await createProduct(owner);
  await postStockIn(owner, product, { qty: '50', unitCost: '120.00' });
  const device = await openDevice({
    account: await createEmployee('warehouse'),
  });

  await device.openRoute('Products');
  await expect(device.getNavigationTab('Finance')).toBeHidden();
  await device.pressButton(product.name);

  await expect(device.getButton('Stock in')).toBeVisible();
  await expect(device.page.getByText(/¥|price|cost/i)).toHaveCount(0);
});

test('a role change replaces the tabs of an open device', async ({
  createEmployee,
  openDevice,
  owner,
}) => {
  const clerk = await createEmployee('sales', { name: 'Mei Chen' });
  const clerkDevice = await openDevice({ account: clerk, serverIndex: 1 });
  const ownerDevice = await openDevice({ account: owner });

  await openMember(ownerDevice, 'Mei Chen');
  await ownerDevice.page.getByRole('radio', { name: 'Warehouse' }).click();
  await ownerDevice.pressButton('Save');

  await expect(clerkDevice.getNavigationTab('Stock')).toBeVisible();
  await expect(clerkDevice.getNavigationTab('Sales')).toBeHidden();
});

test('a deactivated employee is refused and signed out', async ({
  createEmployee,
  openDevice,
  owner,
}) => {
  const clerk = await createEmployee('sales', { name: 'Mei Chen' });
  const clerkDevice = await openDevice({ account: clerk, serverIndex: 1 });
  const ownerDevice = await openDevice({ account: owner });

  await openMember(ownerDevice, 'Mei Chen');
  await ownerDevice.pressButton('Deactivate');
  await expect(ownerDevice.getText('Deactivate Mei Chen?')).toBeVisible();
  await ownerDevice.pressButton('Deactivate');

  await expect(clerkDevice.getField('Email')).toBeVisible();
  await expect(clerk.api.get('/sync')).rejects.toThrow('401');
});
