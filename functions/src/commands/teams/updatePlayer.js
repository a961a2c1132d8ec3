import {
  createObjectSchema,
  getPlayerChanges,
  idSchema,
  playerFields,
  requireOnRoster,
  requireOpenTournament,
} from '@cupside/domain';
import { getRosterRef } from '../../firestore/refs.js';
import { findPlayerWithTeam } from '../../firestore/rosterEntries.js';
import { requireTeamManager } from '../authorization.js';

export const updatePlayer = {
  paramsSchema: createObjectSchema({ tournamentId: idSchema, playerId: idSchema, ...playerFields }),
  async authorizeCaller(context) {
    requireTeamManager(context, (await findPlayerWithTeam(context)).team);
  },
  isQueued: true,
  async executeCommand(context) {
    const { firestore, transaction, tournament, params } = context;
    const { entry } = await findPlayerWithTeam(context);
    requireOpenTournament(tournament);
    requireOnRoster(entry, params.playerId);

    transaction.update(getRosterRef(firestore, params).doc(entry.id), getPlayerChanges(entry, params));
  },
};
