import {
  booleanSchema,
  createIntegerSchema,
  dateSchema,
  idSchema,
  tournamentFields,
  venueFields,
} from '@cupside/domain';
import { array, object, string } from 'yup';
import { pickValidFields } from '../../../../offline/storedValues.js';
import { EMPTY_DRAFT } from './wizardDraft.js';
import { REVIEW_INDEX, WIZARD_STEPS } from './wizardSteps.js';

const PROGRESS_SCHEMAS = {
  commandId: idSchema,
  stepIndex: createIntegerSchema(0, REVIEW_INDEX),
  hasReachedReview: booleanSchema,
};

// Half-typed text is kept, although its step would not accept it yet.
const VALUE_SCHEMAS = {
  ...tournamentFields,
  name: string(),
  town: string(),
  endDate: dateSchema,
  venues: array(object({ ...venueFields, name: string().defined() })),
};

/** `storedDraft` with defaults for its corrupt fields. It opens no later than its first incomplete step. */
export function restoreDraft(storedDraft) {
  const draft = { ...EMPTY_DRAFT, ...pickValidFields(storedDraft, PROGRESS_SCHEMAS) };
  const values = { ...EMPTY_DRAFT.values, ...pickValidFields(storedDraft?.values, VALUE_SCHEMAS) };
  const invalidIndex = WIZARD_STEPS.slice(0, draft.stepIndex).findIndex(({ schema }) => !schema.isValidSync(values));
  return { ...draft, values, stepIndex: invalidIndex === -1 ? draft.stepIndex : invalidIndex };
}
