/** Codes of failures that have no server response. */
export const ErrorCode = {
  NETWORK: 'network_error',
  TIMEOUT: 'timeout',
  CANCELLED: 'cancelled',
  STORAGE: 'storage_error',
  UNKNOWN: 'unknown_error',
};

/**
 * @typedef {object} SerializedError
 * @property {number | null} status HTTP status, or null without a response.
 * @property {string} code The server's error code, or an ErrorCode.
 * @property {string} message The server's translated message, or ''.
 * @property {Record<string, string[]>} [fieldErrors]
 * @property {object} [details]
 */

/** Has the properties of SerializedError. */
export class ApiError extends Error {
  /** @param {Partial<import('./schema').components['schemas']['Error']> & {status?: number}} fields */
  constructor({ status, code, message, fieldErrors, details }) {
    super(message ?? '');
    this.name = 'ApiError';
    this.status = status ?? null;
    this.code = code ?? ErrorCode.UNKNOWN;
    this.fieldErrors = fieldErrors;
    this.details = details;
  }
}

/** @returns {SerializedError} A plain object that the store can hold. */
export function serializeError(error) {
  const { status, code, message, fieldErrors, details } =
    error instanceof ApiError ? error : new ApiError({});
  return { status, code, message, fieldErrors, details };
}
