import { isTournamentOpen } from '../tournaments/tournamentStatus.js';
import { getPlayerTeamId } from './edits/eventEdits.js';
import { getElapsedMs } from './matchClock.js';
import { getOpponentId, hasBothTeams, isPlayed } from './matchStatus.js';
import { isWalkover } from './walkover.js';

/** Why no result can be recorded: `tournamentClosed`, `walkover` or `teamsUndecided`. Otherwise `null`. */
export function findLockReason({ match, tournament }) {
  if (!isTournamentOpen(tournament)) return 'tournamentClosed';
  if (isWalkover(match)) return 'walkover';
  return hasBothTeams(match) ? null : 'teamsUndecided';
}

/** The player's `red` or `yellow` card, or `null`. Cards of an abandoned attempt do not carry into the replay. */
export function findHighestCard(events, playerId) {
  const playerEvents = events.filter((event) => playerId && event.playerId === playerId && !event.isAbandoned);
  return ['red', 'yellow'].find((type) => playerEvents.some((event) => event.type === type)) ?? null;
}

/** `events` are those recorded before `event`. */
export function isSecondYellow(events, event) {
  return event.type === 'yellow' && findHighestCard(events, event.playerId) === 'yellow';
}

/** The `teamId` of an event by a player of `playerTeamId`. An own goal counts for the opponent. */
export function getCreditedTeamId(match, { playerTeamId, isOwnGoal }) {
  return isOwnGoal ? getOpponentId(match, playerTeamId) : playerTeamId;
}

/** Whether an `addEvent` edit can reverse the deletion of `event`. */
export function canRestoreEvent(match, event) {
  return !event.isAbandoned && (event.type === 'incident' || isPlayed(match));
}

/** The players of `teamId` who are checked in "Who played". */
export function listRecordedAppearanceIds(events, teamId) {
  return events
    .filter((event) => event.type === 'appearance' && event.teamId === teamId)
    .map((event) => event.playerId);
}

/** The players of `teamId` whose goal or card implies an appearance. */
export function listImpliedAppearanceIds({ match, events }, teamId) {
  const playerIds = events
    .filter((event) => ['goal', 'yellow', 'red'].includes(event.type) && event.playerId && !event.isAbandoned)
    .filter((event) => getPlayerTeamId(match, event) === teamId)
    .map((event) => event.playerId);
  return [...new Set(playerIds)];
}

/** Everyone who played for `teamId`. It is empty until "Who played" is filled in, since scorers alone are no line-up. */
export function listLineUpIds(record, teamId) {
  const recordedIds = listRecordedAppearanceIds(record.events, teamId);
  if (!isPlayed(record.match) || recordedIds.length === 0) return [];
  return [...new Set([...recordedIds, ...listImpliedAppearanceIds(record, teamId)])];
}

export function buildClockEdit({ elapsedMs, isPaused, now }) {
  return { type: 'setClock', clockStartedAt: now - elapsedMs, clockPausedAt: isPaused ? now : null };
}

/** Pauses a running clock, or restarts a paused one from the time that it shows. */
export function buildClockToggleEdit(match, now) {
  return buildClockEdit({ elapsedMs: getElapsedMs(match, now), isPaused: match.clockPausedAt === null, now });
}
