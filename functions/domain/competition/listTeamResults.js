import {
  compareMatchOrder,
  getOpponentId,
  getTeamScore,
  getWinnerId,
  hasResult,
  hasTeam,
  isAwarded,
} from '../match/index.js';

function getOutcome(match, teamId) {
  const winnerId = getWinnerId(match);
  if (winnerId) return winnerId === teamId ? 'win' : 'loss';
  return isAwarded(match) ? 'loss' : 'draw';
}

const getPlayedAt = (match) => match.startedAt ?? match.kickoff;

/** `matches`, oldest first: by time if all of them have one, and otherwise by round. */
export function sortByPlayingOrder(matches) {
  const sortedMatches = [...matches].sort(compareMatchOrder);
  if (sortedMatches.every(getPlayedAt)) sortedMatches.sort((first, second) => getPlayedAt(first) - getPlayedAt(second));
  return sortedMatches;
}

/** A team's results, in playing order. */
export function listTeamResults({ matches, teamId }) {
  const playedMatches = sortByPlayingOrder(matches.filter((match) => hasResult(match) && hasTeam(match, teamId)));
  return playedMatches.map((match) => ({
    matchId: match.id,
    opponentId: getOpponentId(match, teamId),
    outcome: getOutcome(match, teamId),
    ...getTeamScore(match, teamId),
  }));
}

/** The other matches between the two teams of `match` that have a result, in playing order. */
export function listPreviousMeetings({ matches, match }) {
  const isMeeting = (other) => hasTeam(other, match.homeTeamId) && hasTeam(other, match.awayTeamId);
  return sortByPlayingOrder(matches.filter((other) => other.id !== match.id && hasResult(other) && isMeeting(other)));
}
