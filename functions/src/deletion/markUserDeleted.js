import { getUserRef } from '../firestore/refs.js';
import { getSignInCodeRef } from '../signIn/signInCodes.js';

/** The sign-in code and the rate limits that are stored under the HMAC of `email`. */
async function listAddressRefs(context, email) {
  const codeRef = getSignInCodeRef(context, email);
  const { docs } = await context.transaction.get(
    context.firestore.collection('rateLimits').where('subject', '==', codeRef.id),
  );
  return [codeRef, ...docs.map((snapshot) => snapshot.ref)];
}

/**
 * Reduces the user to `{ id, deletedAt }`, which ends all access, and returns whether it was not so already.
 * What is keyed by the address goes in the same transaction, because the address is then free to register again.
 */
export async function markUserDeleted(context, userId) {
  const { firestore, transaction, reader, now } = context;
  const userRef = getUserRef(firestore, userId);
  const user = await reader.findDocument(userRef);
  if (user?.deletedAt) return false;
  const addressRefs = user?.email ? await listAddressRefs(context, user.email) : [];

  for (const ref of addressRefs) transaction.delete(ref);
  transaction.set(userRef, { id: userId, deletedAt: now });
  return true;
}
