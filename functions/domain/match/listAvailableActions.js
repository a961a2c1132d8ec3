import { hasResult, isAwarded, isPlayed } from './matchStatus.js';
import { findLockReason } from './scoringRules.js';

/** The names of the actions that an organizer can take on `match` in its current state, in menu order. */
export function listAvailableActions({ match, tournament }) {
  const lockReason = findLockReason({ match, tournament });
  if (lockReason === 'tournamentClosed') return [];
  const isUnlocked = lockReason === null;
  const isLive = match.status === 'live';
  const isScheduled = match.status === 'scheduled';
  const availabilityByName = {
    start: isUnlocked && isScheduled,
    pauseClock: isLive && match.clockPausedAt === null,
    restartClock: isLive && match.clockPausedAt !== null,
    finish: isLive,
    clock: isLive,
    reschedule: match.status === 'postponed',
    schedule: match.status !== 'postponed',
    delay: (isScheduled || isLive) && match.kickoff !== null,
    appearances: isUnlocked && (isScheduled || isPlayed(match)),
    finalScore: isUnlocked && !isAwarded(match),
    shootout: match.homeShootoutScore !== null,
    incident: true,
    forfeit: isUnlocked,
    resume: match.status === 'finished',
    postpone: isScheduled || isLive,
    reset: isUnlocked && (isLive || hasResult(match)),
  };
  return Object.keys(availabilityByName).filter((name) => availabilityByName[name]);
}
