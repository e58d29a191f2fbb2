import { RETRY_DELAYS_MS } from '../config/timeouts';
import { createSerialExecutor } from './storage/serialExecutor';

/**
 * Runs `runCycle` one call at a time. Requests made during a cycle share one
 * further cycle. A cycle that resolves to false is repeated with backoff.
 *
 * @param {(signal: AbortSignal) => Promise<boolean>} runCycle
 */
export function createSyncScheduler(runCycle) {
  const runSerially = createSerialExecutor();
  let nextCycle = null;
  let abortController = null;
  let retryTimer = null;
  let failureCount = 0;

  async function startCycle() {
    nextCycle = null;
    clearTimeout(retryTimer);
    abortController = new AbortController();
    const { signal } = abortController;
    if (await runCycle(signal)) {
      failureCount = 0;
    } else if (!signal.aborted) {
      const delayIndex = Math.min(failureCount, RETRY_DELAYS_MS.length - 1);
      retryTimer = setTimeout(enqueueCycle, RETRY_DELAYS_MS[delayIndex]);
      failureCount += 1;
    }
  }

  function enqueueCycle() {
    nextCycle = nextCycle ?? runSerially(startCycle);
    return nextCycle;
  }

  /** Restarts the backoff. Resolves at the end of a cycle that starts after this call. */
  function requestCycle() {
    failureCount = 0;
    return enqueueCycle();
  }

  /** Aborts the signal of the running cycle and cancels a scheduled retry. */
  function cancelCycle() {
    abortController?.abort();
    clearTimeout(retryTimer);
  }

  return { requestCycle, cancelCycle };
}
