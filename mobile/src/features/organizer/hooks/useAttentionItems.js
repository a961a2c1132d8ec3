import { groupClaimsByTeam, hasResult, hasStarted, isTournamentOpen, listTeamsWithoutFixtures } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { formatDayAndTime } from '../../../i18n/formatDates.js';
import { useQualificationStatus } from '../../../queries/competition/qualificationQueries.js';
import { useUnsentEdits } from '../../../queries/queue/useUnsentEdits.js';

/** What waits for the organizer, most urgent first: `{ key, icon, tone, title, caption, actionLabel, onPress }`. */
export function useAttentionItems({
  data: { tournament, teams, rosterEntries, matches },
  requests = [],
  openRoute,
  onFinish,
}) {
  const { t } = useTranslation();
  const { heldEntries } = useUnsentEdits({ tournamentId: tournament.id });
  const qualificationStatus = useQualificationStatus(tournament.id, matches);
  const isOpen = isTournamentOpen(tournament);
  const teamClaims = isOpen ? groupClaimsByTeam({ teams, rosterEntries }) : [];
  const postponedMatches = matches.filter((match) => match.status === 'postponed');
  // Once a match has started, fixtures can no longer be regenerated.
  const teamsWithoutFixtures = matches.some(hasStarted) ? [] : listTeamsWithoutFixtures({ teams, matches });

  return [
    heldEntries.length > 0 && {
      key: 'heldEdits',
      icon: 'sync-alert',
      tone: 'error',
      title: t('organizer.attention.heldEdits', { count: heldEntries.length }),
      caption: t('organizer.attention.heldEditsCaption'),
      actionLabel: t('organizer.attention.resolve'),
      onPress: () => openRoute('SyncQueue'),
    },
    isOpen &&
      ['ready', 'outdated'].includes(qualificationStatus) && {
        key: 'qualifiers',
        icon: 'tournament',
        tone: qualificationStatus === 'ready' ? 'success' : 'warning',
        title: t(`competition.qualifiers.attention.${qualificationStatus}`),
        caption: t(`competition.qualifiers.attention.${qualificationStatus}Caption`),
        actionLabel: t('organizer.attention.review'),
        onPress: () => openRoute('Qualifiers'),
      },
    isOpen &&
      requests.length > 0 && {
        key: 'requests',
        icon: 'account-clock-outline',
        tone: 'info',
        title: t('organizer.attention.requests', { count: requests.length }),
        caption: t('organizer.attention.requestsCaption', { time: formatDayAndTime(requests[0].requestedAt) }),
        actionLabel: t('organizer.attention.review'),
        onPress: () => openRoute('Requests'),
      },
    ...teamClaims.map(({ team, claimants }) => ({
      key: `claims-${team.id}`,
      icon: 'star-outline',
      tone: 'info',
      title: t('link.dashboard.claims', { count: claimants.length }),
      caption: team.name,
      actionLabel: t('organizer.attention.review'),
      onPress: () => openRoute('Team', { teamId: team.id }),
    })),
    isOpen &&
      teamsWithoutFixtures.length > 0 && {
        key: 'teamsWithoutFixtures',
        icon: 'calendar-refresh-outline',
        tone: 'warning',
        title: t('organizer.attention.teamsWithoutFixtures', { count: teamsWithoutFixtures.length }),
        caption: t('organizer.attention.teamsWithoutFixturesCaption'),
        actionLabel: t('organizer.attention.regenerate'),
        onPress: () => openRoute('GenerateFixtures'),
      },
    isOpen &&
      postponedMatches.length > 0 && {
        key: 'postponed',
        icon: 'calendar-clock-outline',
        tone: 'warning',
        title: t('organizer.attention.postponed', { count: postponedMatches.length }),
        caption: t('organizer.attention.postponedCaption'),
        actionLabel: t('organizer.attention.reschedule'),
        onPress: () => openRoute('MatchManagement', { matchId: postponedMatches[0].id }),
      },
    isOpen &&
      matches.length > 0 &&
      matches.every(hasResult) && {
        key: 'finish',
        icon: 'flag-checkered',
        tone: 'success',
        title: t('organizer.attention.allPlayed'),
        caption: t('organizer.attention.allPlayedCaption'),
        actionLabel: t('organizer.attention.finish'),
        onPress: onFinish,
      },
  ].filter(Boolean);
}
