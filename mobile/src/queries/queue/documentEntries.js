import { isTournamentOpen } from '@cupside/domain';
import { listHeldEntries } from '../../offline/listHeldEntries.js';
import { getTournamentPath } from '../core/paths.js';
import { requireNoHeldDependency } from './entryGuards.js';
import { getContentKey, getReopeningKey } from './entryKeys.js';
import { readLocalData } from './readLocalState.js';

/** The keys that order an entry with the closing and reopening of its tournament. */
function getStatusKeys(tournamentId, optimisticDocuments) {
  if (!tournamentId) return { resourceKeys: [], dependencyKeys: [] };
  const [contentKey, reopeningKey] = [getContentKey(tournamentId), getReopeningKey(tournamentId)];
  const fields = optimisticDocuments.find(({ path }) => path === getTournamentPath(tournamentId))?.fields;
  if (!fields?.status) return { resourceKeys: [contentKey], dependencyKeys: [reopeningKey] };
  return isTournamentOpen(fields)
    ? { resourceKeys: [reopeningKey], dependencyKeys: [] }
    : { resourceKeys: [], dependencyKeys: [contentKey] };
}

export function buildCommandEntry(
  { queryClient, entries },
  { commandId, commandName, params, label, optimisticDocuments = [], dependencyKeys = [] },
) {
  const { tournamentId = null } = params;
  const paths = optimisticDocuments.map(({ path }) => path);
  const statusKeys = getStatusKeys(tournamentId, optimisticDocuments);
  const tournament = tournamentId && readLocalData({ queryClient, entries }, getTournamentPath(tournamentId));
  const entry = {
    commandId,
    commandName,
    tournamentId,
    params,
    label,
    names: { tournamentName: tournament?.name },
    optimisticDocuments,
    resourceKeys: [...paths, ...statusKeys.resourceKeys],
    dependencyKeys: [...paths, ...dependencyKeys, ...statusKeys.dependencyKeys],
  };
  requireNoHeldDependency(listHeldEntries(entries), entry);
  return entry;
}

export function buildWriteEntry({ commandId, path, fields, label }) {
  return {
    commandId,
    tournamentId: null,
    write: { path, fields },
    label,
    optimisticDocuments: [{ path, fields }],
    resourceKeys: [path],
    dependencyKeys: [path],
  };
}
