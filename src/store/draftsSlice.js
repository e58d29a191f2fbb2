import { createSlice } from '@reduxjs/toolkit';

import { sessionEnded, sessionStarted, syncReceived } from './events';
import { writeRemoved } from './queueSlice';

/** A key that ends with a clientId holds an edit of that queued write, and expires with it. */
function deleteWriteDrafts(state, clientIds) {
  Object.keys(state)
    .filter(key => clientIds.some(clientId => key.endsWith(clientId)))
    .forEach(key => delete state[key]);
}

/** The member's unsubmitted work by key, such as a stock count in progress. */
const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {},
  reducers: {
    draftChanged(state, { payload: { key, value } }) {
      state[key] = value;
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
        deleteWriteDrafts(state, [clientId]),
      )
      .addCase(syncReceived, (state, { payload }) =>
        deleteWriteDrafts(state, payload.committedClientIds),
      ),
});

export const { draftChanged, draftCleared } = draftsSlice.actions;
export const draftsReducer = draftsSlice.reducer;
