import { ErrorCode } from './apiError';

const MESSAGE_KEY_BY_CODE = {
  [ErrorCode.NETWORK]: 'errors.network',
  [ErrorCode.TIMEOUT]: 'errors.timeout',
  [ErrorCode.STORAGE]: 'errors.storage',
};

/**
 * Returns the server's message, or the app's own if the server sent none.
 *
 * @param {import('./apiError').SerializedError} error
 */
export function getErrorMessage(error, t) {
  if (error.status && error.message) {
    return error.message;
  }
  const fallbackKey = error.status >= 500 ? 'errors.server' : 'errors.unknown';
  return t(MESSAGE_KEY_BY_CODE[error.code] ?? fallbackKey);
}
