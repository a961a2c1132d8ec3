import { profilePhotoMedia } from './profilePhotoMedia.js';
import { storyMedia } from './storyMedia.js';

// `target` is `{ kind: 'story', tournamentId, storyId }` or `{ kind: 'profilePhoto', userId, photoId }`.
const MEDIA_BY_KIND = { story: storyMedia, profilePhoto: profilePhotoMedia };

/** `null` unless `target` is still pending. */
export const findPendingPreviewUrl = (context, target) =>
  MEDIA_BY_KIND[target.kind].findPendingPreviewUrl(context, target);

// Each of these reads and then writes in the context's transaction, and returns whether it changed anything.

/** Publishes pending media. */
export const approveMedia = (context, target) => MEDIA_BY_KIND[target.kind].approveMedia(context, target);

/** Removes the files and leaves a "rejected" record for the author. A story can also be rejected after its approval. */
export const rejectMedia = (context, target) => MEDIA_BY_KIND[target.kind].rejectMedia(context, target);

/** Removes the files and the record. */
export const removeMedia = (context, target) => MEDIA_BY_KIND[target.kind].removeMedia(context, target);
