const { createOwner } = require('../support/accounts');
const {
  createShippedSale,
  openLabels,
  openDeliveryNote,
} = require('../support/documents');
const { createLongContentOwner } = require('../support/longContent');
const { defineScenarios } = require('../support/scenarios');

/** Returns a scenario that opens a delivery note's sheet and then calls `run`. */
function buildSheetScenario(run) {
  return {
    createAccount: createOwner,
    async run(context) {
      const { account, device } = context;
      await openDeliveryNote(device, await createShippedSale(account));
      await run?.(context);
    },
  };
}

async function fillFirstCopies({ device, page, t }, copyText) {
  await openLabels(device);
  const name = t('documents.labels.copiesOf', { name: '' });
  await page.getByRole('textbox', { name }).first().fill(copyText);
}

defineScenarios('documents', {
  sheet: buildSheetScenario(),

  sheetPreparing: buildSheetScenario(async ({ device, page, t }) => {
    await page.route('**/exports', () => {});
    await page.getByRole('switch', { name: t('documents.showPrices') }).click();
    await device.pressButton(t('documents.sharePdf'));
  }),

  sheetError: buildSheetScenario(async ({ device, page, t }) => {
    await page.route('**/exports', route => route.fulfill({ status: 503 }));
    await device.pressButton(t('documents.sharePdf'));
    await device.getText(t('errors.server')).waitFor();
  }),

  sheetOffline: buildSheetScenario(async ({ device, t }) => {
    await device.setOffline(true);
    await device.getText(t('documents.offline')).waitFor();
  }),

  labels: ({ device }) => openLabels(device),

  labelsLongName: {
    createAccount: createLongContentOwner,
    async run({ device, page, t }) {
      await openLabels(device);
      const name = t('documents.labels.formats.60x40');
      await page.getByRole('radio', { name }).click();
    },
  },

  labelsInvalid: context => fillFirstCopies(context, '0'),

  labelsTooMany: context => fillFirstCopies(context, '5000'),

  async labelsEmptyOffline({ device, t }) {
    await openLabels(device);
    await device.pressButton(t('documents.labels.removeAll'));
    await device.setOffline(true);
    await device.getText(t('documents.labels.offline')).waitFor();
  },
});
