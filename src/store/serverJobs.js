import { ApiError, ErrorCode } from '../api/apiError';
import {
  JOB_POLL_INTERVAL_MS,
  LONG_REQUEST_TIMEOUT_MS,
} from '../config/timeouts';
import { selectWrites } from './queueSlice';
import { requestSync } from './syncThunks';

/**
 * Posts `request`, which starts a background job, and resolves to the job once its status is no
 * longer 'processing'. Until then, `onPoll` receives each state of the job.
 *
 * @param {import('axios').AxiosRequestConfig} request
 * @param {{onPoll?: (job: object) => void, timeoutMs?: number}} options
 */
export function runServerJob(
  request,
  { onPoll, timeoutMs = LONG_REQUEST_TIMEOUT_MS },
) {
  return async (dispatch, getState, { apiClient }) => {
    // The job must see the queued writes that the screens already show.
    if (selectWrites(getState()).some(write => write.status === 'pending')) {
      await dispatch(requestSync());
    }
    const { url, signal } = request;
    let job = (await apiClient.request({ ...request, method: 'POST' })).data;
    const deadline = Date.now() + timeoutMs;
    while (job.status === 'processing') {
      if (Date.now() > deadline) {
        throw new ApiError({ code: ErrorCode.TIMEOUT });
      }
      onPoll?.(job);
      await new Promise(resolve => setTimeout(resolve, JOB_POLL_INTERVAL_MS));
      job = (await apiClient.get(`${url}/${job.id}`, { signal })).data;
    }
    return job;
  };
}
