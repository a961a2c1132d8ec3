import { useMutation } from '@tanstack/react-query';
import { useAdapters } from '../../adapters/AdaptersContext.js';
import { combineQueries } from '../core/combineQueries.js';
import { useMatchesQuery } from '../tournament/matchQueries.js';
import { usePlayerStatsQuery, useStandingsQuery } from '../tournament/statsQueries.js';
import {
  useRosterByIdQuery,
  useTeamsByIdQuery,
  useTournamentQuery,
  useVenuesByIdQuery,
} from '../tournament/tournamentQueries.js';

/** Everything that a member can share of a tournament. */
export function useShareableDataQuery(tournamentId) {
  return combineQueries({
    tournament: useTournamentQuery(tournamentId),
    matches: useMatchesQuery(tournamentId),
    teamsById: useTeamsByIdQuery(tournamentId),
    venuesById: useVenuesByIdQuery(tournamentId),
    rosterById: useRosterByIdQuery(tournamentId),
    standingsRows: useStandingsQuery(tournamentId),
    playerRows: usePlayerStatsQuery(tournamentId),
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
