const { expect, test } = require('./support/fixtures');

test('the first product appears in the list with quantity 0', async ({
  openDevice,
  owner,
}) => {
  const device = await openDevice({ account: owner });
  await device.openRoute('Products');

  await device.pressButton('Add first product');
  await device.pressButton('Clear');
  await device.pressButton('6');
  await device.pressButton('2440×1830');
  await device.fillField('Barcode', '6901234567892');
  await device.pressButton('Save');

  const row = device.getButton('Clear 6 mm');
  await expect(row).toContainText('6 mm · 2440 × 1830');
  await expect(row.getByText('0 sheets', { exact: true })).toBeVisible();
  const { results: products } = await owner.api.get('/products');
  expect(products).toMatchObject([{ barcode: '6901234567892' }]);
});
