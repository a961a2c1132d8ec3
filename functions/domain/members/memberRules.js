import { DomainError } from '../DomainError.js';

export const isOwner = (tournament, userId) => tournament.organizerId === userId;

/** The role of a member who is not an organizer. `rosterEntry` may be `null`. */
export const getRosterRole = (rosterEntry) => (rosterEntry?.teamId ? 'player' : 'follower');

export function requireApprovedMember(membership, userId) {
  if (membership?.state !== 'approved') throw new DomainError('member-not-found', `userId=${userId} is not a member`);
}

/** The owner's membership and role end only after a transfer, so that a tournament always has an owner. */
export function requireNonOwner(tournament, userId) {
  if (isOwner(tournament, userId)) {
    throw new DomainError('transfer-required', `userId=${userId} owns tournamentId=${tournament.id}`);
  }
}

/** What the organizer `callerId` may do to `membership`. Removing a co-organizer demotes them, which only the owner may. */
export function listMemberActions({ tournament, callerId, membership }) {
  if (membership.state === 'removed') return ['restore'];
  if (membership.userId === callerId || isOwner(tournament, membership.userId)) return [];
  const isCoOrganizer = membership.role === 'organizer';
  if (!isOwner(tournament, callerId)) return isCoOrganizer ? [] : ['remove'];
  if (membership.isGuest) return ['remove'];
  return [isCoOrganizer ? 'demote' : 'promote', 'transfer', 'remove'];
}
