const { runServerTool } = require('./support/commands');
const { requirePostgres } = require('./support/postgres');
const { requireRedis } = require('./support/redis');

async function main() {
  await requirePostgres();
  await requireRedis();
  runServerTool('pytest', process.argv.slice(2));
}

main();
