const { createOwner } = require('../support/accounts');
const { createLongContentOwner, LONG_NAME } = require('../support/longContent');
const { buildSavingRun } = require('../support/saving');
const { defineScenarios } = require('../support/scenarios');
const {
  createStockedOwner,
  openStockShortcut,
  postStockOut,
} = require('../support/stockedCompany');

function enterCount({ device, t }, name, qty) {
  return device.fillField(t('stockCount.countedQty', { name }), qty);
}

function stepCount({ device, t }, direction, name) {
  const label = t('stockCount.countedQty', { name });
  return device.pressButton(t(`forms.${direction}`, { label }));
}

async function countThreeProducts(context) {
  const { device, page, t } = context;
  await openStockShortcut(device, 'StockCount');
  await page.getByRole('searchbox').fill('5 mm');
  await stepCount(context, 'decrease', 'Begonia pattern 5 mm');
  await device.pressButton(
    t('stockCount.acceptBookLabel', { name: 'Bronze tinted 5 mm' }),
  );
  await stepCount(context, 'increase', 'Clear float 5 mm');
  await device.pressButton(t('common.clearSearch'));
}

async function reviewCount(context) {
  await countThreeProducts(context);
  await context.device.pressButton(context.t('stockCount.openReview'));
}

async function reviewStaleCount(context) {
  const { account, device, t } = context;
  await openStockShortcut(device, 'StockCount');
  await enterCount(context, account.product.name, '98');
  await postStockOut(account, account.product, '30');
  await device.pressButton(t('stockCount.openReview'));
  await device.getText(t('stockCount.review.groups.stale')).waitFor();
}

async function openScanner({ device, t }) {
  await openStockShortcut(device, 'StockCount');
  await device.pressButton(t('stockCount.scan.title'));
}

async function createOwnerWithRecount(stack) {
  const owner = await createStockedOwner(stack);
  const level = {
    productId: owner.product.id,
    warehouseId: owner.warehouse.id,
  };
  const { cursor: syncCursor } = await owner.api.get('/sync');
  await owner.api.post('/stock-counts', {
    warehouseId: level.warehouseId,
    lines: [
      { productId: level.productId, countedQty: '95', expectedQty: '100' },
    ],
  });
  await owner.api.post('/movements', {
    ...level,
    type: 'out',
    qty: '5',
    syncCursor,
  });
  return owner;
}

defineScenarios('stockCount', {
  list: { role: 'warehouse', run: countThreeProducts },

  empty: {
    createAccount: createOwner,
    run: ({ device }) => openStockShortcut(device, 'StockCount'),
  },

  paused: {
    role: 'warehouse',
    async run(context) {
      await countThreeProducts(context);
      await context.device.pressButton(context.t('stockCount.pause'));
    },
  },

  longContent: {
    createAccount: createLongContentOwner,
    async run(context) {
      await openStockShortcut(context.device, 'StockCount');
      await enterCount(context, LONG_NAME, '999999999');
    },
  },

  async noResults({ device, page }) {
    await openStockShortcut(device, 'StockCount');
    await page.getByRole('searchbox').fill('plywood');
  },

  async invalidOffline(context) {
    await openStockShortcut(context.device, 'StockCount');
    await enterCount(context, 'Bronze tinted 5 mm', '12.3456');
    await context.device.setOffline(true);
    await context.device.pressButton(context.t('stockCount.openReview'));
  },

  async scan(context) {
    await openScanner(context);
    await context.device.scanCode('CL-6-2440');
  },

  async scanDenied(context) {
    await openScanner(context);
    await context.device.setCameraStatus('denied');
  },

  review: reviewCount,

  stale: { createAccount: createStockedOwner, run: reviewStaleCount },

  staleResolved: {
    createAccount: createStockedOwner,
    async run(context) {
      await reviewStaleCount(context);
      await context.page.getByRole('radio').last().click();
    },
  },

  recount: {
    createAccount: createOwnerWithRecount,
    run: ({ page, t }) =>
      page
        .getByRole('button')
        .filter({ hasText: t('home.toDo.verbs.recount') })
        .click(),
  },

  reviewSaving: buildSavingRun('stockCount.review.post', reviewCount),
});
