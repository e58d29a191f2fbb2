const { defineScenarios } = require('../support/scenarios');

const openSettings = ({ device }) => device.openRoute('Settings');

function pressSetting(labelKey) {
  return async ({ device, t }) => {
    await device.openRoute('Settings');
    await device.pressButton(t(labelKey));
  };
}

defineScenarios('settings', {
  owner: { height: 1100, run: openSettings },
  staff: { role: 'warehouse', run: openSettings },
  name: pressSetting('settings.editName'),
  language: pressSetting('settings.language'),
  company: { height: 1100, run: pressSetting('settings.companyForm.title') },
  signOut: pressSetting('settings.signOut.label'),
});
