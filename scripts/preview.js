const { parseArgs } = require('util');
const { createWatchingBundler } = require('../dev/previewBundler');
const { startPreviewServer } = require('../dev/previewServer');

async function main() {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', default: '3000' },
      'api-url': { type: 'string', default: 'http://127.0.0.1:8000' },
    },
  });
  const { url } = await startPreviewServer({
    apiUrl: values['api-url'],
    serveBundle: await createWatchingBundler(),
    port: Number(values.port),
  });
  console.log(`Browser preview: ${url}`);
}

main();
