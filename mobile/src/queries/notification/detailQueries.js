import { listNotificationScorers } from '@cupside/domain';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useAdapters } from '../../adapters/AdaptersContext.js';
import { getTournamentPath } from '../core/paths.js';

const DETAILS_STALE_TIME_MS = 5 * 60_000;

async function loadScorers(notification, readDocument) {
  const record = await readDocument('events', notification.match.id);
  const scorers = record ? listNotificationScorers(notification, record) : [];
  const rosterEntries = await Promise.all(scorers.map(({ playerId }) => readDocument('roster', playerId)));
  return { scorers: scorers.map((scorer, index) => ({ ...scorer, rosterEntry: rosterEntries[index] })) };
}

async function loadAnnouncement({ announcementId }, readDocument) {
  return { announcementText: (await readDocument('announcements', announcementId))?.text };
}

async function loadRequester({ requesterId }, readDocument) {
  return { requesterName: (await readDocument('memberships', requesterId))?.displayName };
}

const LOADERS_BY_TYPE = {
  goal: loadScorers,
  result: loadScorers,
  announcement: loadAnnouncement,
  accessRequested: loadRequester,
};

/** An inbox entry stores no person's name or text, so these are read from the tournament. */
export function getDetailsQueryOptions(api, notification) {
  const { id, type, tournamentId } = notification;
  const readDocument = (...segments) => api.readSource({ path: getTournamentPath(tournamentId, ...segments) });
  return {
    queryKey: ['tournaments', tournamentId, 'notificationDetails', id],
    queryFn: async () => (await LOADERS_BY_TYPE[type]?.(notification, readDocument)) ?? {},
    staleTime: DETAILS_STALE_TIME_MS,
  };
}

/** `undefined` while loading or offline; the entry is then worded without them. */
export function useNotificationDetails(notification) {
  return useQuery(getDetailsQueryOptions(useAdapters().api, notification)).data;
}

/** Returns a function that reloads the details of the entries on screen. */
export function useRefetchDetails() {
  const queryClient = useQueryClient();
  return () =>
    queryClient.refetchQueries({ type: 'active', predicate: ({ queryKey }) => queryKey[2] === 'notificationDetails' });
}
