import { DomainError } from '@cupside/domain';
import { getMemberCapacity, requireCapacity } from '../../firestore/capacity.js';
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
    await requireCapacity(context, getMemberCapacity(firestore, params));

    transaction.update(membershipRef, { state: 'approved', role: 'follower', decidedAt: now, redeemedLinkIds: [] });
  },
};
