const { createOwner } = require('../support/accounts');
const { createReceipt, openCustomer } = require('../support/finance');
const { createCustomer } = require('../support/records');
const { buildSavingRun } = require('../support/saving');
const { defineScenarios } = require('../support/scenarios');

function openCustomerForm({ device, t }) {
  return device.pressButton(t('forms.customer.add'));
}

defineScenarios('contactForm', {
  customer: { role: 'sales', run: openCustomerForm },

  supplier: {
    role: 'purchaser',
    run: ({ device, t }) => device.pressButton(t('forms.supplier.add')),
  },

  editAsOwner: {
    height: 900,
    async run({ device, page, t }) {
      await device.openRoute('Contacts');
      await page.getByRole('searchbox').fill('Eastside');
      await device.pressButton('Eastside Windows');
      await device.pressButton(t('common.edit'));
    },
  },

  invalid: {
    role: 'sales',
    async run(context) {
      await openCustomerForm(context);
      await context.device.pressButton(context.t('common.save'));
    },
  },

  openingBalanceRefused: {
    height: 900,
    async createAccount(stack) {
      const owner = await createOwner(stack);
      const customer = await createCustomer(owner, {
        openingBalance: '-500.00',
      });
      await createReceipt(owner, customer, {
        amount: '200.00',
        type: 'refund',
      });
      return owner;
    },
    async run({ device, t }) {
      await openCustomer(device, 'Riverside Glazing');
      await device.pressButton(t('common.edit'));
      await device.fillField(t('contactForm.openingBalance'), '0');
      await device.pressButton(t('common.save'));
    },
  },

  duplicateName: {
    role: 'sales',
    async run(context) {
      await openCustomerForm(context);
      await context.device.fillField(
        context.t('contactForm.name'),
        'Eastside Windows',
      );
    },
  },

  unsavedChanges: {
    role: 'sales',
    async run(context) {
      const { device, t } = context;
      await openCustomerForm(context);
      await device.fillField(t('contactForm.name'), 'Riverside Glazing');
      await device.pressButton(t('common.back'));
    },
  },

  saving: {
    role: 'sales',
    run: buildSavingRun('common.save', async context => {
      await openCustomerForm(context);
      await context.device.fillField(
        context.t('contactForm.name'),
        'Hillside Glazing',
      );
    }),
  },
});
