import { v4 as createUuid } from 'uuid';

import { LONG_REQUEST_TIMEOUT_MS } from '../config/timeouts';
import { selectDefaultWarehouseId } from './selectors/warehouses';
import { runServerJob } from './serverJobs';
import { requestSync } from './syncThunks';

/** @typedef {import('../api/schema').components['schemas']['Import']} Import */

/**
 * Uploads `file`, a result of pickDocument, and resolves to its Import once that is checked.
 * `onProgress` receives { uploadedFraction, rowCount }, in which rowCount is 0 until it is known.
 */
export function checkImportFile({ type, file, signal, onProgress }) {
  return (dispatch, getState) => {
    const data = new FormData();
    data.append('clientId', createUuid());
    data.append('type', type);
    data.append('warehouseId', selectDefaultWarehouseId(getState()) ?? '');
    data.append('file', file.formDataPart);
    const request = {
      url: '/imports',
      data,
      // axios defaults to a URL-encoded type, with which Android refuses to send FormData.
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: LONG_REQUEST_TIMEOUT_MS,
      signal,
      onUploadProgress: ({ progress = 0 }) =>
        onProgress({ uploadedFraction: progress, rowCount: 0 }),
    };
    return dispatch(
      runServerJob(request, {
        onPoll: ({ rowCount }) => onProgress({ uploadedFraction: 1, rowCount }),
      }),
    );
  };
}

/** Resolves to the Import, checked again with `options` against the current records. */
export function reviewImport(importId, options) {
  return async (dispatch, getState, { apiClient }) => {
    const { data } = await apiClient.patch(`/imports/${importId}`, options, {
      timeout: LONG_REQUEST_TIMEOUT_MS,
    });
    return data;
  };
}

/** Resolves to the completed Import. The server commits an import once, so a retry is safe. */
export function commitImport(importId) {
  return async (dispatch, getState, { apiClient }) => {
    const { data } = await apiClient.post(
      `/imports/${importId}/commit`,
      { clientId: createUuid() },
      { timeout: LONG_REQUEST_TIMEOUT_MS },
    );
    dispatch(requestSync());
    return data;
  };
}
