import { buildShiftEntry } from './buildShiftEntry.js';
import { buildCommandEntry, buildWriteEntry } from './documentEntries.js';
import { discardEntries, reapplyEntries } from './heldEntryResolution.js';
import { buildMatchEditEntry, buildQualifiersEntry, buildWithdrawalEntry } from './matchEntries.js';
import { readLocalState } from './readLocalState.js';

/**
 * Edits that work offline. Each resolves once storage holds it, never waits for the network, and rejects with a coded error.
 * `label` is `{ key, values }`, the translation that names the edit on the sync screen. `createId` returns a new `commandId`.
 */
export function createQueuedEdits({ queryClient, saveEntry, saveEntries, createId }) {
  function saveMatchEntry(buildEntry, input) {
    const { tournamentId } = input;
    return saveEntry((entries) =>
      buildEntry(readLocalState({ queryClient, tournamentId, entries }), { ...input, commandId: createId() }),
    );
  }

  return {
    enqueueMatchEdit: ({ tournamentId, matchId, edit }) =>
      saveMatchEntry(buildMatchEditEntry, { tournamentId, matchId, edit, editedAt: Date.now() }),
    enqueueWithdrawal: ({ tournamentId, teamId, isWithdrawn }) =>
      saveMatchEntry(buildWithdrawalEntry, { tournamentId, teamId, isWithdrawn }),
    enqueueShift: ({ tournamentId, shift, targets }) =>
      saveMatchEntry(buildShiftEntry, { tournamentId, shift, targets }),
    enqueueQualifiers: ({ tournamentId, teamIds, expectedRanks }) =>
      saveMatchEntry(buildQualifiersEntry, { tournamentId, teamIds, expectedRanks }),
    /**
     * Takes `{ commandName, params, label, optimisticDocuments, dependencyKeys }`.
     * `optimisticDocuments` is `[{ path, fields }]`, shown at once; `fields: null` hides the document.
     */
    enqueueCommand: (command) =>
      saveEntry((entries) => buildCommandEntry({ queryClient, entries }, { ...command, commandId: createId() })),
    /** Writes one of the user's own documents directly; `fields: null` deletes it. */
    enqueueWrite: ({ path, fields, label }) =>
      saveEntry(() => buildWriteEntry({ commandId: createId(), path, fields, label })),
    discardEdits: (commandIds) => saveEntries((entries) => discardEntries(entries, commandIds)),
    reapplyEdits: (decision) => saveEntries((entries) => reapplyEntries({ queryClient, entries, createId }, decision)),
  };
}
