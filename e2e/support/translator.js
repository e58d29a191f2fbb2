const fs = require('fs');
const path = require('path');
const { createInstance } = require('i18next');

/** Returns i18next's t function over the app's own string files. */
function createTranslator(language) {
  const directory = path.join(__dirname, '../../src/i18n', language);
  const translation = Object.fromEntries(
    fs
      .readdirSync(directory)
      .map(fileName => [
        path.basename(fileName, '.json'),
        require(path.join(directory, fileName)),
      ]),
  );
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { [language]: { translation } },
    initAsync: false,
    interpolation: { escapeValue: false },
    parseMissingKeyHandler(key) {
      throw new Error(`src/i18n/${language} has no key ${key}`);
    },
  });
  return i18n.t;
}

module.exports = { createTranslator };
