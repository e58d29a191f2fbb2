const { runServerTool } = require('./support/commands');
const { requirePostgres } = require('./support/postgres');
const { requireRedis } = require('./support/redis');

async function main() {
  await requirePostgres();
  await requireRedis();
  // The variable would override the settings module that pyproject.toml names for pytest.
  runServerTool('pytest', process.argv.slice(2), {
    DJANGO_SETTINGS_MODULE: undefined,
  });
}

main();
