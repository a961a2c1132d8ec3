import { combineQueries } from '../core/combineQueries.js';
import { useRosterByIdQuery, useTeamsByIdQuery, useTournamentQuery } from '../tournament/tournamentQueries.js';

/** The data of each of `listQueriesByName`, with what member rows show: `{ tournament, rosterById, teamsById }`. */
export function useMemberDirectoryQuery(tournamentId, listQueriesByName) {
  return combineQueries({
    ...listQueriesByName,
    tournament: useTournamentQuery(tournamentId),
    rosterById: useRosterByIdQuery(tournamentId),
    teamsById: useTeamsByIdQuery(tournamentId),
  });
}
