const { randomBytes } = require('crypto');
const fs = require('fs');
const os = require('os');
const path = require('path');
const { runManageCommand } = require('../../scripts/support/commands');
const {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
} = require('../../scripts/support/postgres');
const {
  deleteRedisKeys,
  requireRedis,
} = require('../../scripts/support/redis');
const { startSmtpServer } = require('./mail');
const { createApiServer, createCeleryWorker } = require('./serverProcesses');

/**
 * Starts the server with production settings: gunicorn processes, a Celery worker and an SMTP
 * server. A stack has its own database, Redis key prefix and ports, so stacks can coexist.
 *
 * @param {object} [options]
 * @param {number} [options.serverCount] Number of gunicorn servers, each with its own port.
 * @param {number} [options.workerCount] Worker processes of each server.
 * @param {string} [options.templateName] A migrated database to start from a copy of.
 * @param {object} [options.variableOverrides] Environment variables of the server processes.
 * @param {{level: string, output: 'inherit' | number}} [options.logging] output can be a file descriptor.
 */
async function startStack({
  serverCount = 2,
  workerCount = 1,
  templateName,
  variableOverrides,
  logging = { level: 'warning', output: 'inherit' },
} = {}) {
  const stackName = `panebook_e2e_${randomBytes(6).toString('hex')}`;
  await requireRedis();
  await createDatabase(stackName, templateName);

  const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), stackName));
  const mailDirectory = path.join(temporaryDirectory, 'mail');
  const smtpServer = await startSmtpServer(mailDirectory);
  const variables = {
    ALLOWED_HOSTS: '127.0.0.1',
    // Every test signs in from the same address.
    AUTH_IP_RATE_LIMIT: '10000/m',
    DATABASE_URL: getDatabaseUrl(stackName),
    DJANGO_SETTINGS_MODULE: 'config.settings',
    EMAIL_URL: smtpServer.url,
    MEDIA_ROOT: path.join(temporaryDirectory, 'media'),
    REDIS_KEY_PREFIX: stackName,
    SECRET_KEY: randomBytes(32).toString('hex'),
    ...variableOverrides,
  };
  const celeryWorker = createCeleryWorker(variables, logging);
  const servers = await Promise.all(
    Array.from({ length: serverCount }, () =>
      createApiServer(variables, logging, workerCount),
    ),
  );
  const services = [celeryWorker, ...servers];

  async function stop() {
    await Promise.all(services.map(service => service.stop()));
    await smtpServer.stop();
    await dropDatabase(stackName);
    await deleteRedisKeys(stackName);
    fs.rmSync(temporaryDirectory, { recursive: true });
  }

  try {
    if (!templateName) {
      runManageCommand(['migrate'], variables);
    }
    await Promise.all(services.map(service => service.start()));
  } catch (error) {
    await stop();
    throw error;
  }

  return {
    apiUrls: servers.map(server => server.url),
    celeryWorker,
    mailDirectory,
    servers,
    smtpServer,
    stop,
    variables,
  };
}

module.exports = { startStack };
