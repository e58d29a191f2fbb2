import { createSlice, original } from '@reduxjs/toolkit';

import { sessionEnded, sessionStarted, syncReceived } from './events';

/**
 * @typedef {object} Write
 * @property {string} type A key of the write type registry.
 * @property {string} clientId The server's idempotency key.
 * @property {string} attemptId Renewed when the user resubmits a refused write.
 *   The server refuses every late duplicate of a refused attempt.
 * @property {string} memberId The member whose queue holds the write.
 * @property {number} sequence Orders the stored queue.
 * @property {object} payload
 * @property {string} createdAt
 * @property {'pending' | 'acknowledged' | 'failed'} status An acknowledged
 *   write is committed on the server, but its effect is not in the cache yet.
 * @property {{routeName: string, params: object, values: object}} [form]
 * @property {import('../api/apiError').SerializedError} [error] Why it failed.
 * @property {boolean} [isUnanswered] It was sent and may have been committed.
 * @property {boolean} [isReplacement] It is the edited version of a failed write.
 * @property {{from: string, to: string}} [cursorAdvance] See cursorAdvance.js.
 * @property {number} [serverErrorCount] The number of 500 responses so far.
 */

const MAX_RECENT_CLIENT_ID_COUNT = 50;

const initialState = {
  memberId: null,
  writes: [],
  hasUnreadableWrites: false,
  // Answers the Retry of a form whose write has since been committed.
  recentClientIds: [],
  // Edits that lost to a newer edit, until the user dismisses the notice.
  supersededWrites: [],
};

function omitWrites(writes, clientIds) {
  const omittedIds = new Set(clientIds);
  return writes.filter(({ clientId }) => !omittedIds.has(clientId));
}

// Reducers read original(state).writes: through the draft, Immer would proxy every write.
const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    /** Appends the write, or replaces the one with its clientId in place. */
    writeUpserted(state, { payload: write }) {
      if (write.memberId !== state.memberId) {
        return;
      }
      const index = original(state).writes.findIndex(
        ({ clientId }) => clientId === write.clientId,
      );
      state.writes[index >= 0 ? index : state.writes.length] = write;
    },
    writeRemoved(state, { payload: clientId }) {
      state.writes = omitWrites(original(state).writes, [clientId]);
    },
    writeSuperseded(state, { payload: write }) {
      state.supersededWrites.push(write);
    },
    supersededWriteDismissed(state, { payload: clientId }) {
      state.supersededWrites = omitWrites(state.supersededWrites, [clientId]);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, (state, { payload }) => ({
        ...initialState,
        ...payload.queue,
        memberId: payload.session.memberId,
      }))
      .addCase(sessionEnded, () => initialState)
      .addCase(syncReceived, (state, { payload: { committedClientIds } }) => {
        if (committedClientIds.length > 0) {
          state.writes = omitWrites(original(state).writes, committedClientIds);
          state.recentClientIds = state.recentClientIds
            .concat(committedClientIds)
            .slice(-MAX_RECENT_CLIENT_ID_COUNT);
        }
      }),
});

export const {
  writeUpserted,
  writeRemoved,
  writeSuperseded,
  supersededWriteDismissed,
} = queueSlice.actions;
export const queueReducer = queueSlice.reducer;

export const selectWrites = state => state.queue.writes;
export const selectSupersededWrites = state => state.queue.supersededWrites;

export function selectWriteByClientId(state, clientId) {
  return selectWrites(state).find(write => write.clientId === clientId);
}

export function selectFailedCount(state) {
  return selectWrites(state).filter(({ status }) => status === 'failed').length;
}

/** Counts the writes that wait to be sent, including held-back writes. */
export function selectPendingCount(state) {
  return selectWrites(state).filter(({ status }) => status === 'pending')
    .length;
}

export const selectUnsyncedCount = state =>
  selectPendingCount(state) + selectFailedCount(state);
