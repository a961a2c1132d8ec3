import { useSyncExternalStore } from 'react';
import { useAdapters } from './AdaptersContext.js';

export function useIsOnline() {
  const { network } = useAdapters();
  return useSyncExternalStore(network.subscribe, network.getIsOnline);
}
