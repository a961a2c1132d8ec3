import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { QueryState } from '../../../components/QueryState.js';
import { useLeaderboardQuery } from '../../../queries/tournament/useLeaderboardQuery.js';
import { Leaderboard } from '../components/Leaderboard.js';
import { StatsSkeleton } from '../components/StatsSkeleton.js';

export function StatsScreen({ navigation, route }) {
  const { tournamentId } = route.params;
  const [{ category, pageCount }, setSelection] = useState({ category: 'goals', pageCount: 1 });
  // Every goal rewrites the player stats, so a tab that stays mounted in the background must not listen to them.
  const query = useLeaderboardQuery(tournamentId, { category, pageCount, isLive: useIsFocused() });
  return (
    <QueryState query={query} skeleton={<StatsSkeleton />}>
      {(data) => (
        <Leaderboard
          {...data}
          category={category}
          hasError={Boolean(query.error)}
          onCategoryChange={(nextCategory) => setSelection({ category: nextCategory, pageCount: 1 })}
          onLoadNextPage={() => setSelection({ category, pageCount: pageCount + 1 })}
          onPlayerPress={(playerId) => navigation.navigate('PlayerCard', { playerId, tournamentId })}
          onRefresh={query.refetch}
        />
      )}
    </QueryState>
  );
}
