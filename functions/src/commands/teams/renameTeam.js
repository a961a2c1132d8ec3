import {
  createObjectSchema,
  idSchema,
  requireOpenTournament,
  requireUniqueTeamName,
  teamFields,
} from '@cupside/domain';
import { getTeamsRef } from '../../firestore/refs.js';
import { requireOrganizer } from '../authorization.js';
import { enqueueStandingsUpdate } from './enqueueStandingsUpdate.js';

export const renameTeam = {
  paramsSchema: createObjectSchema({ tournamentId: idSchema, teamId: idSchema, ...teamFields }),
  authorizeCaller: requireOrganizer,
  isQueued: true,
  async executeCommand(context) {
    const { firestore, transaction, reader, tournament, params } = context;
    const { teamId, name } = params;
    const teamsRef = getTeamsRef(firestore, params);
    requireOpenTournament(tournament);
    await reader.requireDocument(teamsRef.doc(teamId), 'team-not-found');
    requireUniqueTeamName({ teams: await reader.listDocuments(teamsRef), teamId, name });

    transaction.update(teamsRef.doc(teamId), { name });
    enqueueStandingsUpdate(context);
  },
};
