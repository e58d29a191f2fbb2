import axios from 'axios';

import { REQUEST_TIMEOUT_MS } from '../config/timeouts';
import { ApiError, ErrorCode } from './apiError';

export function buildRequestHeaders({ token, companyId, language }) {
  return {
    ...(token && { Authorization: `Bearer ${token}` }),
    ...(companyId && { 'X-Company-Id': companyId }),
    ...(language && { 'Accept-Language': language }),
  };
}

function convertAxiosError(error) {
  if (axios.isCancel(error)) {
    return new ApiError({ code: ErrorCode.CANCELLED });
  }
  // A connection that drops during the body leaves a 2xx error.response.
  if (error.response?.status >= 400) {
    const { data, status } = error.response;
    return new ApiError({ ...(typeof data === 'object' && data), status });
  }
  const isTimeout = error.code === axios.AxiosError.ETIMEDOUT;
  return new ApiError({
    code: isTimeout ? ErrorCode.TIMEOUT : ErrorCode.NETWORK,
  });
}

/**
 * Creates the axios instance. Every failure rejects with an ApiError, and so
 * does a response to a request of an earlier session generation.
 *
 * @param {object} options
 * @param {string} options.apiUrl
 * @param {() => {token, companyId, language, generation}} options.getSession
 * @param {(error: ApiError) => void} options.onUnauthorized
 * @param {import('axios').AxiosAdapter} [options.httpAdapter]
 */
export function createApiClient({
  apiUrl,
  getSession,
  onUnauthorized,
  httpAdapter,
}) {
  const apiClient = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter: httpAdapter,
    // Sends an array as type=a&type=b; the server ignores the default type[]=a.
    paramsSerializer: { indexes: null },
    transitional: { clarifyTimeoutError: true },
  });

  function addSession(config) {
    const session = getSession();
    config.headers.set(buildRequestHeaders(session));
    config.sessionGeneration = session.generation;
    return config;
  }

  function assertCurrentSession(config) {
    if (config?.sessionGeneration !== getSession().generation) {
      throw new ApiError({ code: ErrorCode.CANCELLED });
    }
  }

  function handleResponse(response) {
    assertCurrentSession(response.config);
    // A body that is not JSON comes from a captive portal, not from the server.
    if (typeof response.data === 'string' && response.data !== '') {
      throw new ApiError({ code: ErrorCode.NETWORK });
    }
    return response;
  }

  function handleError(axiosError) {
    assertCurrentSession(axiosError.config);
    const error = convertAxiosError(axiosError);
    if (error.status === 401 && getSession().token) {
      onUnauthorized(error);
    }
    throw error;
  }

  // Synchronous, so that a request carries the session of the code that made it.
  apiClient.interceptors.request.use(addSession, null, { synchronous: true });
  apiClient.interceptors.response.use(handleResponse, handleError);
  return apiClient;
}
