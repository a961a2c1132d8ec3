import { getCurrentRound, isTournamentOpen, listLeagueMatches, listRounds } from '@cupside/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useTextScale } from '../../../components/football/useTextScale.js';
import { Header } from '../../../components/Header.js';
import { IconButton } from '../../../components/IconButton.js';
import { ActionSheet } from '../../../components/overlay/ActionSheet.js';
import { formatDate, formatDateRange } from '../../../i18n/formatDates.js';
import { formatRoundName } from '../../../i18n/matchNames.js';
import { useOpenReport } from '../../../queries/moderation/reportQueries.js';
import { useSession } from '../../../queries/session/SessionContext.js';
import { useMatchesQuery } from '../../../queries/tournament/matchQueries.js';
import { useIsOrganizer } from '../../../queries/tournament/membershipQueries.js';
import { useMyTeamId, useTournamentQuery } from '../../../queries/tournament/tournamentQueries.js';

const MIN_WIDTH_FOR_TOWN = 350;

function formatStage({ t, tournament, matches }) {
  if (!isTournamentOpen(tournament)) return t(`tournament.header.${tournament.status}`);
  if (tournament.status === 'draft') return t('tournament.header.starts', { date: formatDate(tournament.startDate) });
  if (!matches?.length) return null;
  const round = getCurrentRound(matches);
  const leagueRounds = listRounds(listLeagueMatches(matches));
  if (!leagueRounds.includes(round)) return formatRoundName(round, matches);
  return t('tournament.header.round', { round, roundCount: leagueRounds.length });
}

/**
 * Other features add `bellButton` and `menuActions` (items of an `ActionSheet`). The name fits beside two buttons only,
 * so an organizer has the dashboard instead of the bell.
 */
export function TournamentHeader({ tournamentId, bellButton, menuActions = [] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const tournament = useTournamentQuery(tournamentId).data;
  const matches = useMatchesQuery(tournamentId).data;
  const isOrganizer = useIsOrganizer(tournamentId);
  const myTeamId = useMyTeamId(tournamentId);
  const { isGuest } = useSession().user;
  const openReport = useOpenReport();
  const { width } = useWindowDimensions();
  const hasRoomForTown = width / useTextScale(1.4) >= MIN_WIDTH_FOR_TOWN;
  if (!tournament) return <Header variant="band" title={t('tournament.header.title')} />;

  return (
    <>
      <Header
        variant="band"
        title={tournament.name}
        subtitle={[hasRoomForTown && tournament.town, formatStage({ t, tournament, matches })]
          .filter(Boolean)
          .join(' · ')}
        actions={
          <>
            {isOrganizer ? (
              <IconButton
                icon="view-dashboard-outline"
                variant="onAccent"
                label={t('tournament.header.dashboard')}
                onPress={() => navigation.navigate('Dashboard', { tournamentId }, { pop: true })}
              />
            ) : (
              bellButton
            )}
            <IconButton
              icon="dots-vertical"
              variant="onAccent"
              label={t('tournament.header.menu')}
              onPress={() => setIsMenuOpen(true)}
            />
          </>
        }
      />
      {isMenuOpen && (
        <ActionSheet
          title={tournament.name}
          subtitle={tournament.town}
          onClose={() => setIsMenuOpen(false)}
          actions={[
            {
              icon: 'calendar-month-outline',
              tone: 'neutral',
              title: formatDateRange(tournament),
              caption: tournament.organizerName && t('tournament.header.organizer', { name: tournament.organizerName }),
            },
            {
              icon: 'bullhorn-outline',
              title: t('notification.announcements.title'),
              caption: t('notification.announcements.caption'),
              onPress: () => navigation.navigate('Announcements', { tournamentId }),
            },
            {
              icon: 'bell-outline',
              title: t('notification.preferences.title'),
              caption: t('notification.preferences.caption'),
              onPress: () => navigation.navigate('NotificationPreferences'),
            },
            myTeamId && {
              icon: 'shield-star-outline',
              title: t('football.myTeam'),
              onPress: () => navigation.navigate('Team', { tournamentId, teamId: myTeamId }),
            },
            {
              icon: 'share-variant-outline',
              title: t('share.title'),
              onPress: () => navigation.navigate('Share', { tournamentId }),
            },
            ...menuActions,
            !isOrganizer && {
              icon: isGuest ? 'lock-outline' : 'flag-outline',
              tone: 'neutral',
              title: t('moderation.report.titles.tournament'),
              caption: isGuest && t('moderation.registerToUse'),
              onPress: () => openReport({ targetType: 'tournament', targetId: tournamentId, name: tournament.name }),
            },
          ]}
        />
      )}
    </>
  );
}
