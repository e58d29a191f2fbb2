const getPort = require('get-port');
const { createClient } = require('redis');
const which = require('which');
const { createProcess } = require('../../support/serverProcesses');
const { waitUntil } = require('../../support/waitUntil');

/** Returns a Redis server that belongs to the test alone. stop() loses all of its data. */
async function createRedisServer() {
  const port = await getPort({ host: '127.0.0.1' });
  const url = `redis://127.0.0.1:${port}/0`;
  const redis = createProcess(
    which.sync('redis-server'),
    ['--bind', '127.0.0.1', '--port', port, '--save', ''],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );

  async function isReady() {
    const client = await createClient({
      url,
      socket: { reconnectStrategy: false },
    })
      .connect()
      .catch(() => null);
    await client?.close();
    return client !== null;
  }

  async function start() {
    if (!redis.isRunning()) {
      redis.start();
      await waitUntil(isReady, { description: url });
    }
  }

  return { url, start, stop: redis.stop };
}

module.exports = { createRedisServer };
