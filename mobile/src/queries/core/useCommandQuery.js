import { useQuery } from '@tanstack/react-query';
import { useAdapters } from '../../adapters/AdaptersContext.js';
import { createId } from './createId.js';

export function getCommandKey(commandName, params = {}) {
  const scope = params.tournamentId ? ['tournaments', params.tournamentId] : [];
  return [...scope, 'commands', commandName, params];
}

/** Reads through a command. Pass `isPersisted: false` where the params or the result must not be stored. */
export function useCommandQuery(commandName, params, { isPersisted = true, ...options } = {}) {
  const { api } = useAdapters();
  return useQuery({
    queryKey: getCommandKey(commandName, params),
    queryFn: () => api.runCommand({ commandId: createId(), commandName, params }),
    meta: { isPersisted },
    ...options,
  });
}
