import { combineQueries } from '../core/combineQueries.js';
import { useRosterWithPhotosByIdQuery } from '../moderation/rosterPhotoQueries.js';
import { useTeamsByIdQuery, useTournamentQuery } from '../tournament/tournamentQueries.js';
import { useMembersQuery } from './memberQueries.js';

/** The members, with what their rows show: `{ tournament, members, rosterById, teamsById }`. */
export function useMemberDirectoryQuery(tournamentId) {
  return combineQueries({
    tournament: useTournamentQuery(tournamentId),
    members: useMembersQuery(tournamentId),
    rosterById: useRosterWithPhotosByIdQuery(tournamentId),
    teamsById: useTeamsByIdQuery(tournamentId),
  });
}
