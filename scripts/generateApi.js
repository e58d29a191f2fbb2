const { generateApiFiles } = require('./support/apiTypes');
const { ROOT_DIRECTORY } = require('./support/environment');

generateApiFiles(ROOT_DIRECTORY);
