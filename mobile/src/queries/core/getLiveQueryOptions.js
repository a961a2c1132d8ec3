import { getSourceKey } from './paths.js';

// A whole list of these can exceed Android's limit for one storage entry.
const LARGE_COLLECTION_PATTERN = /\/(events|memberships)$/;

/** Options for a persisted query that a listener keeps current. */
export function getLiveQueryOptions(api, source) {
  return {
    queryKey: getSourceKey(source),
    queryFn: () => api.readSource(source),
    staleTime: Infinity,
    meta: { source, isPersisted: true, isPersistedPerDocument: LARGE_COLLECTION_PATTERN.test(source.path) },
  };
}
