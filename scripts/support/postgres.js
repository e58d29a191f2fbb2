const { Client, escapeIdentifier } = require('pg');
const { exitWithError } = require('./commands');
const { DATABASE_URL } = require('./environment');

/** Returns the address of databaseName on the server that DATABASE_URL names. */
function getDatabaseUrl(databaseName) {
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function connectToPostgres() {
  const client = new Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10000,
  });
  await client.connect().catch(error => {
    const reason = error.message || error.code;
    exitWithError(
      `Cannot connect to PostgreSQL (${reason}). Start it or set DATABASE_URL.`,
    );
  });
  return client;
}

async function runAdminQuery(sql) {
  const client = await connectToPostgres();
  try {
    return await client.query(sql);
  } finally {
    await client.end();
  }
}

async function requirePostgres() {
  await runAdminQuery('SELECT 1');
}

async function listDatabases() {
  const { rows } = await runAdminQuery('SELECT datname FROM pg_database');
  return rows.map(row => row.datname);
}

async function createDatabase(databaseName, templateName = 'template0') {
  const [name, template] = [databaseName, templateName].map(escapeIdentifier);
  await runAdminQuery(
    `CREATE DATABASE ${name} TEMPLATE ${template} ENCODING 'UTF8'`,
  );
}

async function renameDatabase(databaseName, newDatabaseName) {
  const [name, newName] = [databaseName, newDatabaseName].map(escapeIdentifier);
  await runAdminQuery(`ALTER DATABASE ${name} RENAME TO ${newName}`);
}

async function dropDatabase(databaseName) {
  await runAdminQuery(
    `DROP DATABASE ${escapeIdentifier(databaseName)} WITH (FORCE)`,
  );
}

module.exports = {
  connectToPostgres,
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
  listDatabases,
  renameDatabase,
  requirePostgres,
};
