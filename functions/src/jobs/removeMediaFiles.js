import { getMediaClaimRef } from '../media/mediaClaims.js';

/** The claim outlives its file, so that nothing can start to use a file that is about to be removed. */
export async function removeMediaFiles({ firestore, mediaStore, params }) {
  for (const url of params.urls) {
    await mediaStore.remove(url);
    await getMediaClaimRef(firestore, url).delete();
  }
}
