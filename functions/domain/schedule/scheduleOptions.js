import { string } from 'yup';
import { listRounds } from '../competition/rounds.js';
import { DomainError } from '../DomainError.js';
import { LIMITS } from '../limits.js';
import {
  booleanSchema,
  buildMessage,
  createEnumSchema,
  createIntegerSchema,
  createListSchema,
  createObjectSchema,
  dateSchema,
  idSchema,
  timeZoneSchema,
} from '../schemas/index.js';
import { addCalendarDays, getWeekday, listMatchDates } from './matchDates.js';
import { listSchedulableMatches } from './planSchedule.js';

export const MAX_SLOT_MINUTES = 240;
export const MAX_REST_SLOT_COUNT = 6;
export const MAX_MATCHES_PER_DAY = 200;

const FIRST_KICKOFF_HOUR = 10;
const LAST_KICKOFF_HOUR = 21;
const CHANGEOVER_MINUTES = 10;
const SLOT_ROUNDING_MINUTES = 15;
// Days after the tournament's first weekday, ordered so that each prefix is spread over the week.
const WEEKDAY_OFFSETS = [0, 3, 5, 1, 4, 2, 6];

/** `HH:mm`. */
const timeSchema = string()
  .strict()
  .matches(/^([01]\d|2[0-3]):[0-5]\d$/)
  .required();

export const scheduleOptionsSchema = createObjectSchema({
  repeat: createEnumSchema(['oneDay', 'weekly']),
  startDate: dateSchema,
  weekdays: createListSchema(createIntegerSchema(0, 6).required(), 7).test(
    'weekday-chosen',
    buildMessage('weekday-required'),
    (weekdays, { parent }) => parent.repeat !== 'weekly' || weekdays?.length > 0,
  ),
  firstKickoff: timeSchema,
  lastKickoff: timeSchema.test(
    'not-before-first',
    buildMessage('last-kickoff-before-first'),
    (lastKickoff, { parent }) => !(lastKickoff < parent.firstKickoff),
  ),
  slotMinutes: createIntegerSchema(1, MAX_SLOT_MINUTES).required(),
  restSlotCount: createIntegerSchema(0, MAX_REST_SLOT_COUNT).required(),
  matchesPerDay: createIntegerSchema(1, MAX_MATCHES_PER_DAY).required(),
  isOneMatchPerDay: booleanSchema,
  venueIds: createListSchema(idSchema, LIMITS.venues).test(
    'distinct',
    buildMessage('invalid'),
    (venueIds) => !Array.isArray(venueIds) || new Set(venueIds).size === venueIds.length,
  ),
  replacesKickoffs: booleanSchema,
  // The zone of `firstKickoff` and `lastKickoff`; the tournament's by default.
  timeZone: timeZoneSchema.optional(),
});

/** Checks the options that depend on the tournament. An error names its field in `values.field`. */
export function requireUsableOptions({ tournament, venues, options }) {
  const { startDate, slotMinutes, venueIds } = options;
  if (startDate < tournament.startDate || startDate > tournament.endDate) {
    throw new DomainError('date-outside-tournament', `startDate=${startDate} is out of range`, { field: 'startDate' });
  }
  if (slotMinutes < tournament.matchMinutes) {
    const message = `slotMinutes=${slotMinutes} is below matchMinutes=${tournament.matchMinutes}`;
    throw new DomainError('slot-too-short', message);
  }
  const activeVenueIds = venues.filter((venue) => !venue.isDeleted).map((venue) => venue.id);
  const unknownVenueId = venueIds.find((venueId) => !activeVenueIds.includes(venueId));
  if (unknownVenueId) throw new DomainError('venue-not-found', `venueId=${unknownVenueId} does not exist`);
  if (venueIds.length === 0 && activeVenueIds.length > 0) {
    throw new DomainError('venue-required', 'venueIds is empty although venues exist', { field: 'venueIds' });
  }
}

const listRoundSizes = (matches) =>
  listRounds(matches).map((round) => matches.filter((match) => match.round === round).length);

/** The fewest weekdays that give `dayCount` dates, or `null` if the tournament is too short for that. */
function findWeekdays({ tournament, startDate, dayCount }) {
  const weekdays = WEEKDAY_OFFSETS.map((offset) => (getWeekday(tournament.startDate) + offset) % 7);
  const hasEnoughDates = (candidate) =>
    listMatchDates(tournament, { repeat: 'weekly', startDate, weekdays: candidate }).length >= dayCount;
  return weekdays.map((_, index) => weekdays.slice(0, index + 1)).find(hasEnoughDates) ?? null;
}

/** The form's first values: one round a match day if the dates allow it, and otherwise as many matches as fit. */
export function suggestScheduleOptions({ tournament, matches, venues, today }) {
  const tomorrow = addCalendarDays(today, 1);
  const firstFullDate = tournament.startDate > tomorrow ? tournament.startDate : tomorrow;
  const startDate = firstFullDate < tournament.endDate ? firstFullDate : tournament.endDate;
  const slotMinutes =
    Math.ceil((tournament.matchMinutes + CHANGEOVER_MINUTES) / SLOT_ROUNDING_MINUTES) * SLOT_ROUNDING_MINUTES;
  const slotsPerDay = Math.floor(((LAST_KICKOFF_HOUR - FIRST_KICKOFF_HOUR) * 60) / slotMinutes) + 1;
  const dayCapacity = Math.min(slotsPerDay * Math.max(1, venues.length), MAX_MATCHES_PER_DAY);

  const replacesKickoffs = listSchedulableMatches(matches, { replacesKickoffs: false }).length === 0;
  const pendingMatches = listSchedulableMatches(matches, { replacesKickoffs });
  const dayCount = listRoundSizes(pendingMatches).reduce(
    (total, roundSize) => total + Math.ceil(roundSize / dayCapacity),
    0,
  );
  const weekdays = findWeekdays({ tournament, startDate, dayCount });
  const largestRoundSize = Math.max(1, ...listRoundSizes(matches));

  return {
    repeat: startDate === tournament.endDate ? 'oneDay' : 'weekly',
    startDate,
    weekdays: weekdays ?? [0, 1, 2, 3, 4, 5, 6],
    firstKickoff: `${FIRST_KICKOFF_HOUR}:00`,
    lastKickoff: `${LAST_KICKOFF_HOUR}:00`,
    slotMinutes,
    restSlotCount: 0,
    matchesPerDay: weekdays ? largestRoundSize : dayCapacity,
    isOneMatchPerDay: weekdays !== null,
    venueIds: venues.map((venue) => venue.id),
    replacesKickoffs,
  };
}
