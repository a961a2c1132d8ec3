import { MINUTE_MS } from '../durations.js';
import { getEffectiveKickoff } from './matchClock.js';
import { hasTeam, isAwarded } from './matchStatus.js';

/** An awarded match is not played, so it occupies neither its teams nor its venue. */
const hasTimeSlot = (match) => match.kickoff !== null && !isAwarded(match);

function listClashes(match, otherMatch) {
  const teamClashes = [match.homeTeamId, match.awayTeamId]
    .filter((teamId) => teamId && hasTeam(otherMatch, teamId))
    .map((teamId) => ({ type: 'teamClash', matchId: otherMatch.id, teamId }));
  const isSameVenue = match.venueId !== null && match.venueId === otherMatch.venueId;
  const venueClashes = isSameVenue ? [{ type: 'venueClash', matchId: otherMatch.id, venueId: match.venueId }] : [];
  return [...teamClashes, ...venueClashes];
}

/**
 * The problems with the kickoff, delay and venue of `match`: `teamClash` and `venueClash`, which name the other
 * match in `matchId`, and `outsideDates`. A warning never refuses an edit.
 */
export function listScheduleWarnings({ match, matches, tournament }) {
  if (!hasTimeSlot(match)) return [];
  const kickoff = getEffectiveKickoff(match);
  const durationMs = tournament.matchMinutes * MINUTE_MS;
  const clashes = matches
    .filter((otherMatch) => otherMatch.id !== match.id && hasTimeSlot(otherMatch))
    .filter((otherMatch) => Math.abs(getEffectiveKickoff(otherMatch) - kickoff) < durationMs)
    .flatMap((otherMatch) => listClashes(match, otherMatch));
  const isInsideDates = kickoff >= tournament.startsAt && kickoff < tournament.endsAt;
  return isInsideDates ? clashes : [...clashes, { type: 'outsideDates' }];
}
