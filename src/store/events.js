import { createAction } from '@reduxjs/toolkit';

// Actions that several slices handle.

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/**
 * @param {object} payload Also has the member's stored cache, queue and drafts.
 * @param {Schemas['Session'] & {email: string, memberId: string | null}} payload.session
 */
export const sessionStarted = createAction('session/started');

/** @param {import('../api/apiError').SerializedError} [payload] The 401 that forced it. */
export const sessionEnded = createAction('session/ended');

/**
 * @param {object} payload
 * @param {Schemas['Sync']} payload.response
 * @param {string[]} payload.committedClientIds The queued writes that `response` includes.
 * @param {string} payload.receivedAt
 */
export const syncReceived = createAction('sync/received');

/** Changes no state, and makes every subscriber read the store again. */
export const tabFocused = createAction('navigation/tabFocused');
