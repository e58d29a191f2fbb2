import { lruMemoize } from '@reduxjs/toolkit';

// A binary insertion computes up to this many sort keys; a sort, one per record.
const SORT_KEYS_PER_INSERTION = 16;
const EMPTY_CHUNK = {};
const EMPTY_LIST = Object.freeze([]);

export const EMPTY_TABLE = {};

/** Lists the records of `table` that are absent or different in `otherTable`. */
function listDifferentRecords(table, otherTable) {
  const records = [];
  for (const chunkKey of Object.keys(table)) {
    const otherChunk = otherTable[chunkKey] ?? EMPTY_CHUNK;
    if (table[chunkKey] !== otherChunk) {
      for (const record of Object.values(table[chunkKey])) {
        if (record !== otherChunk[record.id]) {
          records.push(record);
        }
      }
    }
  }
  return records;
}

/**
 * A changed record is in both lists: its old version and its new version.
 * Memoized, because every index of a table requests the same diff.
 */
export const diffTables = lruMemoize(
  (previousTable, table) => ({
    removedRecords: listDifferentRecords(previousTable, table),
    addedRecords: listDifferentRecords(table, previousTable),
  }),
  { maxSize: 8 },
);

/**
 * Returns a memoized function of a table. When the table changes,
 * `applyDiff(previousValue, diff)` derives the new value from the changed
 * records alone.
 */
export function createTableAggregate(initialValue, applyDiff) {
  let previousTable = EMPTY_TABLE;
  let value = initialValue;
  return table => {
    if (table !== previousTable) {
      value = applyDiff(value, diffTables(previousTable, table));
      previousTable = table;
    }
    return value;
  };
}

function compareSortKeys(firstKey, secondKey, { isDescending }) {
  if (firstKey === secondKey) {
    return 0;
  }
  const ascendingOrder = firstKey < secondKey ? -1 : 1;
  return isDescending ? -ascendingOrder : ascendingOrder;
}

/** `sortOrder` is {getSortKey(record) -> string, isDescending?}. */
export function sortRecords(records, sortOrder) {
  return records
    .map(record => ({ record, key: sortOrder.getSortKey(record) }))
    .sort((first, second) => compareSortKeys(first.key, second.key, sortOrder))
    .map(entry => entry.record);
}

function findInsertionIndex(records, record, sortOrder) {
  const key = sortOrder.getSortKey(record);
  let lowIndex = 0;
  let highIndex = records.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const middleKey = sortOrder.getSortKey(records[middleIndex]);
    if (compareSortKeys(middleKey, key, sortOrder) < 0) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

function mergeRecords(sortedRecords, addedRecords, sortOrder) {
  if (!sortOrder) {
    return sortedRecords.concat(addedRecords);
  }
  if (addedRecords.length * SORT_KEYS_PER_INSERTION > sortedRecords.length) {
    return sortRecords(sortedRecords.concat(addedRecords), sortOrder);
  }
  const records = sortedRecords.slice();
  for (const record of addedRecords) {
    records.splice(findInsertionIndex(records, record, sortOrder), 0, record);
  }
  return records;
}

function groupRecords(records, getKeys) {
  const groups = new Map();
  for (const record of records) {
    for (const key of getKeys(record)) {
      if (!groups.has(key)) {
        groups.set(key, []);
      }
      groups.get(key).push(record);
    }
  }
  return groups;
}

/**
 * Returns findRecords(table, key), which lists the records whose
 * `getKeys(record)` contains `key`. A list keeps its identity until one of its
 * records changes. Without `sortOrder`, its order is unspecified.
 */
export function createTableIndex(getKeys, sortOrder) {
  const getLists = createTableAggregate(new Map(), (lists, diff) => {
    groupRecords(diff.removedRecords, getKeys).forEach((records, key) => {
      const removedRecords = new Set(records);
      lists.set(
        key,
        lists.get(key).filter(record => !removedRecords.has(record)),
      );
    });
    groupRecords(diff.addedRecords, getKeys).forEach((records, key) => {
      lists.set(key, mergeRecords(lists.get(key) ?? [], records, sortOrder));
    });
    return lists;
  });
  return (table, key) => getLists(table).get(key) ?? EMPTY_LIST;
}

/** Returns listRecords(table) for the records that satisfy `isIncluded`. */
export function createSortedList(sortOrder, isIncluded = () => true) {
  const findRecords = createTableIndex(
    record => (isIncluded(record) ? ['included'] : []),
    sortOrder,
  );
  return table => findRecords(table, 'included');
}
