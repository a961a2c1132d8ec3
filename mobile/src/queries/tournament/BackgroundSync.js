import { useEffect } from 'react';
import { changesMatchRecords } from '../queue/matchOverlay.js';
import { useQueueEntries } from '../queue/useQueueState.js';
import { useSession } from '../session/SessionContext.js';
import { isApproved, useMyMembershipsQuery } from './membershipQueries.js';
import { OrganizerSubscriptions } from './OrganizerSubscriptions.js';

function isPrivateQuery({ queryKey: [, , collectionName, documentId] }, userId) {
  const isOwnMembership = collectionName === 'memberships' && documentId === userId;
  return !isOwnMembership && documentId !== 'getTournamentPreview';
}

/** Erases the private cache of each tournament whose access has ended. */
function useAccessLossCleanup(memberships) {
  const { queryClient, userId } = useSession();

  useEffect(() => {
    const approvedIds = new Set(memberships?.filter(isApproved).map((membership) => membership.tournamentId));
    const isInaccessible = (query) => !approvedIds.has(query.queryKey[1]) && isPrivateQuery(query, userId);
    // A query in use is erased when its screen has closed. Until then, it may belong to access granted a moment ago.
    const removeInaccessibleQueries = () =>
      queryClient.removeQueries({
        queryKey: ['tournaments'],
        predicate: (query) => query.getObserversCount() === 0 && isInaccessible(query),
      });
    if (!memberships) return undefined;
    removeInaccessibleQueries();
    return queryClient.getQueryCache().subscribe(({ type, query }) => {
      if (type === 'observerRemoved' && query.queryKey[0] === 'tournaments' && isInaccessible(query))
        removeInaccessibleQueries();
    });
  }, [memberships, queryClient, userId]);
}

/** Listens to every tournament with queued match edits, since an edit leaves the queue only when the cache lists it. */
export function BackgroundSync() {
  const memberships = useMyMembershipsQuery().data;
  const entries = useQueueEntries();
  useAccessLossCleanup(memberships);

  const queuedIds = new Set(entries.filter(changesMatchRecords).map((entry) => entry.tournamentId));
  return memberships
    ?.filter((membership) => isApproved(membership) && queuedIds.has(membership.tournamentId))
    .map(({ tournamentId }) => <OrganizerSubscriptions key={tournamentId} tournamentId={tournamentId} />);
}
