const { createOwner } = require('../support/accounts');
const { createLongContentOwner } = require('../support/longContent');
const { defineScenarios } = require('../support/scenarios');

function openToDos({ page, t }) {
  return page.getByRole('button', { name: t('home.toDo.types.ship') }).click();
}

defineScenarios('home', {
  owner: {},
  ownerFullLength: { height: 1250 },
  sales: { role: 'sales' },
  purchaser: { role: 'purchaser' },
  warehouse: { role: 'warehouse' },
  newCompany: { createAccount: createOwner, height: 1100 },
  longContent: { createAccount: createLongContentOwner, height: 1100 },

  recentActivity: {
    role: 'sales',
    height: 1100,
    async run({ device, t }) {
      await device.getText(t('home.activity.title')).click();
    },
  },

  // A tablet has the sidebar in place of the menu.
  async menu({ device, t }) {
    const menuButton = device.getButton(t('common.menu'));
    await device.waitUntilLoaded();
    if (await menuButton.isVisible()) {
      await menuButton.click();
    }
  },

  async maskedOffline({ device, t }) {
    await device.pressButton(t('common.hideCosts'));
    await device.setOffline(true);
    await device.getButton(t('common.sync.offline')).waitFor();
  },

  toDos: { role: 'warehouse', run: openToDos },

  toDosNoResults: {
    role: 'warehouse',
    async run(context) {
      await openToDos(context);
      await context.page
        .getByLabel(context.t('home.toDo.searchPlaceholder'))
        .fill('Zenith');
    },
  },
});
