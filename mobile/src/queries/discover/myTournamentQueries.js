import { isTournamentOpen } from '@cupside/domain';
import { useQueryClient } from '@tanstack/react-query';
import { getTournamentPath } from '../core/paths.js';
import { useLiveQuery } from '../core/useLiveQuery.js';
import { useLiveSources } from '../core/useLiveSources.js';
import { applyOptimisticDocuments } from '../queue/optimisticDocuments.js';
import { useQueueEntries } from '../queue/useQueueState.js';
import { useSession } from '../session/SessionContext.js';
import { isApproved, useMyMembershipsQuery } from '../tournament/membershipQueries.js';
import { useMyTeamId } from '../tournament/tournamentQueries.js';

function groupEntries(entries, memberships) {
  return {
    currentEntries: entries
      .filter(({ tournament }) => isTournamentOpen(tournament))
      .sort((first, second) => first.tournament.startsAt - second.tournament.startsAt),
    pastEntries: entries
      .filter(({ tournament }) => !isTournamentOpen(tournament))
      .sort((first, second) => second.tournament.endsAt - first.tournament.endsAt),
    pendingMemberships: memberships.filter(({ state }) => state === 'pending'),
  };
}

/**
 * `{ currentEntries, pastEntries, pendingMemberships }`, where an entry is `{ membership, tournament }`.
 * `refetch` also reloads what the rows and match cards read.
 */
export function useMyTournamentsQuery() {
  const queryClient = useQueryClient();
  const queueEntries = useQueueEntries();
  const membershipsQuery = useMyMembershipsQuery();
  const approvedMemberships = membershipsQuery.data?.filter(isApproved) ?? [];
  const sources = approvedMemberships.map(({ tournamentId }) => ({ path: getTournamentPath(tournamentId) }));
  const tournamentQueries = useLiveSources(sources);

  const entries = approvedMemberships
    .map((membership, index) => ({
      membership,
      tournament: applyOptimisticDocuments(sources[index], tournamentQueries[index].data, queueEntries),
    }))
    .filter(({ tournament }) => tournament);
  // A refusal precedes the membership change that removes the entry, so it is not a failure of the list.
  const unrefusedQueries = tournamentQueries.filter(({ error }) => error?.code !== 'permission-denied');
  const isLoaded = membershipsQuery.data && (entries.length > 0 || unrefusedQueries.length === 0);

  return {
    data: isLoaded ? groupEntries(entries, membershipsQuery.data) : undefined,
    error: membershipsQuery.error ?? unrefusedQueries.find(({ error }) => error)?.error ?? null,
    dataUpdatedAt: membershipsQuery.dataUpdatedAt,
    refetch: () =>
      Promise.all([
        membershipsQuery.refetch(),
        queryClient.refetchQueries({ queryKey: ['tournaments'], type: 'active' }),
      ]),
  };
}

/** `{ isCaptain, rank }` of the user's own team. `rank` is `null` without a team, a table or a result. */
export function useMyTeamSummary(tournament) {
  const { userId } = useSession();
  const teamId = useMyTeamId(tournament.id);
  const hasTable = Boolean(teamId) && tournament.format === 'league';
  const teamQuery = useLiveQuery(
    { path: getTournamentPath(tournament.id, 'teams', teamId) },
    { enabled: Boolean(teamId) },
  );
  const standingsQuery = useLiveQuery(
    { path: getTournamentPath(tournament.id, 'stats', 'standings') },
    { enabled: hasTable },
  );
  const row = hasTable ? standingsQuery.data?.rows.find((candidate) => candidate.teamId === teamId) : null;
  return { isCaptain: teamQuery.data?.captainId === userId, rank: row?.matchCount > 0 ? row.rank : null };
}
