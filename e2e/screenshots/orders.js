const { createOwner } = require('../support/accounts');
const { defineScenarios } = require('../support/scenarios');

function selectScope(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

defineScenarios('orders', {
  sales: ({ device }) => device.openRoute('Sales'),
  unpaidPurchases: {
    role: 'purchaser',
    async run({ device, page, t }) {
      await device.openRoute('Purchases');
      await selectScope(page, t('orders.unpaid'));
    },
  },
  async maskedPurchases({ device, t }) {
    await device.openRoute('Purchases');
    await device.pressButton(t('common.hideCosts'));
  },
  async cancelled({ device, page, t }) {
    await device.openRoute('Sales');
    await selectScope(page, t('orders.status.cancelled'));
  },
  async noResults({ device, page, t }) {
    await device.openRoute('Sales');
    await page
      .getByPlaceholder(t('orders.sale.searchPlaceholder'))
      .fill('SO-1999');
  },
  empty: {
    createAccount: createOwner,
    run: ({ device }) => device.openRoute('Sales'),
  },
});
