import { useMemo } from 'react';
import { createId } from '../core/createId.js';
import { useSession } from '../session/SessionContext.js';
import { createQueuedEdits } from './createQueuedEdits.js';

/** The signed-in user's `createQueuedEdits`. */
export function useQueuedEdits() {
  const { queryClient, saveEntry, saveEntries } = useSession();
  return useMemo(
    () => createQueuedEdits({ queryClient, saveEntry, saveEntries, createId }),
    [queryClient, saveEntry, saveEntries],
  );
}
