import { createOverlay } from './overlay';
import { getWriteType } from './writeTypes';

const MARKED_TABLE_NAMES = [
  'products',
  'contacts',
  'warehouses',
  'orders',
  'movements',
  'financeEntries',
];

/** Returns `records` as they will be once the server has accepted `write`. */
export function applyWrite(records, write) {
  // The queue can outlive the cache, until the next snapshot arrives.
  if (!records.company || !records.member) {
    return records;
  }
  const writeType = getWriteType(write.type);
  const overlay = createOverlay(records, write);
  writeType.applyPendingWrite(overlay, write);
  for (const id of writeType.getReferencedIds(write).changedIds) {
    const tableName = MARKED_TABLE_NAMES.find(name => overlay.get(name, id));
    if (tableName) {
      overlay.mark(tableName, id);
    }
  }
  return overlay.records;
}
