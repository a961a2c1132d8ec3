import { getUserRef } from './refs.js';

export const getBlocksRef = (firestore, userId) => getUserRef(firestore, userId).collection('blocks');

/** The `Set` of users whom the caller has blocked or who have blocked the caller. It must never reach a client. */
export async function listHiddenUserIds({ firestore, reader, userId }) {
  const [outgoingBlocks, incomingBlocks] = await Promise.all([
    reader.listDocuments(getBlocksRef(firestore, userId)),
    reader.listDocuments(firestore.collectionGroup('blocks').where('blockedId', '==', userId)),
  ]);
  return new Set([
    ...outgoingBlocks.map(({ blockedId }) => blockedId),
    ...incomingBlocks.map(({ blockerId }) => blockerId),
  ]);
}
