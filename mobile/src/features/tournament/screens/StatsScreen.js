import { useIsFocused } from '@react-navigation/native';
import { QueryState } from '../../../components/QueryState.js';
import { combineQueries } from '../../../queries/core/combineQueries.js';
import { useRosterWithPhotosByIdQuery } from '../../../queries/moderation/rosterPhotoQueries.js';
import { usePlayerStatsQuery } from '../../../queries/tournament/statsQueries.js';
import { useTeamsByIdQuery } from '../../../queries/tournament/tournamentQueries.js';
import { Leaderboard } from '../components/Leaderboard.js';
import { StatsSkeleton } from '../components/StatsSkeleton.js';

export function StatsScreen({ navigation, route }) {
  const { tournamentId } = route.params;
  const query = combineQueries({
    // Every goal rewrites the player stats, so a tab that stays mounted in the background must not listen to them.
    playerRows: usePlayerStatsQuery(tournamentId, { enabled: useIsFocused() }),
    rosterById: useRosterWithPhotosByIdQuery(tournamentId),
    teamsById: useTeamsByIdQuery(tournamentId),
  });
  return (
    <QueryState query={query} skeleton={<StatsSkeleton />}>
      {(data) => (
        <Leaderboard
          {...data}
          onPlayerPress={(playerId) => navigation.navigate('PlayerCard', { playerId, tournamentId })}
          onRefresh={query.refetch}
        />
      )}
    </QueryState>
  );
}
