const { readFile } = require('fs/promises');
const {
  createShippedSale,
  openLabels,
  openDeliveryNote,
} = require('./support/documents');
const { expect, test } = require('./support/fixtures');
const { createProduct } = require('./support/records');

async function countPdfPages(path) {
  const content = await readFile(path, 'latin1');
  return content.match(/\/Type \/Page\b/g).length;
}

test('a delivery note is shared as a Chinese PDF', async ({
  openDevice,
  owner,
}) => {
  const order = await createShippedSale(owner);
  const device = await openDevice({ account: owner });
  await openDeliveryNote(device, order);
  await device.page.getByRole('radio', { name: '中文' }).click();

  const file = await device.shareFile('Share PDF');

  expect(file.fileName).toBe(`送货单 ${order.number}-1.pdf`);
  expect(await countPdfPages(file.path)).toBe(1);
});

test('labels for the product list are shared with a page per copy', async ({
  openDevice,
  owner,
}) => {
  await createProduct(owner);
  await createProduct(owner, { name: 'Mirror 4 mm', sku: 'MIR-4' });
  const device = await openDevice({ account: owner });
  await openLabels(device);
  await device.page.getByRole('radio', { name: '60 × 40 mm' }).click();
  await device.fillField('Copies of Mirror 4 mm', '3');

  const file = await device.shareFile('Share PDF');

  expect(await countPdfPages(file.path)).toBe(4);
});
