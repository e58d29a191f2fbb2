import { getRecord } from '../table';
import { getWriteType } from '../writes/writeTypes';
import { selectRecordById } from './records';

// A record that a queued write deletes is still named in descriptions, from
// the cache or from the payload that creates it.
function findDescribedRecord(state, tableName, id) {
  if (!id) {
    return undefined;
  }
  return (
    selectRecordById(state, tableName, id) ??
    getRecord(state.cache[tableName], id) ??
    state.queue.writes.find(write => write.payload.id === id)?.payload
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
