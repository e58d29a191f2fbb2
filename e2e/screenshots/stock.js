const { createOwner } = require('../support/accounts');
const { createLongContentOwner } = require('../support/longContent');
const { defineScenarios } = require('../support/scenarios');
const { createStockedOwner } = require('../support/stockedCompany');

function openStock({ device }) {
  return device.openRoute('Stock');
}

async function filterByCategory({ device, t }, category) {
  await device.openRoute('Stock');
  await device.pressButton(t('stock.filters.type'));
  await device.pressButton(t(`stock.categories.${category}`));
}

async function openMovement(context, category) {
  await filterByCategory(context, category);
  await context.page.getByRole('button', { name: /\d/ }).first().click();
}

defineScenarios('stock', {
  list: { role: 'warehouse', run: openStock },
  empty: { createAccount: createOwner, run: openStock },
  longContent: { createAccount: createLongContentOwner, run: openStock },
  async productFilter({ device, t }) {
    await device.openRoute('Stock');
    await device.pressButton(t('stock.filters.product'));
    await device.pressButton(t('scan.scanCode'));
    await device.scanCode('CL-6-2440');
  },
  noResults: {
    createAccount: createStockedOwner,
    run: context => filterByCategory(context, 'transfer'),
  },
  detail: context => openMovement(context, 'sale'),
  async reversal(context) {
    await openMovement(context, 'scan');
    await context.device.pressButton(context.t('stock.reversal.action'));
  },
  pendingReversal: {
    createAccount: createStockedOwner,
    async run(context) {
      const { device, t } = context;
      await openMovement(context, 'scan');
      await device.setOffline(true);
      await device.pressButton(t('stock.reversal.action'));
      await device.pressButton(t('stock.reversal.confirm'));
    },
  },
});
