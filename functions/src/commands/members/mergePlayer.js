import {
  createObjectSchema,
  DomainError,
  getRosterRole,
  idSchema,
  isMergeableEntry,
  requireOpenTournament,
} from '@cupside/domain';
import { prepareRosterMerge } from '../../firestore/playerMerges.js';
import { getMembershipsRef, getPreferencesRef, getRosterRef, getUserRef } from '../../firestore/refs.js';
import { requireOrganizer } from '../authorization.js';
import { getTargetMembershipRef, requireTargetMember, targetFields } from './targetMember.js';

async function requireSourceEntry({ firestore, reader, params }) {
  const entry = await reader.findDocument(getRosterRef(firestore, params).doc(params.playerId));
  const holder = entry?.userId ? await reader.findDocument(getUserRef(firestore, entry.userId)) : null;
  if (!isMergeableEntry(entry, holder) || entry.userId === params.userId) {
    throw new DomainError(
      'player-not-mergeable',
      `playerId=${params.playerId} cannot be merged into userId=${params.userId}`,
    );
  }
  return entry;
}

/**
 * Merges the name-only or guest record `playerId` into the member `userId`, in this tournament only.
 * A guest's membership ends with it, since that person is now the member.
 */
export const mergePlayer = {
  paramsSchema: createObjectSchema({ ...targetFields, playerId: idSchema }),
  authorizeCaller: requireOrganizer,
  async executeCommand(context) {
    const { firestore, transaction, reader, tournament, params } = context;
    requireOpenTournament(tournament);
    const { membership, user } = await requireTargetMember(context);
    const sourceEntry = await requireSourceEntry(context);
    const guestMembershipRef = sourceEntry.userId && getMembershipsRef(firestore, params).doc(sourceEntry.userId);
    const guestMembership = guestMembershipRef && (await reader.findDocument(guestMembershipRef));
    const { entry, writeMerge } = await prepareRosterMerge(context, { sourceEntry, user });

    writeMerge();
    if (membership.role !== 'organizer') {
      transaction.update(getTargetMembershipRef(context), { role: getRosterRole(entry) });
    }
    if (guestMembership?.state === 'approved') {
      transaction.delete(guestMembershipRef);
      transaction.delete(getPreferencesRef(firestore, params).doc(sourceEntry.userId));
    }
  },
};
