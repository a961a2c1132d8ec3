import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAdapters } from '../../adapters/AdaptersContext.js';
import { applyOptimisticChanges } from '../queue/optimisticDocuments.js';
import { useOptimisticChanges } from '../queue/useQueueState.js';
import { mapQuery } from './combineQueries.js';
import { getLiveQueryOptions } from './getLiveQueryOptions.js';

/** Reads a source (see `isDocumentSource`) live, from storage when offline, with queued edits applied. */
export function useLiveQuery(source, { enabled = true } = {}) {
  const { api } = useAdapters();
  const query = useQuery({ ...getLiveQueryOptions(api, source), enabled });
  const { path } = source;
  const changes = useOptimisticChanges(path);
  const isFiltered = Boolean(source.filters);
  const data = useMemo(
    () => applyOptimisticChanges({ path, isFiltered }, query.data, changes),
    [path, isFiltered, query.data, changes],
  );
  return mapQuery(query, data);
}
