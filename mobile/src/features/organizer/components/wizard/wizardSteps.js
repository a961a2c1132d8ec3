import { createListSchema, createObjectSchema, LIMITS, tournamentFields, venueFields } from '@cupside/domain';
import { object } from 'yup';
import { DateFields } from '../fields/DateFields.js';
import { FormatField } from '../fields/FormatField.js';
import { MatchMinutesField } from '../fields/MatchMinutesField.js';
import { MaxTeamsField } from '../fields/MaxTeamsField.js';
import { TownFields } from '../fields/TownFields.js';
import { NameStep } from './NameStep.js';
import { VenuesField } from './VenuesField.js';

const wizardSchema = object({
  ...tournamentFields,
  venues: createListSchema(createObjectSchema(venueFields), LIMITS.venues),
});

export const WIZARD_STEPS = [
  { name: 'name', fieldNames: ['name'], Fields: NameStep },
  { name: 'town', fieldNames: ['town', 'lat', 'lng'], Fields: TownFields },
  { name: 'dates', fieldNames: ['startDate', 'endDate'], Fields: DateFields },
  { name: 'format', fieldNames: ['format'], Fields: FormatField },
  { name: 'maxTeams', fieldNames: ['maxTeams'], Fields: MaxTeamsField },
  { name: 'matchMinutes', fieldNames: ['matchMinutes'], Fields: MatchMinutesField },
  { name: 'venues', fieldNames: ['venues'], Fields: VenuesField },
].map((step) => ({ ...step, schema: wizardSchema.pick(step.fieldNames) }));

export const REVIEW_INDEX = WIZARD_STEPS.length;

export function getNextStepIndex({ stepIndex, hasReachedReview, values }) {
  if (!hasReachedReview) return stepIndex + 1;
  const invalidIndex = WIZARD_STEPS.findIndex(({ schema }) => !schema.isValidSync(values));
  return invalidIndex === -1 ? REVIEW_INDEX : invalidIndex;
}
