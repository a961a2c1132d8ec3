import { getWinnerId, hasResult, hasStarted, hasTeam } from '../match/index.js';
import { listMatchTeamIds, splitByGroup } from './groups.js';

export const isKnockoutMatch = (match) => match.stage === 'knockout';
export const listLeagueMatches = (matches) => matches.filter((match) => !isKnockoutMatch(match));

/** Whether the table decides a team of `match`, which therefore follows every league match. */
export const dependsOnLeagueStage = (match) => Boolean(match.homeQualifier || match.awayQualifier);

/** The distinct round numbers, ascending. */
export function listRounds(matches) {
  return [...new Set(matches.map((match) => match.round))].sort((first, second) => first - second);
}

/**
 * The earliest round with a live match, else with a scheduled one, else the last round; `null` without matches.
 * A postponed match does not hold a league back, but a knockout or play-off cannot go on without it.
 */
export function getCurrentRound(matches) {
  const isLeagueComplete = listLeagueMatches(matches).every(hasResult);
  const isPending = (match) =>
    isKnockoutMatch(match) ? isLeagueComplete && !hasStarted(match) : match.status === 'scheduled';
  const findFirstRound = (predicate) => listRounds(matches.filter(predicate))[0];
  return (
    findFirstRound((match) => match.status === 'live') ??
    findFirstRound(isPending) ??
    findFirstRound((match) => !hasResult(match)) ??
    listRounds(matches).at(-1) ??
    null
  );
}

/**
 * The teams that sit out `round`, except those of a group that has played all its rounds.
 * In a knockout, those are the teams that enter after its first round.
 */
export function listByeTeamIds({ matches, round }) {
  const roundMatches = matches.filter((match) => match.round === round);
  const isKnockout = roundMatches.some(isKnockoutMatch);
  const stageMatches = matches.filter((match) => isKnockoutMatch(match) === isKnockout);
  if (roundMatches.length === 0 || (isKnockout && round !== listRounds(stageMatches)[0])) return [];
  return splitByGroup(stageMatches)
    .filter(({ items }) => items.some((match) => match.round === round))
    .flatMap(({ items }) => listMatchTeamIds(items))
    .filter((teamId) => !roundMatches.some((match) => hasTeam(match, teamId)));
}

export function isThirdPlaceMatch(match, matches) {
  return matches.some((candidate) => candidate.thirdPlaceMatchId === match.id);
}

export const findThirdPlaceMatch = (matches) =>
  matches.find((match) => isKnockoutMatch(match) && isThirdPlaceMatch(match, matches));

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
  // The stored table is updated after the matches, so its leader is the champion only once it counts every result.
  const isTableCurrent = standingsRows.reduce((sum, row) => sum + row.matchCount, 0) === matches.length * 2;
  return isComplete && isTableCurrent && leaders.length === 1 ? leaders[0].teamId : null;
}
