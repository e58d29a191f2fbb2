import { createSlice } from '@reduxjs/toolkit';

import { sessionEnded, sessionStarted, syncReceived } from './events';
import { reuseIfEqual } from './reuseIfEqual';

const initialState = {
  status: 'restoring',
  token: null,
  email: null,
  members: [],
  memberId: null,
  // Survives sign-out, so that the next sign-in resumes that member's queue.
  lastMemberId: null,
  // The SerializedError of the 401 that ended the last session.
  signOutReason: null,
  // Increments whenever the token or member changes; older responses are ignored.
  generation: 0,
};

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    membershipsReceived(state, { payload: members }) {
      state.members = members;
    },
    signedOutSessionRestored(state, { payload: storedSession }) {
      state.status = 'signedOut';
      state.lastMemberId = storedSession?.lastMemberId ?? null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, (state, { payload: { session } }) => ({
        ...initialState,
        ...session,
        status: 'signedIn',
        lastMemberId: session.memberId,
        generation: state.generation + 1,
      }))
      .addCase(sessionEnded, (state, { payload: signOutReason = null }) => ({
        ...initialState,
        status: 'signedOut',
        email: signOutReason ? state.email : null,
        lastMemberId: state.lastMemberId,
        signOutReason,
        generation: state.generation + 1,
      }))
      .addCase(syncReceived, (state, { payload: { response } }) => {
        const { member } = response;
        const index = state.members.findIndex(({ id }) => id === member.id);
        if (index >= 0) {
          state.members[index] = reuseIfEqual(state.members[index], member);
        }
      }),
});

export const { membershipsReceived, signedOutSessionRestored } =
  sessionSlice.actions;
export const sessionReducer = sessionSlice.reducer;

/** The current membership, which is known before the first sync. */
export function selectSessionMember({ session }) {
  return session.members.find(({ id }) => id === session.memberId);
}
