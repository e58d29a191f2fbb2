import { createAction } from '@reduxjs/toolkit';

// Actions that several slices handle.

/** Payload: {session: {token, email, members, memberId}, cache, queue, drafts}. */
export const sessionStarted = createAction('session/started');

/** Payload: the SerializedError of the 401 that forced it, if any. */
export const sessionEnded = createAction('session/ended');

/** Payload: {response, committedClientIds, receivedAt}. */
export const syncReceived = createAction('sync/received');
