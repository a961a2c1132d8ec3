import { HOUR_MS } from '../durations.js';
import { compareMatchOrder } from '../match/matchRecord.js';
import { getEffectiveKickoff } from '../match/matchClock.js';

const LATE_START_TOLERANCE_MS = 3 * HOUR_MS;

/** Of scheduled `matches`, the next to kick off; failing that, the first without a time; or else `null`. */
export function findUpcomingMatch(matches, now) {
  const [firstTimedMatch] = matches
    .filter((match) => match.kickoff !== null && getEffectiveKickoff(match) > now - LATE_START_TOLERANCE_MS)
    .sort((first, second) => getEffectiveKickoff(first) - getEffectiveKickoff(second));
  const [firstUntimedMatch] = matches.filter((match) => match.kickoff === null).sort(compareMatchOrder);
  return firstTimedMatch ?? firstUntimedMatch ?? null;
}
