const { createOwner } = require('../support/accounts');
const { createLongContentOwner, LONG_NAME } = require('../support/longContent');
const { createProduct } = require('../support/records');
const { defineScenarios } = require('../support/scenarios');
const {
  createStockedOwner,
  openProduct,
} = require('../support/stockedCompany');

const SHEET_NAME = 'Clear float 6 mm';

function openList({ device }) {
  return device.openRoute('Products');
}

function openDetail({ device }) {
  return openProduct(device, SHEET_NAME);
}

async function openActions(context) {
  await openDetail(context);
  await context.device.pressButton(context.t('common.moreActions'));
}

defineScenarios('products', {
  list: openList,

  empty: { createAccount: createOwner, run: openList },

  async noResults(context) {
    await openList(context);
    await context.page.getByRole('searchbox').fill('plywood');
  },

  async lowStock({ device, page, t }) {
    await device.openRoute('Products');
    await page.getByRole('searchbox').waitFor();
    await device.pressButton(new RegExp(`^${t('products.lowStock')} \\d+$`));
  },

  async sort(context) {
    await openList(context);
    await context.device.pressButton(context.t('products.sort.title'));
  },

  listLongContent: { createAccount: createLongContentOwner, run: openList },

  detail: openDetail,

  detailWarehouseRole: {
    role: 'warehouse',
    run: ({ device }) => openProduct(device, 'Mirror 5 mm, cut to size'),
  },

  detailAttributes: {
    height: 1100,
    async run(context) {
      await openDetail(context);
      await context.page
        .getByRole('tab', { name: context.t('common.details') })
        .click();
    },
  },

  detailActions: openActions,

  detailLongContent: {
    createAccount: createLongContentOwner,
    run: ({ device }) => openProduct(device, LONG_NAME),
  },

  detailPending: {
    createAccount: createStockedOwner,
    async run(context) {
      const { device, t } = context;
      await openActions(context);
      await device.setOffline(true);
      await device.pressButton(t('products.actions.breakage'));
      await device.pressButton(t('glass.breakageReasons.cutting'));
      await device.pressButton(t('stockOperations.breakage.save'));
    },
  },

  archiveConfirmation: {
    createAccount: createOwner,
    async run(context) {
      await createProduct(context.account);
      await openActions(context);
      await context.device.pressButton(context.t('common.archive'));
    },
  },

  detailArchived: {
    createAccount: createOwner,
    async run({ account, device, t }) {
      const { id } = await createProduct(account);
      await account.api.patch(`/products/${id}`, { archived: true });
      await device.openRoute('Products');
      await device.pressButton(t('common.archived'));
      await device.pressButton(SHEET_NAME);
    },
  },
});
