import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner.js';
import { QueryState, useIsQueryOffline } from '../../../components/QueryState.js';
import { combineQueries } from '../../../queries/core/combineQueries.js';
import { useMatchesQuery } from '../../../queries/tournament/matchQueries.js';
import {
  useMyTeamId,
  useTeamsByIdQuery,
  useTournamentQuery,
  useVenuesByIdQuery,
} from '../../../queries/tournament/tournamentQueries.js';
import { FixtureList } from '../components/FixtureList.js';
import { FixturesSkeleton } from '../components/FixturesSkeleton.js';
import { NoFixturesState } from '../components/NoFixturesState.js';
import { useOpenMatch } from '../hooks/useOpenMatch.js';
import { useScoreAnnouncements } from '../hooks/useScoreAnnouncements.js';

export function FixturesScreen({ route }) {
  const { t } = useTranslation();
  const { tournamentId, round } = route.params;
  const myTeamId = useMyTeamId(tournamentId);
  const openMatch = useOpenMatch(tournamentId);
  const query = combineQueries({
    matches: useMatchesQuery(tournamentId),
    teamsById: useTeamsByIdQuery(tournamentId),
    venuesById: useVenuesByIdQuery(tournamentId),
  });
  const isStale = useIsQueryOffline(query);
  const isCancelled = useTournamentQuery(tournamentId).data?.status === 'cancelled';
  useScoreAnnouncements(query.data);
  return (
    <>
      {isCancelled && <Banner isFullWidth tone="error" icon="cancel" title={t('tournament.fixtures.cancelled')} />}
      <QueryState query={query} skeleton={<FixturesSkeleton />}>
        {(data) =>
          data.matches.length > 0 ? (
            <FixtureList
              {...data}
              myTeamId={myTeamId}
              initialRound={round}
              isStale={isStale}
              onMatchPress={openMatch}
              onRefresh={query.refetch}
            />
          ) : (
            <NoFixturesState
              tournamentId={tournamentId}
              icon="calendar-month-outline"
              title={t('tournament.fixtures.emptyTitle')}
              message={t('tournament.fixtures.emptyMessage')}
              onRefresh={query.refetch}
            />
          )
        }
      </QueryState>
    </>
  );
}
