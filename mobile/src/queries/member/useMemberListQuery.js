import { hashKey, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAdapters } from '../../adapters/AdaptersContext.js';
import { mapQuery } from '../core/combineQueries.js';
import { createId } from '../core/createId.js';
import { getCommandKey } from '../core/useCommandQuery.js';

const COMMAND_NAME = 'listMembers';

/** Matches every member list of the tournament. */
export const getMemberListsKey = (tournamentId) => getCommandKey(COMMAND_NAME, { tournamentId });

/** A member who is renamed between two requests can be on two pages. */
function joinPages({ pages }) {
  const membersById = new Map(pages.flatMap(({ members }) => members).map((member) => [member.id, member]));
  return { members: [...membersById.values()], totalCount: pages[0].totalCount };
}

/**
 * A query fetches all of its cached pages again when it mounts, so only the first outlives its screen. A caller without
 * `enabled` removes nothing, because an idle search has the key of the list that it searches.
 */
function useLaterPageRemoval(queryHash, { enabled }) {
  const queryClient = useQueryClient();
  useEffect(() => {
    if (!enabled) return undefined;
    return function removeLaterPages() {
      const query = queryClient.getQueryCache().get(queryHash);
      const { data, dataUpdatedAt } = query?.state ?? {};
      if (!data || data.pages.length === 1) return;
      const firstPageData = { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
      queryClient.setQueryData(query.queryKey, firstPageData, { updatedAt: dataUpdatedAt });
    };
  }, [queryClient, queryHash, enabled]);
}

/**
 * The loaded pages of `listMembers`, for organizers:
 * `{ params, members, totalCount, hasNextPage, isLoadingNextPage, loadNextPage }`. Search results are not stored.
 */
export function useMemberListQuery(
  { tournamentId, state = 'approved', isRegisteredOnly = false, searchText = '' },
  { enabled = true } = {},
) {
  const { api } = useAdapters();
  const params = { tournamentId, state, isRegisteredOnly, searchText };
  const queryKey = getCommandKey(COMMAND_NAME, params);
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam: cursor }) =>
      api.runCommand({ commandId: createId(), commandName: COMMAND_NAME, params: { ...params, cursor } }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: joinPages,
    enabled,
    meta: { isPersisted: searchText === '' },
  });
  useLaterPageRemoval(hashKey(queryKey), { enabled });

  const { data, hasNextPage, isFetchingNextPage: isLoadingNextPage } = query;
  const loadNextPage = () => query.fetchNextPage({ cancelRefetch: false });
  return mapQuery(query, data && { ...data, params, hasNextPage, isLoadingNextPage, loadNextPage });
}
