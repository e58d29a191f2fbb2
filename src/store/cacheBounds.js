import { isOrderOpen } from '../utils/orders';
import { BY_NEWEST_CREATION } from './sortOrders';
import { removeRecords } from './table';
import { createSortedList } from './tableIndex';

// The bounds of the server's snapshot: every open order, and the latest
// HISTORY_LIMIT each of other orders, movements and finance entries.
const HISTORY_LIMIT = 500;

const HISTORY_LISTS = {
  orders: createSortedList(BY_NEWEST_CREATION, order => !isOrderOpen(order)),
  movements: createSortedList(BY_NEWEST_CREATION),
  financeEntries: createSortedList(BY_NEWEST_CREATION),
};

export const HISTORY_TABLE_NAMES = Object.keys(HISTORY_LISTS);

/**
 * Prunes `table` to the snapshot's bounds. `syncedRecords` are kept until a
 * later sync, because an open screen may show the old record that just changed.
 *
 * `boundary` is a createdAt: every later record is cached, while records at or
 * before it may exist only on the server. It is null if the table is complete.
 */
export function pruneHistory(tableName, { table, boundary }, syncedRecords) {
  const syncedIds = new Set(syncedRecords.map(({ id }) => id));
  const records = syncedIds.size > 0 ? HISTORY_LISTS[tableName](table) : [];
  if (
    records.length < HISTORY_LIMIT ||
    !records.some(({ id }) => syncedIds.has(id))
  ) {
    return { table, boundary };
  }
  const cutoff = records[HISTORY_LIMIT - 1].createdAt;
  const prunedIds = records
    .slice(HISTORY_LIMIT)
    .filter(({ id, createdAt }) => createdAt < cutoff && !syncedIds.has(id))
    .map(({ id }) => id);
  return {
    table: removeRecords(table, prunedIds),
    boundary: boundary && boundary > cutoff ? boundary : cutoff,
  };
}

/** Whether `cache` holds every order of `contact`, all of which were created after it. */
export function hasAllOrders(cache, contact) {
  const boundary = cache.historyBoundaries.orders;
  return !boundary || contact.createdAt > boundary;
}
