const { createOwner } = require('../support/accounts');
const { pressMenuAction } = require('../support/orderActions');
const { buildSavingRun } = require('../support/saving');
const { defineScenarios } = require('../support/scenarios');
const {
  openProduct,
  openStockShortcut,
  pickProduct,
} = require('../support/stockedCompany');

const SHEET_NAME = 'Clear float 6 mm';

async function addTransferLine({ device, t }, name, qty) {
  await pickProduct(device, t('stockOperations.transfer.addProduct'), name);
  await device.fillField(t('stockOperations.transfer.lineQty', { name }), qty);
}

async function fillTransfer(context, sheetQty = '5') {
  await openStockShortcut(context.device, 'Transfer');
  await addTransferLine(context, SHEET_NAME, sheetQty);
  await addTransferLine(context, 'Mirror 5 mm, cut to size', '4.465');
}

async function reviewTransfer(context, sheetQty) {
  await fillTransfer(context, sheetQty);
  await context.device.pressButton(
    context.t('stockOperations.transfer.review'),
  );
}

async function fillBreakage({ device, t }) {
  await openStockShortcut(device, 'Breakage');
  await pickProduct(device, t('forms.product.title'), SHEET_NAME);
  await device.pressButton(t('glass.breakageReasons.handling'));
}

async function openConversion({ device, t }, name) {
  await openStockShortcut(device, 'Conversion');
  await pickProduct(device, t('stockOperations.conversion.chooseSheets'), name);
  await device.fillField(t('stockOperations.conversion.qty'), '2');
}

defineScenarios('stockOperations', {
  transferEmpty: ({ device }) => openStockShortcut(device, 'Transfer'),

  transfer: { role: 'warehouse', run: fillTransfer },

  transferSummary: reviewTransfer,

  transferRefused: context => reviewTransfer(context, '9000'),

  transferOneWarehouse: {
    createAccount: createOwner,
    run: ({ device }) => openStockShortcut(device, 'Transfer'),
  },

  breakage: fillBreakage,

  async breakageInvalid({ device, t }) {
    await openStockShortcut(device, 'Breakage');
    await device.pressButton(t('stockOperations.breakage.save'));
  },

  conversion: context => openConversion(context, SHEET_NAME),

  conversionNoMatch: context => openConversion(context, 'Bronze tinted 5 mm'),

  async revaluation({ device, t }) {
    await openProduct(device, SHEET_NAME);
    await pressMenuAction(device, t('products.actions.revaluation'));
    await device.fillField(t('stockOperations.revaluation.avgCost'), '135');
  },

  transferSaving: buildSavingRun(
    'stockOperations.transfer.confirm',
    reviewTransfer,
  ),

  breakageSaving: buildSavingRun('stockOperations.breakage.save', fillBreakage),
});
