import { DomainError } from '../../DomainError.js';
import { UNPLAYED_FIELDS } from '../matchRecord.js';
import { requireStatus } from '../matchStatus.js';

/** Rescheduling clears the delay. */
export const getDelayForKickoff = (match, kickoff) => (kickoff === match.kickoff ? match.delayMinutes : 0);

export function setSchedule({ match, edit: { kickoff, venueId } }) {
  const isRescheduled = match.status === 'postponed' && kickoff !== null;
  return {
    matchChanges: {
      kickoff,
      venueId,
      status: isRescheduled ? 'scheduled' : match.status,
      delayMinutes: getDelayForKickoff(match, kickoff),
    },
  };
}

export function setDelay({ match, edit }) {
  requireStatus(match, ['scheduled', 'live']);
  if (match.kickoff === null) throw new DomainError('kickoff-required', `matchId=${match.id} has no kickoff to delay`);
  return { matchChanges: { delayMinutes: edit.delayMinutes } };
}

/** Postponing a live match abandons it: it is replayed from 0-0, and its cards and incidents stand. */
export function postponeMatch({ match, events }) {
  requireStatus(match, ['scheduled', 'live']);
  return {
    matchChanges: { ...UNPLAYED_FIELDS, status: 'postponed', kickoff: null, delayMinutes: 0 },
    events: events
      .filter(({ type }) => type !== 'goal' && type !== 'appearance')
      .map((event) => ({ ...event, isAbandoned: true })),
  };
}
