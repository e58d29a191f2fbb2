const { randomUUID } = require('crypto');
const app = require('../support/app');

/**
 * @typedef {object} ActionType
 * @property {string} type A write type of the app.
 * @property {number} weight Its relative frequency.
 * @property {string} [effect] The row that it inserts: a key of EFFECT_QUERIES.
 * @property {(permissions: object) => boolean} [isAllowed]
 * @property {(context: object) => object} buildPayload Falsy if no record is suitable.
 */

/** @type {ActionType[]} */
const ACTION_TYPES = [
  ...require('./finance'),
  ...require('./masterRecords'),
  ...require('./orders'),
  ...require('./stock'),
];

/** Records are picked from what the device shows, which includes its pending writes. */
function createContext(state, random) {
  const permissions = app.selectPermissions(state);
  const pickRecord = (tableName, isSuitable = () => true) =>
    random.pickItem(
      app
        .listRecords(app.selectRecords(state)[tableName])
        .filter(record => record.syncStatus !== 'failed' && isSuitable(record))
        // Ids are random, so a table's own order would differ between runs of one seed.
        .sort((first, second) => (first.createdAt < second.createdAt ? -1 : 1)),
    );
  return {
    clientId: randomUUID(),
    permissions,
    random,
    state,
    pickRecord,
    pickOrder: flagName =>
      pickRecord(
        'orders',
        order => app.getOrderActions(order, permissions)[flagName],
      ),
    pickQty: () => `${random.pickInteger(1, 9)}.000`,
    pickAmount: () => (random.pickInteger(100, 20000) / 100).toFixed(2),
  };
}

/** Returns {type, clientId, payload, effect}. The note repeats clientId, to identify the rows. */
function pickAction(state, random, actionTypes = ACTION_TYPES) {
  const context = createContext(state, random);
  const { clientId, permissions } = context;
  const {
    type,
    effect,
    isAllowed = () => true,
    buildPayload,
  } = random.pickItem(
    actionTypes.flatMap(actionType =>
      Array(actionType.weight).fill(actionType),
    ),
  );
  const payload = isAllowed(permissions) && buildPayload(context);
  return payload
    ? { type, clientId, effect, payload: { ...payload, note: clientId } }
    : pickAction(state, random, actionTypes);
}

module.exports = { pickAction };
