import { selectIsFirstLoad } from '../cacheSlice';
import { getRecord } from '../table';
import { getWriteType } from '../writes/writeTypes';
import { getDeletedRecordName } from './recordNames';
import { selectRecordById } from './records';

const MASTER_TABLE_NAMES = ['products', 'contacts', 'warehouses'];

function buildDeletedRecord(state, tableName) {
  // The queue can outlive the cache, until the next snapshot arrives.
  const isDeleted =
    MASTER_TABLE_NAMES.includes(tableName) && !selectIsFirstLoad(state);
  return isDeleted ? { name: getDeletedRecordName(tableName) } : undefined;
}

// A record that a queued write deletes is still named in descriptions, from
// the cache or from the payload that creates it.
function findDescribedRecord(state, tableName, id) {
  if (!id) {
    return undefined;
  }
  return (
    selectRecordById(state, tableName, id) ??
    getRecord(state.cache[tableName], id) ??
    state.queue.writes.find(write => write.payload.id === id)?.payload ??
    buildDeletedRecord(state, tableName)
  );
}

/** Returns {icon, tone, title, subtitle?} for a queued write. */
export function selectWriteDescription(state, write, { t, format }) {
  const findRecord = (tableName, id) =>
    findDescribedRecord(state, tableName, id);
  return getWriteType(write.type).describeWrite(write, {
    t,
    format,
    findRecord,
  });
}
