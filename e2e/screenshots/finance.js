const { createOwner } = require('../support/accounts');
const {
  createDebtor,
  createReceipt,
  openCustomer,
  selectTab,
} = require('../support/finance');
const { createLongContentOwner } = require('../support/longContent');
const { buildSavingRun } = require('../support/saving');
const { defineScenarios } = require('../support/scenarios');

const CUSTOMER_NAME = 'Riverside Glazing';
const SALES = [
  { total: '7200.00', date: '2026-03-01' },
  { total: '12850.00', date: '2026-03-02' },
];

/** Builds a scenario in which a customer owes SALES, less an optional `receipt`. */
function buildDebtorScenario({ receipt, ...scenario }) {
  return {
    ...scenario,
    async createAccount(stack) {
      const owner = await createOwner(stack);
      const { customer } = await createDebtor(owner, SALES);
      if (receipt) {
        await createReceipt(owner, customer, receipt);
      }
      return owner;
    },
  };
}

function buildReceiptFormScenario(amount, finishScenario) {
  return buildDebtorScenario({
    height: 1000,
    async run(context) {
      const { device, t } = context;
      await openCustomer(device, CUSTOMER_NAME);
      await device.pressButton(t('finance.record.receipt'));
      await device.fillField(t('financeEntryForm.amount'), amount);
      await finishScenario?.(context);
    },
  });
}

function buildEntryScenario(finishScenario) {
  return buildDebtorScenario({
    receipt: { amount: '20000.00', discountAmount: '50.00' },
    async run(context) {
      await context.device.openRoute('Finance');
      await context.device.pressButton(CUSTOMER_NAME);
      await finishScenario?.(context);
    },
  });
}

function buildTabScenario(tab) {
  return async ({ device, t }) => {
    await device.openRoute('Finance');
    await selectTab(device, t(`finance.tabs.${tab}`));
  };
}

async function openRecordSheet({ device, t }) {
  await device.openRoute('Finance');
  await device.pressButton(t('finance.recordMoney'));
}

function openVoidSheet({ device, t }) {
  return device.pressButton(t('finance.void.action'));
}

async function enterExpense(context) {
  const { device, t } = context;
  await openRecordSheet(context);
  await device.pressButton(t('finance.record.expense'));
  await device.fillField(t('financeEntryForm.amount'), '3200');
}

defineScenarios('finance', {
  entries: buildTabScenario('entries'),

  receivables: buildTabScenario('receivables'),

  payables: { role: 'purchaser', run: buildTabScenario('payables') },

  async masked({ device, t }) {
    await device.openRoute('Finance');
    await device.pressButton(t('common.hideCosts'));
  },

  longContent: {
    async createAccount(stack) {
      const owner = await createLongContentOwner(stack);
      const { results } = await owner.api.get('/contacts');
      const customer = results.find(({ kind }) => kind === 'customer');
      await createReceipt(owner, customer, {
        amount: '999999999.99',
        isPrepayment: true,
        settlesDebts: true,
      });
      return owner;
    },
    run: buildTabScenario('entries'),
  },

  empty: { createAccount: createOwner, run: buildTabScenario('entries') },

  noReceivables: {
    createAccount: createOwner,
    run: buildTabScenario('receivables'),
  },

  noResults: buildDebtorScenario({
    receipt: { amount: '400.00', date: '2026-03-02' },
    run: buildTabScenario('entries'),
  }),

  async totalsError({ device, page }) {
    await page.route('**/totals?*', route => route.fulfill({ status: 503 }));
    await device.openRoute('Finance');
  },

  async offline(context) {
    await context.device.setOffline(true);
    await enterExpense(context);
    await context.device.pressButton(context.t('common.save'));
  },

  recordMoney: openRecordSheet,

  entry: buildEntryScenario(),

  voidConfirmation: buildEntryScenario(openVoidSheet),

  voidEntry: buildEntryScenario(async ({ device, t }) => {
    await device.pressButton(t('finance.void.action'));
    await device.fillField(t('forms.correction.reason'), 'Wrong customer');
    await device.pressButton(t('finance.void.action'));
    await device.getText(t('finance.void.done')).waitFor();
  }),

  refundedEntry: {
    ...buildEntryScenario(),
    async createAccount(stack) {
      const owner = await createOwner(stack);
      const { customer } = await createDebtor(owner, []);
      await createReceipt(owner, customer, {
        amount: '500.00',
        isPrepayment: true,
      });
      await createReceipt(owner, customer, {
        amount: '200.00',
        type: 'refund',
      });
      return owner;
    },
  },

  expenseForm: enterExpense,

  async invalidForm(context) {
    await openRecordSheet(context);
    await context.device.pressButton(context.t('finance.record.receipt'));
    await context.device.pressButton(context.t('common.save'));
  },

  async unsavedChanges(context) {
    await enterExpense(context);
    await context.device.pressButton(context.t('common.back'));
  },

  receiptForm: buildReceiptFormScenario('10000'),

  orderChoice: buildReceiptFormScenario(
    '10000',
    async ({ device, page, t }) => {
      await device.pressButton(t('financeEntryForm.orders.choose'));
      await page.getByRole('checkbox').last().click();
    },
  ),

  overpayment: buildReceiptFormScenario('25000', ({ device, t }) =>
    device.pressButton(t('common.save')),
  ),

  excessKept: buildReceiptFormScenario('25000', ({ page, t }) =>
    page
      .getByLabel(
        t('financeEntryForm.keepExcess.receipt', { amount: '¥4,950.00' }),
      )
      .click(),
  ),

  prepayment: buildReceiptFormScenario('25000', ({ page, t }) =>
    page
      .getByRole('switch', {
        name: t('finance.prepayment.receipt'),
        exact: true,
      })
      .click(),
  ),

  roundOff: buildReceiptFormScenario('20000', ({ device, t }) =>
    device.pressButton(
      t('financeEntryForm.roundOff.addAmount', { amount: '¥50.00' }),
    ),
  ),

  refundForm: buildDebtorScenario({
    receipt: { amount: '25000.00', isPrepayment: true },
    async run({ device, t }) {
      await openCustomer(device, CUSTOMER_NAME);
      await device.pressButton(t('common.moreActions'));
      await device.pressButton(t('finance.record.refund'));
    },
  }),

  receiptSaving: buildReceiptFormScenario(
    '10000',
    buildSavingRun('common.save'),
  ),

  voidSaving: buildEntryScenario(
    buildSavingRun('finance.void.action', openVoidSheet),
  ),
});
