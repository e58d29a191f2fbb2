const Metro = require('metro');

function reportBundlingError(event) {
  if (event.type === 'bundling_error') {
    console.error(event.error.message);
  }
}

async function loadPreviewConfig() {
  const config = await Metro.loadConfig({
    config: require.resolve('./metro.config'),
  });
  return { ...config, reporter: { update: reportBundlingError } };
}

/** Returns middleware that serves the bundle and rebuilds it after a source change. */
async function createWatchingBundler() {
  const { middleware } = await Metro.createConnectMiddleware(
    await loadPreviewConfig(),
    { watch: true },
  );
  return middleware;
}

/** Builds the bundle once and returns middleware that serves it. A release omits React's warnings. */
async function createStaticBundler({ isRelease = false } = {}) {
  const { code } = await Metro.runBuild(await loadPreviewConfig(), {
    entry: 'dev/index.js',
    platform: 'web',
    dev: !isRelease,
    minify: false,
  });
  const bundle = Buffer.from(code);
  return (request, response) => response.type('js').end(bundle);
}

module.exports = { createStaticBundler, createWatchingBundler };
