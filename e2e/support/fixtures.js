const { test: baseTest, expect } = require('@playwright/test');
const { createEmployee, createOwner } = require('./accounts');
const { Device } = require('./Device');
const { readMailedCode } = require('./mail');

const test = baseTest.extend({
  /** The addresses of the stack that globalSetup started. */
  stack: [JSON.parse(process.env.E2E_STACK ?? 'null'), { scope: 'worker' }],

  /** The owner of a new, empty company. */
  owner: async ({ stack }, provideFixture) => {
    await provideFixture(await createOwner(stack));
  },

  createEmployee: async ({ stack, owner }, provideFixture) => {
    await provideFixture((role, fields) =>
      createEmployee(stack, owner, role, fields),
    );
  },

  readMailedCode: async ({ stack }, provideFixture) => {
    await provideFixture(email => readMailedCode(stack, email));
  },

  /** Takes the options of Device.create. A console error or warning fails the test. */
  openDevice: async ({ browser, stack }, provideFixture) => {
    const devices = [];
    await provideFixture(async options => {
      const device = await Device.create(browser, stack, options);
      devices.push(device);
      await device.launchApp();
      return device;
    });
    const consoleErrors = devices.flatMap(device => device.consoleErrors);
    await Promise.all(devices.map(({ page }) => page.context().close()));
    expect(consoleErrors, 'browser console errors and warnings').toEqual([]);
  },
});

module.exports = { expect, test };
