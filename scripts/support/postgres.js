const { Client, escapeIdentifier } = require('pg');
const { exitWithError } = require('./commands');
const { DATABASE_URL } = require('./environment');

/** Returns the address of databaseName on the server that DATABASE_URL names. */
function getDatabaseUrl(databaseName) {
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function runAdminQuery(sql, values) {
  const client = new Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10000,
  });
  await client.connect().catch(error => {
    exitWithError(
      `Cannot connect to PostgreSQL (${
        error.message || error.code
      }). Start it or set DATABASE_URL.`,
    );
  });
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

async function requirePostgres() {
  await runAdminQuery('SELECT 1');
}

async function createDatabaseIfMissing(databaseName) {
  const { rowCount } = await runAdminQuery(
    'SELECT 1 FROM pg_database WHERE datname = $1',
    [databaseName],
  );
  if (rowCount === 0) {
    await runAdminQuery(
      `CREATE DATABASE ${escapeIdentifier(
        databaseName,
      )} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

async function dropDatabase(databaseName) {
  await runAdminQuery(
    `DROP DATABASE ${escapeIdentifier(databaseName)} WITH (FORCE)`,
  );
}

module.exports = {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
  requirePostgres,
};
