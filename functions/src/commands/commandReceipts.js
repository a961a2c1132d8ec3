import { DAY_MS, DomainError } from '@cupside/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { GRPC_STATUS } from '../firestore/grpcStatus.js';

const RECEIPT_LIFETIME_MS = 90 * DAY_MS;

export function getReceiptRef({ firestore, userId, commandId }) {
  return firestore.collection('commandReceipts').doc(`${userId}-${commandId}`);
}

export function buildReceipt({ userId, now }, outcome) {
  return { userId, ...outcome, deleteAt: Timestamp.fromMillis(now + RECEIPT_LIFETIME_MS) };
}

export function replayReceipt({ result, refusal }) {
  if (refusal) throw new DomainError(refusal.code, refusal.message, refusal.values);
  return result;
}

/**
 * Stores a refusal and throws it, so that a delayed copy of the request cannot succeed after the user has
 * discarded the edit. If a concurrent copy stored its outcome first, that outcome stands.
 */
export async function recordRefusal(request, { code, message, values }) {
  const receiptRef = getReceiptRef(request);
  const receipt = buildReceipt(request, { refusal: { code, message, values } });
  try {
    await receiptRef.create(receipt);
  } catch (error) {
    if (error.code !== GRPC_STATUS.ALREADY_EXISTS) throw error;
    return replayReceipt((await receiptRef.get()).data());
  }
  return replayReceipt(receipt);
}
