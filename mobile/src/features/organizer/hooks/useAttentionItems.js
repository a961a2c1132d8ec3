import { groupClaimsByTeam, hasResult, hasStarted, isTournamentOpen, listTeamsWithoutFixtures } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { formatDayAndTime } from '../../../i18n/formatDates.js';
import { useQualificationStatus } from '../../../queries/competition/qualificationQueries.js';
import { useLinksQuery } from '../../../queries/link/linkQueries.js';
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
  const links = useLinksQuery({ tournamentId: tournament.id }).data;
  const teamClaims = groupClaimsByTeam({ teams, rosterEntries });
  const postponedMatches = matches.filter((match) => match.status === 'postponed');
  // Once a match has started, fixtures can no longer be regenerated.
  const teamsWithoutFixtures = matches.some(hasStarted) ? [] : listTeamsWithoutFixtures({ teams, matches });

  function buildCountItem({ key, count, ...fields }) {
    if (count === 0) return null;
    return {
      key,
      title: t(`organizer.attention.${key}`, { count }),
      caption: t(`organizer.attention.${key}Caption`),
      ...fields,
    };
  }

  const heldEditsItem = buildCountItem({
    key: 'heldEdits',
    count: heldEntries.length,
    icon: 'sync-alert',
    tone: 'error',
    actionLabel: t('organizer.attention.resolve'),
    onPress: () => openRoute('SyncQueue'),
  });
  if (!isTournamentOpen(tournament)) return heldEditsItem ? [heldEditsItem] : [];
  const isReadyToStart = matches.length > 0 && matches.every((match) => match.kickoff !== null && !hasStarted(match));

  return [
    heldEditsItem,
    ['ready', 'outdated'].includes(qualificationStatus) && {
      key: 'qualifiers',
      icon: 'tournament',
      tone: qualificationStatus === 'ready' ? 'success' : 'warning',
      title: t(`competition.qualifiers.attention.${qualificationStatus}`),
      caption: t(`competition.qualifiers.attention.${qualificationStatus}Caption`),
      actionLabel: t('organizer.attention.review'),
      onPress: () => openRoute('Qualifiers'),
    },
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
    buildCountItem({
      key: 'teamsWithoutFixtures',
      count: teamsWithoutFixtures.length,
      icon: 'calendar-refresh-outline',
      tone: 'warning',
      actionLabel: t('organizer.attention.regenerate'),
      onPress: () => openRoute('GenerateFixtures'),
    }),
    buildCountItem({
      key: 'postponed',
      count: postponedMatches.length,
      icon: 'calendar-clock-outline',
      tone: 'warning',
      actionLabel: t('organizer.attention.reschedule'),
      onPress: () => openRoute('MatchManagement', { matchId: postponedMatches[0].id }),
    }),
    isReadyToStart &&
      links?.length === 0 && {
        key: 'invite',
        icon: 'link-variant',
        tone: 'info',
        title: t('organizer.attention.noLinks'),
        caption: t('organizer.attention.noLinksCaption'),
        actionLabel: t('organizer.attention.invite'),
        onPress: () => openRoute('Links'),
      },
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
