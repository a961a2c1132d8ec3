import { getEffectiveKickoff } from '@cupside/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { MatchBackdrop } from '../../../components/football/MatchBackdrop.js';
import { Footer } from '../../../components/Footer.js';
import { Header } from '../../../components/Header.js';
import { IconButton } from '../../../components/IconButton.js';
import { PageScroll } from '../../../components/PageScroll.js';
import { QueryState } from '../../../components/QueryState.js';
import { Screen } from '../../../components/Screen.js';
import { formatDayAndTime } from '../../../i18n/formatDates.js';
import { formatMatchName } from '../../../i18n/matchNames.js';
import { useMatchDetailQuery } from '../../../queries/match/useMatchDetailQuery.js';
import { MatchDetail } from '../components/MatchDetail.js';
import { MatchSkeleton } from '../components/MatchSkeleton.js';
import { useCanManageMatches } from '../hooks/useCanManageMatches.js';

function MatchHeader({ tournament, record: { match }, matches, headerActions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const kickoff = getEffectiveKickoff(match);
  const subtitle = [formatMatchName(match, matches), kickoff && formatDayAndTime(kickoff)].filter(Boolean).join(' · ');
  return (
    <MatchBackdrop match={match}>
      <Header
        variant="onImage"
        title={tournament.name}
        subtitle={subtitle}
        actions={
          <>
            {headerActions}
            <IconButton
              icon="share-variant-outline"
              variant="onImage"
              label={t('share.action')}
              onPress={() => navigation.navigate('ShareMatch', { tournamentId: tournament.id, matchId: match.id })}
            />
          </>
        }
      />
    </MatchBackdrop>
  );
}

export function MatchScreen({ navigation, route, headerActions }) {
  const { t } = useTranslation();
  const { tournamentId, matchId } = route.params;
  const canManage = useCanManageMatches(tournamentId);
  const query = useMatchDetailQuery(tournamentId, matchId);
  const hasMatch = Boolean(query.data?.record);

  function renderMatch() {
    if (hasMatch) return <MatchDetail key={matchId} tournamentId={tournamentId} query={query} />;
    return (
      <PageScroll onRefresh={query.refetch}>
        <EmptyState
          icon="calendar-remove-outline"
          title={t('tournament.match.goneTitle')}
          message={t('tournament.match.goneMessage')}
          action={{
            label: t('tournament.match.viewFixtures'),
            onPress: () => navigation.popTo('Tournament', { tournamentId }),
          }}
        />
      </PageScroll>
    );
  }

  return (
    <Screen>
      {hasMatch ? (
        <MatchHeader {...query.data} headerActions={headerActions} />
      ) : (
        <Header title={t('tournament.match.title')} />
      )}
      <QueryState query={query} skeleton={<MatchSkeleton />} hasStaleBanner={false}>
        {renderMatch}
      </QueryState>
      {hasMatch && canManage && (
        <Footer>
          <Button
            icon="whistle-outline"
            label={t('tournament.match.manage')}
            onPress={() => navigation.navigate('MatchManagement', { tournamentId, matchId })}
          />
        </Footer>
      )}
    </Screen>
  );
}
