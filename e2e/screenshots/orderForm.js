const { createOwner } = require('../support/accounts');
const {
  addLine,
  chooseContact,
  chooseLineOption,
  CUT_PRODUCT_FIELDS,
  typeCutSizes,
} = require('../support/orderForm');
const {
  buildOrderScenario,
  createQuotation,
} = require('../support/orderSamples');
const {
  createCustomer,
  createOrder,
  createProduct,
  postStockIn,
} = require('../support/records');
const { buildSavingRun } = require('../support/saving');
const { defineScenarios } = require('../support/scenarios');

const CUSTOMER = { kind: 'customer', name: 'Eastside Windows' };
const DEMO_SUPPLIER = { kind: 'supplier', name: 'Northern Float Glass' };
const DEMO_PRODUCT = { name: 'Bronze tinted 5 mm' };
const CLEAR_FLOAT = { name: 'Clear float 6 mm' };
const LOW_IRON = {
  name: 'Low-iron 10 mm',
  sku: 'LI-10',
  glassType: 'low_iron',
  thicknessMm: '10',
  widthMm: 3660,
  heightMm: 2440,
  salePrice: '960.00',
};
const LONG_NAMED_PRODUCT = {
  name: 'Laminated low-iron acoustic safety glass with a bronze interlayer for curtain walls',
  sku: 'LM-12',
  salePrice: '99999.99',
};

async function createShop(stack) {
  const owner = await createOwner(stack);
  await owner.api.patch(`/companies/${owner.company.id}`, {
    minBillableAreaM2: '0.3',
  });
  const clearFloat = await createProduct(owner, CLEAR_FLOAT);
  await postStockIn(owner, clearFloat, { qty: '55' });
  await postStockIn(owner, await createProduct(owner, LOW_IRON), { qty: '8' });
  const cutProduct = await createProduct(owner, CUT_PRODUCT_FIELDS);
  await postStockIn(owner, cutProduct, { qty: '89.304' });
  await createProduct(owner, LONG_NAMED_PRODUCT);
  await createOrder(owner, await createCustomer(owner, CUSTOMER), {
    lines: [{ productId: clearFloat.id, qty: '5', unitPrice: '172.50' }],
  });
  return owner;
}

/** Builds a scenario that opens a new sale and then calls `fillForm`. */
function buildScenario(fillForm, options) {
  return {
    ...options,
    createAccount: createShop,
    async run(context) {
      await context.device.openRoute('Sales');
      await context.device.pressButton(context.t('orders.sale.add'));
      await fillForm?.(context);
    },
  };
}

function buildPickerScenario(labelKey) {
  return {
    role: 'sales',
    async run({ device, t }) {
      await device.pressButton(t('home.actions.newSale.title'));
      await device.pressButton(t(labelKey));
    },
  };
}

async function fillSale({ device }) {
  await chooseContact(device, CUSTOMER);
  await addLine(device, CLEAR_FLOAT, '30');
  await addLine(device, LOW_IRON, '10');
}

function selectCounterSale({ page, t }) {
  return page.getByRole('switch', { name: t('orderForm.counterSale') }).click();
}

defineScenarios('orderForm', {
  empty: buildScenario(),
  filled: buildScenario(fillSale),
  purchase: {
    role: 'purchaser',
    async run({ device, t }) {
      await device.pressButton(t('home.actions.newPurchase.title'));
      await chooseContact(device, DEMO_SUPPLIER);
      await addLine(device, DEMO_PRODUCT, '40');
    },
  },
  customerPicker: buildPickerScenario('forms.customer.label'),
  productPicker: buildPickerScenario('orderForm.addProduct'),
  saving: buildScenario(buildSavingRun('common.confirm', fillSale)),
  invalid: buildScenario(async ({ device, t }) => {
    await addLine(device, CLEAR_FLOAT, '0');
    await device.fillField(t('orderForm.priceOf', CLEAR_FLOAT), '180.505');
    await device.pressButton(t('common.confirm'));
  }),
  lineMenu: buildScenario(async ({ device, t }) => {
    await addLine(device, CUT_PRODUCT_FIELDS);
    await device.pressButton(t('orderForm.options', CUT_PRODUCT_FIELDS));
  }),
  areaPricing: buildScenario(
    async ({ device, page, t }) => {
      await addLine(device, CLEAR_FLOAT, '50');
      await chooseLineOption(
        device,
        CLEAR_FLOAT.name,
        t('orderForm.pricePerM2'),
      );
      await chooseLineOption(
        device,
        CLEAR_FLOAT.name,
        t('orderForm.addExtras'),
      );
      await addLine(device, CUT_PRODUCT_FIELDS, '3');
      await page
        .getByRole('radio', { name: t('glass.unitPlural.sheet') })
        .click();
    },
    { height: 1050 },
  ),
  cutSizes: buildScenario(
    async ({ device, t }) => {
      await addLine(device, CUT_PRODUCT_FIELDS);
      await chooseLineOption(
        device,
        CUT_PRODUCT_FIELDS.name,
        t('orderForm.cutSizes'),
      );
      await typeCutSizes(device, [
        ['1200', '800', '4'],
        ['425', '308', '10'],
      ]);
      await device.fillField(t('orderForm.edgingPrice'), '5');
    },
    { height: 1100 },
  ),
  counterSale: buildScenario(
    async context => {
      const { device, t } = context;
      await chooseContact(device, CUSTOMER);
      await addLine(device, CLEAR_FLOAT, '9');
      await device.fillField(t('orderForm.priceOf', CLEAR_FLOAT), '172.50');
      await selectCounterSale(context);
      await device.pressButton(t('orderForm.roundTo', { amount: '¥1,550.00' }));
    },
    { height: 1050 },
  ),
  counterSaleShortage: buildScenario(async context => {
    await fillSale(context);
    await selectCounterSale(context);
    await context.device.pressButton(context.t('orderForm.completeSale'));
  }),
  locked: buildScenario(async context => {
    const { device, page, t } = context;
    await fillSale(context);
    await page.route('**/orders', route => route.fulfill({ status: 504 }));
    await device.pressButton(t('common.confirm'));
    await device.getButton(t('forms.leavePending')).waitFor();
  }),
  acceptedQuotation: buildOrderScenario(
    createQuotation,
    ({ device, t }) => device.pressButton(t('orderDetail.counterSaleOffer')),
    { height: 1400 },
  ),
  notDraft: buildOrderScenario(
    createQuotation,
    async ({ account: { api }, device, t }) => {
      await device.pressButton(t('common.edit'));
      const [draft] = (await api.get('/orders')).results;
      await api.post(`/orders/${draft.id}/confirm`);
      await device.getText(t('orderForm.notDraft')).waitFor();
    },
  ),
  longContent: buildScenario(({ device }) =>
    addLine(device, LONG_NAMED_PRODUCT, '9999'),
  ),
  pendingInList: buildScenario(async context => {
    const { device, t } = context;
    await fillSale(context);
    await device.setOffline(true);
    await device.pressButton(t('orderForm.saveDraft'));
    await device.getButton(t('common.edit')).waitFor();
    await device.pressButton(t('common.back'));
  }),
});
