const { createEmail, signInThroughApi } = require('../support/accounts');
const { buildSavingRun } = require('../support/saving');
const { defineScenarios } = require('../support/scenarios');

const SIGNED_OUT = { createAccount: () => undefined };

async function enterCode({ device, t }, code) {
  await device.fillField(t('auth.signIn.email'), createEmail('lin'));
  await device.pressButton(t('auth.signIn.sendCode'));
  await device.fillField(t('auth.code.label'), code);
}

defineScenarios('auth', {
  signIn: SIGNED_OUT,

  invalidEmail: {
    ...SIGNED_OUT,
    async run({ device, t }) {
      await device.fillField(t('auth.signIn.email'), 'lin.wei');
      await device.pressButton(t('auth.signIn.sendCode'));
    },
  },

  offline: {
    ...SIGNED_OUT,
    async run({ device, t }) {
      await device.getField(t('auth.signIn.email')).waitFor();
      await device.setOffline(true);
      await device.getText(t('auth.signIn.offline')).waitFor();
    },
  },

  code: { ...SIGNED_OUT, run: context => enterCode(context, '4829') },

  wrongCode: {
    ...SIGNED_OUT,
    run: context =>
      Promise.all([
        context.page.waitForResponse('**/auth/verify'),
        enterCode(context, '000000'),
      ]),
  },

  companySetup: { createAccount: signInThroughApi },

  signInSaving: {
    ...SIGNED_OUT,
    run: buildSavingRun('auth.signIn.sendCode', ({ device, t }) =>
      device.fillField(t('auth.signIn.email'), createEmail('lin')),
    ),
  },

  companySetupSaving: {
    createAccount: signInThroughApi,
    run: buildSavingRun('auth.setup.submit', ({ device, t }) =>
      device.fillField(t('auth.setup.companyName'), 'Harbour Glass'),
    ),
  },
});
