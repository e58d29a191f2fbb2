import { isOrderOpen } from '../utils/orders';
import { listRecords, removeRecords } from './table';

// The bounds of the server's snapshot: every open order, and the latest
// HISTORY_LIMIT each of other orders, movements and finance entries.
const HISTORY_LIMIT = 500;

const HISTORY_PREDICATES = {
  orders: order => !isOrderOpen(order),
  movements: () => true,
  financeEntries: () => true,
};

export const HISTORY_TABLE_NAMES = Object.keys(HISTORY_PREDICATES);

/**
 * Prunes `table` to the snapshot's bounds. `syncedRecords` are kept until a
 * later sync, because an open screen may show the old record that just changed.
 *
 * `boundary` is a createdAt: every later record is cached, while records at or
 * before it may exist only on the server. It is null if the table is complete.
 */
export function pruneHistory(tableName, { table, boundary }, syncedRecords) {
  const isHistoryRecord = HISTORY_PREDICATES[tableName];
  if (!syncedRecords.some(isHistoryRecord)) {
    return { table, boundary };
  }
  const records = listRecords(table).filter(isHistoryRecord);
  if (records.length < HISTORY_LIMIT) {
    return { table, boundary };
  }
  const timestamps = records.map(({ createdAt }) => createdAt).sort();
  const cutoff = timestamps[timestamps.length - HISTORY_LIMIT];
  const syncedIds = new Set(syncedRecords.map(({ id }) => id));
  const prunedIds = records
    .filter(({ id, createdAt }) => createdAt < cutoff && !syncedIds.has(id))
    .map(({ id }) => id);
  return {
    table: removeRecords(table, prunedIds),
    boundary: boundary && boundary > cutoff ? boundary : cutoff,
  };
}
