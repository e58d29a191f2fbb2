const fs = require('fs');
const path = require('path');
const { runCommand, runManageCommand } = require('./commands');

const GENERATED_API_FILES = ['server/openapi.yaml', 'src/api/schema.d.ts'];

/** Writes GENERATED_API_FILES under outputDirectory, an absolute path. */
function generateApiFiles(outputDirectory) {
  const [openApiPath, typesPath] = GENERATED_API_FILES.map(file =>
    path.join(outputDirectory, file),
  );
  fs.mkdirSync(path.dirname(openApiPath), { recursive: true });
  runManageCommand([
    'spectacular',
    '--validate',
    '--fail-on-warn',
    '--file',
    openApiPath,
  ]);
  runCommand('npx', ['openapi-typescript', openApiPath, '--output', typesPath]);
}

module.exports = { GENERATED_API_FILES, generateApiFiles };
