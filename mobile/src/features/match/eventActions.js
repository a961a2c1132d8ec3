import { getMatchMinute, isSecondYellow } from '@cupside/domain';
import { i18n } from '../../i18n/i18n.js';
import { createId } from '../../queries/core/createId.js';
import { getEventSubject, getEventSummary } from './matchTexts.js';

/** The id is fixed before the first save, so a repeated save is refused instead of recorded twice. */
export function createDraftEvent(match, fields) {
  const minute = getMatchMinute(match, Date.now());
  return { id: createId(), teamId: null, playerId: null, minute, note: null, isOwnGoal: false, ...fields };
}

/** The fields of a stored event that an edit accepts. */
export function pickEventFields({ id, type, teamId, playerId, minute, note, isOwnGoal }) {
  return { id, type, teamId, playerId, minute, note, isOwnGoal };
}

/** Adds `event`, or with `previousEvent` corrects that one. `subject` names a player who is not in `matchData` yet. */
export function saveEvent({ editor, matchData, event, previousEvent, subject = getEventSubject(event, matchData) }) {
  const otherEvents = matchData.events.filter(({ id }) => id !== event.id);
  const offersRedCard = !previousEvent?.isAbandoned && isSecondYellow(otherEvents, event);
  return editor.saveEdit(
    { type: previousEvent ? 'updateEvent' : 'addEvent', event: pickEventFields(event) },
    {
      message: event.type === 'incident' ? i18n.t('match.saved.incident') : getEventSummary(event, subject),
      undoEdit: previousEvent
        ? { type: 'updateEvent', event: pickEventFields(previousEvent) }
        : { type: 'deleteEvent', eventId: event.id },
      nextSheet: offersRedCard ? { name: 'secondYellow', params: { yellowCard: event } } : null,
    },
  );
}
