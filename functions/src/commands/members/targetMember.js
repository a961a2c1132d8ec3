import { createObjectSchema, DomainError, idSchema, requireApprovedMember, requireNonOwner } from '@cupside/domain';
import { getMembershipsRef, getUserRef } from '../../firestore/refs.js';

// The target is the user that a command acts on: `params.userId`.
export const targetFields = { tournamentId: idSchema, userId: idSchema };
export const targetParamsSchema = createObjectSchema(targetFields);

export const getTargetMembershipRef = ({ firestore, params }) =>
  getMembershipsRef(firestore, params).doc(params.userId);

/** Returns the target's membership, or throws unless they are a member other than the owner. */
export async function requireNonOwnerMembership(context) {
  const { reader, tournament, params } = context;
  const membership = await reader.findDocument(getTargetMembershipRef(context));
  requireApprovedMember(membership, params.userId);
  requireNonOwner(tournament, params.userId);
  return membership;
}

/** Returns the target's `{ membership, user }`, or throws unless they are a member with an active account. */
export async function requireTargetMember(context) {
  const { firestore, reader, params } = context;
  const [membership, user] = await reader.findDocuments([
    getTargetMembershipRef(context),
    getUserRef(firestore, params.userId),
  ]);
  requireApprovedMember(membership, params.userId);
  if (user.deletedAt || user.suspendedAt) {
    throw new DomainError('member-unavailable', `userId=${user.id} is deleted or suspended`);
  }
  return { membership, user };
}

/** Makes the target an organizer, and returns their user. `promotedAt` orders co-organizers by length of service. */
export async function promoteTargetMember(context) {
  const { membership, user } = await requireTargetMember(context);
  if (user.isGuest) throw new DomainError('member-is-guest', `userId=${user.id} is not registered`);
  if (membership.role !== 'organizer') {
    context.transaction.update(getTargetMembershipRef(context), { role: 'organizer', promotedAt: context.now });
  }
  return user;
}
