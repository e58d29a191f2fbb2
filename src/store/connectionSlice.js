import { createSlice } from '@reduxjs/toolkit';

import { ErrorCode } from '../api/apiError';
import { sessionEnded, sessionStarted, syncReceived } from './events';

const initialState = {
  // The latest evidence, from NetInfo or from the result of a request.
  isOnline: true,
  isSyncing: false,
  lastSyncedAt: null,
  syncError: null,
};

function resetSyncState({ isOnline }) {
  return { ...initialState, isOnline };
}

const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectivityChanged(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
    syncStarted(state) {
      state.isSyncing = true;
    },
    syncFailed(state, { payload: error }) {
      state.isSyncing = false;
      if (error.code !== ErrorCode.CANCELLED) {
        state.syncError = error;
        state.isOnline = error.code !== ErrorCode.NETWORK;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(syncReceived, (state, { payload }) => ({
        ...initialState,
        lastSyncedAt: payload.receivedAt,
      }))
      .addCase(sessionStarted, resetSyncState)
      .addCase(sessionEnded, resetSyncState),
});

export const { connectivityChanged, syncStarted, syncFailed } =
  connectionSlice.actions;
export const connectionReducer = connectionSlice.reducer;

export const selectIsOnline = state => state.connection.isOnline;
