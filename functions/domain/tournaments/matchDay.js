import { getEffectiveKickoff } from '../match/matchClock.js';
import { compareMatchOrder } from '../match/matchRecord.js';

const NEXT_MATCH_COUNT = 3;

function compareKickoffs(first, second) {
  const getSortKey = (match) => getEffectiveKickoff(match) ?? Number.MAX_SAFE_INTEGER;
  return getSortKey(first) - getSortKey(second) || compareMatchOrder(first, second);
}

/**
 * The matches that an organizer acts on, in kickoff order: `live`, `overdue` (scheduled before today and never
 * started), `today` (scheduled today) and the first few `next`. Today runs from `dayStart` up to `dayEnd`.
 */
export function groupMatchDay({ matches, dayStart, dayEnd }) {
  const sortedMatches = [...matches].sort(compareKickoffs);
  const scheduledMatches = sortedMatches.filter((match) => match.status === 'scheduled');
  const isBefore = (match, instant) => match.kickoff !== null && getEffectiveKickoff(match) < instant;
  return {
    live: sortedMatches.filter((match) => match.status === 'live'),
    overdue: scheduledMatches.filter((match) => isBefore(match, dayStart)),
    today: scheduledMatches.filter((match) => !isBefore(match, dayStart) && isBefore(match, dayEnd)),
    next: scheduledMatches.filter((match) => !isBefore(match, dayEnd)).slice(0, NEXT_MATCH_COUNT),
  };
}
