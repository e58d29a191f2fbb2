const { signInThroughApi } = require('./accounts');
const { prepareDemoTemplate } = require('./demoTemplate');
const { exportEnvironment, startEnvironment } = require('./environment');

const DEMO_ROLES = ['owner', 'sales', 'purchaser', 'warehouse'];

module.exports = async function setUpScreenshots() {
  const environment = await startEnvironment({
    serverCount: 1,
    templateName: await prepareDemoTemplate(),
  });
  exportEnvironment(environment);
  try {
    const demoAccounts = await Promise.all(
      DEMO_ROLES.map(role =>
        signInThroughApi(environment, `${role}@example.com`),
      ),
    );
    process.env.E2E_DEMO_ACCOUNTS = JSON.stringify(demoAccounts);
  } catch (error) {
    await environment.stop();
    throw error;
  }
  return environment.stop;
};
