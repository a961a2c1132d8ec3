import { hasResult } from '@cupside/domain';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useCanManageMatches } from './useCanManageMatches.js';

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
