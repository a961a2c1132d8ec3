import { getWinnerId, hasResult, hasStarted, hasTeam } from '../match/index.js';

export const isKnockoutMatch = (match) => match.stage === 'knockout';

/** The distinct round numbers, ascending. */
export function listRounds(matches) {
  return [...new Set(matches.map((match) => match.round))].sort((first, second) => first - second);
}

/**
 * The earliest round with a live match, else with a scheduled one, else the last round; `null` without matches.
 * A postponed match does not hold a league back, but a knockout cannot go on without it.
 */
export function getCurrentRound(matches) {
  const isPending = (match) => match.status === 'scheduled' || (isKnockoutMatch(match) && !hasStarted(match));
  const findFirstRound = (predicate) => listRounds(matches.filter(predicate))[0];
  return (
    findFirstRound((match) => match.status === 'live') ??
    findFirstRound(isPending) ??
    findFirstRound((match) => !hasResult(match)) ??
    listRounds(matches).at(-1) ??
    null
  );
}

/** The teams that sit out `round`. In a knockout, those are the teams that enter after its first round. */
export function listByeTeamIds({ matches, round }) {
  const roundMatches = matches.filter((match) => match.round === round);
  const isKnockout = roundMatches.some(isKnockoutMatch);
  const stageMatches = matches.filter((match) => isKnockoutMatch(match) === isKnockout);
  if (roundMatches.length === 0 || (isKnockout && round !== listRounds(stageMatches)[0])) return [];
  const teamIds = new Set(stageMatches.flatMap((match) => [match.homeTeamId, match.awayTeamId]).filter(Boolean));
  return [...teamIds].filter((teamId) => !roundMatches.some((match) => hasTeam(match, teamId)));
}

export function isThirdPlaceMatch(match, matches) {
  return matches.some((candidate) => candidate.thirdPlaceMatchId === match.id);
}

export function findFinal(matches) {
  return matches.find((match) => isKnockoutMatch(match) && !match.nextMatchId && !isThirdPlaceMatch(match, matches));
}

/** The match that decides the team on `side` of `match`, or `undefined` for a team that enters there. */
export function findFeederMatch(match, side, matches) {
  return matches.find(
    (candidate) =>
      candidate.nextMatchSide === side && [candidate.nextMatchId, candidate.thirdPlaceMatchId].includes(match.id),
  );
}

/** The winner of the final, or the sole leader of a league whose matches all have a result; otherwise `null`. */
export function getChampionId({ matches, standingsRows = [] }) {
  const final = findFinal(matches);
  if (final) return getWinnerId(final);
  const leaders = standingsRows.filter((row) => row.rank === 1);
  const isComplete = matches.length > 0 && matches.every(hasResult);
  // The stored table follows the matches by a moment, and must not crown a team until it counts every result.
  const isTableCurrent = standingsRows.reduce((sum, row) => sum + row.matchCount, 0) === matches.length * 2;
  return isComplete && isTableCurrent && leaders.length === 1 ? leaders[0].teamId : null;
}
