import { lruMemoize } from '@reduxjs/toolkit';

import { subtractMoney, sumMoney, ZERO_MONEY } from '../utils/decimal';
import { listChangedPrefixes, listRecords } from './table';

export const EMPTY_TABLE = {};

/** Lists the records of `chunk` that are absent or different in `otherChunk`. */
function listDifferentRecords(chunk = {}, otherChunk = {}) {
  return Object.values(chunk).filter(
    record => record !== otherChunk[record.id],
  );
}

/**
 * A changed record is in both lists: its old version and its new version.
 * Memoized, because every index of a table requests the same diff.
 */
export const diffTables = lruMemoize(
  (previousTable, table) => {
    if (previousTable === EMPTY_TABLE) {
      return { removedRecords: [], addedRecords: listRecords(table) };
    }
    const prefixes = listChangedPrefixes(previousTable, table);
    return {
      removedRecords: prefixes.flatMap(prefix =>
        listDifferentRecords(previousTable[prefix], table[prefix]),
      ),
      addedRecords: prefixes.flatMap(prefix =>
        listDifferentRecords(table[prefix], previousTable[prefix]),
      ),
    };
  },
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

/** Returns sumAmounts(table). `getAmount(record)` is falsy for a record that does not count. */
export function createMoneyTotal(getAmount) {
  return createTableAggregate(ZERO_MONEY, (total, diff) =>
    subtractMoney(
      sumMoney([total, ...diff.addedRecords.map(getAmount)]),
      sumMoney(diff.removedRecords.map(getAmount)),
    ),
  );
}

/** Returns countRecords(table) for the records that satisfy `isIncluded`. */
export function createRecordCounter(isIncluded = () => true) {
  return createTableAggregate(
    0,
    (count, diff) =>
      count +
      diff.addedRecords.filter(isIncluded).length -
      diff.removedRecords.filter(isIncluded).length,
  );
}

/**
 * Returns getValues(table): the Set of the truthy results of `getValue(record)`.
 * The Set keeps its identity until a value enters or leaves it.
 */
export function createValueSet(getValue) {
  const recordCounts = new Map();

  function updateCount(value, increment) {
    const recordCount = (recordCounts.get(value) ?? 0) + increment;
    if (recordCount > 0) {
      recordCounts.set(value, recordCount);
    } else {
      recordCounts.delete(value);
    }
  }

  return createTableAggregate(new Set(), (values, diff) => {
    const removedValues = diff.removedRecords.map(getValue).filter(Boolean);
    const addedValues = diff.addedRecords.map(getValue).filter(Boolean);
    removedValues.forEach(value => updateCount(value, -1));
    addedValues.forEach(value => updateCount(value, 1));
    const isUnchanged =
      recordCounts.size === values.size &&
      addedValues.every(value => values.has(value));
    return isUnchanged ? values : new Set(recordCounts.keys());
  });
}
