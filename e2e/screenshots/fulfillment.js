const { fillLineQty, pressMenuAction } = require('../support/orderActions');
const {
  buildOrderScenario,
  createPartlyShippedSale,
  createPurchase,
  createSale,
  SHEET_NAME,
} = require('../support/orderSamples');
const { buildSavingRun } = require('../support/saving');
const { defineScenarios } = require('../support/scenarios');

function openReceipt({ device, t }) {
  return device.pressButton(t('orderDetail.purchase.fulfill'));
}

async function fillReturn({ device, t }) {
  await pressMenuAction(device, t('orderDetail.sale.return'));
  await fillLineQty(device, SHEET_NAME, '12');
}

defineScenarios('fulfillment', {
  receive: buildOrderScenario(createPurchase, openReceipt),
  excess: buildOrderScenario(createPurchase, async context => {
    await openReceipt(context);
    await fillLineQty(context.device, SHEET_NAME, '55');
    await context.device.pressButton(
      context.t('fulfillment.fulfilled.submit_purchase'),
    );
  }),
  refused: buildOrderScenario(createSale, async ({ device, page, t }) => {
    await device.pressButton(t('orderDetail.sale.fulfill'));
    await device.pressButton(t('fulfillment.fulfilled.submit_sale'));
    await page.getByRole('alert').waitFor();
  }),
  return: buildOrderScenario(createPartlyShippedSale, fillReturn),
  refundOffer: buildOrderScenario(createPartlyShippedSale, async context => {
    const { device, t } = context;
    await fillReturn(context);
    await device.pressButton(t('fulfillment.returned.submit'));
    await device.getButton(t('fulfillment.refund.accept')).waitFor();
  }),

  receiveSaving: buildOrderScenario(
    createPurchase,
    buildSavingRun('fulfillment.fulfilled.submit_purchase', openReceipt),
  ),
  returnSaving: buildOrderScenario(
    createPartlyShippedSale,
    buildSavingRun('fulfillment.returned.submit', fillReturn),
  ),
});
