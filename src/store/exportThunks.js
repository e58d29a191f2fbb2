import { v4 as createUuid } from 'uuid';

import { buildRequestHeaders } from '../api/apiClient';
import { ApiError, ErrorCode } from '../api/apiError';
import { WORKBOOK_JOB_TIMEOUT_MS } from '../config/timeouts';
import { runServerJob } from './serverJobs';

/** @typedef {import('../api/schema').components['schemas']['Export']} Export */

/**
 * Starts an export job and resolves to its Export once that is ready or failed.
 *
 * @param {{type: string, parameters: object, language?: string}} request
 * @param {AbortSignal} signal
 */
export function runExport(request, signal) {
  const data = { ...request, clientId: createUuid() };
  const options =
    request.type === 'workbook' ? { timeoutMs: WORKBOOK_JOB_TIMEOUT_MS } : {};
  return runServerJob({ url: '/exports', data, signal }, options);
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
