import { useMutation } from '@tanstack/react-query';
import { useAdapters } from '../../adapters/AdaptersContext.js';
import { combineQueries } from '../core/combineQueries.js';
import { useMatchesQuery } from '../tournament/matchQueries.js';
import { useIsOrganizer } from '../tournament/membershipQueries.js';
import { usePlayerStatsQuery, useStandingsQuery } from '../tournament/statsQueries.js';
import {
  indexById,
  useRosterQuery,
  useTeamsByIdQuery,
  useTournamentQuery,
  useVenuesByIdQuery,
} from '../tournament/tournamentQueries.js';

/** Everything that a member can share of a tournament, except the roster, which most exports do not need. */
export function useShareableDataQuery(tournamentId) {
  return combineQueries({
    tournament: useTournamentQuery(tournamentId),
    matches: useMatchesQuery(tournamentId),
    teamsById: useTeamsByIdQuery(tournamentId),
    venuesById: useVenuesByIdQuery(tournamentId),
    standingsRows: useStandingsQuery(tournamentId),
    playerRows: usePlayerStatsQuery(tournamentId),
  });
}

/** Resolves to the whole roster by id. A follower reads it only now, and gets the stored one while offline. */
export function useLoadRosterMutation(tournamentId, options) {
  const isOrganizer = useIsOrganizer(tournamentId);
  const rosterQuery = useRosterQuery(tournamentId, { enabled: isOrganizer });
  return useMutation({
    async mutationFn() {
      const { data, error } = isOrganizer ? rosterQuery : await rosterQuery.refetch();
      if (!data) throw error;
      return indexById(data);
    },
    ...options,
  });
}

/** Names come from users, so everything that a path or a URI would interpret becomes a hyphen. */
function buildFileName(name, extension) {
  const stem = [...name.replace(/[\s/\\:*?"<>|#%&.]+/g, '-')].slice(0, 60).join('');
  return `${stem}.${extension}`;
}

const MIME_TYPES = { csv: 'text/csv', ics: 'text/calendar' };

/** Takes `{ name, extension, text }`. */
export function useShareTextFileMutation(options) {
  const { exportFiles, shareSheet } = useAdapters();
  return useMutation({
    async mutationFn({ name, extension, text }) {
      const file = { fileName: buildFileName(name, extension), mimeType: MIME_TYPES[extension] };
      await shareSheet.shareFile({ ...file, uri: await exportFiles.writeText({ ...file, text }) });
    },
    ...options,
  });
}

/** Takes `{ name, viewRef }`. */
export function useShareImageMutation(options) {
  const { exportFiles, shareSheet } = useAdapters();
  return useMutation({
    async mutationFn({ name, viewRef }) {
      const file = { fileName: buildFileName(name, 'png'), mimeType: 'image/png' };
      await shareSheet.shareFile({ ...file, uri: await exportFiles.captureImage(viewRef, file) });
    },
    ...options,
  });
}
