const Metro = require('metro');

function reportBundlingError(event) {
  if (event.type === 'bundling_error') {
    console.error(event.error.message);
  }
}

/** Starts Metro for the web platform. With isWatching, a page reload picks up source changes. */
async function startPreviewBundler({ isWatching }) {
  const config = await Metro.loadConfig({
    config: require.resolve('./metro.config'),
  });
  const { middleware, end } = await Metro.createConnectMiddleware(
    { ...config, reporter: { update: reportBundlingError } },
    { watch: isWatching },
  );
  return { serveBundle: middleware, stop: end };
}

module.exports = { startPreviewBundler };
