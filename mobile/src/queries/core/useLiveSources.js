import { useQueries } from '@tanstack/react-query';
import { useAdapters } from '../../adapters/AdaptersContext.js';
import { getLiveQueryOptions } from './getLiveQueryOptions.js';

/** One live query for each of a varying number of sources, in the same order. */
export function useLiveSources(sources) {
  const { api } = useAdapters();
  return useQueries({ queries: sources.map((source) => getLiveQueryOptions(api, source)) });
}
