import { computeMatchScore } from './matchScore.js';
import { hasResult } from './matchStatus.js';

const SIDES = ['home', 'away'];

/** A walkover is awarded automatically, because a team withdrew or a bracket side stayed vacant. */
export const isWalkover = (match) => Boolean(match.statusBeforeWalkover);

function revertWalkover(match) {
  return {
    ...match,
    status: match.statusBeforeWalkover,
    statusBeforeWalkover: null,
    forfeitWinnerId: null,
    absentTeamIds: [],
  };
}

function awardWalkoverIfDue(match) {
  const { vacantSides = [], withdrawnTeamIds = [] } = match;
  const isDecided = SIDES.every((side) => match[`${side}TeamId`] || vacantSides.includes(side));
  const teamIds = [match.homeTeamId, match.awayTeamId].filter(Boolean);
  const presentTeamIds = teamIds.filter((teamId) => !withdrawnTeamIds.includes(teamId));
  if (hasResult(match) || !isDecided || presentTeamIds.length === 2) return match;
  return {
    ...match,
    status: 'forfeit',
    statusBeforeWalkover: match.status,
    forfeitWinnerId: presentTeamIds[0] ?? null,
    absentTeamIds: teamIds.filter((teamId) => withdrawnTeamIds.includes(teamId)),
  };
}

/** Awards or reverts the walkover that the match's sides imply, and refreshes its cached score. */
export function settleMatch(match, events) {
  const settledMatch = awardWalkoverIfDue(isWalkover(match) ? revertWalkover(match) : match);
  return { ...settledMatch, ...computeMatchScore({ match: settledMatch, events }) };
}
