import { useCommandMutation } from '../core/useCommandMutation.js';
import { changesMatchRecords } from '../queue/matchOverlay.js';
import { useQueueEntries } from '../queue/useQueueState.js';

const TEAM_LIST_COMMAND_NAMES = ['addTeam', 'deleteTeam', 'importTeams'];

export const useGenerateFixturesMutation = () => useCommandMutation('generateFixtures');

/** The count of unsent edits that generation depends on: it deletes every match, and needs the server's team list to match. */
export function useBlockingEditCount(tournamentId) {
  const isBlocking = (entry) => changesMatchRecords(entry) || TEAM_LIST_COMMAND_NAMES.includes(entry.commandName);
  return useQueueEntries().filter(
    (entry) => entry.tournamentId === tournamentId && entry.status !== 'sent' && isBlocking(entry),
  ).length;
}
