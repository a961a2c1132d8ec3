import { MINUTE_MS } from '../durations.js';
import { applyMatchEdit } from '../match/applyMatchEdit.js';
import { getEffectiveKickoff } from '../match/matchClock.js';
import { hasStarted, isAwarded } from '../match/matchStatus.js';
import { listScheduleWarnings } from '../match/scheduleWarnings.js';
import { assignMatchSlots } from './assignMatchSlots.js';

/** The matches that automatic scheduling gives a time. Every other match is fixed. */
export function listSchedulableMatches(matches, { replacesKickoffs }) {
  return matches.filter((match) => !hasStarted(match) && (replacesKickoffs || match.kickoff === null));
}

/** `slots` are in epoch milliseconds. Returns `{ assignments: [{ matchId, kickoff, venueId }], unassignedCount }`. */
export function planSchedule({ matches, options, slots }) {
  const schedulableMatches = listSchedulableMatches(matches, options);
  const fixedBookings = matches
    .filter((match) => !schedulableMatches.includes(match) && !isAwarded(match))
    .map((match) => ({ match, start: getEffectiveKickoff(match) ?? match.startedAt, venueId: match.venueId }))
    .filter(({ start }) => start !== null);
  const isWeekly = options.repeat === 'weekly';
  const isOneMatchPerDay = isWeekly && options.isOneMatchPerDay;
  const assignments = assignMatchSlots({
    matches: schedulableMatches,
    // Without venues, matches are played one at a time.
    venueIds: options.venueIds.length > 0 ? options.venueIds : [null],
    restSlotCount: isOneMatchPerDay ? 0 : options.restSlotCount,
    slots,
    slotLength: options.slotMinutes * MINUTE_MS,
    fixedBookings,
    matchesPerDay: isWeekly ? options.matchesPerDay : Infinity,
    isOneMatchPerDay,
  }).map(({ matchId, slotIndex, venueId }) => ({ matchId, kickoff: slots[slotIndex].start, venueId }));
  return { assignments, unassignedCount: schedulableMatches.length - assignments.length };
}

/** `match` with its assigned kickoff and venue. A delay is cleared even if the kickoff stays, since the plan has none. */
export function applyAssignment({ match, events = [] }, { kickoff, venueId }) {
  const edit = { type: 'setSchedule', kickoff, venueId };
  return applyMatchEdit({ match: { ...match, delayMinutes: 0 }, events, edit }).match;
}

/** The unstarted matches that keep their time although it clashes with that of another kept match. */
export function listKeptClashingMatches({ tournament, matches, assignments }) {
  const assignedMatchIds = new Set(assignments.map(({ matchId }) => matchId));
  const keptMatches = matches.filter((match) => !assignedMatchIds.has(match.id));
  const hasClash = (match) =>
    listScheduleWarnings({ match, matches: keptMatches, tournament }).some(({ matchId }) => matchId);
  return keptMatches.filter((match) => !hasStarted(match) && hasClash(match));
}
