import { requireWithinLimit } from '../limits.js';
import { createStringSchema } from '../schemas/index.js';

const MAX_URL_LENGTH = 2048;

export const MEDIA_TYPES = ['photo', 'video'];

/** Only the form is checked here. The MediaStore decides whether a URL is one of its own. */
export const mediaUrlSchema = createStringSchema((url) => url)
  .max(MAX_URL_LENGTH)
  .required();

export function requireAllowedSize({ mediaType, byteCount }) {
  requireWithinLimit(mediaType === 'video' ? 'videoBytes' : 'photoBytes', byteCount);
}

/** Compares whole seconds, because a camera that stops at the limit overruns it by a few frames. */
export function requireAllowedDuration(durationMs) {
  requireWithinLimit('videoSeconds', Math.round(durationMs / 1000));
}
