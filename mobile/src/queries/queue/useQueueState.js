import { useSyncExternalStore } from 'react';
import { useSession } from '../session/SessionContext.js';

/** `{ entries, sendingCommandId }` of the edit queue. */
export function useQueueState() {
  const { queue } = useSession();
  return useSyncExternalStore(queue.subscribe, queue.getState);
}
