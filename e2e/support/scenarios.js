const path = require('path');
const { createApiClient } = require('./apiClient');
const { test } = require('./fixtures');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const ANIMATION_DURATION_MS = 500;

const VARIANTS = [
  ...[320, 390, 1180].flatMap(width =>
    ['en', 'zh'].map(language => ({ width, language, theme: 'light' })),
  ),
  { width: 390, language: 'en', theme: 'dark' },
];

function getDemoAccount(stack, role) {
  const account = JSON.parse(process.env.E2E_DEMO_ACCOUNTS).find(
    ({ member }) => member?.role === role,
  );
  return { ...account, api: createApiClient(stack.apiUrls[0], account.token) };
}

function defineScreenshot(feature, name, scenario, variant) {
  const { role = 'owner', createAccount, isLoading, height, run } = scenario;
  const segments = [name, variant.width, variant.language, variant.theme];

  test([feature, ...segments].join('/'), async ({ openDevice, stack }) => {
    const account = createAccount
      ? await createAccount(stack)
      : getDemoAccount(stack, role);
    const device = await openDevice({ ...variant, account, height });
    const { page, t } = device;

    await run?.({ account, device, page, stack, t });

    if (!isLoading) {
      await device.waitUntilLoaded();
    }
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, feature, `${segments.join('-')}.png`),
    });
  });
}

/**
 * Defines a screenshot of each scenario in every width, language and theme.
 *
 * @typedef {object} Scenario
 * @property {Function} [run] Takes {account, device, page, stack, t} and leads from Home to the state.
 * @property {string} [role] The demo company's member to sign in as. Defaults to the owner.
 * @property {Function} [createAccount] Takes the stack and returns an Account in place of the
 *   demo member, or undefined to start signed out.
 * @property {boolean} [isLoading] Captures the loading state instead of waiting for its end.
 * @property {number} [height] A taller viewport, for a long screen.
 *
 * @param {string} feature
 * @param {Record<string, Scenario | Scenario['run']>} scenarios
 */
function defineScenarios(feature, scenarios) {
  for (const [name, value] of Object.entries(scenarios)) {
    const scenario = typeof value === 'function' ? { run: value } : value;
    for (const variant of VARIANTS) {
      defineScreenshot(feature, name, scenario, variant);
    }
  }
}

module.exports = { defineScenarios };
