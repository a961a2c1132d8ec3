import { buildMemberSearchFields, getDisplayName } from '@cupside/domain';

/** The changeable fields that a membership copies from the user, whose own document is private. */
export function buildMemberProfile(user) {
  const displayName = getDisplayName(user);
  return { displayName, ...buildMemberSearchFields(displayName), isGuest: user.isGuest };
}

export function buildMembership({ tournamentId, user, role, state, now }) {
  return {
    id: user.id,
    tournamentId,
    userId: user.id,
    role,
    state,
    ...buildMemberProfile(user),
    playerId: user.playerId,
    requestedAt: now,
    decidedAt: state === 'pending' ? null : now,
  };
}
