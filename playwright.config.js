const { defineConfig } = require('@playwright/test');
const { findChromiumPath } = require('./e2e/support/chromium');

module.exports = defineConfig({
  expect: { timeout: 15000 },
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  globalSetup: require.resolve('./e2e/support/testSetup'),
  reporter: 'list',
  testDir: './e2e',
  testMatch: '*.spec.js',
  timeout: 120000,
  use: {
    actionTimeout: 15000,
    launchOptions: { executablePath: findChromiumPath() },
    screenshot: 'only-on-failure',
  },
});
