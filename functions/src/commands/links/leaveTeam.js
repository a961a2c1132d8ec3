import { createObjectSchema, idSchema, requireOpenTournament } from '@cupside/domain';
import { clearCaptaincy, findPlayerWithTeam, releasePlayers } from '../../firestore/rosterEntries.js';
import { requireMember } from '../authorization.js';

/** The caller stays a member. It has no effect if they are no longer on `teamId`, as after a transfer. */
export const leaveTeam = {
  paramsSchema: createObjectSchema({ tournamentId: idSchema, teamId: idSchema }),
  authorizeCaller: requireMember,
  isQueued: true,
  async executeCommand(context) {
    const { tournament, user, params } = context;
    requireOpenTournament(tournament);
    const { entry, team } = await findPlayerWithTeam({ ...context, params: { ...params, playerId: user.playerId } });
    if (team?.id !== params.teamId) return;

    await releasePlayers(context, [entry]);
    clearCaptaincy(context, entry, team);
  },
};
