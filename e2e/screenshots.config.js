const { defineConfig } = require('@playwright/test');
const testConfig = require('../playwright.config');

module.exports = defineConfig(testConfig, {
  globalSetup: require.resolve('./support/screenshotSetup'),
  testDir: './screenshots',
  testMatch: '*.js',
});
