import { createSelector } from '@reduxjs/toolkit';
import { getRecord, upsertRecords } from '../table';
import { applyWrite } from '../writes/applyWrite';
import { createRecordBuffer } from '../writes/recordBuffer';

function hasSameEffect(firstWrite, secondWrite) {
  return (
    firstWrite.type === secondWrite.type &&
    firstWrite.payload === secondWrite.payload &&
    (firstWrite.status === 'failed') === (secondWrite.status === 'failed')
  );
}

function startsWithWrites(writes, prefixWrites) {
  return (
    prefixWrites.length <= writes.length &&
    prefixWrites.every(
      (write, index) =>
        write === writes[index] || hasSameEffect(write, writes[index]),
    )
  );
}

function overlayWrites(cache, writes, previous) {
  // The queue can outlive the cache, until the next snapshot arrives.
  if (writes.length === 0 || !cache.company) {
    return cache;
  }
  // A day offline queues hundreds of writes; only the new ones are applied.
  const canResume =
    cache === previous.cache && startsWithWrites(writes, previous.writes);
  const buffer = createRecordBuffer(canResume ? previous.records : cache);
  writes
    .slice(canResume ? previous.writes.length : 0)
    .forEach(write => applyWrite(buffer, write));
  return buffer.commit(previous.records ?? cache);
}

function createRecordsSelector() {
  let previous = { cache: null, writes: [], records: null };
  return ({ cache, queue: { writes } }) => {
    if (cache !== previous.cache || writes !== previous.writes) {
      previous = {
        cache,
        writes,
        records: overlayWrites(cache, writes, previous),
      };
    }
    return previous.records;
  };
}

/**
 * Returns state.cache with the queued writes applied. An affected record has
 * syncStatus 'pending' or 'failed'; one that exists only in the queue has isLocal.
 */
export const selectRecords = createRecordsSelector();

export function selectRecordById(state, tableName, id) {
  return getRecord(selectRecords(state)[tableName], id);
}

/** (state, tableName, records): `records` from outside the cache, with the queued writes applied. */
export const selectUncachedRecords = createSelector(
  [
    state => state.cache,
    state => state.queue.writes,
    (state, tableName) => tableName,
    (state, tableName, records) => records,
  ],
  (cache, writes, tableName, records) => {
    if (writes.length === 0 || records.length === 0) {
      return records;
    }
    const table = upsertRecords(cache[tableName], records);
    const tables = overlayWrites({ ...cache, [tableName]: table }, writes, {});
    return records.flatMap(({ id }) => getRecord(tables[tableName], id) ?? []);
  },
);
