import { createHash } from 'node:crypto';
import { DomainError, requireAllowedSize } from '@cupside/domain';
import { AdapterError } from '../adapters/AdapterError.js';
import { enqueueJob } from '../jobs/enqueueJob.js';

const CONTENT_TYPE_PREFIXES = { photo: 'image/', video: 'video/' };

export const getMediaClaimsRef = (firestore) => firestore.collection('mediaClaims');

/** A claim exists from the moment a story or profile uses `url` until the file has left the MediaStore. */
export function getMediaClaimRef(firestore, url) {
  return getMediaClaimsRef(firestore).doc(createHash('sha256').update(url).digest('hex'));
}

/** The MediaStore's description of `url`, or `null` unless the caller uploaded it and nothing uses it. */
export async function findUnclaimedFile({ firestore, reader, mediaStore, userId }, url) {
  if (!mediaStore) throw new DomainError('uploads-unavailable', 'no MediaStore is configured');
  if (await reader.findDocument(getMediaClaimRef(firestore, url))) return null;
  const file = await mediaStore.findFile(url).catch((error) => {
    throw new AdapterError('MediaStore.findFile', error);
  });
  return file?.ownerId === userId ? file : null;
}

export async function requireUnclaimedFile(context, { url, mediaType }) {
  const file = await findUnclaimedFile(context, url);
  if (!file?.contentType.startsWith(CONTENT_TYPE_PREFIXES[mediaType])) {
    throw new DomainError('media-not-accepted', `the URL is not an unused ${mediaType} of userId=${context.userId}`);
  }
  requireAllowedSize({ mediaType, byteCount: file.byteCount });
}

export function claimUrls({ firestore, transaction, userId }, urls) {
  for (const url of new Set(urls)) transaction.create(getMediaClaimRef(firestore, url), { ownerId: userId });
}

/** Schedules the removal of the files and their claims. Empty items of `urls` are skipped. */
export function releaseUrls(context, { ownerId, urls }) {
  const uniqueUrls = [...new Set(urls.filter(Boolean))];
  if (uniqueUrls.length > 0) enqueueJob(context, 'removeMediaFiles', { userId: ownerId, urls: uniqueUrls });
}
