import { getCalendars } from 'expo-localization';
import { useAdapters } from '../../adapters/AdaptersContext.js';

/**
 * Returns `createTournament({ commandId, values })`, which needs a connection and resolves to `{ tournamentId }`.
 * The `commandId` is stored with the draft, so a retry after a lost reply and a restart creates no second tournament.
 */
export function useCreateTournament() {
  const { api } = useAdapters();
  return function createTournament({ commandId, values }) {
    const params = { ...values, timeZone: getCalendars()[0].timeZone ?? 'UTC' };
    return api.runCommand({ commandId, commandName: 'createTournament', params });
  };
}
