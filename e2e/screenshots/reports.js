const { createOwner } = require('../support/accounts');
const { createLongContentOwner } = require('../support/longContent');
const { defineScenarios } = require('../support/scenarios');

const REPORT_URL_PATTERN = '**/reports/*';

async function openReport({ device, t }, type) {
  await device.openRoute('Reports');
  await device.pressButton(t(`reports.types.${type}.title`));
}

function showReport(type, scenario) {
  return { ...scenario, run: context => openReport(context, type) };
}

function showList(scenario) {
  return { ...scenario, run: ({ device }) => device.openRoute('Reports') };
}

defineScenarios('reports', {
  list: showList(),
  listForSales: showList({ role: 'sales' }),
  sales: showReport('sales'),
  purchases: showReport('purchases', { role: 'purchaser' }),
  grossProfit: showReport('gross_profit'),
  losses: showReport('losses'),
  profitSummary: showReport('profit_summary', { height: 1250 }),
  stockValue: showReport('stock_value'),
  receivablesByAge: showReport('receivables_aging'),
  empty: showReport('sales', { createAccount: createOwner }),
  negativeProfit: showReport('gross_profit', {
    createAccount: createLongContentOwner,
    height: 1000,
  }),

  async listForToday({ device, t }) {
    await device.openRoute('Reports');
    await device.pressButton(t('glass.datePresets.today'));
  },

  async listOffline({ device }) {
    await device.setOffline(true);
    await device.openRoute('Reports');
  },

  async today(context) {
    await openReport(context, 'sales');
    await context.device.pressButton(context.t('glass.datePresets.today'));
  },

  async byMonth(context) {
    const { device, page, t } = context;
    await openReport(context, 'sales');
    await device.pressButton(t('glass.datePresets.lastYear'));
    await page
      .getByRole('tab', { name: t('reports.groupings.period') })
      .click();
  },

  async customRange(context) {
    await openReport(context, 'sales');
    await context.device.pressButton(context.t('glass.dateRange.custom'));
  },

  async masked(context) {
    await openReport(context, 'gross_profit');
    await context.device.pressButton(context.t('common.hideCosts'));
  },

  loading: {
    isLoading: true,
    async run(context) {
      await context.page.route(REPORT_URL_PATTERN, () => {});
      await openReport(context, 'sales');
    },
  },

  async error(context) {
    await context.page.route(REPORT_URL_PATTERN, route =>
      route.fulfill({ status: 503 }),
    );
    await openReport(context, 'sales');
  },

  async offline(context) {
    await context.device.setOffline(true);
    await openReport(context, 'sales');
  },

  async offlineAfterLoad(context) {
    await openReport(context, 'sales');
    await context.device.getText(context.t('reports.amount')).waitFor();
    await context.device.setOffline(true);
    await context.device.getButton(context.t('common.sync.offline')).waitFor();
  },
});
