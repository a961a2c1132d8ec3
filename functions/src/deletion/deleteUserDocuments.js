import pMap from 'p-map';
import { getUserRef } from '../firestore/refs.js';

const DELETE_CONCURRENCY = 50;

/** Every document outside `users/{userId}` that belongs to the user or describes them. */
function listUserQueries(firestore, userId) {
  return [
    firestore.collectionGroup('roster').where('userId', '==', userId),
    firestore.collectionGroup('preferences').where('userId', '==', userId),
    firestore.collectionGroup('announcements').where('authorId', '==', userId),
    firestore.collectionGroup('blocks').where('blockedId', '==', userId),
    firestore.collectionGroup('notifications').where('requesterId', '==', userId),
    firestore.collection('reports').where('reporterId', '==', userId),
    firestore.collection('reports').where('targetUserId', '==', userId),
    firestore.collection('webSessions').where('userId', '==', userId),
    firestore.collection('commandReceipts').where('userId', '==', userId),
    firestore.collection('rateLimits').where('subject', '==', userId),
  ];
}

export async function deleteUserDocuments({ firestore }, userId) {
  for (const query of listUserQueries(firestore, userId)) {
    const { docs } = await query.select().get();
    await pMap(docs, ({ ref }) => ref.delete(), { concurrency: DELETE_CONCURRENCY });
  }
  for (const collectionRef of await getUserRef(firestore, userId).listCollections()) {
    await firestore.recursiveDelete(collectionRef);
  }
}
