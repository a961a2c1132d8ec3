import { useMemo } from 'react';
import { createId } from '../core/createId.js';
import { useSession } from '../session/SessionContext.js';
import { buildMatchEditEntry, buildWithdrawalEntry, readLocalState } from './matchEntries.js';

function buildDocumentEntry({ optimisticDocuments = [], dependencyKeys = [], ...fields }) {
  const resourceKeys = optimisticDocuments.map(({ path }) => path);
  return {
    ...fields,
    commandId: createId(),
    optimisticDocuments,
    resourceKeys,
    dependencyKeys: [...resourceKeys, ...dependencyKeys],
  };
}

/**
 * Edits that work offline. Each resolves once storage holds it, never waits for the network, and rejects with a coded error.
 * `label` is `{ key, values }`, the translation that names the edit on the sync screen.
 */
export function useQueuedEdits() {
  const { queryClient, saveEntry } = useSession();

  return useMemo(() => {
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
      /** `optimisticDocuments` is `[{ path, fields }]`, shown at once; `fields: null` hides the document. */
      enqueueCommand: ({ commandName, params, label, optimisticDocuments, dependencyKeys }) =>
        saveEntry(() =>
          buildDocumentEntry({
            commandName,
            params,
            label,
            optimisticDocuments,
            dependencyKeys,
            tournamentId: params.tournamentId ?? null,
          }),
        ),
      /** Writes one of the user's own documents directly; `fields: null` deletes it. */
      enqueueWrite: ({ path, fields, label }) =>
        saveEntry(() =>
          buildDocumentEntry({
            write: { path, fields },
            label,
            optimisticDocuments: [{ path, fields }],
            tournamentId: null,
          }),
        ),
    };
  }, [queryClient, saveEntry]);
}
