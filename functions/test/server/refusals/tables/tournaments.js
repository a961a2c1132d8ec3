import { buildTournamentParams } from '../../../../../dev/seed/tournaments.js';
import { REGISTERED_USERS_ONLY } from '../roles.js';

export const createTournament = { buildParams: () => buildTournamentParams(), refusedRoles: REGISTERED_USERS_ONLY };
