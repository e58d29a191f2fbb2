import { v4 as createUuid } from 'uuid';

import { buildRequestHeaders } from '../api/apiClient';
import { ApiError, ErrorCode } from '../api/apiError';
import {
  EXPORT_POLL_INTERVAL_MS,
  LONG_REQUEST_TIMEOUT_MS,
} from '../config/timeouts';
import { selectWrites } from './queueSlice';
import { requestSync } from './syncThunks';

/** @typedef {import('../api/schema').components['schemas']['Export']} Export */

async function pollUntilFinished(apiClient, createdExport, signal) {
  const deadline = Date.now() + LONG_REQUEST_TIMEOUT_MS;
  let exportJob = createdExport;
  while (exportJob.status === 'processing') {
    if (Date.now() > deadline) {
      throw new ApiError({ code: ErrorCode.TIMEOUT });
    }
    await new Promise(resolve => setTimeout(resolve, EXPORT_POLL_INTERVAL_MS));
    const url = `/exports/${exportJob.id}`;
    exportJob = (await apiClient.get(url, { signal })).data;
  }
  return exportJob;
}

/**
 * Starts an export job and resolves to its Export once that is ready or failed.
 *
 * @param {{type: string, parameters: object, language?: string}} request
 * @param {AbortSignal} signal
 */
export function runExport(request, signal) {
  return async (dispatch, getState, { apiClient }) => {
    // The file must include the queued writes that the screen already shows.
    if (selectWrites(getState()).some(write => write.status === 'pending')) {
      await dispatch(requestSync());
    }
    const body = { ...request, clientId: createUuid() };
    const { data } = await apiClient.post('/exports', body, { signal });
    return pollUntilFinished(apiClient, data, signal);
  };
}

/** Saves a ready Export through the `files` adapter and resolves to its local path. */
export function downloadExport({ id, fileName }, files) {
  return async (dispatch, getState, { apiClient, getSession }) => {
    try {
      return await files.downloadFile({
        url: apiClient.getUri({ url: `/exports/${id}/file` }),
        headers: buildRequestHeaders(getSession()),
        fileName,
      });
    } catch ({ status }) {
      throw new ApiError(status ? { status } : { code: ErrorCode.NETWORK });
    }
  };
}
