import { createObjectSchema, getDisplayName, idSchema, sumPlayerTotals } from '@cupside/domain';
import { listHiddenUserIds } from '../../firestore/blocks.js';
import { getMembershipsRef, getPlayerRef, getRosterRef, getUserRef } from '../../firestore/refs.js';
import { requireActiveUser, requireRegisteredUser } from '../authorization.js';
import { listPlayerTournaments, listVisibleRosterEntries } from './listPlayerTournaments.js';

/** A record that was merged within the tournament opens its target's card. The caller's own id always opens their own. */
async function resolvePlayerId({ firestore, reader, params, user, membership }) {
  if (membership?.state !== 'approved' || params.playerId === user.playerId) return params.playerId;
  const entry = await reader.findDocument(getRosterRef(firestore, params).doc(params.playerId));
  return entry?.mergedIntoPlayerId ?? params.playerId;
}

/** `null` for a name-only player. */
async function findPlayerUser({ firestore, reader }, playerId) {
  const player = await reader.findDocument(getPlayerRef(firestore, playerId));
  return player?.userId ? reader.findDocument(getUserRef(firestore, player.userId)) : null;
}

/** Whether `playerUser` is the caller, or both are members of `params.tournamentId`. Neither needs a roster entry. */
async function isSelfOrFellowMember({ firestore, reader, params, userId, membership }, playerUser) {
  if (playerUser?.id === userId) return true;
  if (!playerUser || membership?.state !== 'approved') return false;
  const playerMembership = await reader.findDocument(getMembershipsRef(firestore, params).doc(playerUser.id));
  return playerMembership?.state === 'approved';
}

function buildIdentity(playerUser, entries) {
  if (!playerUser) return { accountType: 'nameOnly', userId: null, name: entries[0].name, photoUrl: null };
  return {
    accountType: playerUser.isGuest ? 'guest' : 'registered',
    userId: playerUser.id,
    name: getDisplayName(playerUser),
    photoUrl: playerUser.photoUrl,
  };
}

/**
 * Returns `null` for an unknown, deleted, suspended, blocked, blocking or unrelated player alike. The card shows the
 * team of `params.tournamentId`, or else the latest team. A guest may read only their own totals.
 */
export const getPlayerCard = {
  paramsSchema: createObjectSchema({ playerId: idSchema, tournamentId: idSchema.optional() }),
  authorizeCaller: (context) =>
    context.params.playerId === context.user?.playerId ? requireActiveUser(context) : requireRegisteredUser(context),
  runsWithoutTransaction: true,
  async executeCommand(context) {
    const playerId = await resolvePlayerId(context);
    const [playerUser, entries, hiddenUserIds] = await Promise.all([
      findPlayerUser(context, playerId),
      listVisibleRosterEntries(context, playerId),
      listHiddenUserIds(context),
    ]);
    if (playerUser?.deletedAt || playerUser?.suspendedAt || hiddenUserIds.has(playerUser?.id)) return null;
    if (entries.length === 0 && !(await isSelfOrFellowMember(context, playerUser))) return null;

    const tournaments = await listPlayerTournaments(context, entries);
    const withTeam = tournaments.filter(({ team }) => team);
    const featured = withTeam.find(({ id }) => id === context.params.tournamentId) ?? withTeam[0];
    return {
      playerId,
      ...buildIdentity(playerUser, entries),
      team: featured?.team ?? null,
      shirtNumber: featured?.shirtNumber ?? null,
      isCaptain: featured?.isCaptain ?? false,
      totals: sumPlayerTotals(tournaments.map(({ totals }) => totals)),
      tournaments,
    };
  },
};
