export const REQUEST_TIMEOUT_MS = 15000;

/** For snapshots, file transfers and large stock counts. */
export const LONG_REQUEST_TIMEOUT_MS = 120000;

/** The server's time limit for an export, which only a workbook approaches. */
export const WORKBOOK_JOB_TIMEOUT_MS = 1800000;

export const SYNC_INTERVAL_MS = 60000;

export const JOB_POLL_INTERVAL_MS = 400;

/** The delay after each consecutive failure; the last value repeats. */
export const RETRY_DELAYS_MS = [1000, 2000, 5000, 10000, 30000];
