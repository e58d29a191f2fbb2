import { TABLE_NAMES } from '../cacheSlice';
import { createOverlay } from './overlay';
import { getWriteType } from './writeTypes';

/** Changes the records in `buffer` as the server will when it accepts `write`. */
export function applyWrite(buffer, write) {
  const writeType = getWriteType(write.type);
  const overlay = createOverlay(buffer, write);
  writeType.applyPendingWrite(overlay, write);
  // Ids are UUIDs, so each one matches a record of one table at most.
  for (const id of writeType.getReferencedIds(write).changedIds) {
    TABLE_NAMES.forEach(tableName => overlay.mark(tableName, id));
  }
}
