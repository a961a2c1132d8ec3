import { isTournamentOpen } from '@cupside/domain';
import { useIsOrganizer } from '../../../queries/tournament/membershipQueries.js';
import { useTournamentQuery } from '../../../queries/tournament/tournamentQueries.js';

export function useCanManageMatches(tournamentId) {
  const isOrganizer = useIsOrganizer(tournamentId);
  const tournament = useTournamentQuery(tournamentId).data;
  return isOrganizer && Boolean(tournament) && isTournamentOpen(tournament);
}
