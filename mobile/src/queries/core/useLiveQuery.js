import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAdapters } from '../../adapters/AdaptersContext.js';
import { applyOptimisticDocuments } from '../queue/optimisticDocuments.js';
import { useQueueState } from '../queue/useQueueState.js';
import { mapQuery } from './combineQueries.js';
import { getLiveQueryOptions } from './getLiveQueryOptions.js';

/** Reads a source (see `isDocumentSource`) live, from storage when offline, with queued edits applied. */
export function useLiveQuery(source, { enabled = true } = {}) {
  const { api } = useAdapters();
  const query = useQuery({ ...getLiveQueryOptions(api, source), enabled });
  const { entries } = useQueueState();
  const { path } = source;
  const isFiltered = Boolean(source.filters);
  const data = useMemo(
    () => applyOptimisticDocuments({ path, isFiltered }, query.data, entries),
    [path, isFiltered, query.data, entries],
  );
  return mapQuery(query, data);
}
