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

function listServerFiles(directoryName, pattern) {
  const directory = path.join(SERVER_DIRECTORY, directoryName);
  return fs
    .readdirSync(directory, { recursive: true })
    .filter(file => pattern.test(file))
    .sort()
    .map(file => path.join(directory, file));
}

function hashSeedSources(seedDirectory) {
  const hash = createHash('sha256');
  [
    ...listServerFiles(seedDirectory, /\.(py|sql)$/),
    ...listServerFiles('panebook', /migrations\/\w+\.py$/),
  ].forEach(file => hash.update(fs.readFileSync(file)));
  return hash.digest('hex').slice(0, 12);
}

async function dropExpiredTemplates(namePrefix, currentPrefix) {
  for (const name of await listDatabases()) {
    if (name.startsWith(namePrefix) && !name.startsWith(currentPrefix)) {
      await dropDatabase(name);
    }
  }
}

// The rename comes last, so an interrupted run leaves no incomplete template.
async function createTemplate(templateName, temporaryName, seedDatabase) {
  const variables = { DATABASE_URL: getDatabaseUrl(temporaryName) };
  await createDatabase(temporaryName);
  runManageCommand(['migrate'], variables);
  seedDatabase(variables);
  await renameDatabase(temporaryName, templateName);
}

/**
 * Returns the name of a migrated and seeded template database. Seeding is slow, so runs share a
 * template until `period`, a migration or a file in `seedDirectory` changes.
 *
 * @param {object} options
 * @param {string} options.namePrefix
 * @param {string} options.period A timestamp, truncated to the template's lifetime.
 * @param {string} options.seedDirectory Relative to the server's directory.
 * @param {(variables: object) => void} options.seedDatabase
 */
async function prepareTemplate({
  namePrefix,
  period,
  seedDirectory,
  seedDatabase,
}) {
  const currentPrefix = `${namePrefix}${period.replace(/\D/g, '')}_`;
  const templateName = currentPrefix + hashSeedSources(seedDirectory);

  const lockClient = await connectToPostgres();
  try {
    await lockClient.query('SELECT pg_advisory_lock(hashtext($1))', [
      namePrefix,
    ]);
    await dropExpiredTemplates(namePrefix, currentPrefix);
    if (!(await listDatabases()).includes(templateName)) {
      const temporaryName = `${namePrefix}incomplete`;
      await createTemplate(templateName, temporaryName, seedDatabase);
    }
  } finally {
    await lockClient.end();
  }
  return templateName;
}

module.exports = { prepareTemplate };
