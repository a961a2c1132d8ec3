import { DomainError, requireWithinLimit } from '@cupside/domain';
import { getMembershipsRef } from '../../firestore/refs.js';
import { requireOrganizer } from '../authorization.js';
import { getTargetMembershipRef, targetParamsSchema } from './targetMember.js';

/** A removed user returns as a follower, and can open a team link again, also one that they used before. */
export const restoreMember = {
  paramsSchema: targetParamsSchema,
  authorizeCaller: requireOrganizer,
  async executeCommand(context) {
    const { firestore, transaction, reader, params, now } = context;
    const membershipRef = getTargetMembershipRef(context);
    const membership = await reader.findDocument(membershipRef);
    if (membership?.state === 'approved') return;
    if (membership?.state !== 'removed') {
      throw new DomainError('member-not-found', `userId=${params.userId} has no removed membership`);
    }
    const memberCount = await reader.countDocuments(
      getMembershipsRef(firestore, params).where('state', '==', 'approved'),
    );
    requireWithinLimit('members', memberCount + 1);

    transaction.update(membershipRef, { state: 'approved', role: 'follower', decidedAt: now, redeemedLinkIds: [] });
  },
};
