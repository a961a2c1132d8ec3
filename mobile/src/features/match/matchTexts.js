import { i18n } from '../../i18n/i18n.js';
import { formatPlayerName, getMatchSides } from '../../i18n/matchNames.js';

export function getPairingName(match, matchData) {
  const { homeName, awayName } = getMatchSides(match, matchData);
  return i18n.t('football.versus', { homeName, awayName });
}

export const getEventKind = (event) => (event.isOwnGoal ? 'ownGoal' : event.type);

/** The player of a goal or card, or the note of an incident. */
export function getEventSubject(event, { rosterById }) {
  if (event.type === 'incident') return event.note;
  if (event.type === 'goal' && !event.playerId) return i18n.t('match.unknownScorer');
  return formatPlayerName(rosterById.get(event.playerId));
}

/** For example "Goal · Tom Reyes 66′". */
export function getEventSummary(event, subject) {
  const values = { kind: i18n.t(`football.event.${getEventKind(event)}`), subject, minute: event.minute };
  return i18n.t(event.minute === null ? 'match.eventSummary' : 'match.eventSummaryWithMinute', values);
}
