import { searchMembers } from '@cupside/domain';
import { useEffect, useState } from 'react';
import { useMemberListQuery } from './useMemberListQuery.js';

export const SEARCH_DEBOUNCE_MS = 300;

function useDebouncedValue(value) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedValue(value), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [value]);
  return debouncedValue;
}

/**
 * Searches `list`, the data of `useMemberListQuery`. A fully loaded list is searched on the phone. Otherwise the server
 * searches, and until it answers the result holds the loaded matches and has `isPartial`.
 */
export function useMemberSearch(list, searchText) {
  const trimmedText = searchText.trim();
  const debouncedText = useDebouncedValue(trimmedText);
  const needsServer = trimmedText !== '' && list.hasNextPage;
  const isRequested = needsServer && debouncedText === trimmedText;
  const query = useMemberListQuery({ ...list.params, searchText: debouncedText }, { enabled: isRequested });

  const request = { error: isRequested ? query.error : null, refetch: () => isRequested && query.refetch() };
  if (isRequested && query.data) return { ...query.data, ...request, isPartial: false };
  return {
    ...list,
    ...request,
    members: searchMembers(list.members, trimmedText),
    hasNextPage: list.hasNextPage && !needsServer,
    isPartial: needsServer,
  };
}
