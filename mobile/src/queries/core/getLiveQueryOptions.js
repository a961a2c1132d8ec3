import { getSourceKey } from './paths.js';

/** Options for a persisted query that a listener keeps current. */
export function getLiveQueryOptions(api, source) {
  return {
    queryKey: getSourceKey(source),
    queryFn: () => api.readSource(source),
    staleTime: Infinity,
    meta: { source, isPersisted: true, isPersistedPerDocument: source.path.endsWith('/events') },
  };
}
