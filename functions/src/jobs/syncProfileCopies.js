import { getDisplayName, getPublicName } from '@cupside/domain';
import { buildMemberProfile } from '../firestore/memberships.js';
import { getUserRef } from '../firestore/refs.js';
import { runInTransaction } from '../firestore/runInTransaction.js';

/** Each collection that copies from a user: the field that names the user, and the copied fields. */
const PROFILE_COPIES = [
  {
    getCollection: (firestore) => firestore.collectionGroup('memberships'),
    userIdField: 'userId',
    buildFields: buildMemberProfile,
  },
  {
    getCollection: (firestore) => firestore.collectionGroup('roster'),
    userIdField: 'userId',
    buildFields: (user) => ({ name: getDisplayName(user), hasPhoto: Boolean(user.photoUrl) }),
  },
  {
    getCollection: (firestore) => firestore.collection('tournaments'),
    userIdField: 'organizerId',
    buildFields: (user) => ({ organizerName: getPublicName(user) }),
  },
];

async function syncCollection(context, { getCollection, userIdField, buildFields }) {
  const { firestore, params } = context;
  const { docs } = await getCollection(firestore).where(userIdField, '==', params.userId).select().get();
  const refs = docs.map((snapshot) => snapshot.ref);
  if (refs.length === 0) return;

  // The user is read in the transaction, so a delayed job cannot write an older name or restore a deleted one.
  await runInTransaction(context, async ({ transaction, reader }) => {
    const [user, ...documents] = await reader.findDocuments([getUserRef(firestore, params.userId), ...refs]);
    if (user.deletedAt) return;
    for (const [index, document] of documents.entries()) {
      if (document?.[userIdField] === user.id) transaction.update(refs[index], buildFields(user));
    }
  });
}

export async function syncProfileCopies(context) {
  for (const profileCopy of PROFILE_COPIES) await syncCollection(context, profileCopy);
}
