import { createObjectSchema, DAY_MS, LIMITS, mediaUrlSchema } from '@cupside/domain';
import { checkRateLimit } from '../../firestore/rateLimits.js';
import { getUserRef } from '../../firestore/refs.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { claimUrls, getMediaClaimRef, releaseUrls, requireUnclaimedFile } from '../../media/mediaClaims.js';
import { requireAcceptedRules } from '../authorization.js';

/** Replaces an earlier submission. The approved photo stays until this one passes moderation. */
export const submitProfilePhoto = {
  paramsSchema: createObjectSchema({ url: mediaUrlSchema }),
  isQueued: true,
  authorizeCaller: requireAcceptedRules,
  async executeCommand(context) {
    const { firestore, transaction, params, user, now } = context;
    const recordUse = await checkRateLimit(context, {
      limitName: 'profilePhotosPerDay',
      subject: user.id,
      limit: LIMITS.profilePhotosPerDay,
      windowMs: DAY_MS,
    });
    await requireUnclaimedFile(context, { url: params.url, mediaType: 'photo' });
    // The id derives from the file, so that a verdict on one photo can never apply to another.
    const photoId = getMediaClaimRef(firestore, params.url).id;

    recordUse();
    claimUrls(context, [params.url]);
    releaseUrls(context, { ownerId: user.id, urls: [user.photoSubmission?.url] });
    transaction.update(getUserRef(firestore, user.id), {
      photoSubmission: { id: photoId, url: params.url, moderation: 'pending', createdAt: now },
    });
    enqueueJob(context, 'moderateMedia', { kind: 'profilePhoto', userId: user.id, photoId });
  },
};
