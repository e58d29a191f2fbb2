import { v4 as createUuid } from 'uuid';

import { ApiError, ErrorCode, serializeError } from '../api/apiError';
import { selectIsOnline } from './connectionSlice';
import { findNextWrite } from './queueDependencies';
import {
  selectWriteByClientId,
  selectWrites,
  writeRemoved,
  writeUpserted,
} from './queueSlice';
import { cancelSync, requestSync } from './syncThunks';
import { getWriteType } from './writes/writeTypes';

/**
 * @typedef {object} WriteResult
 * @property {'saved' | 'queued' | 'unconfirmed' | 'rejected'} outcome
 *   An unconfirmed write stays queued, because the server may have saved it.
 * @property {object} [record] The response body, if this attempt received one.
 * @property {import('../api/apiError').SerializedError} [error]
 */

function throwStorageError() {
  throw new ApiError({ code: ErrorCode.STORAGE });
}

// The sender sees a write only after it is stored.
function enqueueWrite(write) {
  return async (dispatch, getState, { queueStorage }) => {
    await queueStorage.saveWrite(write).catch(throwStorageError);
    dispatch(writeUpserted(write));
  };
}

function buildWrite({ type, clientId, payload, form }, state, queueStorage) {
  const failedWrite = selectWriteByClientId(state, clientId);
  return {
    type,
    clientId,
    attemptId: createUuid(),
    memberId: state.session.memberId,
    sequence: failedWrite?.sequence ?? queueStorage.issueSequence(),
    payload:
      getWriteType(type).completePayload?.(payload, state, failedWrite) ??
      payload,
    form,
    createdAt: failedWrite?.createdAt ?? new Date().toISOString(),
    status: 'pending',
    isReplacement: Boolean(failedWrite),
    cursorAdvance: failedWrite?.cursorAdvance,
  };
}

function waitForResult(clientId) {
  return async (dispatch, getState, { resultListeners }) => {
    const nextWrite = findNextWrite(selectWrites(getState()));
    if (!selectIsOnline(getState()) || nextWrite?.clientId !== clientId) {
      dispatch(requestSync());
      return { outcome: 'queued' };
    }
    // The form must not wait behind a slow /sync; the new cycle repeats it.
    dispatch(cancelSync());
    const result = await new Promise(resolve => {
      const otherListeners = resultListeners.get(clientId) ?? [];
      resultListeners.set(clientId, [...otherListeners, resolve]);
      dispatch(requestSync()).then(() => resolve({ outcome: 'queued' }));
    });
    resultListeners.delete(clientId);
    return result;
  };
}

/**
 * Stores a write and, if it is next in the queue, waits for the server's answer.
 * Resolves to a WriteResult.
 *
 * The clientId of a failed write replaces that write in place (Edit). The
 * clientId of a pending write sends it again with its original payload (Retry).
 *
 * @param {{type: string, clientId: string, payload: object, form?: object}} submission
 */
export function submitWrite(submission) {
  return async (dispatch, getState, { queueStorage }) => {
    const { clientId } = submission;
    const state = getState();
    const status = selectWriteByClientId(state, clientId)?.status;
    if (
      status === 'acknowledged' ||
      state.queue.recentClientIds.includes(clientId)
    ) {
      return { outcome: 'saved' };
    }
    if (status !== 'pending') {
      const write = buildWrite(submission, state, queueStorage);
      try {
        await dispatch(enqueueWrite(write));
      } catch (error) {
        return { outcome: 'rejected', error: serializeError(error) };
      }
    }
    return dispatch(waitForResult(clientId));
  };
}

/** Sends a failed write again. Rejects with an ApiError if storage fails. */
export function retryWrite(clientId) {
  return async (dispatch, getState) => {
    const write = selectWriteByClientId(getState(), clientId);
    if (write?.status !== 'failed') {
      return;
    }
    await dispatch(
      enqueueWrite({
        ...write,
        attemptId: createUuid(),
        status: 'pending',
        error: undefined,
        serverErrorCount: 0,
      }),
    );
    await dispatch(requestSync());
  };
}

/**
 * Removes a failed write, which releases the writes that it held back.
 * Rejects with an ApiError if storage fails.
 */
export function discardWrite(clientId) {
  return async (dispatch, getState, { queueStorage }) => {
    const write = selectWriteByClientId(getState(), clientId);
    if (write?.status !== 'failed') {
      return;
    }
    await queueStorage.removeWrite(write).catch(throwStorageError);
    dispatch(writeRemoved(clientId));
    dispatch(requestSync());
  };
}
