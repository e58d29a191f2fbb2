const { concurrently } = require('concurrently');
const getPort = require('get-port');
const {
  exitWithError,
  getServerProcessOptions,
  runManageCommand,
} = require('./support/commands');
const { DATABASE_URL } = require('./support/environment');
const { createDatabase, listDatabases } = require('./support/postgres');

async function requireFreePort(variableName, defaultPort) {
  const port = Number(process.env[variableName] ?? defaultPort);
  if ((await getPort({ port })) !== port) {
    exitWithError(`Port ${port} is in use. Free it or set ${variableName}.`);
  }
  return port;
}

async function main() {
  const apiPort = await requireFreePort('API_PORT', 8000);
  const metroPort = await requireFreePort('RCT_METRO_PORT', 8081);
  const previewPort = await requireFreePort('PREVIEW_PORT', 3000);
  const apiUrl = `http://127.0.0.1:${apiPort}`;

  const databaseName = new URL(DATABASE_URL).pathname.slice(1);
  if (!(await listDatabases()).includes(databaseName)) {
    await createDatabase(databaseName);
  }
  console.log('Migrating the database and seeding the demo company…');
  runManageCommand(['migrate']);
  console.log(runManageCommand(['seed_demo']));
  console.log(`Browser preview   http://127.0.0.1:${previewPort}`);
  console.log(`Metro for phones  http://127.0.0.1:${metroPort}`);
  console.log(`API               ${apiUrl}\n`);

  const { result } = concurrently(
    [
      {
        name: 'server',
        // Like Metro, it listens on every interface so that a phone on the network reaches it.
        command: `.venv/bin/uvicorn config.asgi:application --host 0.0.0.0 --port ${apiPort} --reload --no-access-log`,
        ...getServerProcessOptions(),
      },
      {
        name: 'metro',
        command: `react-native start --no-interactive --port ${metroPort}`,
      },
      {
        name: 'preview',
        command: `node scripts/preview.js --port ${previewPort} --api-url ${apiUrl}`,
      },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
  );
  await result.catch(() => process.exit(1));
}

main();
