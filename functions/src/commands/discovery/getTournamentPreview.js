import { createObjectSchema, idSchema } from '@cupside/domain';
import { requireActiveUser } from '../authorization.js';
import { pickPublicFields, requireListedTournament } from './publicTournament.js';

export const getTournamentPreview = {
  paramsSchema: createObjectSchema({ tournamentId: idSchema }),
  authorizeCaller: requireActiveUser,
  runsWithoutTransaction: true,
  executeCommand(context) {
    requireListedTournament(context);
    return pickPublicFields(context.tournament);
  },
};
