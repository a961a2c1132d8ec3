import { getDisplayName } from '@cupside/domain';

/** `displayName`, `playerId` and `isGuest` are copies from the user, whose own document is private. */
export function buildMembership({ tournamentId, user, role, state, now }) {
  return {
    id: user.id,
    tournamentId,
    userId: user.id,
    role,
    state,
    displayName: getDisplayName(user),
    playerId: user.playerId,
    isGuest: user.isGuest,
    requestedAt: now,
    decidedAt: state === 'pending' ? null : now,
  };
}
