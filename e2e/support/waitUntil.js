const { setTimeout: sleep } = require('timers/promises');

const POLL_INTERVAL_MS = 50;

/** Polls getValue until it returns a truthy value, and returns that value. */
async function waitUntil(getValue, { description, timeoutMs = 60000 }) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}`);
}

module.exports = { waitUntil };
