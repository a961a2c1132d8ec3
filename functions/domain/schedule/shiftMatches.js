import { lazy } from 'yup';
import { DomainError } from '../DomainError.js';
import { applyEditCommand } from '../match/applyEditCommand.js';
import { editMatchParamsSchema, MAX_DELAY_MINUTES } from '../match/matchEditSchema.js';
import { listScheduleWarnings } from '../match/scheduleWarnings.js';
import {
  createEnumSchema,
  createIntegerSchema,
  createListSchema,
  createObjectSchema,
  idSchema,
} from '../schemas/index.js';
import { MAX_MATCHES_PER_DAY } from './scheduleOptions.js';

const typeSchema = createEnumSchema(['postpone', 'delay']);
const postponementSchema = createObjectSchema({ type: typeSchema });
const delaySchema = createObjectSchema({
  type: typeSchema,
  minutes: createIntegerSchema(1, MAX_DELAY_MINUTES).required(),
});
const targetSchema = createObjectSchema({ matchId: idSchema, expected: editMatchParamsSchema.fields.expected });

export const shiftMatchesParamsSchema = createObjectSchema({
  tournamentId: idSchema,
  shift: lazy((shift) => (shift?.type === 'delay' ? delaySchema : postponementSchema)),
  targets: createListSchema(targetSchema, MAX_MATCHES_PER_DAY).min(1),
});

/** A shift never touches a match that has started, or one without a time. */
export const isShiftable = (match) => match.status === 'scheduled' && match.kickoff !== null;

/** A delay adds to the match's own, so that the gaps between the matches stay. */
export function getShiftedDelay(match, minutes) {
  return Math.min(match.delayMinutes + minutes, MAX_DELAY_MINUTES);
}

/**
 * The result of delaying `targetMatches` by `minutes`: all `matches` with their new delays, and `{ match, warnings }`
 * for each target that then has schedule warnings. A clash of two targets is listed once, under the later target.
 */
export function previewDelay({ targetMatches, minutes, matches, tournament }) {
  const delayedMatches = targetMatches.map((match) => ({ ...match, delayMinutes: getShiftedDelay(match, minutes) }));
  const otherMatches = matches.filter((match) => !targetMatches.some(({ id }) => id === match.id));
  const matchWarnings = delayedMatches
    .map((match, index) => {
      const comparedMatches = [...otherMatches, ...delayedMatches.slice(0, index)];
      return { match, warnings: listScheduleWarnings({ match, matches: comparedMatches, tournament }) };
    })
    .filter(({ warnings }) => warnings.length > 0);
  return { matches: [...otherMatches, ...delayedMatches], matchWarnings };
}

function buildEdit(shift, match) {
  return shift.type === 'delay'
    ? { type: 'setDelay', delayMinutes: getShiftedDelay(match, shift.minutes) }
    : { type: 'postpone' };
}

/** Postpones or delays every target of a `shiftMatches` command and returns the changed records, or throws. */
export function applyShiftCommand({ recordsById, commandId, params: { shift, targets } }) {
  return targets.flatMap(({ matchId, expected }) => {
    const record = recordsById.get(matchId);
    if (!record) throw new DomainError('match-not-found', `matchId=${matchId} does not exist`);
    const params = { matchId, expected, edit: buildEdit(shift, record.match) };
    return applyEditCommand({ recordsById, commandId, params });
  });
}
