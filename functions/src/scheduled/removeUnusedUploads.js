import { DAY_MS, HOUR_MS } from '@cupside/domain';
import { runInTransaction } from '../firestore/runInTransaction.js';
import { claimUrls, getMediaClaimRef, releaseUrls } from '../media/mediaClaims.js';

// A phone can lose its connection between an upload and the command that posts it.
export const UNUSED_UPLOAD_LIFETIME_MS = 7 * DAY_MS;
// Bounds one run after an outage. The following runs catch up.
export const MAX_UPLOAD_WINDOW_MS = HOUR_MS;

/** The claim keeps a late `createStory` from using the file while its removal waits. */
async function releaseUnclaimedUpload(context, { url, ownerId }) {
  if (await context.reader.findDocument(getMediaClaimRef(context.firestore, url))) return;
  claimUrls({ ...context, userId: ownerId }, [url]);
  releaseUrls(context, { ownerId, urls: [url] });
}

/** Removes the files that no story or profile has used within their lifetime. A cursor makes it check each file once. */
export async function removeUnusedUploads(services, now) {
  const { firestore, mediaStore } = services;
  if (!mediaStore) return;
  const cursorRef = firestore.collection('taskCursors').doc('removeUnusedUploads');
  const latestEndsAt = now - UNUSED_UPLOAD_LIFETIME_MS;
  const startsAt = (await cursorRef.get()).get('endsAt') ?? latestEndsAt - MAX_UPLOAD_WINDOW_MS;
  const endsAt = Math.min(startsAt + MAX_UPLOAD_WINDOW_MS, latestEndsAt);

  for (const upload of await mediaStore.listUploads({ startsAt, endsAt })) {
    await runInTransaction({ ...services, now }, (context) => releaseUnclaimedUpload(context, upload));
  }
  await cursorRef.set({ endsAt });
}
