import { useEffect, useMemo, useState } from 'react';
import { useAdapters } from '../../adapters/AdaptersContext.js';
import { logError } from '../../adapters/logError.js';
import { getUserKeyPrefix, readStoredValues, serializeValue } from '../../offline/storedValues.js';
import { useSession } from '../session/SessionContext.js';

/**
 * The wizard's input in the user's storage. `storedDraft` is `undefined` while it loads, and `null` if there is none.
 * A storage failure is only logged, because the wizard still holds the input in memory.
 */
export function useTournamentDraft() {
  const { storage } = useAdapters();
  const { userId } = useSession();
  const key = `${getUserKeyPrefix(userId)}tournamentDraft`;
  const [storedDraft, setStoredDraft] = useState();

  useEffect(() => {
    readStoredValues(storage, key)
      .catch(logError)
      .then((storedValues) => setStoredDraft(storedValues?.[0]?.value ?? null));
  }, [storage, key]);

  return useMemo(
    () => ({
      storedDraft,
      saveDraft: (draft) => storage.multiSet([[key, serializeValue(draft)]]).catch(logError),
      removeDraft: () => storage.multiRemove([key]).catch(logError),
    }),
    [storage, key, storedDraft],
  );
}
