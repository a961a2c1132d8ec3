import { getRequestRetryAt } from '@cupside/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../../components/EmptyState.js';
import { Header } from '../../../components/Header.js';
import { IconButton } from '../../../components/IconButton.js';
import { PageScroll } from '../../../components/PageScroll.js';
import { QueryState, StaleDataBanner } from '../../../components/QueryState.js';
import { Screen } from '../../../components/Screen.js';
import { useNow } from '../../../components/useNow.js';
import { formatDayAndTime } from '../../../i18n/formatDates.js';
import { useTournamentPreviewQuery } from '../../../queries/discover/accessQueries.js';
import { useOpenReport } from '../../../queries/moderation/reportQueries.js';
import { useMembershipQuery } from '../../../queries/tournament/membershipQueries.js';
import { useStyles } from '../../../theme/ThemeContext.js';
import { LockedContentCard } from '../components/LockedContentCard.js';
import { PreviewFacts } from '../components/PreviewFacts.js';
import { PreviewHero } from '../components/PreviewHero.js';
import { RequestActions, WithdrawRequestButton } from '../components/RequestActions.js';

function UnavailableTournament({ tournamentId, isPending, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PageScroll onRefresh={onRefresh}>
      <EmptyState
        icon="flag-checkered"
        title={t('discover.preview.unavailableTitle')}
        message={t('discover.preview.unavailableMessage')}
        action={{
          label: t('discover.preview.findNearby'),
          onPress: () => navigation.popTo('Home', { screen: 'Discover' }),
        }}
      >
        {isPending && <WithdrawRequestButton tournamentId={tournamentId} />}
      </EmptyState>
    </PageScroll>
  );
}

/** What a non-member sees in place of any of a tournament's screens. */
export function TournamentPreviewScreen({ tournamentId, membership }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const query = useTournamentPreviewQuery(tournamentId);
  const membershipQuery = useMembershipQuery(tournamentId);
  const openReport = useOpenReport();
  const retryAt = getRequestRetryAt(membership, useNow(60_000));
  const accessState = membership?.state ?? 'none';
  const isUnavailable = query.error?.code === 'tournament-unavailable';
  const refetchAll = () => Promise.all([query.refetch(), membershipQuery.refetch()]);

  if (isUnavailable || !query.data) {
    return (
      <Screen>
        <Header />
        {isUnavailable ? (
          <UnavailableTournament
            tournamentId={tournamentId}
            isPending={accessState === 'pending'}
            onRefresh={refetchAll}
          />
        ) : (
          <QueryState query={query} />
        )}
      </Screen>
    );
  }

  const textKey = `discover.preview.notice.${retryAt ? 'cooldown' : accessState}`;
  // The state of a request explains the disabled button, so it has to be visible without scrolling.
  const hasRequested = accessState !== 'none';
  const notice = (
    <LockedContentCard
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`, { retryTime: retryAt && formatDayAndTime(retryAt) })}
    />
  );
  return (
    <Screen>
      <PageScroll gap="md" onRefresh={refetchAll}>
        <PreviewHero name={query.data.name} accessState={accessState} />
        {hasRequested && notice}
        <PreviewFacts tournament={query.data} />
        {!hasRequested && notice}
      </PageScroll>
      <View style={styles.header}>
        <View style={[styles.statusBarBackground, { height: insets.top }]} />
        <Header
          variant="onImage"
          actions={
            <IconButton
              icon="flag-outline"
              variant="onImage"
              label={t('moderation.report.titles.tournament')}
              onPress={() => openReport({ targetType: 'tournament', targetId: tournamentId, name: query.data.name })}
            />
          }
        />
      </View>
      <StaleDataBanner query={query} />
      {accessState !== 'removed' && (
        <RequestActions tournamentId={tournamentId} accessState={accessState} isCoolingDown={Boolean(retryAt)} />
      )}
    </Screen>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    header: { position: 'absolute', top: 0, left: 0, right: 0 },
    statusBarBackground: { position: 'absolute', left: 0, right: 0, backgroundColor: colors.night },
  });
