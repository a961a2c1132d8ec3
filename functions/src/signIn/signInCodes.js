import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { DAY_MS, DomainError, HOUR_MS, SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_RESEND_DELAY_MS } from '@cupside/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { checkRateLimit } from '../firestore/rateLimits.js';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;
const SENDS_PER_ADDRESS = { limitName: 'codesPerHour', limit: 5, windowMs: HOUR_MS };
// High enough for all spectators at a venue who share one IP address.
const SENDS_PER_IP = { limitName: 'codesPerNetwork', limit: 500, windowMs: HOUR_MS };
const FAILURES_PER_ADDRESS = { limitName: 'codeFailuresPerDay', limit: 20, windowMs: DAY_MS };

const createCodeError = (errorCode, message) => new DomainError(errorCode, message, { field: 'code' });

function computeHmac({ settings }, text) {
  return createHmac('sha256', settings.signInCodeSecret).update(text).digest('hex');
}

export function getSignInCodeRef(context, email) {
  return context.firestore.collection('signInCodes').doc(computeHmac(context, email));
}

/** Stores a new code's HMAC in the context's transaction, and returns the code. The resend delay applies to an unused code only. */
export async function issueSignInCode(context, email) {
  const { transaction, reader, ipAddress, now } = context;
  const codeRef = getSignInCodeRef(context, email);
  const previous = await reader.findDocument(codeRef);
  const retryDelayMs = previous && !previous.usedByCommandId ? previous.sentAt + SIGN_IN_CODE_RESEND_DELAY_MS - now : 0;
  if (retryDelayMs > 0) {
    throw new DomainError('resend-too-soon', `the next code can be sent in retryDelayMs=${retryDelayMs}`, {
      retryDelayMs,
    });
  }
  const recordAddressUse = await checkRateLimit(context, { ...SENDS_PER_ADDRESS, subject: codeRef.id });
  const recordIpUse = await checkRateLimit(context, {
    ...SENDS_PER_IP,
    subject: computeHmac(context, `ip:${ipAddress}`),
  });

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const expiresAt = now + CODE_LIFETIME_MINUTES * 60_000;
  recordAddressUse();
  recordIpUse();
  transaction.set(codeRef, {
    codeHmac: computeHmac(context, `${email}:${code}`),
    attemptCount: 0,
    sentAt: now,
    expiresAt,
    usedByCommandId: null,
    deleteAt: Timestamp.fromMillis(expiresAt),
  });
  return code;
}

/**
 * Returns `null` for a valid code, or else the refusal. A refusal is returned, not thrown, so that the
 * transaction commits the failed attempt. A used code stays valid for a retry of the command that used it.
 */
export async function checkSignInCode(context, { email, code }) {
  const { transaction, reader, commandId, now } = context;
  const codeRef = getSignInCodeRef(context, email);
  const stored = await reader.findDocument(codeRef);
  const recordFailure = await checkRateLimit(context, { ...FAILURES_PER_ADDRESS, subject: codeRef.id });

  const isUsed = stored?.usedByCommandId && stored.usedByCommandId !== commandId;
  if (!stored || isUsed || stored.expiresAt <= now)
    return createCodeError('code-expired', 'the address has no valid code');
  if (stored.attemptCount >= MAX_ATTEMPT_COUNT)
    return createCodeError('code-locked', `attemptCount=${stored.attemptCount}`);
  if (timingSafeEqual(Buffer.from(stored.codeHmac), Buffer.from(computeHmac(context, `${email}:${code}`)))) return null;

  const attemptCount = stored.attemptCount + 1;
  recordFailure();
  transaction.update(codeRef, { attemptCount });
  return createCodeError(
    attemptCount < MAX_ATTEMPT_COUNT ? 'code-wrong' : 'code-locked',
    `attemptCount=${attemptCount}`,
  );
}

export function consumeSignInCode(context, email) {
  context.transaction.update(getSignInCodeRef(context, email), { usedByCommandId: context.commandId });
}
