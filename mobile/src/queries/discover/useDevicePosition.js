import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { useAdapters } from '../../adapters/AdaptersContext.js';
import { locateDevice } from '../../adapters/locateDevice.js';

const QUERY_KEY = ['devicePosition'];

function mergeResults(previousResult, result) {
  // Android reports a refused permission as requestable.
  if (result.status === 'requestable' && previousResult?.status === 'denied') return previousResult;
  // A failed fix does not invalidate the last one.
  if (result.status === 'unavailable' && previousResult?.position) return previousResult;
  return result;
}

/**
 * The device position, held in memory only, and read again whenever the app returns to the foreground.
 * `status` is `locating` or one of `locateDevice`'s. `requestPosition` may show a system prompt; `refetch` never does.
 */
export function useDevicePosition() {
  const { location } = useAdapters();
  const queryClient = useQueryClient();
  const canPromptRef = useRef(false);
  const query = useQuery({
    queryKey: QUERY_KEY,
    refetchOnReconnect: false,
    async queryFn() {
      const canPrompt = canPromptRef.current;
      canPromptRef.current = false;
      return mergeResults(queryClient.getQueryData(QUERY_KEY), await locateDevice(location, { canPrompt }));
    },
  });

  return {
    status: query.data?.status ?? (query.error ? 'unavailable' : 'locating'),
    position: query.data?.position ?? null,
    isLocating: query.isFetching,
    refetch: query.refetch,
    requestPosition() {
      canPromptRef.current = true;
      return query.refetch();
    },
    openSettings: () => location.openSettings(),
  };
}
