import { createObjectSchema, idSchema, requireOnRoster, requireOpenTournament } from '@cupside/domain';
import { listCaptainedLinks, revokeLinks } from '../../firestore/links.js';
import { clearCaptaincy, findPlayerWithTeam, releasePlayers } from '../../firestore/rosterEntries.js';
import { requireTeamManager } from '../authorization.js';

export const removePlayer = {
  paramsSchema: createObjectSchema({ tournamentId: idSchema, playerId: idSchema }),
  async authorizeCaller(context) {
    requireTeamManager(context, (await findPlayerWithTeam(context)).team);
  },
  isQueued: true,
  async executeCommand(context) {
    const { entry, team } = await findPlayerWithTeam(context);
    requireOpenTournament(context.tournament);
    requireOnRoster(entry, context.params.playerId);
    const captainedLinks = await listCaptainedLinks(context, { entry, team });

    await releasePlayers(context, [entry]);
    clearCaptaincy(context, entry, team);
    revokeLinks(context, captainedLinks);
  },
};
