import { ApiError, convertToApiError, NETWORK_ERROR_CODE } from './ApiError.js';

/** Settles as `promise` does, with an `ApiError` on failure or after `timeoutMs`. */
export async function awaitRequest(promise, timeoutMs) {
  let timeoutId;
  const timeout = new Promise((_resolve, reject) => {
    timeoutId = setTimeout(
      () => reject(new ApiError(NETWORK_ERROR_CODE, `no reply within timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
  });
  try {
    return await Promise.race([promise, timeout]);
  } catch (error) {
    throw convertToApiError(error);
  } finally {
    clearTimeout(timeoutId);
  }
}
