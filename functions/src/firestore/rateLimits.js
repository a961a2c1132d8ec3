import { DomainError } from '@cupside/domain';
import { Timestamp } from 'firebase-admin/firestore';

/**
 * Throws `rate-limited` when `subject` has used `limit` in its current window. Returns the function that
 * records one use, to be called after the transaction's last read.
 */
export async function checkRateLimit({ firestore, transaction, reader, now }, { limitName, subject, limit, windowMs }) {
  const ref = firestore.collection('rateLimits').doc(`${limitName}-${subject}`);
  const stored = await reader.findDocument(ref);
  const { count, windowEndsAt } = stored?.windowEndsAt > now ? stored : { count: 0, windowEndsAt: now + windowMs };
  if (count >= limit) {
    throw new DomainError('rate-limited', `count=${count} reached ${limitName}=${limit}`, {
      limitName,
      limit,
      retryAt: windowEndsAt,
    });
  }
  return function recordUse() {
    transaction.set(ref, { subject, count: count + 1, windowEndsAt, deleteAt: Timestamp.fromMillis(windowEndsAt) });
  };
}
