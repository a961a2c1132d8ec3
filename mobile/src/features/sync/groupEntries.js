import { listHeldEntries } from '../../offline/listHeldEntries.js';
import { UNREADABLE_ENTRY_CODE } from '../../offline/createEntryStore.js';
import { EARLIER_EDIT_CHANGED_CODE } from '../../queries/queue/heldEntryResolution.js';

const PROBLEMS_BY_CODE = {
  'version-conflict': 'conflict',
  [EARLIER_EDIT_CHANGED_CODE]: 'conflict',
  'match-not-found': 'matchGone',
  [UNREADABLE_ENTRY_CODE]: 'unreadable',
};

/** `checking` means that the cached match has changed, but the server has not answered yet. */
function findProblem({ entries, resolvableEntries }, heldEntries) {
  const refusedEntry = entries.find(({ status }) => status === 'refused');
  if (refusedEntry) return PROBLEMS_BY_CODE[refusedEntry.error.code] ?? 'refused';
  if (resolvableEntries.length > 0) return 'blocked';
  return entries.some((entry) => heldEntries.includes(entry)) ? 'checking' : null;
}

/** A match's edits are decided together. Of the others, each held one is decided alone. */
function getGroupKey(entry, heldEntries) {
  const matchId = entry.commandName === 'editMatch' ? entry.params.matchId : null;
  return `${entry.tournamentId}/${matchId ?? (heldEntries.includes(entry) ? entry.sequence : 'other')}`;
}

/**
 * `[{ key, tournamentId, matchId, entries, resolvableEntries, problem, isFirstOfTournament }]`, by tournament, with the
 * groups that have a `problem` first.
 */
export function groupEntries({ waitingEntries, heldEntries }) {
  const entries = [...waitingEntries, ...heldEntries].sort((first, second) => first.sequence - second.sequence);
  const resolvableEntries = listHeldEntries(entries);
  const groupsByKey = new Map();
  for (const entry of entries) {
    const key = getGroupKey(entry, heldEntries);
    const matchId = entry.commandName === 'editMatch' ? entry.params.matchId : null;
    if (!groupsByKey.has(key)) {
      groupsByKey.set(key, { key, tournamentId: entry.tournamentId, matchId, entries: [], resolvableEntries: [] });
    }
    groupsByKey.get(key).entries.push(entry);
    if (resolvableEntries.includes(entry)) groupsByKey.get(key).resolvableEntries.push(entry);
  }

  const groups = [...groupsByKey.values()].map((group) => ({ ...group, problem: findProblem(group, heldEntries) }));
  const orderedGroups = [...groups.filter(({ problem }) => problem), ...groups.filter(({ problem }) => !problem)];
  return [...new Set(orderedGroups.map(({ tournamentId }) => tournamentId))].flatMap((tournamentId) =>
    orderedGroups
      .filter((group) => group.tournamentId === tournamentId)
      .map((group, index) => ({ ...group, isFirstOfTournament: index === 0 })),
  );
}
