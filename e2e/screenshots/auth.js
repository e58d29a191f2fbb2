const { createEmail, signInThroughApi } = require('../support/accounts');
const { defineScenarios } = require('../support/scenarios');

const SIGNED_OUT = { createAccount: () => undefined };

defineScenarios('auth', {
  signIn: SIGNED_OUT,

  invalidEmail: {
    ...SIGNED_OUT,
    async run({ device, t }) {
      await device.fillField(t('auth.signIn.email'), 'lin.wei');
      await device.pressButton(t('auth.signIn.sendCode'));
    },
  },

  code: {
    ...SIGNED_OUT,
    async run({ device, t }) {
      await device.fillField(t('auth.signIn.email'), createEmail('lin'));
      await device.pressButton(t('auth.signIn.sendCode'));
      await device.fillField(t('auth.code.label'), '4829');
    },
  },

  companySetup: { createAccount: signInThroughApi },
});
