import { combineQueries } from '../core/combineQueries.js';
import { useRosterWithPhotosByIdQuery } from '../moderation/rosterPhotoQueries.js';
import { useTeamsByIdQuery, useTournamentQuery } from '../tournament/tournamentQueries.js';

/** The data of each of `listQueriesByName`, with what member rows show: `{ tournament, rosterById, teamsById }`. */
export function useMemberDirectoryQuery(tournamentId, listQueriesByName) {
  return combineQueries({
    ...listQueriesByName,
    tournament: useTournamentQuery(tournamentId),
    rosterById: useRosterWithPhotosByIdQuery(tournamentId),
    teamsById: useTeamsByIdQuery(tournamentId),
  });
}
