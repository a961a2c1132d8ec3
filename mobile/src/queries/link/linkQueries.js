import { buildLinkUrl, findCurrentLink } from '@cupside/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { useAdapters } from '../../adapters/AdaptersContext.js';
import { mapQuery, useDerivedQuery } from '../core/combineQueries.js';
import { getTournamentPath } from '../core/paths.js';
import { useCommandMutation } from '../core/useCommandMutation.js';
import { useLiveQuery } from '../core/useLiveQuery.js';

/** The links with their `url`, newest first. A captain may read them only with the `teamId` of their own team. */
export function useLinksQuery({ tournamentId, teamId }) {
  const { joinUrl } = useAdapters();
  const path = getTournamentPath(tournamentId, 'links');
  const deriveLinks = useCallback(
    (links) =>
      links
        .map((link) => ({ ...link, url: buildLinkUrl(joinUrl, link.token) }))
        .sort((first, second) => second.createdAt - first.createdAt),
    [joinUrl],
  );
  return useDerivedQuery(useLiveQuery(teamId ? { path, filters: [['teamId', '==', teamId]] } : { path }), deriveLinks);
}

/** Stays pending until the links are read again, so that the list already shows the change. */
function useLinkMutation(commandName) {
  const queryClient = useQueryClient();
  return useCommandMutation(commandName, {
    onSuccess: (_result, { tournamentId }) =>
      queryClient.invalidateQueries({ queryKey: ['tournaments', tournamentId, 'links'] }),
  });
}

/** Takes `{ tournamentId, kind, teamId, validityDays }`, and resolves to `{ linkId }`. */
export const useCreateLinkMutation = () => useLinkMutation('createLink');

/** Takes `{ tournamentId, linkId }`. */
export const useRevokeLinkMutation = () => useLinkMutation('revokeLink');

/** The active link of `kind`, with its `url`. If there is none, it creates one with the default validity. */
export function useCurrentLinkQuery({ tournamentId, kind, teamId = null }) {
  const linksQuery = useLinksQuery({ tournamentId, teamId });
  const { mutate: createLink, reset: resetCreation, isIdle, error } = useCreateLinkMutation();
  const [now] = useState(Date.now);
  const link = linksQuery.data && findCurrentLink(linksQuery.data, { kind, teamId, now });

  useEffect(() => {
    if (link === null && isIdle) createLink({ tournamentId, kind, teamId });
  }, [link, isIdle, createLink, tournamentId, kind, teamId]);

  async function refetchCurrentLink() {
    await linksQuery.refetch();
    resetCreation();
  }

  return {
    ...mapQuery(linksQuery, link ?? undefined),
    error: linksQuery.error ?? (link ? null : error),
    refetch: refetchCurrentLink,
  };
}
