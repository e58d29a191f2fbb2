import { createSlice } from '@reduxjs/toolkit';

import { sessionEnded, sessionStarted } from './events';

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
      .addCase(sessionEnded, () => ({})),
});

export const { draftChanged, draftCleared } = draftsSlice.actions;
export const draftsReducer = draftsSlice.reducer;
