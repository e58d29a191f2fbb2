const { once } = require('events');
const path = require('path');
const express = require('express');
const { createProxyMiddleware } = require('http-proxy-middleware');

const FONT_DIRECTORIES = [
  path.join(__dirname, '../src/assets/fonts'),
  path.dirname(
    require.resolve(
      '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf',
    ),
  ),
];

/**
 * Serves the preview page on loopback and proxies every other request, and the WebSocket, to
 * apiUrl. The API sends no CORS headers, so the page has to share its origin.
 *
 * @param {object} options
 * @param {string} options.apiUrl
 * @param {Function} options.serveBundle Middleware that answers /dev/index.bundle.
 * @param {number} [options.port] Defaults to a free port.
 */
async function startPreviewServer({ apiUrl, serveBundle, port = 0 }) {
  const apiProxy = createProxyMiddleware({ target: apiUrl });
  const app = express();
  app.use(express.static(path.join(__dirname, 'public')));
  app.use(
    '/fonts',
    FONT_DIRECTORIES.map(directory => express.static(directory)),
  );
  app.get(['/dev/*file', '/assets/*file'], serveBundle);
  app.use(apiProxy);

  const server = app.listen(port, '127.0.0.1');
  server.on('upgrade', apiProxy.upgrade);
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}

module.exports = { startPreviewServer };
