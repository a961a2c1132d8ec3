import { createObjectSchema, idSchema, requireOpenTournament } from '@cupside/domain';
import { listCaptainedLinks, revokeLinks } from '../../firestore/links.js';
import { clearCaptaincy, findPlayerWithTeam, releasePlayers } from '../../firestore/rosterEntries.js';
import { requireMember } from '../authorization.js';

/**
 * The caller stays a member. It has no effect if they are no longer on `teamId`, as after a transfer. A captain's leaving
 * revokes the team's links except those that they redeemed, so that a link opened by mistake still works for the squad.
 */
export const leaveTeam = {
  paramsSchema: createObjectSchema({ tournamentId: idSchema, teamId: idSchema }),
  authorizeCaller: requireMember,
  isQueued: true,
  async executeCommand(context) {
    const { tournament, membership, user, params } = context;
    requireOpenTournament(tournament);
    const { entry, team } = await findPlayerWithTeam({ ...context, params: { ...params, playerId: user.playerId } });
    if (team?.id !== params.teamId) return;
    const captainedLinks = await listCaptainedLinks(context, { entry, team });

    await releasePlayers(context, [entry]);
    clearCaptaincy(context, entry, team);
    revokeLinks(
      context,
      captainedLinks.filter(({ id }) => !membership.redeemedLinkIds?.includes(id)),
    );
  },
};
