import { serializeError } from '../api/apiError';
import { sessionEnded, sessionStarted } from './events';
import { preferencesRestored } from './preferencesSlice';
import { serverApi } from './serverApi';
import { membershipsReceived, signedOutSessionRestored } from './sessionSlice';
import { cancelSync, requestSync } from './syncThunks';

// The thunks that call the server need a connection and reject with an ApiError.

/** Loads the stored data of `memberId`, or of the first member if it is not in `members`. */
function startSession({ token, email, members, memberId: preferredId }) {
  return async (dispatch, getState, services) => {
    const { cacheStorage, queueStorage, settingsStorage } = services;
    const { generation } = getState().session;
    const member = members.find(({ id }) => id === preferredId) ?? members[0];
    const memberId = member?.id ?? null;
    const cache = await cacheStorage.loadCache(memberId);
    const queue = await queueStorage.loadQueue(
      memberId,
      cache?.committedClientIds,
    );
    const drafts = await settingsStorage.loadDrafts(memberId);
    if (getState().session.generation !== generation) {
      return;
    }
    const session = { token, email, members, memberId };
    dispatch(cancelSync());
    dispatch(sessionStarted({ session, cache, queue, drafts }));
    dispatch(serverApi.util.resetApiState());
    dispatch(requestSync());
    await settingsStorage.waitForSaves();
  };
}

/** Loads the stored state at launch. Needs no connection. */
export function restoreSession() {
  return async (dispatch, getState, { cacheStorage, settingsStorage }) => {
    const preferences = await settingsStorage.loadPreferences();
    const session = await settingsStorage.loadSession();
    if (getState().session.status !== 'restoring') {
      return;
    }
    dispatch(preferencesRestored(preferences));
    if (session?.token) {
      await dispatch(startSession(session));
    } else {
      dispatch(signedOutSessionRestored(session));
      // Completes a sign-out that the app's termination interrupted.
      await cacheStorage.clearCache();
    }
  };
}

/**
 * Clears the token, the cache and query results. The member's queue and drafts
 * stay in storage for their next sign-in.
 *
 * @param {import('../api/apiError').ApiError} [error] The 401 that forces the sign-out.
 */
export function signOut(error) {
  return async (dispatch, getState, { cacheStorage, settingsStorage }) => {
    dispatch(cancelSync());
    dispatch(sessionEnded(error && serializeError(error)));
    dispatch(serverApi.util.resetApiState());
    await Promise.all([
      cacheStorage.clearCache(),
      settingsStorage.waitForSaves(),
    ]);
  };
}

export function signOutOnAllDevices() {
  return async (dispatch, getState, { apiClient }) => {
    await apiClient.post('/auth/revoke-tokens');
    await dispatch(signOut());
  };
}

export function requestCode({ email }) {
  return async (dispatch, getState, { apiClient }) => {
    await apiClient.post('/auth/code', { email });
  };
}

export function verifyCode({ email, code }) {
  return async (dispatch, getState, { apiClient }) => {
    const { data } = await apiClient.post('/auth/verify', { email, code });
    const { token, members } = data;
    const memberId = getState().session.lastMemberId;
    await dispatch(startSession({ token, email, members, memberId }));
  };
}

/** Creates a company and switches to it. `body` includes the form's clientId. */
export function createCompany(body) {
  return async (dispatch, getState, { apiClient }) => {
    const { member } = (await apiClient.post('/companies', body)).data;
    const { session } = getState();
    const members = [
      ...session.members.filter(({ id }) => id !== member.id),
      member,
    ];
    await dispatch(startSession({ ...session, members, memberId: member.id }));
  };
}

/**
 * Accepts open invitations and resolves to the user's memberships. A user whose
 * current member is not among them, or who has none, enters the first company.
 */
export function refreshMemberships() {
  return async (dispatch, getState, { apiClient }) => {
    const { members } = (await apiClient.post('/auth/memberships')).data;
    const { session } = getState();
    if (members.some(({ id }) => id === session.memberId)) {
      dispatch(membershipsReceived(members));
    } else if (session.memberId || members.length > 0) {
      await dispatch(startSession({ ...session, members }));
    }
    return members;
  };
}

/** Needs a connection, because the device stores the cache of one member only. */
export function switchCompany(memberId) {
  return async (dispatch, getState) => {
    const members = await dispatch(refreshMemberships());
    const { session } = getState();
    const isMember = members.some(({ id }) => id === memberId);
    if (isMember && memberId !== session.memberId) {
      await dispatch(startSession({ ...session, memberId }));
    }
  };
}
