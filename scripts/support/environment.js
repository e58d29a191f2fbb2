const fs = require('fs');
const path = require('path');

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const ENV_FILE_PATH = path.join(ROOT_DIRECTORY, '.env');

if (fs.existsSync(ENV_FILE_PATH)) {
  process.loadEnvFile(ENV_FILE_PATH);
}

const {
  DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/panebook',
  REDIS_URL = 'redis://127.0.0.1:6379/0',
} = process.env;

module.exports = { DATABASE_URL, REDIS_URL, ROOT_DIRECTORY, SERVER_DIRECTORY };
