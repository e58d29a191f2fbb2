const { expect, test } = require('./support/fixtures');
const { addStock } = require('./support/stockedCompany');

test('the owner adds, renames, archives and restores a warehouse', async ({
  openDevice,
  owner,
}) => {
  const device = await openDevice({ account: owner });
  await device.openRoute('Warehouses');

  await device.pressButton('Add warehouse');
  await device.fillField('Name', 'Yard');
  await device.pressButton('Save');
  await device.pressButton('Yard');
  await device.pressButton('Rename');
  await device.fillField('Name', 'North yard');
  await device.pressButton('Save');
  await device.pressButton('North yard');
  await device.pressButton('Archive');
  await device.pressButton('Archive');
  await expect(device.getText('Warehouse archived')).toBeVisible();
  await device.pressButton('North yard');
  await device.pressButton('Restore');

  await expect(device.getText('Warehouse restored')).toBeVisible();
  const { results: warehouses } = await owner.api.get('/warehouses');
  expect(warehouses).toContainEqual(
    expect.objectContaining({ name: 'North yard', archived: false }),
  );
});

test('a warehouse shows the area, weight and value of its stock', async ({
  openDevice,
  owner,
}) => {
  await addStock(owner, '50');
  const device = await openDevice({ account: owner });

  await device.openRoute('Warehouses');

  await expect(device.getText('223.260 m²')).toBeVisible();
  await expect(device.getText('3,348.9 kg')).toBeVisible();
  await expect(device.getText('¥6,500.00')).toBeVisible();
});
