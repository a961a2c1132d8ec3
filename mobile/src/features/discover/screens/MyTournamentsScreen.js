import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { TournamentTile } from '../../../components/football/TournamentTile.js';
import { RootHeader } from '../../../components/Header.js';
import { ListRow } from '../../../components/ListRow.js';
import { PageList } from '../../../components/PageScroll.js';
import { QueryState } from '../../../components/QueryState.js';
import { Screen } from '../../../components/Screen.js';
import { isApproved, useMyMembershipsQuery } from '../../../queries/tournament/membershipQueries.js';
import { useTournamentQuery } from '../../../queries/tournament/tournamentQueries.js';

function TournamentRow({ tournamentId, onPress }) {
  const tournament = useTournamentQuery(tournamentId).data;
  return (
    tournament && (
      <Card>
        <ListRow
          leading={<TournamentTile tournament={tournament} />}
          title={tournament.name}
          caption={tournament.town}
          onPress={onPress}
        />
      </Card>
    )
  );
}

export function MyTournamentsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useMyMembershipsQuery();
  return (
    <Screen>
      <RootHeader title={t('tabs.myTournaments')} />
      <QueryState query={query}>
        {(memberships) => (
          <PageList
            onRefresh={query.refetch}
            data={memberships.filter(isApproved)}
            keyExtractor={({ tournamentId }) => tournamentId}
            renderItem={({ item: { tournamentId } }) => (
              <TournamentRow
                tournamentId={tournamentId}
                onPress={() => navigation.navigate('Tournament', { tournamentId })}
              />
            )}
            ListEmptyComponent={
              <EmptyState
                icon="trophy-outline"
                title={t('discover.myTournaments.emptyTitle')}
                message={t('discover.myTournaments.emptyMessage')}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
