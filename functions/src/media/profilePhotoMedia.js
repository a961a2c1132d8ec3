import { getUserRef } from '../firestore/refs.js';
import { updateUserProfile } from '../firestore/updateUserProfile.js';
import { releaseUrls } from './mediaClaims.js';

const findUser = ({ firestore, reader }, { userId }) => reader.findDocument(getUserRef(firestore, userId));

/** `photoId` ties a verdict to the photo that was looked at, which the user may have replaced since. */
function isPending(user, { photoId }) {
  return user?.photoSubmission?.moderation === 'pending' && user.photoSubmission.id === photoId;
}

/**
 * A user's `photoUrl` is always an approved photo. The next one waits in `photoSubmission`, which is `null` or
 * `{ id, url, moderation, createdAt }`. A rejected submission has no URL.
 */
export const profilePhotoMedia = {
  async findPendingPreviewUrl(context, target) {
    const user = await findUser(context, target);
    return isPending(user, target) ? user.photoSubmission.url : null;
  },

  async approveMedia(context, target) {
    const user = await findUser(context, target);
    if (!isPending(user, target)) return false;
    updateUserProfile(context, user.id, { photoUrl: user.photoSubmission.url, photoSubmission: null });
    releaseUrls(context, { ownerId: user.id, urls: [user.photoUrl] });
    return true;
  },

  async rejectMedia(context, target) {
    const user = await findUser(context, target);
    if (!isPending(user, target)) return false;
    context.transaction.update(getUserRef(context.firestore, user.id), {
      photoSubmission: { ...user.photoSubmission, moderation: 'rejected', url: null },
    });
    releaseUrls(context, { ownerId: user.id, urls: [user.photoSubmission.url] });
    return true;
  },

  /** Removes both the approved photo and the submission, so it needs no `photoId`. */
  async removeMedia(context, target) {
    const user = await findUser(context, target);
    if (!user?.photoUrl && !user?.photoSubmission) return false;
    updateUserProfile(context, user.id, { photoUrl: null, photoSubmission: null });
    releaseUrls(context, { ownerId: user.id, urls: [user.photoUrl, user.photoSubmission?.url] });
    return true;
  },
};
