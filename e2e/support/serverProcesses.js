const { spawn } = require('child_process');
const { once } = require('events');
const getPort = require('get-port');
const killProcessTree = require('tree-kill');
const {
  getServerProcessOptions,
  getServerToolPath,
} = require('../../scripts/support/commands');
const { waitUntil } = require('./waitUntil');

/** Returns a restartable process. stop() sends SIGKILL, so it also simulates a crash. */
function createProcess(toolName, args, variables) {
  let child = null;

  const isRunning = () => child?.exitCode === null && child.signalCode === null;
  const terminateChild = () => child.kill();

  function start() {
    child = spawn(getServerToolPath(toolName), args, {
      ...getServerProcessOptions(variables),
      stdio: ['ignore', 'inherit', 'inherit'],
    });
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

function createCeleryWorker(variables) {
  return createProcess(
    'celery',
    [
      '--quiet',
      '--app=config',
      'worker',
      '--pool=solo',
      '--loglevel=WARNING',
      '--without-mingle',
      '--without-gossip',
    ],
    variables,
  );
}

async function createApiServer(variables, workerCount) {
  const address = `127.0.0.1:${await getPort({ host: '127.0.0.1' })}`;
  const url = `http://${address}`;
  const gunicorn = createProcess(
    'gunicorn',
    [
      'config.asgi:application',
      '--worker-class=uvicorn_worker.UvicornWorker',
      `--workers=${workerCount}`,
      `--bind=${address}`,
      '--log-level=warning',
    ],
    variables,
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

  return { ...gunicorn, url, start };
}

module.exports = { createApiServer, createCeleryWorker };
