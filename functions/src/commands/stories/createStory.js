import {
  createEnumSchema,
  createIntegerSchema,
  createObjectSchema,
  DAY_MS,
  DomainError,
  idSchema,
  LIMITS,
  makeNullable,
  MEDIA_TYPES,
  mediaUrlSchema,
  requireAllowedDuration,
} from '@cupside/domain';
import { checkRateLimit } from '../../firestore/rateLimits.js';
import { getStoriesRef } from '../../firestore/refs.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { claimUrls, requireUnclaimedFile } from '../../media/mediaClaims.js';
import { requireAcceptedRules, requireMember, requireRegisteredUser } from '../authorization.js';

async function requireValidMedia(context) {
  const { mediaType, mediaUrl, previewUrl, durationMs } = context.params;
  await requireUnclaimedFile(context, { url: mediaUrl, mediaType });
  if (mediaType === 'video') {
    requireAllowedDuration(durationMs);
    await requireUnclaimedFile(context, { url: previewUrl, mediaType: 'photo' });
  } else if (previewUrl !== mediaUrl) {
    // Only the preview is moderated, so a separate one would let a photo be published unchecked.
    throw new DomainError('media-not-accepted', 'previewUrl must equal mediaUrl when mediaType=photo');
  }
}

/**
 * The story's id is the `commandId`. The command's receipt then keeps the author from posting another file under an id
 * that a moderator is looking at.
 */
export const createStory = {
  paramsSchema: createObjectSchema({
    tournamentId: idSchema,
    mediaType: createEnumSchema(MEDIA_TYPES),
    mediaUrl: mediaUrlSchema,
    previewUrl: mediaUrlSchema,
    durationMs: createIntegerSchema(0, DAY_MS).when('mediaType', ([mediaType], schema) =>
      mediaType === 'video' ? schema.required() : makeNullable(schema),
    ),
  }),
  isQueued: true,
  authorizeCaller(context) {
    requireRegisteredUser(context);
    requireMember(context);
    requireAcceptedRules(context);
  },
  async executeCommand(context) {
    const { firestore, transaction, reader, params, userId, now, commandId: storyId } = context;
    const storyRef = getStoriesRef(firestore, params).doc(storyId);
    if (await reader.findDocument(storyRef)) throw new DomainError('duplicate-id', `storyId=${storyId} exists`);
    const recordUse = await checkRateLimit(context, {
      limitName: 'storiesPerDay',
      subject: userId,
      limit: LIMITS.storiesPerDay,
      windowMs: DAY_MS,
    });
    await requireValidMedia(context);

    recordUse();
    claimUrls(context, [params.mediaUrl, params.previewUrl]);
    transaction.create(storyRef, { id: storyId, ...params, authorId: userId, moderation: 'pending', createdAt: now });
    enqueueJob(context, 'moderateMedia', { kind: 'story', tournamentId: params.tournamentId, storyId });
  },
};
