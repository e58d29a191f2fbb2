const { createOwner } = require('../support/accounts');
const { buildSavingRun } = require('../support/saving');
const { defineScenarios } = require('../support/scenarios');
const { openProduct } = require('../support/stockedCompany');

async function openEmptyForm({ device, t }) {
  await device.openRoute('Products');
  await device.pressButton(t('products.empty.action'));
}

/** Builds a scenario that fills the form and then calls `finishScenario`. */
function buildFilledScenario(finishScenario) {
  return {
    createAccount: createOwner,
    async run(context) {
      const { device, t } = context;
      await openEmptyForm(context);
      await device.pressButton(t('glass.types.bronze'));
      await device.pressButton('6');
      await device.pressButton('2440×1830');
      await finishScenario?.(context);
    },
  };
}

defineScenarios('productForm', {
  empty: { createAccount: createOwner, run: openEmptyForm },

  filled: { ...buildFilledScenario(), height: 1800 },

  edit: {
    height: 1800,
    async run({ device, t }) {
      await openProduct(device, 'Clear float 6 mm');
      await device.pressButton(t('products.actions.edit'));
    },
  },

  invalid: buildFilledScenario(async ({ device, t }) => {
    await device.fillField(t('productForm.salePrice'), '180.505');
    await device.pressButton(t('common.save'));
  }),

  unsavedChanges: buildFilledScenario(({ device, t }) =>
    device.pressButton(t('common.back')),
  ),

  saving: buildFilledScenario(buildSavingRun('common.save')),

  locked: buildFilledScenario(async ({ device, page, t }) => {
    await page.route('**/products', route => route.fulfill({ status: 503 }));
    await device.pressButton(t('common.save'));
    await device.getButton(t('forms.leavePending')).waitFor();
  }),
});
