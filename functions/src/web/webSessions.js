import { createHash, randomBytes } from 'node:crypto';
import { HOUR_MS } from '@cupside/domain';
import { Timestamp } from 'firebase-admin/firestore';

const SESSION_LIFETIME_MS = 8 * HOUR_MS;

function getSessionRef(firestore, sessionToken) {
  return firestore.collection('webSessions').doc(createHash('sha256').update(sessionToken).digest('hex'));
}

/** Returns the token; only its hash is stored. A session proves an identity and carries no role. */
export async function createWebSession(firestore, { userId, now }) {
  const sessionToken = randomBytes(32).toString('base64url');
  const deleteAt = Timestamp.fromMillis(now + SESSION_LIFETIME_MS);
  await getSessionRef(firestore, sessionToken).create({ userId, deleteAt });
  return sessionToken;
}

/** `null` for a missing, unknown or expired token. */
export async function findSessionUserId(firestore, { sessionToken, now }) {
  if (!sessionToken) return null;
  const session = (await getSessionRef(firestore, sessionToken).get()).data();
  return session && session.deleteAt.toMillis() > now ? session.userId : null;
}

export async function deleteWebSession(firestore, sessionToken) {
  if (sessionToken) await getSessionRef(firestore, sessionToken).delete();
}
