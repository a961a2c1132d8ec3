import { DomainError, isScheduleOnlyEdit } from '@cupside/domain';
import { listHeldEntries } from '../../offline/listHeldEntries.js';
import { buildShiftEntry } from './buildShiftEntry.js';
import { requireNoHeldDependency } from './entryGuards.js';
import { getMatchKey } from './entryKeys.js';
import { buildMatchEditEntry, buildQualifiersEntry, buildWithdrawalEntry } from './matchEntries.js';
import { changesMatchRecords, isListedInRecords } from './matchOverlay.js';
import { readLocalState } from './readLocalState.js';

export const EARLIER_EDIT_CHANGED_CODE = 'earlier-edit-changed';

const ENTRY_BUILDERS = {
  confirmQualifiers: buildQualifiersEntry,
  editMatch: buildMatchEditEntry,
  setTeamWithdrawal: buildWithdrawalEntry,
  shiftMatches: buildShiftEntry,
};

/**
 * Only an entry that the server refused, or that waits behind one, can be resolved.
 * Any other may have been applied although no reply arrived.
 */
function listResolvableEntries(entries, commandIds) {
  return listHeldEntries(entries).filter(({ commandId }) => commandIds.includes(commandId));
}

/** The keys of the matches whose version `entry` would have raised. */
function listVersionedKeys(entry) {
  if (!changesMatchRecords(entry)) return [];
  return entry.params.matchId ? [getMatchKey(entry.tournamentId, entry.params.matchId)] : entry.resourceKeys;
}

/** The keys of the matches whose version `entry` expects. */
function listExpectedKeys({ commandName, tournamentId, params }) {
  const targetsByCommandName = {
    editMatch: [params],
    setTeamWithdrawal: params?.expectedVersions,
    shiftMatches: params?.targets,
  };
  return (targetsByCommandName[commandName] ?? []).map(({ matchId }) => getMatchKey(tournamentId, matchId));
}

/**
 * The expected version of a held edit counts the edits before it. Once one of those is discarded or rebased, that
 * number could equal a version that another phone produced, so the edit is refused until the user decides on it too.
 */
function refuseStaleEntries(entries, resolvedEntries) {
  const isStale = (entry) =>
    resolvedEntries.some(
      (resolved) =>
        resolved.sequence < entry.sequence &&
        listExpectedKeys(entry).some((key) => listVersionedKeys(resolved).includes(key)),
    );
  const staleEntries = listHeldEntries(entries).filter((entry) => entry.status === 'waiting' && isStale(entry));
  const refusal = { status: 'refused', error: { code: EARLIER_EDIT_CHANGED_CODE, values: {} } };
  return entries.map((entry) => (staleEntries.includes(entry) ? { ...entry, ...refusal } : entry));
}

const omitEntries = (entries, omittedEntries) =>
  entries.filter((entry) => !omittedEntries.some(({ sequence }) => sequence === entry.sequence));

export function discardEntries(entries, commandIds) {
  const discardedEntries = listResolvableEntries(entries, commandIds);
  return omitEntries(refuseStaleEntries(entries, discardedEntries), discardedEntries);
}

/** `entry` under a new `commandId`, as if it were made now, after `earlierEntries`. Throws if that is impossible. */
function rebaseEntry({ queryClient, earlierEntries, createId }, { error: _error, ...entry }) {
  const renewedEntry = { ...entry, commandId: createId(), status: 'waiting' };
  if (!changesMatchRecords(entry)) {
    requireNoHeldDependency(listHeldEntries(earlierEntries), entry);
    return renewedEntry;
  }
  const localState = readLocalState({ queryClient, tournamentId: entry.tournamentId, entries: earlierEntries });
  if (isListedInRecords([...localState.recordsById.values()], entry)) {
    throw new DomainError('duplicate-id', `commandId=${entry.commandId} is already applied`);
  }
  const buildEntry = ENTRY_BUILDERS[entry.commandName];
  return { ...renewedEntry, ...buildEntry(localState, { ...entry.params, commandId: renewedEntry.commandId }) };
}

function hasOtherTeams({ entry, rebasedEntry }) {
  if (entry.commandName !== 'editMatch' || isScheduleOnlyEdit(entry.params.edit)) return false;
  const [previous, current] = [entry.params.expected, rebasedEntry.params.expected];
  return previous.homeTeamId !== current.homeTeamId || previous.awayTeamId !== current.awayTeamId;
}

/**
 * What applying `commandIds` again, in order, would do: `rebased` is `[{ entry, rebasedEntry }]` and `impossible` is
 * `[{ entry, error }]`. An entry that depends on another held entry is in neither, and stays held.
 */
export function planReapplication({ queryClient, entries, createId }, commandIds) {
  const selectedEntries = listResolvableEntries(entries, commandIds);
  const earlierEntries = [];
  const rebased = [];
  const impossible = [];
  for (const entry of entries) {
    if (!selectedEntries.includes(entry)) {
      earlierEntries.push(entry);
      continue;
    }
    try {
      const rebasedEntry = rebaseEntry({ queryClient, earlierEntries, createId }, entry);
      rebased.push({ entry, rebasedEntry });
      earlierEntries.push(rebasedEntry);
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      if (error.code === 'edits-held') earlierEntries.push({ ...entry, status: 'refused' });
      else impossible.push({ entry, error });
    }
  }
  return { rebased, impossible, hasTeamChange: rebased.some(hasOtherTeams) };
}

/**
 * Carries out the plan that the user saw. It throws, and changes nothing, if the plan now drops an entry that is not in
 * `droppedCommandIds`, or meets other teams without `allowsTeamChange`.
 */
export function reapplyEntries(
  { queryClient, entries, createId },
  { commandIds, droppedCommandIds = [], allowsTeamChange = false },
) {
  const { rebased, impossible, hasTeamChange } = planReapplication({ queryClient, entries, createId }, commandIds);
  const unexpectedDrop = impossible.find(({ entry }) => !droppedCommandIds.includes(entry.commandId));
  if (unexpectedDrop) throw unexpectedDrop.error;
  if (hasTeamChange && !allowsTeamChange) {
    throw new DomainError('match-teams-changed', `the teams changed and allowsTeamChange=${allowsTeamChange}`);
  }

  const droppedEntries = impossible.map(({ entry }) => entry);
  const resolvedEntries = [...droppedEntries, ...rebased.map(({ entry }) => entry)];
  const rebasedBySequence = new Map(rebased.map(({ rebasedEntry }) => [rebasedEntry.sequence, rebasedEntry]));
  return omitEntries(refuseStaleEntries(entries, resolvedEntries), droppedEntries).map(
    (entry) => rebasedBySequence.get(entry.sequence) ?? entry,
  );
}
