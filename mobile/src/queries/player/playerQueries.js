import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useCommandQuery } from '../core/useCommandQuery.js';
import { useSession } from '../session/SessionContext.js';

/** The card, or `null` if the viewer may not see it. No listener updates it, so it reloads whenever its screen is focused. */
export function usePlayerCardQuery({ playerId, tournamentId }) {
  const query = useCommandQuery('getPlayerCard', { playerId, ...(tournamentId && { tournamentId }) });
  const { refetch } = query;
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch]),
  );
  return query;
}

export function useOwnPlayerCardQuery() {
  return usePlayerCardQuery({ playerId: useSession().user.playerId });
}
