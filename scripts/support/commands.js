const { spawnSync } = require('child_process');
const fs = require('fs');
const path = require('path');
const {
  DATABASE_URL,
  REDIS_URL,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
} = require('./environment');

/** Ends the process with one line on stderr, without a stack trace. */
function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

/** Returns the path of an executable in the server's virtual environment. */
function getServerToolPath(toolName) {
  const toolPath = path.join(SERVER_DIRECTORY, '.venv/bin', toolName);
  if (!fs.existsSync(toolPath)) {
    exitWithError(
      `server/.venv/bin/${toolName} is missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock`,
    );
  }
  return toolPath;
}

/** Returns the cwd and env of a server process. variables override the development settings. */
function getServerProcessOptions(variables) {
  return {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL,
      REDIS_URL,
      DJANGO_SETTINGS_MODULE: 'dev.settings',
      PYTHONUNBUFFERED: '1',
      ...variables,
    },
  };
}

/** Runs a command to completion and ends the process if it fails. Returns stdout if it is piped. */
function runCommand(command, args, options) {
  const { error, signal, status, stdout } = spawnSync(command, args, {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    stdio: 'inherit',
    ...options,
  });
  if (status !== 0) {
    const commandLine = [path.basename(command), ...args].join(' ');
    const reason = error?.message ?? signal ?? `exit status ${status}`;
    exitWithError(`"${commandLine}" failed: ${reason}`);
  }
  return stdout;
}

function runServerTool(toolName, args, variables) {
  runCommand(
    getServerToolPath(toolName),
    args,
    getServerProcessOptions(variables),
  );
}

/** Runs manage.py and returns its stdout. */
function runManageCommand(args, variables) {
  return runCommand(getServerToolPath('python'), ['manage.py', ...args], {
    ...getServerProcessOptions(variables),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

module.exports = {
  exitWithError,
  getServerProcessOptions,
  getServerToolPath,
  runCommand,
  runManageCommand,
  runServerTool,
};
