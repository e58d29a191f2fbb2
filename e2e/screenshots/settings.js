const { buildSavingRun } = require('../support/saving');
const { defineScenarios } = require('../support/scenarios');

const openSettings = ({ device }) => device.openRoute('Settings');

function pressSetting(labelKey) {
  return async ({ device, t }) => {
    await device.openRoute('Settings');
    await device.pressButton(t(labelKey));
  };
}

async function openTimeZones(context) {
  await pressSetting('settings.companyForm.title')(context);
  await context.device.pressButton(context.t('settings.companyForm.timeZone'));
}

defineScenarios('settings', {
  owner: { height: 1100, run: openSettings },
  staff: { role: 'warehouse', run: openSettings },
  name: pressSetting('settings.editName'),
  language: pressSetting('settings.language'),
  company: { height: 1100, run: pressSetting('settings.companyForm.title') },
  timeZones: openTimeZones,
  async timeZoneSearch(context) {
    await openTimeZones(context);
    await context.page
      .getByPlaceholder(context.t('common.search'))
      .fill('UTC-3');
  },
  signOut: pressSetting('settings.signOut.label'),

  nameSaving: buildSavingRun('common.save', pressSetting('settings.editName')),
  signOutAllSaving: {
    height: 1100,
    run: buildSavingRun(
      'settings.signOut.label',
      pressSetting('settings.signOutAll.label'),
    ),
  },
});
