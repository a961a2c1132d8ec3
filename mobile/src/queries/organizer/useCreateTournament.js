import { getCalendars } from 'expo-localization';
import { useCommandRunner } from '../core/useCommandMutation.js';

/** Returns `createTournament(fields)`, which needs a connection and resolves to `{ tournamentId }`. */
export function useCreateTournament() {
  const runCommand = useCommandRunner('createTournament');
  return (fields) => runCommand({ ...fields, timeZone: getCalendars()[0].timeZone ?? 'UTC' });
}
