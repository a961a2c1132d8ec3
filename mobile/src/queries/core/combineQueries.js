import { useMemo } from 'react';

/** What every query hook returns. `data` is `undefined` until it has loaded. */
export function mapQuery({ error, dataUpdatedAt, refetch }, data) {
  return { data, error, dataUpdatedAt, refetch };
}

/** `query` with `deriveData(query.data)` as its data. `deriveData` must keep its identity between renders. */
export function useDerivedQuery(query, deriveData) {
  const data = useMemo(() => (query.data === undefined ? undefined : deriveData(query.data)), [query.data, deriveData]);
  return mapQuery(query, data);
}

/** One query whose data holds the data of each of `queriesByName`, once all have loaded. */
export function combineQueries(queriesByName) {
  const queries = Object.values(queriesByName);
  const isLoaded = queries.every((query) => query.data !== undefined);
  const dataEntries = Object.entries(queriesByName).map(([name, query]) => [name, query.data]);
  return {
    data: isLoaded ? Object.fromEntries(dataEntries) : undefined,
    error: queries.find((query) => query.error)?.error ?? null,
    dataUpdatedAt: Math.max(...queries.map((query) => query.dataUpdatedAt)),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
