const { createEmployee, createOwner } = require('../support/accounts');
const { openCustomer } = require('../support/finance');
const { pressMenuAction } = require('../support/orderActions');
const {
  buildOrderScenario,
  createPartlyShippedSale,
  createPurchase,
  createQuotation,
  createSale,
  postReceipt,
} = require('../support/orderSamples');
const { buildSavingRun } = require('../support/saving');
const { defineScenarios } = require('../support/scenarios');

async function createCorrectedSale(account) {
  const order = await createPartlyShippedSale(account);
  const postAction = (path, body) =>
    account.api.post(`/orders/${order.id}/${path}`, body);
  await postAction('returns', {
    lines: [{ lineId: order.lines[0].id, qty: '2', isDamaged: true }],
    note: 'Chipped corners',
  });
  await postAction('price-adjustments', {
    amount: '-120.00',
    note: 'Late delivery',
  });
  return postAction('close');
}

async function createCancelledSale(account) {
  const order = await createSale(account);
  return account.api.post(`/orders/${order.id}/cancel`, {
    note: 'Project postponed',
  });
}

async function createSaleWithCredit(account) {
  const order = await createSale(account);
  await postReceipt(account, order, { isPrepayment: true, amount: '2000.00' });
  return order;
}

async function createSaleWithLongContent(account) {
  const order = await createPartlyShippedSale(
    account,
    { note: 'Deliver to the east gate before 8:00. '.repeat(3) },
    { name: 'Riverside Curtain Wall Engineering '.repeat(5) },
  );
  return account.api.post(`/orders/${order.id}/price-adjustments`, {
    amount: '999994155.19',
    note: 'Whole tower',
  });
}

function buildMenuScenario(createSample, labelKey) {
  return buildOrderScenario(createSample, ({ device, t }) =>
    pressMenuAction(device, t(labelKey)),
  );
}

function buildSavingMenuScenario(createSample, labelKey) {
  return buildOrderScenario(
    createSample,
    buildSavingRun(labelKey, ({ device, t }) =>
      pressMenuAction(device, t(labelKey)),
    ),
  );
}

/** Answers a sync as if every order were too old for the cache. */
async function omitOrders(route) {
  const response = await route.fetch();
  await route.fulfill({ json: { ...(await response.json()), orders: [] } });
}

function openShipment({ device, t }) {
  return device.pressButton(t('orderDetail.events.fulfillment_sale'));
}

defineScenarios('orderDetail', {
  draft: buildOrderScenario(createQuotation),
  share: buildOrderScenario(createQuotation, ({ device, t }) =>
    device.pressButton(t('common.share')),
  ),
  purchase: buildOrderScenario(createPurchase),
  partlyShipped: buildOrderScenario(createPartlyShippedSale, null, {
    height: 1150,
  }),
  corrected: buildOrderScenario(createCorrectedSale, null, { height: 1500 }),
  cancelled: buildOrderScenario(createCancelledSale),
  longContent: buildOrderScenario(createSaleWithLongContent, null, {
    height: 1150,
  }),
  menu: buildOrderScenario(createPartlyShippedSale, ({ device, t }) =>
    device.pressButton(t('common.moreActions')),
  ),
  deleteDraft: buildMenuScenario(createQuotation, 'writes.order.delete'),
  cancel: buildMenuScenario(createSale, 'writes.order.cancel'),
  close: buildMenuScenario(createPartlyShippedSale, 'writes.order.close'),
  price: buildMenuScenario(createSale, 'orderDetail.price.title'),
  credit: buildMenuScenario(
    createSaleWithCredit,
    'writes.order.allocateCredit',
  ),
  shipment: buildOrderScenario(createPartlyShippedSale, openShipment),
  reverse: buildOrderScenario(createPartlyShippedSale, async context => {
    await openShipment(context);
    await context.device.pressButton(context.t('orderDetail.reverse.action'));
  }),
  pending: buildOrderScenario(createPurchase, async ({ device, t }) => {
    await device.setOffline(true);
    await device.pressButton(t('orderDetail.purchase.fulfill'));
    await device.pressButton(t('fulfillment.fulfilled.submit_purchase'));
  }),
  failed: buildOrderScenario(createSale, async ({ device, t }) => {
    await device.setOffline(true);
    await device.pressButton(t('orderDetail.sale.fulfill'));
    await device.pressButton(t('fulfillment.fulfilled.submit_sale'));
    await device.getButton(t('orderDetail.deliveryNote')).waitFor();
    await device.setOffline(false);
    await device.getText(t('common.sync.failed')).first().waitFor();
  }),
  uncachedOffline: {
    createAccount: createOwner,
    async run({ account, device, page, t }) {
      await page.route('**/sync?*', omitOrders);
      await createSale(account);
      await openCustomer(device, 'Riverside Glazing');
      await device.pressButton(t('statement.title'));
      await device.getText(/^SO-/).waitFor();
      await page.route('**/orders/*', route => route.abort());
      await device.getText(/^SO-/).click();
      await device.setOffline(true);
      await device.getText(t('orderDetail.offline')).waitFor();
    },
  },
  warehouseRole: {
    async createAccount(stack) {
      const owner = await createOwner(stack);
      await createPartlyShippedSale(owner);
      return createEmployee(stack, owner, 'warehouse');
    },
    run: ({ device }) => device.pressButton('Riverside Glazing'),
  },

  confirmSaving: buildOrderScenario(
    createQuotation,
    buildSavingRun('common.confirm'),
  ),
  cancelSaving: buildSavingMenuScenario(createSale, 'writes.order.cancel'),
  creditSaving: buildSavingMenuScenario(
    createSaleWithCredit,
    'writes.order.allocateCredit',
  ),
});
