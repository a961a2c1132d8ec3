import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '../../../components/Button.js';
import { RootHeader } from '../../../components/Header.js';
import { IconButton } from '../../../components/IconButton.js';
import { PageScroll } from '../../../components/PageScroll.js';
import { QueryState, useIsQueryOffline } from '../../../components/QueryState.js';
import { Screen } from '../../../components/Screen.js';
import { useMyTournamentsQuery } from '../../../queries/discover/myTournamentQueries.js';
import { useRequireRegistration } from '../../../queries/session/useRequireRegistration.js';
import { radii, spacing } from '../../../theme/tokens.js';
import { FeaturedMatches } from '../components/FeaturedMatches.js';
import { MyTournamentSections } from '../components/MyTournamentSections.js';
import { UnsentEditsBanner } from '../components/UnsentEditsBanner.js';

const MIN_WIDTH_FOR_BUTTON_LABEL = 410;

const listActiveTournaments = ({ currentEntries }) =>
  currentEntries.map(({ tournament }) => tournament).filter(({ status }) => status === 'active');

/** On a narrow phone, or with large text, the label gives way to the title. */
function CreateButton({ onPress }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const buttonProps = { icon: 'plus', label: t('discover.myTournaments.create'), onPress };
  if (width / fontScale < MIN_WIDTH_FOR_BUTTON_LABEL) return <IconButton variant="filled" {...buttonProps} />;
  return <Button isCompact style={styles.createButton} {...buttonProps} />;
}

export function MyTournamentsScreen({ navigation, headerActions }) {
  const { t } = useTranslation();
  const query = useMyTournamentsQuery();
  const isOffline = useIsQueryOffline(query);
  const requireRegistration = useRequireRegistration();
  const openWizard = () => requireRegistration(() => navigation.navigate('CreateTournament'));

  return (
    <Screen>
      <RootHeader
        title={t('tabs.myTournaments')}
        actions={
          <>
            {headerActions}
            <CreateButton onPress={openWizard} />
          </>
        }
      />
      <QueryState query={query}>
        {(groups) => (
          <PageScroll onRefresh={query.refetch}>
            <UnsentEditsBanner onReview={() => navigation.navigate('SyncQueue')} />
            <FeaturedMatches
              tournaments={listActiveTournaments(groups)}
              isStale={isOffline}
              onOpenMatch={({ tournamentId, id }) => navigation.navigate('Match', { tournamentId, matchId: id })}
            />
            <MyTournamentSections
              groups={groups}
              onOpenTournament={(tournamentId) => navigation.navigate('Tournament', { tournamentId })}
              onOpenDashboard={(tournamentId) => navigation.navigate('Dashboard', { tournamentId })}
              onFindNearby={() => navigation.navigate('Discover')}
              onCreate={openWizard}
            />
          </PageScroll>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  createButton: { marginRight: spacing.xs, paddingHorizontal: spacing.lg, borderRadius: radii.full },
});
