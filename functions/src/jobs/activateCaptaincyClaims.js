import { getRosterRef } from '../firestore/refs.js';
import { runInTransaction } from '../firestore/runInTransaction.js';
import { submitCaptaincyClaim } from '../firestore/submitCaptaincyClaim.js';

async function markClaimPending(context, entryRef) {
  await runInTransaction(context, async ({ transaction, reader }) => {
    const entry = await reader.findDocument(entryRef);
    if (entry?.captaincyClaim?.state === 'awaitingRegistration')
      transaction.update(entryRef, { 'captaincyClaim.state': 'pending' });
  });
}

/** Runs when `params.userId` has registered: each claim that they made as a guest now takes effect. */
export async function activateCaptaincyClaims(context) {
  const { firestore, reader, params } = context;
  const entries = await reader.listDocuments(firestore.collectionGroup('roster').where('userId', '==', params.userId));
  for (const entry of entries.filter(({ teamId, captaincyClaim }) => teamId && captaincyClaim)) {
    await markClaimPending(context, getRosterRef(firestore, entry).doc(entry.id));
    await submitCaptaincyClaim(context, entry);
  }
}
