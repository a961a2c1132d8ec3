import { readStoredValues, serializeValue } from './storedValues.js';

export const UNREADABLE_ENTRY_CODE = 'entry-unreadable';

function isValidEntry(value) {
  return (
    typeof value?.commandId === 'string' && Array.isArray(value.resourceKeys) && Array.isArray(value.dependencyKeys)
  );
}

function isValidJournal(value) {
  const { changedEntries, removedSequences } = value ?? {};
  return Array.isArray(changedEntries) && changedEntries.every(isValidEntry) && Array.isArray(removedSequences);
}

/** Takes the position of a corrupt entry, so that the user learns of the loss. */
function createUnreadableEntry(sequence) {
  return {
    sequence,
    commandId: `unreadable-${sequence}`,
    tournamentId: null,
    resourceKeys: [],
    dependencyKeys: [],
    status: 'refused',
    error: { code: UNREADABLE_ENTRY_CODE, values: {} },
  };
}

/**
 * Stores each queue entry under its `sequence`. AsyncStorage has no transaction on iOS, so a change of several entries
 * is committed by writing one journal value, and copied to the entries afterwards. Calls must not overlap.
 */
export function createEntryStore({ storage, keyPrefix, runWrite, onError }) {
  const entryKeyPrefix = `${keyPrefix}entries/`;
  const journalKey = `${keyPrefix}journal`;
  const getEntryKey = (sequence) => `${entryKeyPrefix}${sequence}`;
  let journal = null;

  async function applyChange({ changedEntries, removedSequences }) {
    const pairs = changedEntries.map((entry) => [getEntryKey(entry.sequence), serializeValue(entry)]);
    if (pairs.length > 0) await runWrite(() => storage.multiSet(pairs));
    if (removedSequences.length > 0) await storage.multiRemove(removedSequences.map(getEntryKey));
  }

  async function applyJournal() {
    if (!journal) return;
    await applyChange(journal);
    await storage.removeItem(journalKey);
    journal = null;
  }

  return {
    async readEntries() {
      const entriesBySequence = new Map();
      for (const { key, value } of await readStoredValues(storage, entryKeyPrefix)) {
        const sequence = Number(key.slice(entryKeyPrefix.length));
        entriesBySequence.set(sequence, isValidEntry(value) ? value : createUnreadableEntry(sequence));
      }
      const [storedJournal] = await readStoredValues(storage, journalKey);
      journal = isValidJournal(storedJournal?.value) ? storedJournal.value : null;
      journal?.changedEntries.forEach((entry) => entriesBySequence.set(entry.sequence, entry));
      journal?.removedSequences.forEach((sequence) => entriesBySequence.delete(sequence));
      return [...entriesBySequence.values()].sort((first, second) => first.sequence - second.sequence);
    },

    /** Stores all of `{ changedEntries, removedSequences }`, or rejects and stores none of it. */
    async writeChange(change) {
      await applyJournal();
      if (change.changedEntries.length + change.removedSequences.length === 1) return applyChange(change);
      await runWrite(() => storage.setItem(journalKey, serializeValue(change)));
      journal = change;
      return applyJournal().catch(onError);
    },
  };
}
