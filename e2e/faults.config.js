const { defineConfig } = require('@playwright/test');

module.exports = defineConfig({
  // requireAppModule compiles these.
  build: { external: ['**/src/**'] },
  expect: { timeout: 60000 },
  forbidOnly: Boolean(process.env.CI),
  outputDir: '../test-results/faults',
  reporter: 'list',
  testDir: './faults',
  timeout: 300000,
  // The tests stop and restart the processes of one stack.
  workers: 1,
});
