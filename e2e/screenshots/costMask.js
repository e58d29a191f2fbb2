const { pressMenuAction } = require('../support/orderActions');
const { addLine, chooseContact } = require('../support/orderForm');
const {
  buildOrderScenario,
  createPurchase,
} = require('../support/orderSamples');
const { defineScenarios } = require('../support/scenarios');
const { openProduct } = require('../support/stockedCompany');

/** Builds a scenario that hides costs and then calls `openScreen`. */
function buildScenario(openScreen) {
  return {
    async run(context) {
      await context.device.pressButton(context.t('common.hideCosts'));
      await openScreen(context);
    },
  };
}

function buildPurchaseScenario(openForm) {
  return buildOrderScenario(createPurchase, buildScenario(openForm).run);
}

defineScenarios('costMask', {
  sales: buildScenario(({ device }) => device.openRoute('Sales')),
  customerPicker: buildScenario(async ({ device, t }) => {
    await device.pressButton(t('home.actions.newSale.title'));
    await chooseContact(device, { kind: 'customer', name: 'Eastside Windows' });
    await device.pressButton(t('forms.customer.label'));
  }),
  purchaseForm: buildScenario(async ({ device, t }) => {
    await device.openRoute('Purchases');
    await device.pressButton(t('orders.purchase.add'));
    await addLine(device, { name: 'Bronze tinted 5 mm' }, '40');
  }),
  productForm: buildScenario(async ({ device, t }) => {
    await openProduct(device, 'Clear float 6 mm');
    await device.pressButton(t('products.actions.edit'));
    await device.getField(t('productForm.lowStock')).focus();
  }),
  paymentForm: buildPurchaseScenario(({ device, t }) =>
    device.pressButton(t('finance.record.payment')),
  ),
  priceCorrection: buildPurchaseScenario(({ device, t }) =>
    pressMenuAction(device, t('orderDetail.price.title')),
  ),
});
