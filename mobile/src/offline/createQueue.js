import { NETWORK_ERROR_CODE } from '../api/ApiError.js';
import { createEntryStore } from './createEntryStore.js';
import { createTaskSequence } from './createTaskSequence.js';
import { listHeldEntries } from './listHeldEntries.js';

// `sign-in-required` also means that the ID token could not be refreshed.
const RETRIED_CODES = [NETWORK_ERROR_CODE, 'unavailable', 'sign-in-required'];
const MAX_RETRY_DELAY_MS = 30_000;

function getJitteredDelayMs(failureCount) {
  return Math.min(500 * 2 ** failureCount, MAX_RETRY_DELAY_MS) * (0.5 + Math.random() / 2);
}

/**
 * A stored queue that sends one entry at a time, in order. An entry's `status` is `waiting`, `sent` or `refused`.
 * The queue never drops an entry itself: its owner removes sent ones, and the user decides on refused ones.
 */
export function createQueue({
  storage,
  keyPrefix,
  sendEntry,
  onError,
  runWrite = (write) => write(),
  getRetryDelayMs = getJitteredDelayMs,
}) {
  const listeners = new Set();
  const runInSequence = createTaskSequence();
  const entryStore = createEntryStore({ storage, keyPrefix, runWrite, onError });
  let state = { entries: [], sendingCommandId: null };
  let isRunning = false;
  let failureCount = 0;
  let retryTimeoutId = null;

  function setState(changes) {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  /** Stores the list that `getNextEntries` returns, atomically, and only then shows it. Entries are matched by `sequence`. */
  async function updateEntries(getNextEntries) {
    // A write after `stop` could outlive the erasure at sign-out.
    if (!isRunning) throw new Error(`the queue with keyPrefix=${keyPrefix} is stopped`);
    await runInSequence(async () => {
      const previousEntries = new Set(state.entries);
      const entries = getNextEntries(state.entries);
      const sequences = new Set(entries.map(({ sequence }) => sequence));
      const changedEntries = entries.filter((entry) => !previousEntries.has(entry));
      const removedSequences = state.entries
        .map(({ sequence }) => sequence)
        .filter((sequence) => !sequences.has(sequence));
      if (changedEntries.length + removedSequences.length === 0) return;
      await entryStore.writeChange({ changedEntries, removedSequences });
      setState({ entries });
    });
    sendNextEntry();
  }

  /** Returns the fields that the reply adds to `entry`, or throws if it has to be sent again. */
  async function requestOutcome(entry) {
    try {
      await sendEntry(entry);
      return { status: 'sent', sentAt: Date.now() };
    } catch (error) {
      if (RETRIED_CODES.includes(error.code)) throw error;
      return { status: 'refused', error: { code: error.code ?? 'internal', values: error.values ?? {} } };
    }
  }

  async function sendNextEntry() {
    if (!isRunning || state.sendingCommandId || retryTimeoutId) return;
    const heldEntries = new Set(listHeldEntries(state.entries));
    const entry = state.entries.find((candidate) => candidate.status === 'waiting' && !heldEntries.has(candidate));
    if (!entry) return;

    setState({ sendingCommandId: entry.commandId });
    try {
      const outcome = await requestOutcome(entry);
      if (!isRunning) return;
      await updateEntries((entries) =>
        entries.map((other) => (other.commandId === entry.commandId ? { ...other, ...outcome } : other)),
      );
      failureCount = 0;
    } catch (error) {
      if (!RETRIED_CODES.includes(error.code)) onError(error);
      if (isRunning) retryTimeoutId = setTimeout(retryNow, getRetryDelayMs(failureCount));
      failureCount += 1;
    } finally {
      setState({ sendingCommandId: null });
    }
    sendNextEntry();
  }

  function retryNow() {
    clearTimeout(retryTimeoutId);
    retryTimeoutId = null;
    sendNextEntry();
  }

  return {
    getState: () => state,
    getIsRunning: () => isRunning,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async restoreEntries() {
      setState({ entries: await entryStore.readEntries() });
    },
    /** `buildEntry` receives the entries before it, so that quick successive edits build on each other. */
    appendEntry: (buildEntry) =>
      updateEntries((entries) => [
        ...entries,
        {
          resourceKeys: [],
          dependencyKeys: [],
          ...buildEntry(entries),
          sequence: (entries.at(-1)?.sequence ?? 0) + 1,
          status: 'waiting',
          createdAt: Date.now(),
        },
      ]),
    updateEntries,
    retryNow,
    start() {
      isRunning = true;
      sendNextEntry();
    },
    /** Resolves once no storage write is in progress. */
    stop() {
      isRunning = false;
      clearTimeout(retryTimeoutId);
      return runInSequence(() => {});
    },
  };
}
