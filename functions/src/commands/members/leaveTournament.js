import { createObjectSchema, idSchema, requireNonOwner } from '@cupside/domain';
import { prepareMembershipEnd } from '../../firestore/endMembership.js';
import { prepareLinkRevocation } from '../../firestore/links.js';
import { getMembershipsRef } from '../../firestore/refs.js';
import { requireMember } from '../authorization.js';

/** Only a member can leave, so a removed user cannot erase their `removed` state. */
export const leaveTournament = {
  paramsSchema: createObjectSchema({ tournamentId: idSchema }),
  authorizeCaller: requireMember,
  async executeCommand(context) {
    const { firestore, transaction, tournament, membership, userId, params } = context;
    requireNonOwner(tournament, userId);
    const revokeManagedLinks = await prepareLinkRevocation(context, membership);
    const endMembership = await prepareMembershipEnd(context, membership);

    revokeManagedLinks();
    endMembership();
    transaction.delete(getMembershipsRef(firestore, params).doc(userId));
  },
};
