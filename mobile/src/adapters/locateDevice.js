import { LocationError } from './LocationError.js';

const STATUS_BY_ERROR_CODE = {
  'location-denied': 'denied',
  'location-off': 'off',
  'location-unavailable': 'unavailable',
};

/**
 * Resolves to `{ status: 'located', position }`, or to a `status` of `requestable`, `denied`, `off` or `unavailable`.
 * System prompts appear only with `canPrompt`, which belongs to a tap.
 */
export async function locateDevice(location, { canPrompt }) {
  const permission = await location.checkPermission();
  if (permission === 'blocked') return { status: 'denied' };
  if (permission === 'requestable') {
    if (!canPrompt) return { status: 'requestable' };
    if (!(await location.requestPermission())) return { status: 'denied' };
  }
  try {
    return { status: 'located', position: await location.getPosition({ canPrompt }) };
  } catch (error) {
    if (!(error instanceof LocationError)) throw error;
    return { status: STATUS_BY_ERROR_CODE[error.code] };
  }
}
