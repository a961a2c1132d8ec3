import { MINUTE_MS } from '../durations.js';

export const MAX_EVENT_MINUTE = 200;

export function getElapsedMs(match, now) {
  return Math.max(0, (match.clockPausedAt ?? now) - match.clockStartedAt);
}

/** The minute in play, counted from 1 as football does, or `null` without a running match. */
export function getMatchMinute(match, now) {
  if (match.status !== 'live' || match.clockStartedAt === null) return null;
  const minute = Math.floor(getElapsedMs(match, now) / MINUTE_MS) + 1;
  return minute <= MAX_EVENT_MINUTE ? minute : null;
}

/** Kickoff plus delay, or `null` without a kickoff. */
export function getEffectiveKickoff(match) {
  return match.kickoff === null ? null : match.kickoff + match.delayMinutes * MINUTE_MS;
}
