import { compareMatchOrder, getOpponentId, getWinnerId, hasResult, hasTeam, isAwarded } from '../match/index.js';

function getOutcome(match, teamId) {
  const winnerId = getWinnerId(match);
  if (winnerId) return winnerId === teamId ? 'win' : 'loss';
  return isAwarded(match) ? 'loss' : 'draw';
}

const getPlayedAt = (match) => match.startedAt ?? match.kickoff;

/** A team's results, oldest first: by time if all of them have one, and otherwise by round. */
export function listTeamResults({ matches, teamId }) {
  const playedMatches = matches.filter((match) => hasResult(match) && hasTeam(match, teamId)).sort(compareMatchOrder);
  if (playedMatches.every(getPlayedAt)) playedMatches.sort((first, second) => getPlayedAt(first) - getPlayedAt(second));
  return playedMatches.map((match) => {
    const isHome = match.homeTeamId === teamId;
    return {
      matchId: match.id,
      opponentId: getOpponentId(match, teamId),
      outcome: getOutcome(match, teamId),
      goalsFor: isHome ? match.homeScore : match.awayScore,
      goalsAgainst: isHome ? match.awayScore : match.homeScore,
    };
  });
}
