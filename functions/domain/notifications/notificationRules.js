import { buildTimeline, listScorers } from '../competition/index.js';
import { HOUR_MS, MINUTE_MS } from '../durations.js';
import { changesSchedule, getEffectiveKickoff, hasResult, isAwarded } from '../match/index.js';

export const REMINDER_LEAD_MS = HOUR_MS;
export const MAX_LIVE_DELAY_MS = 5 * MINUTE_MS;

/** Whether followers still need this match's schedule: it is postponed, or yet to be played. */
export function isScheduleRelevant(match, now) {
  if (match.status === 'postponed') return true;
  return match.status === 'scheduled' && match.kickoff !== null && getEffectiveKickoff(match) > now;
}

export function isReminderDue(match, now) {
  if (match.status !== 'scheduled' || match.kickoff === null) return false;
  const remainingMs = getEffectiveKickoff(match) - now;
  return remainingMs > 0 && remainingMs <= REMINDER_LEAD_MS;
}

function hasScheduleChanged(previousMatch, match) {
  if (match.status === 'postponed') return previousMatch.status !== 'postponed';
  return getEffectiveKickoff(previousMatch) !== getEffectiveKickoff(match) || previousMatch.venueId !== match.venueId;
}

/** What an applied edit tells followers: `goal`, `result`, `schedule`, or `null` for a correction or a late goal. */
export function getEditTopic({ previousMatch, match, edit, editedAt, now }) {
  if (hasResult(previousMatch)) return null;
  if (hasResult(match)) return 'result';
  if (edit.type === 'addEvent' && edit.event.type === 'goal')
    return now - editedAt <= MAX_LIVE_DELAY_MS ? 'goal' : null;
  const isScheduleChange = changesSchedule(edit) && hasScheduleChanged(previousMatch, match);
  return isScheduleChange && isScheduleRelevant(match, now) ? 'schedule' : null;
}

/** The type of the one notification that reports the new schedule of all `matches`. */
export function getScheduleNotificationType(matches) {
  const isPostponed = matches.every(({ status }) => status === 'postponed');
  if (matches.length > 1) return isPostponed ? 'matchesPostponed' : 'matchesRescheduled';
  if (isPostponed) return 'postponed';
  return matches[0].delayMinutes > 0 ? 'delayed' : 'rescheduled';
}

/** The `listScorers` items, each with its `side`, that a goal or a result names. Goals without a scorer are left out. */
export function listNotificationScorers({ type, eventId }, { match, events }) {
  if (isAwarded(match)) return [];
  const timeline = buildTimeline({ match, events }).filter(({ id }) => type === 'result' || id === eventId);
  return ['home', 'away']
    .flatMap((side) => listScorers({ timeline, side }).map((scorer) => ({ ...scorer, side })))
    .filter(({ playerId }) => playerId);
}
