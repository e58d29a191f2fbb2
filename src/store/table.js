/**
 * A table holds records in chunks by id prefix: {[prefix]: {[id]: record}}.
 * An update copies and stores only the chunks that it changes. Tables are
 * immutable, so unchanged chunks and records keep their identity.
 */

// Two hexadecimal digits of a random UUID give 256 chunks of equal size.
const ID_PREFIX_LENGTH = 2;

const recordsByTable = new WeakMap();

function getIdPrefix(id) {
  return id.slice(0, ID_PREFIX_LENGTH);
}

/** Returns undefined if `id` is null, undefined or not in `table`. */
export function getRecord(table, id) {
  return id ? table[getIdPrefix(id)]?.[id] : undefined;
}

/** Returns the records, unordered. The array is memoized: do not mutate it. */
export function listRecords(table) {
  if (!recordsByTable.has(table)) {
    const chunks = Object.values(table).map(Object.values);
    recordsByTable.set(table, [].concat(...chunks));
  }
  return recordsByTable.get(table);
}

export function hasRecords(table) {
  return Object.values(table).some(chunk => Object.keys(chunk).length > 0);
}

/** Returns the id prefixes whose chunks differ between the two tables. */
export function listChangedPrefixes(previousTable = {}, table = {}) {
  if (previousTable === table) {
    return [];
  }
  return Object.keys(table)
    .filter(prefix => table[prefix] !== previousTable[prefix])
    .concat(Object.keys(previousTable).filter(prefix => !table[prefix]));
}

function getWritableChunk(nextTable, table, id) {
  const prefix = getIdPrefix(id);
  if (nextTable[prefix] === table[prefix]) {
    nextTable[prefix] = { ...table[prefix] };
  }
  return nextTable[prefix];
}

export function upsertRecords(table, records) {
  if (records.length === 0) {
    return table;
  }
  const nextTable = { ...table };
  records.forEach(record => {
    getWritableChunk(nextTable, table, record.id)[record.id] = record;
  });
  return nextTable;
}

export function removeRecords(table, ids) {
  const existingIds = ids.filter(id => getRecord(table, id));
  if (existingIds.length === 0) {
    return table;
  }
  const nextTable = { ...table };
  existingIds.forEach(id => {
    delete getWritableChunk(nextTable, table, id)[id];
  });
  return nextTable;
}
