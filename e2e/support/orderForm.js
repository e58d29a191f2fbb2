const { expect } = require('@playwright/test');

const CUT_PRODUCT_FIELDS = {
  name: 'Tempered 8 mm',
  sku: 'TP-8',
  glassType: 'tempered',
  thicknessMm: '8',
  unit: 'm2',
  purchasePrice: '55.00',
  salePrice: '80.00',
};

async function chooseContact(device, { kind, name }) {
  await device.pressButton(device.t(`forms.${kind}.label`));
  await device.pressButton(name);
}

async function addLine(device, { name }, qty) {
  await device.pressButton(device.t('orderForm.addProduct'));
  await device.pressButton(name);
  if (qty) {
    await device.fillField(device.t('orderForm.qtyOf', { name }), qty);
  }
}

/** `name` is the line's product, or "Line 2" for a row of cut sizes. */
async function chooseLineOption(device, name, optionLabel) {
  await device.pressButton(device.t('orderForm.options', { name }));
  await device.pressButton(optionLabel);
}

/** Types each [width, height, pieces] of `rows` into the first lines, with the keyboard alone. */
async function typeCutSizes(device, rows) {
  const { page, t } = device;
  const fieldNames = ['widthMm', 'heightMm', 'pieceCount'];
  for (const [rowIndex, row] of rows.entries()) {
    for (const [columnIndex, text] of row.entries()) {
      const label = t('orderForm.lineField', {
        label: t(`orderForm.${fieldNames[columnIndex]}`),
        number: rowIndex + 1,
      });
      await expect(device.getField(label)).toBeFocused();
      await page.keyboard.insertText(text);
      await page.keyboard.press('Enter');
    }
  }
}

module.exports = {
  addLine,
  chooseContact,
  chooseLineOption,
  CUT_PRODUCT_FIELDS,
  typeCutSizes,
};
