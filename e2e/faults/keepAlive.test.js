const http = require('http');
const { setTimeout: sleep } = require('timers/promises');
const axios = require('axios');
const { expect, test } = require('./support/fixtures');

// Longer than the default keep-alive timeouts of gunicorn (2 s) and uvicorn (5 s).
const IDLE_DURATION_MS = 6000;

test('the server leaves an idle connection open for its proxy to reuse', async ({
  stack,
}) => {
  const httpAgent = new http.Agent({ keepAlive: true });
  const getHealth = () =>
    axios.get(`${stack.apiUrls[0]}/health`, { httpAgent, proxy: false });
  await getHealth();

  await sleep(IDLE_DURATION_MS);

  const { request } = await getHealth();
  httpAgent.destroy();
  expect(request.reusedSocket).toBe(true);
});
