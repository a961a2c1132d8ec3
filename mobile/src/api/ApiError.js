export const NETWORK_ERROR_CODE = 'network-unavailable';

const SDK_NETWORK_CODES = ['unavailable', 'deadline-exceeded', 'auth/network-request-failed', 'auth/timeout'];

/** Every failure of `api`. `code` is the server's, `permission-denied`, or `network-unavailable` when no reply arrived. */
export class ApiError extends Error {
  constructor(code, message, values = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.values = values;
  }
}

export function convertToApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.details?.code) return new ApiError(error.details.code, error.message, error.details.values);
  // The server codes all of its errors, so a callable error without details never reached a command.
  const isNetworkFailure = error.code?.startsWith('functions/') || SDK_NETWORK_CODES.includes(error.code);
  return new ApiError(isNetworkFailure ? NETWORK_ERROR_CODE : (error.code ?? 'internal'), error.message);
}

export const isNetworkError = (error) => error?.code === NETWORK_ERROR_CODE;
