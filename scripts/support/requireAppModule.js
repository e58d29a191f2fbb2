const path = require('path');
const registerBabel = require('@babel/register');
const { ROOT_DIRECTORY } = require('./environment');

const SOURCE_DIRECTORY = path.join(ROOT_DIRECTORY, 'src');

registerBabel({ cwd: ROOT_DIRECTORY, only: [SOURCE_DIRECTORY] });

/**
 * Loads src/<modulePath> in plain Node, compiled with the Babel preset of the phone bundles.
 * The module must not import react-native: the store, its selectors and src/api qualify.
 */
function requireAppModule(modulePath) {
  return require(path.join(SOURCE_DIRECTORY, modulePath));
}

module.exports = { requireAppModule };
