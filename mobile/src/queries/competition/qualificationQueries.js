import { getQualificationStatus, listRanks } from '@cupside/domain';
import { useMutation } from '@tanstack/react-query';
import { useQueuedEdits } from '../queue/useQueuedEdits.js';
import { useStandingsQuery } from '../tournament/statsQueries.js';

/** The `getQualificationStatus` of `matches`, or `none` while the table loads. */
export function useQualificationStatus(tournamentId, matches) {
  const standingsRows = useStandingsQuery(tournamentId).data;
  return standingsRows ? getQualificationStatus({ matches, standingsRows }) : 'none';
}

/** Queues `teamIds` as the qualifiers of the `standingsRows` that the organizer saw. It needs no connection. */
export function useConfirmQualifiersMutation(tournamentId) {
  const { enqueueQualifiers } = useQueuedEdits();
  return useMutation({
    mutationFn: ({ teamIds, standingsRows }) =>
      enqueueQualifiers({ tournamentId, teamIds, expectedRanks: listRanks(standingsRows) }),
  });
}
