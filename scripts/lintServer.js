const fs = require('fs');
const path = require('path');
const { GENERATED_API_FILES, generateApiFiles } = require('./support/apiTypes');
const { exitWithError, runServerTool } = require('./support/commands');
const { ROOT_DIRECTORY } = require('./support/environment');
const { getDatabaseUrl, requirePostgres } = require('./support/postgres');

async function checkMigrationDrift() {
  await requirePostgres();
  // makemigrations opens a connection, and the development database may not exist yet.
  runServerTool('python', ['manage.py', 'makemigrations', '--check'], {
    DATABASE_URL: getDatabaseUrl('postgres'),
  });
}

function checkApiDrift() {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'build/api');
  generateApiFiles(outputDirectory);
  for (const file of GENERATED_API_FILES) {
    const committed = fs.readFileSync(path.join(ROOT_DIRECTORY, file));
    const generated = fs.readFileSync(path.join(outputDirectory, file));
    if (!committed.equals(generated)) {
      exitWithError(`${file} is out of date. Run: npm run generate:api`);
    }
  }
}

async function main() {
  runServerTool('ruff', ['check']);
  runServerTool('ruff', ['format', '--check']);
  runServerTool('lint-imports', []);
  runServerTool('mypy', []);
  await checkMigrationDrift();
  checkApiDrift();
}

main();
