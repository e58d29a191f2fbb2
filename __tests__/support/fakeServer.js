import { AxiosError, CanceledError } from 'axios';

import { TABLE_NAMES } from '../../src/store/cacheSlice';
import {
  buildCompany,
  buildContact,
  buildMember,
  buildProduct,
  buildWarehouse,
} from './factories';

export const NETWORK_FAILURE = { errorCode: AxiosError.ERR_NETWORK };
export const TIMEOUT = { errorCode: AxiosError.ETIMEDOUT };
/** The server handles the request, but its response never arrives. */
export const LOST_RESPONSE = { ...TIMEOUT, isHandled: true };

const MASTER_RECORD_FACTORIES = {
  products: buildProduct,
  contacts: buildContact,
  warehouses: buildWarehouse,
};

const FIELD_PATTERN_BY_PERMISSION = {
  view_costs: /^purchasePrice|cost|^stockValue$/i,
  view_prices: /price(Unit|PerM)?$|amount$|balance$|^total$|^paid$|Credit$/i,
};

function serializeForMember(data, { permissions }) {
  const hiddenPatterns = Object.entries(FIELD_PATTERN_BY_PERMISSION)
    .filter(([permission]) => !permissions.includes(permission))
    .map(([, pattern]) => pattern);
  return JSON.parse(
    JSON.stringify(data, (key, value) =>
      hiddenPatterns.some(pattern => pattern.test(key)) ? undefined : value,
    ),
  );
}

export function buildErrorResponse(status, body) {
  return { status, data: { code: 'error', message: 'Refused', ...body } };
}

/**
 * An in-memory server behind an axios adapter. It implements /sync, sign-in,
 * clientId replay and the saving of master records, but no business rule: any
 * other write is answered with its own body, and any other GET with an empty page.
 *
 * @param {object} [options]
 * @param {object} [options.records] Arrays by table name, and `company` and `member` fields.
 */
export function createFakeServer({ role = 'owner', records = {} } = {}) {
  const changesById = new Map();
  const responsesByClientId = new Map();
  const handlers = [];
  let version = 0;

  const server = {
    company: buildCompany(records.company),
    member: buildMember({ role, ...records.member }),
    dailyTotals: records.dailyTotals ?? [],
    isReachable: true,
    isSnapshotRequired: false,
    /** Every request received: {method, url, params, data, headers, timeout}. */
    requests: [],
    /** The write requests that took effect, once per clientId. */
    committedWrites: [],

    /** Answers `route`, such as 'GET /members', with {status?, data} or a function of the request. */
    respond(route, response) {
      handlers.unshift({ route, response });
    },
    respondOnce(route, response) {
      handlers.unshift({ route, response, isOnce: true });
    },

    saveRecords(recordsByTable) {
      version += 1;
      TABLE_NAMES.forEach(tableName =>
        recordsByTable[tableName]?.forEach(record =>
          changesById.set(`${tableName}/${record.id}`, {
            tableName,
            record,
            version,
          }),
        ),
      );
    },
    deleteRecord(tableName, id) {
      version += 1;
      changesById.set(`${tableName}/${id}`, {
        tableName: 'deletedRecords',
        record: { type: tableName, id },
        version,
      });
    },

    buildSyncResponse({ since, pendingClientId } = {}) {
      const isSnapshot = !since || server.isSnapshotRequired;
      const changes = [...changesById.values()].filter(
        change => isSnapshot || change.version > Number(since),
      );
      const response = {
        cursor: String(version),
        isSnapshot,
        isPendingCommitted: responsesByClientId.has(pendingClientId),
        company: server.company,
        member: server.member,
        dailyTotals: server.dailyTotals,
      };
      [...TABLE_NAMES, 'deletedRecords'].forEach(name => {
        response[name] = changes
          .filter(({ tableName }) => tableName === name)
          .map(({ record }) => record);
      });
      return serializeForMember(response, server.member);
    },

    httpAdapter,
  };

  function commitWrite(request) {
    server.committedWrites.push(request);
    const [, tableName, id = request.data?.id] = request.url.split('/');
    const buildRecord = MASTER_RECORD_FACTORIES[tableName];
    if (!buildRecord) {
      return { id, ...request.data };
    }
    const storedRecord = changesById.get(`${tableName}/${id}`)?.record;
    if (
      Date.parse(storedRecord?.updatedAt) > Date.parse(request.data?.updatedAt)
    ) {
      return storedRecord;
    }
    const record = buildRecord({ ...storedRecord, ...request.data, id });
    server.saveRecords({ [tableName]: [record] });
    return record;
  }

  function buildDefaultBody(request) {
    if (request.url === '/sync') {
      return server.buildSyncResponse(request.params);
    }
    if (request.url.startsWith('/auth/')) {
      return { token: `token-${server.member.id}`, members: [server.member] };
    }
    if (request.method === 'GET') {
      return { results: [], next: null };
    }
    const { clientId } = { ...request.params, ...request.data };
    if (!responsesByClientId.has(clientId)) {
      responsesByClientId.set(clientId, commitWrite(request));
    }
    return responsesByClientId.get(clientId);
  }

  async function handleRequest(request) {
    server.requests.push(request);
    const route = `${request.method} ${request.url}`;
    const handler = handlers.find(candidate => candidate.route === route);
    if (handler?.isOnce) {
      handlers.splice(handlers.indexOf(handler), 1);
    }
    const response = await (typeof handler?.response === 'function'
      ? handler.response(request)
      : handler?.response);
    return !response || response.isHandled
      ? { data: buildDefaultBody(request), ...response }
      : response;
  }

  async function httpAdapter(config) {
    const [url, query] = config.url.split('?');
    const request = {
      method: config.method.toUpperCase(),
      url,
      params: {
        ...Object.fromEntries(new URLSearchParams(query)),
        ...config.params,
      },
      data:
        typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      headers: config.headers.toJSON(),
      timeout: config.timeout,
    };
    const {
      status = 200,
      data,
      errorCode,
    } = await new Promise((resolve, reject) => {
      config.signal?.addEventListener('abort', () =>
        reject(new CanceledError(null, config)),
      );
      Promise.resolve(
        server.isReachable ? handleRequest(request) : NETWORK_FAILURE,
      ).then(resolve, reject);
    });
    if (errorCode) {
      throw new AxiosError('No response', errorCode, config);
    }
    const response = { status, data, headers: {}, config };
    if (status >= 400) {
      throw new AxiosError(`Status ${status}`, null, config, null, response);
    }
    return response;
  }

  server.saveRecords({
    members: [server.member],
    warehouses: [buildWarehouse()],
    ...records,
  });
  return server;
}
