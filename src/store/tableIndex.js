import { createTableAggregate } from './tableAggregate';

// A binary insertion computes up to this many sort keys; a sort, one per record.
const SORT_KEYS_PER_INSERTION = 16;
// This many native searches of a list take less time than one filter callback per record.
const MAX_SEARCHED_REMOVAL_COUNT = 16;
const EMPTY_LIST = Object.freeze([]);

/** `sortOrder` is {getSortKey(record) -> unique string, isDescending?}. */
export function sortRecords(records, { getSortKey, isDescending }) {
  const sortedRecords = records
    .map(record => ({ record, key: getSortKey(record) }))
    .sort((first, second) => (first.key < second.key ? -1 : 1))
    .map(entry => entry.record);
  return isDescending ? sortedRecords.reverse() : sortedRecords;
}

function findInsertionIndex(records, record, sortOrder) {
  const key = sortOrder.getSortKey(record);
  let lowIndex = 0;
  let highIndex = records.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const middleKey = sortOrder.getSortKey(records[middleIndex]);
    if (sortOrder.isDescending ? middleKey > key : middleKey < key) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

function mergeRecords(sortedRecords, addedRecords, sortOrder) {
  if (!sortOrder) {
    return sortedRecords.length > 0
      ? sortedRecords.concat(addedRecords)
      : addedRecords;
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

function omitRecords(list, removedRecords) {
  if (removedRecords.length > MAX_SEARCHED_REMOVAL_COUNT) {
    const omittedRecords = new Set(removedRecords);
    return list.filter(record => !omittedRecords.has(record));
  }
  const records = list.slice();
  removedRecords.forEach(record => records.splice(records.indexOf(record), 1));
  return records;
}

function groupRecords(records, getKeys) {
  const groups = new Map();
  for (const record of records) {
    for (const key of getKeys(record)) {
      const group = groups.get(key);
      if (group) {
        group.push(record);
      } else {
        groups.set(key, [record]);
      }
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
      lists.set(key, omitRecords(lists.get(key), records));
    });
    groupRecords(diff.addedRecords, getKeys).forEach((records, key) => {
      lists.set(
        key,
        mergeRecords(lists.get(key) ?? EMPTY_LIST, records, sortOrder),
      );
    });
    return lists;
  });
  return (table, key) => getLists(table).get(key) ?? EMPTY_LIST;
}

/** Returns listRecords(table) for the records that satisfy `isIncluded`. */
export function createSortedList(sortOrder, isIncluded = () => true) {
  return createTableAggregate(EMPTY_LIST, (list, diff) => {
    const removedRecords = diff.removedRecords.filter(isIncluded);
    const addedRecords = diff.addedRecords.filter(isIncluded);
    return removedRecords.length > 0 || addedRecords.length > 0
      ? mergeRecords(omitRecords(list, removedRecords), addedRecords, sortOrder)
      : list;
  });
}
