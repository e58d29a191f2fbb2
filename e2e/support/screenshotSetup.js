const { runManageCommand } = require('../../scripts/support/commands');
const { signInThroughApi } = require('./accounts');
const { exportEnvironment, startEnvironment } = require('./environment');

const EMAIL_PATTERN = /[\w.+-]+@[\w.-]+\w/g;

/** Seeds the demo company and signs in each login that seed_demo prints. */
async function createDemoAccounts(stack) {
  const output = runManageCommand(['seed_demo'], {
    ...stack.variables,
    DJANGO_SETTINGS_MODULE: 'dev.settings',
  });
  const emails = [...new Set(output.match(EMAIL_PATTERN))];
  return Promise.all(emails.map(email => signInThroughApi(stack, email)));
}

module.exports = async function setUpScreenshots() {
  const environment = await startEnvironment({ serverCount: 1 });
  exportEnvironment(environment);
  const demoAccounts = await createDemoAccounts(environment);
  process.env.E2E_DEMO_ACCOUNTS = JSON.stringify(demoAccounts);
  return environment.stop;
};
