import { createObjectSchema, idSchema, requireOnRoster, requireOpenTournament } from '@cupside/domain';
import { getTeamCapacity, requireCapacity } from '../../firestore/capacity.js';
import { listCaptainedLinks, revokeLinks } from '../../firestore/links.js';
import { getRosterRef, getTeamsRef } from '../../firestore/refs.js';
import { clearCaptaincy, findPlayerWithTeam } from '../../firestore/rosterEntries.js';
import { requireOrganizer } from '../authorization.js';

/** Moves a player to `teamId`. Their earlier events keep the team that they were recorded for. */
export const transferPlayer = {
  paramsSchema: createObjectSchema({ tournamentId: idSchema, playerId: idSchema, teamId: idSchema }),
  authorizeCaller: requireOrganizer,
  isQueued: true,
  async executeCommand(context) {
    const { firestore, transaction, reader, tournament, params } = context;
    const { playerId, teamId } = params;
    const rosterRef = getRosterRef(firestore, params);
    const { entry, team: previousTeam } = await findPlayerWithTeam(context);
    requireOpenTournament(tournament);
    requireOnRoster(entry, playerId);
    if (entry.teamId === teamId) return;
    await reader.requireDocument(getTeamsRef(firestore, params).doc(teamId), 'team-not-found');
    await requireCapacity(context, getTeamCapacity(firestore, params));
    const captainedLinks = await listCaptainedLinks(context, { entry, team: previousTeam });

    transaction.update(rosterRef.doc(playerId), { teamId, captaincyClaim: null });
    clearCaptaincy(context, entry, previousTeam);
    revokeLinks(context, captainedLinks);
  },
};
