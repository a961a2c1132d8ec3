import { DomainError } from '../DomainError.js';
import { requireWithinLimit } from '../limits.js';
import { listNextMatchIds } from './advancement.js';
import { applyMatchEdit, changesSchedule, isScheduleOnlyEdit } from './applyMatchEdit.js';
import { createMatchRecord } from './matchRecord.js';
import { hasTeam } from './matchStatus.js';

/** What the organizer saw when making an edit. */
export function getExpectedState({ version, scheduleVersion, homeTeamId, awayTeamId }) {
  return { version, scheduleVersion, homeTeamId, awayTeamId };
}

function requireExpectedState(match, { expected, edit }) {
  const checkedFields = [
    ...(changesSchedule(edit) ? ['scheduleVersion'] : []),
    ...(isScheduleOnlyEdit(edit) ? [] : ['version', 'homeTeamId', 'awayTeamId']),
  ];
  const field = checkedFields.find((name) => match[name] !== expected[name]);
  if (field) {
    throw new DomainError(
      'version-conflict',
      `matchId=${match.id} has ${field}=${match[field]}, expected ${expected[field]}`,
    );
  }
}

function listLaterMatches(match, recordsById) {
  return listNextMatchIds(match)
    .filter((matchId) => recordsById.has(matchId))
    .map((matchId) => recordsById.get(matchId).match)
    .flatMap((nextMatch) => [nextMatch, ...listLaterMatches(nextMatch, recordsById)]);
}

/** Returns `record` with `match`, without the events of a team that no longer plays in it. */
export function replaceRecordMatch(record, match) {
  const events = record.events.filter((event) => !event.teamId || hasTeam(match, event.teamId));
  return createMatchRecord({ ...record, match, events });
}

/** Applies the params of an `editMatch` command and returns the changed records, the edited one first. */
export function applyEditCommand({ recordsById, rosterEntries, commandId, params }) {
  const record = recordsById.get(params.matchId);
  if (!record) throw new DomainError('match-not-found', `matchId=${params.matchId} does not exist`);
  requireExpectedState(record.match, params);
  const appliedCommandIds = [...record.appliedCommandIds, commandId];
  requireWithinLimit('editsPerMatch', appliedCommandIds.length);

  const { match, events, advancedMatches } = applyMatchEdit({
    match: record.match,
    events: record.events,
    edit: params.edit,
    laterMatches: listLaterMatches(record.match, recordsById),
    rosterEntries,
  });
  return [
    createMatchRecord({ match, events, appliedCommandIds }),
    ...advancedMatches.map((advancedMatch) => replaceRecordMatch(recordsById.get(advancedMatch.id), advancedMatch)),
  ];
}
