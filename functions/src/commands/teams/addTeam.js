import { createObjectSchema, createTeam, idSchema, requireOpenTournament, teamFields } from '@cupside/domain';
import { getTeamsRef } from '../../firestore/refs.js';
import { requireOrganizer } from '../authorization.js';
import { enqueueStandingsUpdate } from './enqueueStandingsUpdate.js';

export const addTeam = {
  paramsSchema: createObjectSchema({ tournamentId: idSchema, teamId: idSchema, ...teamFields }),
  authorizeCaller: requireOrganizer,
  isQueued: true,
  async executeCommand(context) {
    const { firestore, transaction, reader, tournament, params } = context;
    const { teamId, name } = params;
    const teamsRef = getTeamsRef(firestore, params);
    requireOpenTournament(tournament);
    const teams = await reader.listDocuments(teamsRef);

    transaction.create(teamsRef.doc(teamId), createTeam({ tournament, teams, teamId, name }));
    enqueueStandingsUpdate(context);
  },
};
