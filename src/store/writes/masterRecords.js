import { getRecord } from '../table';
import { createPayloadCompleter, getIdDefault } from './payloads';
import { createReferences, createRequestBuilder } from './requests';

/**
 * The server ignores an edit older than the stored record, so updatedAt must
 * increase along the queue even when the device's clock is behind.
 */
function getUpdatedAt(tableName, { id }, state, replacedPayload) {
  const queuedPayloads = state.queue.writes
    .map(write => write.payload)
    .filter(
      payload =>
        payload.updatedAt && payload.id === (id ?? replacedPayload?.id),
    );
  const lastPayload = queuedPayloads[queuedPayloads.length - 1];
  if (replacedPayload && replacedPayload !== lastPayload) {
    return replacedPayload.updatedAt;
  }
  const cachedRecord = getRecord(state.cache[tableName], id);
  const earliestTimes = [cachedRecord, ...queuedPayloads]
    .filter(Boolean)
    .map(version => Date.parse(version.updatedAt) + 1);
  return new Date(Math.max(Date.now(), ...earliestTimes)).toISOString();
}

function createSharedMethods(tableName) {
  return {
    completePayload: createPayloadCompleter(
      getIdDefault,
      (payload, state, replacedPayload) => ({
        updatedAt: getUpdatedAt(tableName, payload, state, replacedPayload),
      }),
    ),
    getReferencedIds: ({ payload }) => createReferences([payload.id]),
  };
}

/** Returns the methods common to the write types that create a master record. */
export function defineCreateWrite(tableName) {
  return {
    ...createSharedMethods(tableName),
    buildRequest: createRequestBuilder('post', `/${tableName}`),
  };
}

/** Returns the methods common to the write types that edit a master record. */
export function defineUpdateWrite(tableName) {
  return {
    ...createSharedMethods(tableName),
    buildRequest: createRequestBuilder('patch', `/${tableName}/:id`),
    applyPendingWrite: (overlay, { payload }) =>
      overlay.update(tableName, payload.id, payload),
  };
}

/** Returns the string key that names an edit: archive, restore or update. */
export function getUpdateAction({ archived }) {
  if (archived === undefined) {
    return 'update';
  }
  return archived ? 'archive' : 'restore';
}
