import { prepareCaptaincyEnd } from './captaincy.js';
import { getPreferencesRef, getRosterRef } from './refs.js';

/**
 * Reads what ends with `membership`: its user's team, captaincy, claims and notification preferences. Returns the
 * function that ends them, to be called after the transaction's last read. The roster entry stays, so that events keep
 * their name. The caller writes the membership itself.
 */
export async function prepareMembershipEnd(context, membership) {
  const { firestore, transaction, reader } = context;
  const entryRef = getRosterRef(firestore, membership).doc(membership.playerId);
  const entry = await reader.findDocument(entryRef);
  const endCaptaincy = await prepareCaptaincyEnd(context, membership);

  return function endMembership() {
    endCaptaincy();
    if (entry) transaction.update(entryRef, { teamId: null });
    transaction.delete(getPreferencesRef(firestore, membership).doc(membership.userId));
  };
}
