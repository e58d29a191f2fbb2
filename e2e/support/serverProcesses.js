const { execFileSync, spawn } = require('child_process');
const { once } = require('events');
const getPort = require('get-port');
const killProcessTree = require('tree-kill');
const {
  getServerProcessOptions,
  getServerToolPath,
} = require('../../scripts/support/commands');
const { waitUntil } = require('./waitUntil');

/** Returns a restartable process. stop() sends SIGKILL, so it also simulates a crash. */
function createProcess(command, args, options) {
  let child = null;

  const isRunning = () => child?.exitCode === null && child.signalCode === null;
  const terminateChild = () => child.kill();

  function start() {
    child = spawn(command, args, options);
    process.on('exit', terminateChild);
  }

  async function stop() {
    process.off('exit', terminateChild);
    if (isRunning()) {
      killProcessTree(child.pid, 'SIGKILL');
      await once(child, 'exit');
    }
  }

  return { getProcessId: () => child.pid, isRunning, start, stop };
}

function createServerProcess(toolName, args, variables, { output }) {
  return createProcess(getServerToolPath(toolName), args, {
    ...getServerProcessOptions(variables),
    stdio: ['ignore', output, output],
  });
}

function createCeleryWorker(variables, logging) {
  return createServerProcess(
    'celery',
    [
      '--quiet',
      '--app=config',
      'worker',
      '--pool=solo',
      `--loglevel=${logging.level}`,
      '--without-mingle',
      '--without-gossip',
    ],
    variables,
    logging,
  );
}

async function createApiServer(variables, logging, workerCount) {
  const address = `127.0.0.1:${await getPort({ host: '127.0.0.1' })}`;
  const url = `http://${address}`;
  const gunicorn = createServerProcess(
    'gunicorn',
    [
      `--workers=${workerCount}`,
      `--bind=${address}`,
      `--log-level=${logging.level}`,
    ],
    variables,
    logging,
  );

  async function isHealthy() {
    if (!gunicorn.isRunning()) {
      throw new Error(`gunicorn on ${address} exited during startup`);
    }
    const response = await fetch(`${url}/health`).catch(() => null);
    return response?.ok;
  }

  async function start() {
    gunicorn.start();
    await waitUntil(isHealthy, { description: `${url}/health` });
  }

  /** Sends SIGKILL to one worker process, which gunicorn then replaces. */
  function killWorker() {
    const workerIds = execFileSync('pgrep', ['-P', gunicorn.getProcessId()]);
    process.kill(parseInt(workerIds, 10), 'SIGKILL');
  }

  return { ...gunicorn, url, killWorker, start };
}

module.exports = { createApiServer, createCeleryWorker, createProcess };
