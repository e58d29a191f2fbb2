const { createStaticBundler } = require('../../dev/previewBundler');
const { startPreviewServer } = require('../../dev/previewServer');
const { startStack } = require('./stack');

/** Starts a stack, and a preview of the app for each of its servers. */
async function startEnvironment(stackOptions) {
  const serveBundle = await createStaticBundler();
  const stack = await startStack(stackOptions);
  const previews = await Promise.all(
    stack.apiUrls.map(apiUrl => startPreviewServer({ apiUrl, serveBundle })),
  );
  return {
    ...stack,
    previewUrls: previews.map(preview => preview.url),
    async stop() {
      previews.forEach(preview => preview.stop());
      await stack.stop();
    },
  };
}

/** Passes the addresses to the `stack` fixture, which runs in Playwright's worker processes. */
function exportEnvironment({ apiUrls, mailDirectory, previewUrls, variables }) {
  process.env.E2E_STACK = JSON.stringify({
    apiUrls,
    mailDirectory,
    previewUrls,
    variables,
  });
}

module.exports = { exportEnvironment, startEnvironment };
