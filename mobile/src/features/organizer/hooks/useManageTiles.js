import { hasResult, hasStarted, isLinkActive, isOnRoster, listSchedulableMatches } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../../components/useNow.js';
import { useLinksQuery } from '../../../queries/link/linkQueries.js';
import { useAnnouncementsQuery } from '../../../queries/notification/announcementQueries.js';

function getRequestsCaptionKey(requests) {
  if (!requests) return 'organizer.tiles.requestsUnknown';
  return requests.length > 0 ? 'organizer.tiles.requestsWaiting' : 'organizer.tiles.requestsEmpty';
}

/** The dashboard's tiles: `{ key, icon, title, count, caption, onPress }`. `requests` is `undefined` until loaded. */
export function useManageTiles({ data: { tournament, teams, rosterEntries, venues, matches }, requests, openRoute }) {
  const { t } = useTranslation();
  const now = useNow(60_000);
  const links = useLinksQuery({ tournamentId: tournament.id }).data;
  const activeLinkCount = links?.filter((link) => isLinkActive(link, now)).length;
  const announcements = useAnnouncementsQuery(tournament.id).data;
  const playerCount = rosterEntries.filter(isOnRoster).length;
  const untimedCount = listSchedulableMatches(matches, { replacesKickoffs: false }).length;
  const resultCount = matches.filter(hasResult).length;

  return [
    {
      key: 'requests',
      icon: 'account-clock-outline',
      title: t('organizer.tiles.requests'),
      count: requests?.length ?? '–',
      caption: t(getRequestsCaptionKey(requests)),
      onPress: () => openRoute('Requests'),
    },
    {
      key: 'links',
      icon: 'link-variant',
      title: t('link.list.title'),
      count: activeLinkCount ?? '–',
      caption: t('link.dashboard.tileCaption', { count: activeLinkCount ?? 0 }),
      onPress: () => openRoute('Links'),
    },
    {
      key: 'teams',
      icon: 'shield-outline',
      title: t('organizer.tiles.teams'),
      count: teams.length,
      caption: t('organizer.tiles.playerCount', { count: playerCount }),
      onPress: () => openRoute('Teams'),
    },
    {
      key: 'members',
      icon: 'account-group-outline',
      title: t('member.list.title'),
      // Counting would read every membership whenever the dashboard opens.
      count: null,
      caption: t('member.list.tileCaption'),
      onPress: () => openRoute('Members'),
    },
    {
      key: 'venues',
      icon: 'soccer-field',
      title: t('organizer.venues.title'),
      count: venues.length,
      caption: venues.map(({ name }) => name).join(' · ') || t('organizer.venues.emptyTitle'),
      onPress: () => openRoute('Venues'),
    },
    {
      key: 'fixtures',
      icon: 'calendar-month-outline',
      title: t('organizer.tiles.fixtures'),
      count: matches.length,
      caption: t(matches.length > 0 ? 'organizer.tiles.resultCount' : 'organizer.tiles.noFixtures', {
        count: resultCount,
      }),
      // Once a match has started, the generation screen could only refuse.
      onPress: () => openRoute(matches.some(hasStarted) ? 'Tournament' : 'GenerateFixtures'),
    },
    {
      key: 'schedule',
      icon: 'calendar-clock',
      title: t('schedule.title'),
      count: matches.filter((match) => match.kickoff !== null).length,
      caption: untimedCount > 0 ? t('schedule.tile.untimed', { count: untimedCount }) : t('schedule.tile.caption'),
      onPress: () => openRoute('Schedule'),
    },
    {
      key: 'announcements',
      icon: 'bullhorn-outline',
      title: t('notification.announcements.title'),
      count: announcements?.length ?? '–',
      caption: t('notification.announcements.tileCaption'),
      onPress: () => openRoute('Announcements'),
    },
  ];
}
