import { ErrorCode, serializeError } from '../api/apiError';
import {
  LONG_REQUEST_TIMEOUT_MS,
  REQUEST_TIMEOUT_MS,
} from '../config/timeouts';
import { HISTORY_TABLE_NAMES } from './cacheBounds';
import { syncFailed, syncStarted } from './connectionSlice';
import { syncReceived } from './events';
import { findNextWrite } from './queueDependencies';
import { selectWrites } from './queueSlice';
import { sendWrite } from './sendWrite';
import { HISTORY_TAG, serverApi, SYNCED_DATA_TAG } from './serverApi';

/** Resolves to false if a write got no final answer and must be sent again. */
function sendQueue() {
  return async (dispatch, getState, { resultListeners }) => {
    let write = findNextWrite(selectWrites(getState()));
    while (write) {
      const result = await dispatch(sendWrite(write));
      resultListeners.get(write.clientId)?.forEach(resolve => resolve(result));
      if (result.outcome === 'queued' || result.outcome === 'unconfirmed') {
        return false;
      }
      write = findNextWrite(selectWrites(getState()));
    }
    return true;
  };
}

function refreshServerQueries(previousCache, response) {
  return dispatch => {
    if (previousCache.cursor === null) {
      return;
    }
    if (previousCache.member.role !== response.member.role) {
      dispatch(serverApi.util.resetApiState());
    } else if (previousCache.cursor !== response.cursor) {
      const historyTags = HISTORY_TABLE_NAMES.filter(
        tableName =>
          response[tableName].length > 0 || response.deletedRecords.length > 0,
      ).map(id => ({ type: HISTORY_TAG, id }));
      dispatch(
        serverApi.util.invalidateTags([SYNCED_DATA_TAG, ...historyTags]),
      );
    }
  };
}

function applyChanges(response, committedWrites) {
  return async (dispatch, getState, { cacheStorage, queueStorage }) => {
    const previousCache = getState().cache;
    dispatch(
      syncReceived({
        response,
        committedClientIds: committedWrites.map(({ clientId }) => clientId),
        receivedAt: new Date().toISOString(),
      }),
    );
    dispatch(refreshServerQueries(previousCache, response));
    // The cache is stored first, so that a crash in between hides no write.
    await cacheStorage.saveCache(getState().cache, response);
    // A write that stays in storage is removed by the first sync after a restart.
    await Promise.allSettled(committedWrites.map(queueStorage.removeWrite));
  };
}

/** Calls /sync and applies the response. Resolves to false on failure. */
function fetchChanges(signal) {
  return async (dispatch, getState, { apiClient, onMembershipMissing }) => {
    const { cache, connection, queue } = getState();
    const unansweredWrite = queue.writes.find(write => write.isUnanswered);
    // The server may also answer a cursor with a snapshot, which can be the
    // reason that the previous attempt timed out.
    const isSnapshotLikely =
      cache.cursor === null || connection.syncError?.code === ErrorCode.TIMEOUT;

    dispatch(syncStarted());
    try {
      const { data: response } = await apiClient.get('/sync', {
        params: {
          since: cache.cursor ?? undefined,
          pendingClientId: unansweredWrite?.clientId,
        },
        timeout: isSnapshotLikely
          ? LONG_REQUEST_TIMEOUT_MS
          : REQUEST_TIMEOUT_MS,
        signal,
      });
      const committedWrites = queue.writes.filter(
        write =>
          write.status === 'acknowledged' ||
          (write === unansweredWrite && response.isPendingCommitted),
      );
      await dispatch(applyChanges(response, committedWrites));
      return true;
    } catch (error) {
      dispatch(syncFailed(serializeError(error)));
      // The server was restored from a backup that predates the membership.
      if (error.code === 'not_found') {
        await onMembershipMissing();
      }
      return false;
    }
  };
}

/**
 * Sends the queue, then syncs. Resolves to false if the cycle must be repeated.
 * Only the scheduler dispatches this. `signal` aborts /sync, never a write.
 */
export function runSyncCycle(signal) {
  return async (dispatch, getState) => {
    const isQueueSent = await dispatch(sendQueue());
    if (signal.aborted || !getState().session.memberId) {
      return true;
    }
    const isSynced = await dispatch(fetchChanges(signal));
    return isQueueSent && isSynced;
  };
}

/** Resolves after the next attempt to send the queue and sync. Never rejects. */
export function requestSync() {
  return (dispatch, getState, { syncScheduler }) =>
    syncScheduler.requestCycle();
}

/** Aborts a running /sync and cancels the scheduled retry. */
export function cancelSync() {
  return (dispatch, getState, { syncScheduler }) => syncScheduler.cancelCycle();
}
