import { getWriteType } from './writes/writeTypes';

/**
 * Finds the pending writes that refer to a record which an earlier failed
 * write creates or changes, directly or through another held-back write.
 *
 * @returns {Map<string, import('./queueSlice').Write>} The failed write that
 *   holds back each clientId.
 */
export function findHeldBackWrites(writes) {
  const failedWriteByClientId = new Map();
  const failedWriteByRecordId = new Map();

  writes.forEach(write => {
    const isFailed = write.status === 'failed';
    const isUnsent = write.status === 'pending' && !write.isUnanswered;
    if (!isFailed && !(isUnsent && failedWriteByRecordId.size > 0)) {
      return;
    }
    const { changedIds, requiredIds } = getWriteType(
      write.type,
    ).getReferencedIds(write);
    const blockedId = [...requiredIds, ...changedIds].find(id =>
      failedWriteByRecordId.has(id),
    );
    const failedWrite = isFailed ? write : failedWriteByRecordId.get(blockedId);
    if (!failedWrite) {
      return;
    }
    if (!isFailed) {
      failedWriteByClientId.set(write.clientId, failedWrite);
    }
    changedIds.forEach(id => failedWriteByRecordId.set(id, failedWrite));
  });

  return failedWriteByClientId;
}

/**
 * Returns the write to send next, if any. An unanswered write goes first, so
 * that there is never a second one: /sync takes a single pendingClientId.
 */
export function findNextWrite(writes) {
  const heldBackWrites = findHeldBackWrites(writes);
  return (
    writes.find(write => write.isUnanswered) ??
    writes.find(
      ({ status, clientId }) =>
        status === 'pending' && !heldBackWrites.has(clientId),
    )
  );
}

/** Returns the first failed write that creates or changes the record `recordId`, if any. */
export function findFailedWrite(writes, recordId) {
  return writes.find(
    write =>
      write.status === 'failed' &&
      getWriteType(write.type)
        .getReferencedIds(write)
        .changedIds.includes(recordId),
  );
}
