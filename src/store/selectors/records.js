import { getRecord } from '../table';
import { applyWrite } from '../writes/applyWrite';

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
    prefixWrites.every((write, index) => hasSameEffect(write, writes[index]))
  );
}

function createRecordsSelector() {
  let previous = { cache: null, writes: [], records: null };
  return ({ cache, queue: { writes } }) => {
    if (cache !== previous.cache || writes !== previous.writes) {
      // A day offline queues hundreds of writes; only the new ones are applied.
      const canResume =
        cache === previous.cache && startsWithWrites(writes, previous.writes);
      const records = canResume
        ? writes
            .slice(previous.writes.length)
            .reduce(applyWrite, previous.records)
        : writes.reduce(applyWrite, cache);
      previous = { cache, writes, records };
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
