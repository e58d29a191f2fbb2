const { createClient } = require('redis');
const { exitWithError } = require('./commands');
const { REDIS_URL } = require('./environment');

function connectToRedis() {
  return createClient({ url: REDIS_URL, socket: { reconnectStrategy: false } })
    .connect()
    .catch(error => {
      const reason = error.message || error.code;
      exitWithError(
        `Cannot connect to Redis (${reason}). Start it or set REDIS_URL.`,
      );
    });
}

async function requireRedis() {
  const client = await connectToRedis();
  await client.close();
}

async function deleteRedisKeys(keyPrefix) {
  const client = await connectToRedis();
  const keys = await client.keys(`${keyPrefix}*`);
  await Promise.all(keys.map(key => client.del(key)));
  await client.close();
}

module.exports = { deleteRedisKeys, requireRedis };
