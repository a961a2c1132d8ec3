import { lazy, object } from 'yup';
import { LIMITS } from '../limits.js';
import {
  booleanSchema,
  createEnumSchema,
  createIntegerSchema,
  createListSchema,
  createObjectSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  makeNullable,
} from '../schemas/index.js';
import { MAX_EVENT_MINUTE } from './matchClock.js';

export const MAX_SCORE = 99;
export const MAX_DELAY_MINUTES = 720;

const scoreSchema = createIntegerSchema(0, MAX_SCORE).required();
const versionSchema = createIntegerSchema(0, Number.MAX_SAFE_INTEGER).required();
const shootoutSchema = makeNullable(createObjectSchema({ homeScore: scoreSchema, awayScore: scoreSchema }));

const minuteSchema = makeNullable(createIntegerSchema(0, MAX_EVENT_MINUTE));
const noteSchema = createTextSchema(LIMITS.noteLength);

export const minuteFormSchema = object({ minute: minuteSchema });
export const incidentFormSchema = object({ minute: minuteSchema, note: noteSchema.required() });
export const clockFormSchema = object({ minute: minuteSchema.required() });

const eventSchema = createObjectSchema({
  id: idSchema,
  type: createEnumSchema(['goal', 'yellow', 'red', 'incident']),
  teamId: idSchema.notRequired(),
  playerId: idSchema.notRequired(),
  minute: minuteSchema,
  note: makeNullable(noteSchema),
  isOwnGoal: booleanSchema.optional(),
});

const EDIT_FIELDS = {
  setSchedule: { kickoff: instantSchema.nullable(), venueId: idSchema.nullable() },
  setDelay: { delayMinutes: createIntegerSchema(0, MAX_DELAY_MINUTES).required() },
  postpone: {},
  start: { startedAt: instantSchema },
  setClock: { clockStartedAt: instantSchema, clockPausedAt: instantSchema.nullable() },
  setAppearances: { teamId: idSchema, playerIds: createListSchema(idSchema, LIMITS.playersPerTeam) },
  addEvent: { event: eventSchema, shootout: shootoutSchema },
  updateEvent: { event: eventSchema, shootout: shootoutSchema },
  deleteEvent: { eventId: idSchema, shootout: shootoutSchema },
  finish: { shootout: shootoutSchema },
  resume: {},
  enterFinalScore: { homeScore: scoreSchema, awayScore: scoreSchema, shootout: shootoutSchema },
  recordForfeit: {
    status: createEnumSchema(['forfeit', 'noshow']),
    absentTeamIds: createListSchema(idSchema, 2).min(1),
  },
  reset: {},
};

const editTypeSchema = createEnumSchema(Object.keys(EDIT_FIELDS));
const editSchemasByType = new Map(
  Object.entries(EDIT_FIELDS).map(([type, fields]) => [type, createObjectSchema({ type: editTypeSchema, ...fields })]),
);

export const matchEditSchema = lazy((edit) => editSchemasByType.get(edit?.type) ?? object({ type: editTypeSchema }));

export const editMatchParamsSchema = createObjectSchema({
  tournamentId: idSchema,
  matchId: idSchema,
  expected: createObjectSchema({
    version: versionSchema,
    scheduleVersion: versionSchema,
    homeTeamId: idSchema.nullable(),
    awayTeamId: idSchema.nullable(),
  }),
  edit: matchEditSchema,
  editedAt: instantSchema,
});
