import { createApi } from '@reduxjs/toolkit/query/react';

import { serializeError } from '../api/apiError';

/** A query that provides this tag is refetched after a sync that has changes. */
export const SYNCED_DATA_TAG = 'SyncedData';

/** With a table name as its id: refetched after a sync that changes that table. */
export const HISTORY_TAG = 'History';

/** @param {string | import('axios').AxiosRequestConfig} request */
async function sendRequest(request, { extra, signal }) {
  const config = typeof request === 'string' ? { url: request } : request;
  try {
    const { data } = await extra.apiClient.request({ ...config, signal });
    return { data };
  } catch (error) {
    return { error: serializeError(error) };
  }
}

/** Requests that need a connection. Features inject theirs in endpoints/. */
export const serverApi = createApi({
  reducerPath: 'serverApi',
  baseQuery: sendRequest,
  tagTypes: [SYNCED_DATA_TAG, HISTORY_TAG],
  endpoints: () => ({}),
});
