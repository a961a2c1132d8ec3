import { findUpcomingMatch, hasTeam } from '@cupside/domain';
import { getTournamentPath } from '../core/paths.js';
import { useLiveQuery } from '../core/useLiveQuery.js';
import { useLiveSources } from '../core/useLiveSources.js';
import { useWaitingMatches } from '../queue/useWaitingMatches.js';
import { useSession } from '../session/SessionContext.js';
import { useMatchRecordQuery } from '../tournament/matchQueries.js';

// More than one, because a match whose kickoff has long passed can still be `scheduled`.
const UPCOMING_MATCH_LIMIT = 10;
const SCHEDULED_FILTER = ['status', '==', 'scheduled'];

const getMatchesSource = (tournamentId, filters, constraints) => ({
  path: getTournamentPath(tournamentId, 'matches'),
  filters,
  ...constraints,
});

function listUpcomingSources(tournamentId, myTeamId) {
  if (myTeamId) {
    return ['homeTeamId', 'awayTeamId'].map((field) =>
      getMatchesSource(tournamentId, [SCHEDULED_FILTER, [field, '==', myTeamId]]),
    );
  }
  const constraints = { order: ['kickoff', 'asc'], limit: UPCOMING_MATCH_LIMIT };
  return [getMatchesSource(tournamentId, [SCHEDULED_FILTER, ['kickoff', '>', 0]], constraints)];
}

/** The matches of `queries` that have `status` once `waitingMatches` replace their server versions. */
function listMatches({ queries, waitingMatches, status }) {
  const isReplaced = (match) =>
    waitingMatches.some(({ id, tournamentId }) => id === match.id && tournamentId === match.tournamentId);
  const serverMatches = queries.flatMap(({ data }) => data ?? []).filter((match) => !isReplaced(match));
  return [...serverMatches, ...waitingMatches.filter((match) => match.status === status)];
}

/** Maps the id of each of `tournaments` to that of the team that the user follows there, unless that team is deleted. */
function useFollowedTeamIds(tournaments) {
  const { user } = useSession();
  const preferencesQueries = useLiveSources(
    tournaments.map(({ id }) => ({ path: getTournamentPath(id, 'preferences', user.id) })),
  );
  const idPairs = tournaments
    .map(({ id }, index) => [id, preferencesQueries[index].data?.followedTeamId])
    .filter(([, teamId]) => teamId);
  const teamQueries = useLiveSources(
    idPairs.map(([tournamentId, teamId]) => ({ path: getTournamentPath(tournamentId, 'teams', teamId) })),
  );
  return new Map(idPairs.filter((_idPair, index) => teamQueries[index].data !== null));
}

/**
 * `{ liveEntries, nextEntry }` across `tournaments`, where an entry is `{ match, tournament, myTeamId, hasMyTeam }`.
 * The user's own team comes first in both. Only filtered queries are used, never a whole fixture list.
 */
export function useFeaturedMatches(tournaments, now) {
  const { user } = useSession();
  const rosterQueries = useLiveSources(
    tournaments.map(({ id }) => ({ path: getTournamentPath(id, 'roster', user.playerId) })),
  );
  const followedTeamIds = useFollowedTeamIds(tournaments);
  const waitingMatches = useWaitingMatches().filter((match) => tournaments.some(({ id }) => id === match.tournamentId));
  const scopes = tournaments
    .map((tournament, index) => ({ tournament, rosterEntry: rosterQueries[index].data }))
    .filter(({ rosterEntry }) => rosterEntry !== undefined)
    .map(({ tournament, rosterEntry }) => ({
      tournament,
      myTeamId: rosterEntry?.teamId ?? followedTeamIds.get(tournament.id) ?? null,
    }));
  const liveQueries = useLiveSources(tournaments.map(({ id }) => getMatchesSource(id, [['status', '==', 'live']])));
  const upcomingQueries = useLiveSources(
    scopes.flatMap(({ tournament, myTeamId }) => listUpcomingSources(tournament.id, myTeamId)),
  );

  function buildEntry(match) {
    const tournament = tournaments.find(({ id }) => id === match.tournamentId);
    const myTeamId = scopes.find((scope) => scope.tournament === tournament)?.myTeamId ?? null;
    return { match, tournament, myTeamId, hasMyTeam: Boolean(myTeamId) && hasTeam(match, myTeamId) };
  }

  const upcomingMatches = listMatches({ queries: upcomingQueries, waitingMatches, status: 'scheduled' });
  const myMatches = upcomingMatches.filter((match) => buildEntry(match).hasMyTeam);
  const nextMatch = findUpcomingMatch(myMatches, now) ?? findUpcomingMatch(upcomingMatches, now);
  return {
    liveEntries: listMatches({ queries: liveQueries, waitingMatches, status: 'live' })
      .map(buildEntry)
      .sort((first, second) => Number(second.hasMyTeam) - Number(first.hasMyTeam)),
    nextEntry: nextMatch && buildEntry(nextMatch),
  };
}

/** `{ match, goal, scorer }`: `listedMatch` with queued edits applied, its latest goal, and that goal's roster entry. */
export function useLiveMatchSummary(listedMatch) {
  const { tournamentId, id } = listedMatch;
  const record = useMatchRecordQuery(tournamentId, id).data;
  const goal = record?.events.findLast(({ type }) => type === 'goal');
  const scorerId = goal?.isOwnGoal ? null : goal?.playerId;
  const scorerQuery = useLiveQuery(
    { path: getTournamentPath(tournamentId, 'roster', scorerId) },
    { enabled: Boolean(scorerId) },
  );
  return { match: record?.match ?? listedMatch, goal, scorer: scorerId ? scorerQuery.data : null };
}
