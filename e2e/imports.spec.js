const fs = require('fs');
const { createOwner } = require('./support/accounts');
const { expect, test } = require('./support/fixtures');
const {
  buildCsvFile,
  chooseCsvFile,
  openProductImport,
} = require('./support/imports');
const { createProduct, postStockIn } = require('./support/records');

const HEADER = '品名,货号,条码,厚度,规格,进价,库存';

test('a corrected stock list is imported with prices per m² and opening stock', async ({
  openDevice,
  owner,
}) => {
  const device = await openDevice({ account: owner });
  await openProductImport(device);
  await chooseCsvFile(device, [
    HEADER,
    '白玻,CL-6,6.93217E+12,6厘,2440*1830,¥40,50',
  ]);
  await expect(device.getText('Row 2 · 条码')).toBeVisible();

  await device.pickDocument(
    'Choose the file again',
    buildCsvFile('库存.csv', [
      HEADER,
      '白玻,CL-6,0050000463916,6厘,2440*1830,¥40,50',
    ]),
  );
  await device.page.getByRole('radio', { name: 'Per m²' }).click();
  await expect(device.getText('1 product, worth ¥8,930.40')).toBeVisible();
  await device.pressButton('Import 1 row');
  await device.pressButton('View products');

  await expect(device.getButton('白玻')).toContainText('50 sheets');
  const { totals } = await owner.api.get('/reports/stock-value');
  expect(totals.stockValue).toBe('8930.40');
});

test('customers are imported from the empty list with their opening balance', async ({
  openDevice,
  owner,
}) => {
  const device = await openDevice({ account: owner });
  await device.openRoute('Contacts');
  await device.pressButton('Import from a spreadsheet');

  await chooseCsvFile(device, ['客户名称;期初欠款', '东城门窗;¥1,200.00']);
  await device.pressButton('Import 1 row');
  await device.pressButton('View customers');

  await expect(device.getButton('东城门窗')).toContainText('¥1,200.00');
});

test('the template is shared as a workbook', async ({ openDevice, owner }) => {
  const device = await openDevice({ account: owner });
  await openProductImport(device);

  const { fileName } = await device.shareFile('Share template');

  expect(fileName).toBe('Import template Products.xlsx');
});

test('an exported workbook moves products and stock into a new company', async ({
  openDevice,
  owner,
  stack,
}) => {
  const product = await createProduct(owner, { barcode: '0050000463916' });
  await postStockIn(owner, product, { qty: '70', unitCost: '130.00' });
  const device = await openDevice({ account: owner });
  await device.openRoute('Settings');
  const { fileName, path } = await device.shareFile('Export all data');
  const newOwner = await createOwner(stack);
  const newDevice = await openDevice({ account: newOwner });

  await openProductImport(newDevice);
  await newDevice.pickDocument('Choose file', {
    name: fileName,
    mimeType: 'application/octet-stream',
    buffer: fs.readFileSync(path),
  });
  await newDevice.pressButton('Import 1 row');

  await expect(newDevice.getText('1 product imported')).toBeVisible();
  expect(await newOwner.api.get('/sync')).toMatchObject({
    products: [{ sku: 'CL-6-2440', barcode: '0050000463916' }],
    stockLevels: [{ qty: '70.000', avgCost: '130.00' }],
  });
});
