import { getMediaClaimsRef } from './mediaClaims.js';

async function deleteDocuments(query) {
  const { docs } = await query.select().get();
  await Promise.all(docs.map((snapshot) => snapshot.ref.delete()));
}

/**
 * Deletes a user's stories, claims and files, including uploads that were never posted. It is idempotent, runs outside
 * a transaction, and leaves the user document to the caller.
 */
export async function removeUserMedia({ firestore, mediaStore }, userId) {
  await deleteDocuments(firestore.collectionGroup('stories').where('authorId', '==', userId));
  if (mediaStore) {
    for (const url of await mediaStore.listUrls(userId)) await mediaStore.remove(url);
  }
  await deleteDocuments(getMediaClaimsRef(firestore).where('ownerId', '==', userId));
}
