const { randomUUID } = require('crypto');
const axios = require('axios');

/**
 * Returns a client whose methods resolve to the response body. A write gets a new clientId
 * unless it has one. A non-2xx response rejects with an error that has `status` and `body`.
 */
function createApiClient(apiUrl, token) {
  async function sendRequest(config) {
    const { status, data: body } = await axios({
      baseURL: apiUrl,
      headers: token && { Authorization: `Bearer ${token}` },
      proxy: false,
      validateStatus: null,
      ...config,
    });
    if (status >= 300) {
      const message = `${config.method} ${
        config.url
      } answered ${status}: ${JSON.stringify(body)}`;
      throw Object.assign(new Error(message), { status, body });
    }
    return body;
  }

  const addClientId = fields => ({ clientId: randomUUID(), ...fields });

  return {
    get: (url, params) => sendRequest({ method: 'GET', url, params }),
    post: (url, body) =>
      sendRequest({ method: 'POST', url, data: addClientId(body) }),
    patch: (url, body) =>
      sendRequest({ method: 'PATCH', url, data: addClientId(body) }),
    delete: url =>
      sendRequest({ method: 'DELETE', url, params: addClientId() }),
  };
}

module.exports = { createApiClient };
