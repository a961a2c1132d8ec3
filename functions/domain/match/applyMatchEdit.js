import { DomainError } from '../DomainError.js';
import { requireWithinLimit } from '../limits.js';
import { propagateResult } from './advancement.js';
import { addEvent, deleteEvent, setAppearances, updateEvent } from './edits/eventEdits.js';
import {
  enterFinalScore,
  finishMatch,
  recordForfeit,
  resetMatch,
  resumeMatch,
  setClock,
  startMatch,
} from './edits/resultEdits.js';
import { postponeMatch, setDelay, setSchedule } from './edits/scheduleEdits.js';
import { isLevelKnockoutMatch } from './matchScore.js';
import { settleMatch } from './walkover.js';

// A handler returns `matchChanges`, the next `events`, or both.
const EDIT_HANDLERS = {
  addEvent,
  deleteEvent,
  enterFinalScore,
  finish: finishMatch,
  postpone: postponeMatch,
  recordForfeit,
  reset: resetMatch,
  resume: resumeMatch,
  setAppearances,
  setClock,
  setDelay,
  setSchedule,
  start: startMatch,
  updateEvent,
};

export const isScheduleOnlyEdit = (edit) => edit.type === 'setSchedule' || edit.type === 'setDelay';
export const changesSchedule = (edit) => isScheduleOnlyEdit(edit) || edit.type === 'postpone';

/** A finished, level knockout match has a decisive shoot-out; no other match has one. */
function applyShootout(match, shootout) {
  const needsShootout = match.status === 'finished' && isLevelKnockoutMatch(match);
  if (!needsShootout) {
    if (shootout) throw new DomainError('shootout-not-allowed', `matchId=${match.id} is not a level knockout result`);
    return { ...match, homeShootoutScore: null, awayShootoutScore: null };
  }
  const homeShootoutScore = shootout?.homeScore ?? match.homeShootoutScore;
  const awayShootoutScore = shootout?.awayScore ?? match.awayShootoutScore;
  if (homeShootoutScore === null)
    throw new DomainError('shootout-required', `matchId=${match.id} is level without a shootout`);
  if (homeShootoutScore === awayShootoutScore) {
    throw new DomainError('shootout-level', `matchId=${match.id} has a level shootout of ${homeShootoutScore}`);
  }
  return { ...match, homeShootoutScore, awayShootoutScore };
}

function raiseVersions(previousMatch, match, edit) {
  const raisesVersion = !isScheduleOnlyEdit(edit) || match.status !== previousMatch.status;
  return {
    ...match,
    version: previousMatch.version + (raisesVersion ? 1 : 0),
    scheduleVersion: previousMatch.scheduleVersion + (changesSchedule(edit) ? 1 : 0),
  };
}

/**
 * Applies one edit, on the phone and on the server alike, or throws a `DomainError`.
 * `laterMatches` are the bracket matches beyond `nextMatch`, which a walkover can reach.
 * `advancedMatches` in the result lists every other match that changed.
 */
export function applyMatchEdit({ match, events, edit, nextMatch = null, laterMatches = [], rosterEntries = [] }) {
  const { matchChanges, events: nextEvents = events } = EDIT_HANDLERS[edit.type]({
    match,
    events,
    edit,
    rosterEntries,
  });
  requireWithinLimit('eventsPerMatch', nextEvents.length);
  const settledMatch = settleMatch({ ...match, ...matchChanges }, nextEvents);
  const editedMatch = raiseVersions(match, applyShootout(settledMatch, edit.shootout), edit);

  const matchesById = new Map([nextMatch, ...laterMatches].filter(Boolean).map((later) => [later.id, later]));
  const advancedMatches = propagateResult(editedMatch, matchesById);
  return {
    match: editedMatch,
    events: nextEvents,
    nextMatch: advancedMatches.find(({ id }) => id === nextMatch?.id) ?? nextMatch,
    advancedMatches,
  };
}
