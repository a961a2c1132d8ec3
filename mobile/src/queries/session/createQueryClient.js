import { QueryClient } from '@tanstack/react-query';

/** Requests are always attempted, because a request is the only true test of the connection. */
export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', gcTime: Infinity, retry: false, refetchOnReconnect: true },
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
}
