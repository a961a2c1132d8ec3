import { DomainError } from '../../DomainError.js';
import { getOpponentId, requireStatus, requireTeamInMatch } from '../matchStatus.js';
import { createEvent } from './createEvent.js';

/** A goal's `teamId` is the side credited, so the scorer of an own goal plays for the other side. */
export function getPlayerTeamId(match, event) {
  return event.isOwnGoal ? getOpponentId(match, event.teamId) : event.teamId;
}

/** Follows merges. Returns `null` for a player who no longer exists. */
function findRosterEntry(rosterEntries, playerId) {
  const entry = rosterEntries.find((candidate) => candidate.playerId === playerId);
  return entry?.mergedIntoPlayerId ? findRosterEntry(rosterEntries, entry.mergedIntoPlayerId) : (entry ?? null);
}

function resolvePlayerId({ match, events, rosterEntries }, playerId, teamId) {
  // A player already recorded for this side stays valid after a transfer.
  const isRecorded = (id) => events.some((event) => event.playerId === id && getPlayerTeamId(match, event) === teamId);
  const entry = playerId && findRosterEntry(rosterEntries, playerId);
  if (!entry) return playerId && isRecorded(playerId) ? playerId : null;
  // A merge can change the player's team after the edit was queued.
  if (entry.playerId !== playerId) return entry.playerId;
  if (entry.teamId && entry.teamId !== teamId && !isRecorded(entry.playerId)) {
    throw new DomainError('player-not-in-team', `playerId=${playerId} is not on the roster of teamId=${teamId}`);
  }
  return entry.playerId;
}

function buildValidEvent(state) {
  const { match, edit } = state;
  const event = createEvent(match, edit.event);
  if (event.type !== 'incident' || event.teamId || event.playerId) requireTeamInMatch(match, event.teamId);
  if (event.type === 'incident' && !event.note)
    throw new DomainError('note-required', `eventId=${event.id} has no note`);
  return { ...event, playerId: resolvePlayerId(state, event.playerId, getPlayerTeamId(match, event)) };
}

function requireEvent(events, eventId) {
  const event = events.find(({ id }) => id === eventId);
  if (!event) throw new DomainError('event-not-found', `eventId=${eventId} is not in the match`);
  return event;
}

export function addEvent(state) {
  const { match, events, edit } = state;
  if (edit.event.type !== 'incident') requireStatus(match, ['live', 'finished']);
  if (events.some(({ id }) => id === edit.event.id)) {
    throw new DomainError('duplicate-id', `eventId=${edit.event.id} already exists`);
  }
  return { events: [...events, buildValidEvent(state)] };
}

export function updateEvent(state) {
  const { match, events, edit } = state;
  // Only `setAppearances` writes appearances, whose ids it derives from the player.
  const previousEvent = requireEvent(
    events.filter(({ type }) => type !== 'appearance'),
    edit.event.id,
  );
  const becomesGoal = edit.event.type === 'goal' && previousEvent.type !== 'goal';
  const leavesIncident = previousEvent.type === 'incident' && edit.event.type !== 'incident';
  if (becomesGoal || leavesIncident) requireStatus(match, ['live', 'finished']);
  const updatedEvent = { ...(becomesGoal ? {} : previousEvent), ...buildValidEvent(state) };
  return { events: events.map((event) => (event === previousEvent ? updatedEvent : event)) };
}

export function deleteEvent({ events, edit }) {
  const deletedEvent = requireEvent(events, edit.eventId);
  return { events: events.filter((event) => event !== deletedEvent) };
}

export function setAppearances(state) {
  const { match, events, edit } = state;
  requireStatus(match, ['scheduled', 'live', 'finished']);
  requireTeamInMatch(match, edit.teamId);
  const playerIds = new Set(
    edit.playerIds.map((playerId) => resolvePlayerId(state, playerId, edit.teamId)).filter(Boolean),
  );
  const appearances = [...playerIds].map((playerId) =>
    createEvent(match, { id: `appearance-${playerId}`, type: 'appearance', teamId: edit.teamId, playerId }),
  );
  const isReplaced = (event) =>
    event.type === 'appearance' && (event.teamId === edit.teamId || playerIds.has(event.playerId));
  return { events: [...events.filter((event) => !isReplaced(event)), ...appearances] };
}
