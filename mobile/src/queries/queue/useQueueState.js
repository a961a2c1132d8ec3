import { replaceEqualDeep } from '@tanstack/react-query';
import { useRef, useSyncExternalStore } from 'react';
import { useSession } from '../session/SessionContext.js';
import { listOptimisticChanges } from './optimisticDocuments.js';

/** Renders again only when `selectValue(state)` returns another value. */
function useQueueSelector(selectValue) {
  const { queue } = useSession();
  return useSyncExternalStore(queue.subscribe, () => selectValue(queue.getState()));
}

export const useQueueEntries = () => useQueueSelector((state) => state.entries);

export const useSendingCommandId = () => useQueueSelector((state) => state.sendingCommandId);

/** The queued changes of the document or list at `path`. An edit of another path keeps the array's identity. */
export function useOptimisticChanges(path) {
  const changesRef = useRef([]);
  return useQueueSelector(({ entries }) => {
    changesRef.current = replaceEqualDeep(changesRef.current, listOptimisticChanges(path, entries));
    return changesRef.current;
  });
}
