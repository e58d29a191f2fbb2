const path = require('path');
const { createApiClient } = require('./apiClient');
const { getViewport } = require('./browserContext');
const { test } = require('./fixtures');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const ANIMATION_DURATION_MS = 500;

const LANGUAGES = ['en', 'zh'];
// One run of a scenario yields every variant of a layout. It starts in the first.
const VARIANTS_BY_LAYOUT = {
  phone: [
    { width: 390, theme: 'light' },
    { width: 390, theme: 'dark' },
    { width: 320, theme: 'light' },
  ],
  tablet: [{ width: 1180, theme: 'light' }],
};

function getDemoAccount(stack, role) {
  const account = JSON.parse(process.env.E2E_DEMO_ACCOUNTS).find(
    ({ member }) => member?.role === role,
  );
  return { ...account, api: createApiClient(stack.apiUrls[0], account.token) };
}

function defineRun({ feature, name, layout, language }, scenario) {
  const { role = 'owner', createAccount, isLoading, height, run } = scenario;
  const variants = VARIANTS_BY_LAYOUT[layout];
  const title = [feature, name, layout, language].join('/');

  test(title, async ({ openDevice, stack }) => {
    const account = createAccount
      ? await createAccount(stack)
      : getDemoAccount(stack, role);
    const device = await openDevice({
      ...variants[0],
      account,
      height,
      language,
    });
    const { page, t } = device;

    await run?.({ account, device, page, stack, t });
    if (!isLoading) {
      await device.waitUntilLoaded();
    }

    for (const { width, theme } of variants) {
      const fileName = `${name}-${width}-${language}-${theme}.png`;
      await page.emulateMedia({ colorScheme: theme });
      // Chromium omits the change event if a render reads the new theme before the next frame.
      await page.evaluate(() => new Promise(requestAnimationFrame));
      await page.setViewportSize(getViewport(width, height));
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, feature, fileName),
      });
    }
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
    for (const layout of Object.keys(VARIANTS_BY_LAYOUT)) {
      for (const language of LANGUAGES) {
        defineRun({ feature, name, layout, language }, scenario);
      }
    }
  }
}

module.exports = { defineScenarios };
