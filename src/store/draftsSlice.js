import { createSlice } from '@reduxjs/toolkit';

import { sessionEnded, sessionStarted, syncReceived } from './events';
import { selectWriteByClientId, writeRemoved } from './queueSlice';

/**
 * Unsubmitted work, such as a stock count in progress. Drafts and the queue are stored separately,
 * so a draft can outlive its submission. It therefore holds the clientId of the write that it
 * becomes, and cannot be posted twice.
 *
 * @typedef {{clientId: string, table: object}} Draft
 */

function deleteDrafts(state, isExpiredKey) {
  Object.keys(state)
    .filter(isExpiredKey)
    .forEach(key => delete state[key]);
}

/** Drafts by key. A key that ends with a clientId holds an edit of that failed write. */
const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {},
  reducers: {
    draftChanged(state, { payload: { key, clientId, table } }) {
      state[key] = { clientId, table };
    },
    draftCleared(state, { payload: key }) {
      delete state[key];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, (state, { payload }) => payload.drafts ?? {})
      .addCase(sessionEnded, () => ({}))
      .addCase(writeRemoved, (state, { payload: clientId }) =>
        deleteDrafts(state, key => key.endsWith(clientId)),
      )
      .addCase(syncReceived, (state, { payload: { committedClientIds } }) =>
        deleteDrafts(state, key =>
          committedClientIds.includes(state[key].clientId),
        ),
      ),
});

export const { draftChanged, draftCleared } = draftsSlice.actions;
export const draftsReducer = draftsSlice.reducer;

/** Returns the Draft of `key`, or undefined if there is none or its write is being sent. */
export function selectDraft(state, key) {
  const draft = state.drafts[key];
  const write = draft && selectWriteByClientId(state, draft.clientId);
  return write && write.status !== 'failed' ? undefined : draft;
}
