const { isDeepStrictEqual } = require('util');
const app = require('./app');

const HISTORY_PATHS = {
  financeEntries: '/finance-entries',
  movements: '/movements',
  orders: '/orders',
};

async function listAllRecords(api, url) {
  const { results, next } = await api.get(url);
  return next ? [...results, ...(await listAllRecords(api, next))] : results;
}

/**
 * Returns the snapshot's records. Beyond its history boundary, where the app pages from the
 * server, a device may hold fewer or more of the closed records; those it holds must be current.
 */
async function listExpectedRecords(device, snapshot, tableName) {
  const state = device.getState();
  const boundary = app.selectHistoryBoundary(state, tableName);
  if (!boundary) {
    return snapshot[tableName];
  }
  const url = `${HISTORY_PATHS[tableName]}?pageSize=200`;
  const snapshotIds = new Set(snapshot[tableName].map(({ id }) => id));
  const olderRecords = (await listAllRecords(device.account.api, url)).filter(
    ({ id }) => !snapshotIds.has(id),
  );
  return [...snapshot[tableName], ...olderRecords].filter(
    record =>
      record.createdAt > boundary ||
      (tableName === 'orders' && app.isOrderOpen(record)) ||
      app.getRecord(state.cache[tableName], record.id),
  );
}

/** Compares the cache of device with a fresh snapshot. Returns {path, actual, expected} items. */
async function findCacheDifferences(device) {
  const snapshot = await device.account.api.get('/sync');
  const { cache } = device.getState();
  const [actual, expected] = [{}, {}];
  for (const name of ['cursor', 'company', 'member', 'dailyTotals']) {
    actual[name] = cache[name];
    expected[name] = snapshot[name];
  }
  for (const name of app.TABLE_NAMES) {
    for (const record of app.listRecords(cache[name])) {
      actual[`${name}/${record.id}`] = record;
    }
    for (const record of await listExpectedRecords(device, snapshot, name)) {
      expected[`${name}/${record.id}`] = record;
    }
  }
  return Object.keys({ ...actual, ...expected })
    .filter(path => !isDeepStrictEqual(actual[path], expected[path]))
    .map(path => ({ path, actual: actual[path], expected: expected[path] }));
}

module.exports = { findCacheDifferences };
