import { NavigationContext } from '@react-navigation/native';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useCallback, useContext, useRef, useSyncExternalStore } from 'react';
import { useSession } from '../session/SessionContext.js';
import { listOptimisticChanges } from './optimisticDocuments.js';

/** Renders again only when `selectValue(state)` returns another value, and in a covered screen only once it has the focus. */
function useQueueSelector(selectValue) {
  const { queue } = useSession();
  const navigation = useContext(NavigationContext);
  const subscribeToChanges = useCallback(
    (notifyChange) => {
      const unsubscribeFromQueue = queue.subscribe(() => {
        if (!navigation || navigation.isFocused()) notifyChange();
      });
      const unsubscribeFromFocus = navigation?.addListener('focus', notifyChange);
      return () => {
        unsubscribeFromQueue();
        unsubscribeFromFocus?.();
      };
    },
    [queue, navigation],
  );
  return useSyncExternalStore(subscribeToChanges, () => selectValue(queue.getState()));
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
