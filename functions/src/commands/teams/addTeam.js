import {
  createObjectSchema,
  DomainError,
  getNameKey,
  idSchema,
  requireOpenTournament,
  requireWithinLimit,
  teamFields,
} from '@cupside/domain';
import { getTeamsRef } from '../../firestore/refs.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { requireOrganizer } from '../authorization.js';

export const addTeam = {
  paramsSchema: createObjectSchema({ tournamentId: idSchema, teamId: idSchema, ...teamFields }),
  authorizeCaller: requireOrganizer,
  isQueued: true,
  async executeCommand(context) {
    const { firestore, transaction, reader, tournament, params } = context;
    const { tournamentId, teamId, name } = params;
    requireOpenTournament(tournament);
    const teams = await reader.listDocuments(getTeamsRef(firestore, params));
    requireWithinLimit('teams', teams.length + 1, tournament.maxTeams);
    if (teams.some((team) => team.id === teamId))
      throw new DomainError('duplicate-id', `teamId=${teamId} already exists`);
    if (teams.some((team) => getNameKey(team.name) === getNameKey(name))) {
      throw new DomainError('team-name-taken', `tournamentId=${tournamentId} has a team of that name`, {
        field: 'name',
      });
    }

    const seed = Math.max(0, ...teams.map((team) => team.seed)) + 1;
    transaction.create(getTeamsRef(firestore, params).doc(teamId), {
      id: teamId,
      tournamentId,
      name,
      seed,
      captainId: null,
      isWithdrawn: false,
    });
    if (tournament.status === 'active') enqueueJob(context, 'recomputeStats', { tournamentId });
  },
};
