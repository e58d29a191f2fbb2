import { ErrorCode, serializeError } from '../api/apiError';
import { connectivityChanged } from './connectionSlice';
import {
  applyCursorAdvance,
  inheritCursorAdvance,
  readCursorAdvance,
} from './cursorAdvance';
import {
  selectWrites,
  writeRemoved,
  writeSuperseded,
  writeUpserted,
} from './queueSlice';
import { getWriteType } from './writes/writeTypes';

const MAX_SERVER_ERROR_COUNT = 5;

function isTransientError({ code, status }) {
  return (
    code === ErrorCode.TIMEOUT ||
    status === 408 ||
    status === 429 ||
    status >= 502
  );
}

function isSuperseded({ payload }, record) {
  return Date.parse(record?.updatedAt) > Date.parse(payload.updatedAt);
}

function updateWrite(write, changes) {
  return async (dispatch, getState, { queueStorage }) => {
    const updatedWrite = { ...write, isUnanswered: false, ...changes };
    dispatch(writeUpserted(updatedWrite));
    // If this fails, storage keeps the write as pending, and sending it again
    // after a restart is harmless.
    await queueStorage.saveWrite(updatedWrite).catch(() => {});
  };
}

function failWrite(write, error) {
  return updateWrite(write, { status: 'failed', error });
}

/** Hands a refused write back to its open form, which still has the data. */
function returnWriteToForm(write, error) {
  return async (dispatch, getState, { queueStorage }) => {
    // A write that had failed before leaves the queue only through Discard.
    if (write.isReplacement) {
      return dispatch(failWrite(write, error));
    }
    try {
      await queueStorage.removeWrite(write);
      dispatch(writeRemoved(write.clientId));
    } catch {
      await dispatch(failWrite(write, error));
    }
  };
}

function handleSendError(write, error) {
  return async (dispatch, getState, { resultListeners }) => {
    if (error.code === ErrorCode.CANCELLED || error.status === 401) {
      return { outcome: 'queued' };
    }
    if (error.code === ErrorCode.NETWORK) {
      dispatch(connectivityChanged(false));
      return { outcome: 'queued' };
    }
    if (isTransientError(error)) {
      return { outcome: 'unconfirmed', error };
    }
    // A 500 does not tell whether an earlier, unanswered request was committed.
    const mayBeCommitted = write.isUnanswered && error.status >= 500;
    if (resultListeners.has(write.clientId) && !mayBeCommitted) {
      await dispatch(returnWriteToForm(write, error));
      return { outcome: 'rejected', error };
    }
    const serverErrorCount = (write.serverErrorCount ?? 0) + 1;
    if (error.status >= 500 && serverErrorCount < MAX_SERVER_ERROR_COUNT) {
      await dispatch(
        updateWrite(write, { serverErrorCount, isUnanswered: true }),
      );
      return { outcome: 'unconfirmed', error };
    }
    await dispatch(failWrite(write, error));
    return { outcome: 'rejected', error };
  };
}

/**
 * Sends one stored write and records the answer in the queue.
 * Resolves to a {@link import('./queueThunks').WriteResult}.
 */
export function sendWrite(queuedWrite) {
  return async (dispatch, getState, { apiClient }) => {
    const write = inheritCursorAdvance(queuedWrite, selectWrites(getState()));
    let record;
    // Not awaited: the session must not change before the request is built.
    dispatch(updateWrite(write, { isUnanswered: true }));
    try {
      const request = getWriteType(write.type).buildRequest(
        applyCursorAdvance(write),
      );
      const headers = { 'X-Attempt-Id': write.attemptId };
      record = (await apiClient.request({ ...request, headers })).data;
    } catch (error) {
      return dispatch(handleSendError(write, serializeError(error)));
    }
    if (isSuperseded(write, record)) {
      dispatch(writeSuperseded(write));
    }
    await dispatch(
      updateWrite(write, {
        status: 'acknowledged',
        cursorAdvance: readCursorAdvance(write, record),
      }),
    );
    return { outcome: 'saved', record };
  };
}
