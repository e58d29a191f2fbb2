const which = require('which');
const { exitWithError } = require('../../scripts/support/commands');

// The headless shell comes first because it opens a context without loading the browser's own UI.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

function findChromiumPath() {
  const { CHROMIUM_PATH } = process.env;
  const executablePath = (CHROMIUM_PATH ? [CHROMIUM_PATH] : EXECUTABLE_NAMES)
    .map(name => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    exitWithError('Chromium was not found. Install it or set CHROMIUM_PATH.');
  }
  return executablePath;
}

module.exports = { findChromiumPath };
