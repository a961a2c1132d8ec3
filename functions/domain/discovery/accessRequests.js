import { HOUR_MS } from '../durations.js';

const REQUEST_COOLDOWN_MS = 24 * HOUR_MS;

/** The instant from which a denied user can ask again, or `null` if no cooldown applies at `now`. */
export function getRequestRetryAt(membership, now) {
  if (membership?.state !== 'denied') return null;
  const retryAt = membership.decidedAt + REQUEST_COOLDOWN_MS;
  return now < retryAt ? retryAt : null;
}
