import { hasResult, isTournamentOpen } from '@cupside/domain';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useIsOrganizer } from '../../../queries/tournament/membershipQueries.js';
import { useTournamentQuery } from '../../../queries/tournament/tournamentQueries.js';

export function useCanManageMatches(tournamentId) {
  const isOrganizer = useIsOrganizer(tournamentId);
  const tournament = useTournamentQuery(tournamentId).data;
  return isOrganizer && Boolean(tournament) && isTournamentOpen(tournament);
}

/** A stable `openMatch(match)`. An organizer goes straight to scoring while the match has no result. */
export function useOpenMatch(tournamentId) {
  const navigation = useNavigation();
  const canManage = useCanManageMatches(tournamentId);
  return useCallback(
    (match) => {
      const routeName = canManage && !hasResult(match) ? 'MatchManagement' : 'Match';
      navigation.navigate(routeName, { tournamentId, matchId: match.id });
    },
    [navigation, canManage, tournamentId],
  );
}
