import { createApiClient } from '../../src/api/apiClient';
import { getErrorMessage } from '../../src/api/errorMessage';
import { i18n } from '../../src/i18n';
import {
  buildErrorResponse,
  createFakeServer,
  NETWORK_FAILURE,
  TIMEOUT,
} from '../support/fakeServer';

function setUpClient() {
  const server = createFakeServer();
  const apiClient = createApiClient({
    apiUrl: 'http://localhost:8000',
    getSession: () => ({ generation: 1 }),
    httpAdapter: server.httpAdapter,
  });
  return { apiClient, server };
}

test('repeats the parameter name for each value of an array', () => {
  const { apiClient } = setUpClient();

  const url = apiClient.getUri({
    url: '/movements',
    params: { type: ['in', 'out'] },
  });

  expect(url).toBe('http://localhost:8000/movements?type=in&type=out');
});

test.each([
  [
    'a refusal',
    buildErrorResponse(409, { message: 'Only 10 in stock' }),
    'Only 10 in stock',
  ],
  [
    "a proxy's error page",
    { status: 502, data: '<h1>Bad Gateway</h1>' },
    'The server had a problem. Try again in a moment.',
  ],
  ['a timeout', TIMEOUT, 'The server is taking too long to answer.'],
  [
    'an unreachable server',
    NETWORK_FAILURE,
    'Can’t reach the server. Check your connection and try again.',
  ],
])('describes %s to the user', async (name, response, expectedMessage) => {
  const { apiClient, server } = setUpClient();
  server.respond('GET /members', response);

  const message = await apiClient
    .get('/members')
    .catch(error => getErrorMessage(error, i18n.t));

  expect(message).toBe(expectedMessage);
});
