const { createOwner } = require('../support/accounts');
const { openCustomer, selectTab } = require('../support/finance');
const { createLongContentOwner, LONG_NAME } = require('../support/longContent');
const { pressMenuAction } = require('../support/orderActions');
const { createCustomer } = require('../support/records');
const { defineScenarios } = require('../support/scenarios');

const DEMO_CUSTOMER_NAME = 'Eastside Windows';
const STATEMENT_URL = '**/statement?*';

function buildDetailTabScenario(tabKey) {
  return async ({ device, t }) => {
    await openCustomer(device, DEMO_CUSTOMER_NAME);
    await selectTab(device, t(tabKey));
  };
}

async function openStatement({ device, t }, name = DEMO_CUSTOMER_NAME) {
  await openCustomer(device, name);
  await device.pressButton(t('statement.title'));
}

defineScenarios('contacts', {
  list: ({ device }) => device.openRoute('Contacts'),

  purchaser: {
    role: 'purchaser',
    run: ({ device }) => device.openRoute('Contacts'),
  },

  empty: {
    createAccount: createOwner,
    run: ({ device }) => device.openRoute('Contacts'),
  },

  async noResults({ device, page }) {
    await device.openRoute('Contacts');
    await page.getByRole('searchbox').fill('zebra');
  },

  detail: buildDetailTabScenario('contacts.orders'),

  detailEntries: buildDetailTabScenario('contacts.customer.entries'),

  detailAttributes: buildDetailTabScenario('common.details'),

  longContent: {
    createAccount: createLongContentOwner,
    run: ({ device }) => openCustomer(device, LONG_NAME),
  },

  archiveConfirmation: {
    createAccount: createOwner,
    async run({ account, device, t }) {
      const { name } = await createCustomer(account);
      await openCustomer(device, name);
      await pressMenuAction(device, t('common.archive'));
    },
  },

  archived: {
    createAccount: createOwner,
    async run({ account, device, t }) {
      const { id, name } = await createCustomer(account);
      await account.api.patch(`/contacts/${id}`, { archived: true });
      await device.openRoute('Contacts');
      await device.pressButton(t('contacts.scopes.archived'));
      await device.pressButton(name);
    },
  },

  statement: {
    height: 1400,
    async run(context) {
      await openStatement(context);
      await context.device.pressButton(
        context.t('glass.datePresets.lastMonth'),
      );
    },
  },

  statementLongContent: {
    createAccount: createLongContentOwner,
    run: context => openStatement(context, LONG_NAME),
  },

  statementEmpty: {
    createAccount: createOwner,
    async run(context) {
      const { name } = await createCustomer(context.account, {
        openingBalance: '1200.00',
      });
      await openStatement(context, name);
    },
  },

  statementLoading: {
    isLoading: true,
    async run(context) {
      await context.page.route(STATEMENT_URL, () => {});
      await openStatement(context);
    },
  },

  async statementError(context) {
    await context.page.route(STATEMENT_URL, route =>
      route.fulfill({ status: 503 }),
    );
    await openStatement(context);
  },

  async statementOffline(context) {
    await context.device.setOffline(true);
    await openStatement(context);
  },
});
