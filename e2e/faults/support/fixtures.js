const fs = require('fs');
const http = require('http');
const path = require('path');
const { test: baseTest, expect } = require('../../support/fixtures');
const { startStack } = require('../../support/stack');
const { HeadlessDevice } = require('./HeadlessDevice');
const { createRedisServer } = require('./redisServer');

const STACK_TIMEOUT_MS = 300000;

// Reusing a connection to a server process that a test has killed would be an unplanned fault.
http.globalAgent = new http.Agent({ keepAlive: false });

// Playwright reads a fixture's dependencies from this pattern.
async function provideStack({}, provideFixture, { project, workerIndex }) {
  fs.mkdirSync(project.outputDir, { recursive: true });
  const logPath = path.join(project.outputDir, `server-${workerIndex}.log`);
  const redisServer = await createRedisServer();
  await redisServer.start();
  const stack = await startStack({
    logging: { level: 'info', output: fs.openSync(logPath, 'a') },
    variableOverrides: {
      GUNICORN_CMD_ARGS: '--access-logfile=-',
      REDIS_URL: redisServer.url,
    },
  });
  await provideFixture({
    ...stack,
    redisServer,
    readLog: () => fs.readFileSync(logPath, 'utf8'),
  });
  await stack.stop();
  await redisServer.stop();
}

const test = baseTest.extend({
  /** The result of startStack, with its own `redisServer` and with `readLog()`. */
  stack: [provideStack, { scope: 'worker', timeout: STACK_TIMEOUT_MS }],

  /** Stops Redis until the test ends or starts it again. */
  stopRedis: async ({ stack }, provideFixture) => {
    await provideFixture(stack.redisServer.stop);
    await stack.redisServer.start();
  },

  /** Returns a HeadlessDevice that has signed in as `account` and synced. */
  openDevice: async ({ stack }, provideFixture) => {
    const devices = [];
    await provideFixture(async ({ account, serverIndex = 0 }) => {
      const device = new HeadlessDevice(stack.apiUrls[serverIndex], account);
      devices.push(device);
      await device.signIn(stack);
      return device;
    });
    devices.forEach(device => device.terminateApp());
  },
});

module.exports = { expect, test };
