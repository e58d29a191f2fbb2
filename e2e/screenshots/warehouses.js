const { buildSavingRun } = require('../support/saving');
const { defineScenarios } = require('../support/scenarios');
const { createStockedOwner } = require('../support/stockedCompany');

async function openActions({ device }) {
  await device.openRoute('Warehouses');
  await device.pressButton('Main warehouse');
}

async function openNameSheet({ device, t }) {
  await device.openRoute('Warehouses');
  await device.pressButton(t('warehouses.add'));
}

defineScenarios('warehouses', {
  list: ({ device }) => device.openRoute('Warehouses'),

  actions: openActions,

  add: openNameSheet,

  async archiveRefused(context) {
    await openActions(context);
    await context.device.pressButton(context.t('common.archive'));
  },

  archivedAndPending: {
    createAccount: createStockedOwner,
    async run(context) {
      const { account, device, t } = context;
      await account.api.patch(`/warehouses/${account.shopFloor.id}`, {
        archived: true,
      });
      await openNameSheet(context);
      await device.getText(t('common.archived')).waitFor();
      await device.setOffline(true);
      await device.fillField(
        t('warehouses.name'),
        'North yard behind the tempering line, racks 14 to 32',
      );
      await device.pressButton(t('common.save'));
    },
  },

  addSaving: buildSavingRun('common.save', async context => {
    await openNameSheet(context);
    await context.device.fillField(context.t('warehouses.name'), 'North yard');
  }),
});
