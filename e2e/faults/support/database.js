const { Client } = require('pg');
const {
  createDatabase,
  dropDatabase,
  renameDatabase,
} = require('../../../scripts/support/postgres');

/** Runs a query in the database of stack, and returns the values of its only column. */
async function selectColumn(stack, text) {
  const client = new Client(stack.variables.DATABASE_URL);
  await client.connect();
  try {
    return (await client.query({ text, rowMode: 'array' })).rows.flat();
  } finally {
    await client.end();
  }
}

/** Closes the connections of the stack's processes, as a restart of PostgreSQL does. */
function terminateDatabaseConnections(stack) {
  return selectColumn(
    stack,
    `SELECT pg_terminate_backend(pid, 60000) FROM pg_stat_activity
    WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
  );
}

/** Copies the database, which must have no connections. Returns restoreDatabase(). */
async function backUpDatabase(stack) {
  const databaseName = new URL(stack.variables.DATABASE_URL).pathname.slice(1);
  const backupName = `${databaseName}_backup`;
  await createDatabase(backupName, databaseName);
  return async function restoreDatabase() {
    await dropDatabase(databaseName);
    await renameDatabase(backupName, databaseName);
  };
}

module.exports = { backUpDatabase, selectColumn, terminateDatabaseConnections };
