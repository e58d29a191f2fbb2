const { createOwner } = require('../support/accounts');
const { LONG_NAME } = require('../support/longContent');
const {
  createCustomer,
  createOrder,
  createProduct,
  postStockIn,
} = require('../support/records');
const { buildSavingRun } = require('../support/saving');
const { defineScenarios } = require('../support/scenarios');

const SKU = 'CL-6-2440';

function openScanner({ device, t }, type = 'out') {
  return device.pressButton(t(`scan.${type}.scan`));
}

function buildScanRun(code, type) {
  return async context => {
    await openScanner(context, type);
    await context.device.scanCode(code);
  };
}

function buildCameraRun(status) {
  return async context => {
    await context.device.setCameraStatus(status);
    await openScanner(context);
  };
}

async function createArchivedProductOwner(stack) {
  const owner = await createOwner(stack);
  const { id } = await createProduct(owner);
  await owner.api.patch(`/products/${id}`, { archived: true });
  return owner;
}

async function createLargeAreaOwner(stack) {
  const owner = await createOwner(stack);
  const product = await createProduct(owner, {
    name: LONG_NAME,
    unit: 'm2',
  });
  await postStockIn(owner, product, { qty: '999999990.125', unitCost: '1' });
  const customer = await createCustomer(owner, { name: LONG_NAME });
  await createOrder(owner, customer, {
    lines: [{ productId: product.id, qty: '1200', unitPrice: '80' }],
  });
  return owner;
}

async function createOwnerWithOrders(stack, orderCount) {
  const owner = await createOwner(stack);
  const product = await createProduct(owner);
  const customer = await createCustomer(owner);
  await postStockIn(owner, product, { qty: '200' });
  for (let index = 0; index < orderCount; index += 1) {
    await createOrder(owner, customer, {
      lines: [{ productId: product.id, qty: '120', unitPrice: '180' }],
    });
  }
  return owner;
}

defineScenarios('scan', {
  ready: context => openScanner(context),
  cameraUndetermined: buildCameraRun('undetermined'),
  cameraDenied: buildCameraRun('denied'),
  cameraUnavailable: buildCameraRun('unavailable'),
  async cameraFailed(context) {
    await openScanner(context);
    await context.page.evaluate(() =>
      window.previewCamera.setError(new Error('Camera is in use')),
    );
  },
  stockOut: { role: 'warehouse', run: buildScanRun(SKU) },
  areaStockIn: buildScanRun('CL-6-CUT', 'in'),
  waitingOrder: {
    createAccount: stack => createOwnerWithOrders(stack, 1),
    run: buildScanRun(SKU),
  },
  waitingOrderChoice: {
    createAccount: stack => createOwnerWithOrders(stack, 2),
    async run(context) {
      await buildScanRun(SKU)(context);
      await context.device.pressButton(context.t('scan.out.chooseOrder'));
    },
  },
  unknownCode: buildScanRun('4006381333931'),
  archivedProduct: {
    createAccount: createArchivedProductOwner,
    run: buildScanRun(SKU),
  },
  longContent: {
    createAccount: createLargeAreaOwner,
    run: buildScanRun(SKU),
  },
  async refused(context) {
    const { device, page, t } = context;
    await buildScanRun('CL-19-3660')(context);
    await device.fillField(t('forms.quantity'), '500');
    await device.pressButton(t('scan.out.save'));
    await page.getByRole('alert').waitFor();
  },
  async savedOffline(context) {
    const { device, t } = context;
    await buildScanRun(SKU)(context);
    await device.setOffline(true);
    await device.pressButton(t('scan.out.save'));
    await device.getField(t('scan.manual.label')).waitFor();
  },
  async productPicker(context) {
    await openScanner(context);
    await context.device.pressButton(context.t('forms.product.title'));
  },
  async singleCode({ device, t }) {
    await device.openRoute('Products');
    await device.pressButton(t('scan.scanCode'));
  },
  async withoutCamera({ device, t }) {
    await device.openRoute('Products');
    await device.pressButton(t('scan.scanCode'));
    await device.scanCode(SKU);
    await device.pressButton(t('products.actions.stockIn'));
  },

  stockOutSaving: buildSavingRun('scan.out.save', buildScanRun(SKU)),
});
