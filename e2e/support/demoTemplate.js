const { createHash } = require('crypto');
const fs = require('fs');
const path = require('path');
const { runManageCommand } = require('../../scripts/support/commands');
const { SERVER_DIRECTORY } = require('../../scripts/support/environment');
const {
  connectToPostgres,
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
  listDatabases,
  renameDatabase,
} = require('../../scripts/support/postgres');

const NAME_PREFIX = 'panebook_template_';
const SEED_SOURCE_PATTERN = /^(dev|panebook\/\w+\/migrations)\/.*\.py$/;

function listServerFiles(directoryName) {
  return fs
    .readdirSync(path.join(SERVER_DIRECTORY, directoryName), {
      recursive: true,
    })
    .map(file => path.join(directoryName, file));
}

function hashSeedSources() {
  const hash = createHash('sha256');
  ['dev', 'panebook']
    .flatMap(listServerFiles)
    .filter(file => SEED_SOURCE_PATTERN.test(file))
    .sort()
    .forEach(file =>
      hash.update(fs.readFileSync(path.join(SERVER_DIRECTORY, file))),
    );
  return hash.digest('hex').slice(0, 12);
}

async function dropExpiredTemplates(currentPrefix) {
  for (const name of await listDatabases()) {
    if (name.startsWith(NAME_PREFIX) && !name.startsWith(currentPrefix)) {
      await dropDatabase(name);
    }
  }
}

// The rename comes last, so an interrupted run leaves no incomplete template.
async function seedTemplate(templateName) {
  const temporaryName = `${NAME_PREFIX}incomplete`;
  const variables = { DATABASE_URL: getDatabaseUrl(temporaryName) };
  console.log('Seeding the demo company…');
  await createDatabase(temporaryName);
  runManageCommand(['migrate'], variables);
  runManageCommand(['seed_demo'], variables);
  await renameDatabase(temporaryName, templateName);
}

/**
 * Returns the name of a template database that holds the demo company. Seeding is slow, so runs
 * share a template until the hour ends or the migrations or demo data change.
 */
async function prepareDemoTemplate() {
  const hour = new Date().toISOString().slice(0, 13).replace(/\D/g, '');
  const currentPrefix = `${NAME_PREFIX}${hour}_`;
  const templateName = currentPrefix + hashSeedSources();

  const lockClient = await connectToPostgres();
  try {
    await lockClient.query('SELECT pg_advisory_lock(hashtext($1))', [
      NAME_PREFIX,
    ]);
    await dropExpiredTemplates(currentPrefix);
    if (!(await listDatabases()).includes(templateName)) {
      await seedTemplate(templateName);
    }
  } finally {
    await lockClient.end();
  }
  return templateName;
}

module.exports = { prepareDemoTemplate };
