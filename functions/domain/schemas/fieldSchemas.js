import { array, boolean, number, object, setLocale, string } from 'yup';

// Every validation message is `{ code, values }`, which the app translates under `validation.<code>`.
export const buildMessage = (code, values = {}) => ({ code, values });

setLocale({
  mixed: {
    default: buildMessage('invalid'),
    defined: buildMessage('required'),
    notNull: buildMessage('required'),
    notType: buildMessage('invalid'),
    oneOf: buildMessage('invalid'),
    required: buildMessage('required'),
  },
  string: {
    email: buildMessage('email'),
    matches: buildMessage('invalid'),
    max: ({ max }) => buildMessage('too-long', { max }),
    min: ({ min }) => buildMessage('too-short', { min }),
  },
  number: {
    integer: buildMessage('whole-number'),
    max: ({ max }) => buildMessage('too-large', { max }),
    min: ({ min }) => buildMessage('too-small', { min }),
  },
  array: {
    max: ({ max }) => buildMessage('too-many', { max }),
    min: ({ min }) => buildMessage('too-few', { min }),
  },
  object: { exact: buildMessage('invalid') },
});

const MAX_INSTANT = Date.UTC(2100, 0, 1);
const INVISIBLE_CHARACTERS = /[\u200B\u202A-\u202E\u2066-\u2069]/g;

/** Composes accents, drops direction overrides and collapses whitespace. */
export function normalizeText(text) {
  return text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** The key under which two names count as the same, whatever their case, spacing and style of apostrophe. */
export function getNameKey(name) {
  return normalizeText(name).replaceAll(' ', '').replaceAll('’', "'").toLowerCase();
}

// The transforms read the original value, so yup's coercion of other types to a string never applies.
export const createStringSchema = (normalize) =>
  string().transform((_value, originalValue) =>
    typeof originalValue === 'string' ? normalize(originalValue) : originalValue,
  );

export const createTextSchema = (maxLength) => createStringSchema(normalizeText).max(maxLength);

/** Accepts a number or the digits of a text field; an empty field is `null`. */
export const createIntegerSchema = (min, max) =>
  number()
    .transform((value, originalValue) => {
      if (typeof originalValue !== 'string') return originalValue;
      return originalValue.trim() === '' ? null : value;
    })
    .integer()
    .min(min)
    .max(max);

export const createEnumSchema = (values) => string().strict().oneOf(values).required();

export const createListSchema = (itemSchema, maxLength) =>
  array(itemSchema)
    .transform((_value, originalValue) => originalValue)
    .max(maxLength)
    .required();

/** An object that refuses fields outside `shape`. */
export const createObjectSchema = (shape) => object(shape).exact().default(undefined).required();

export const makeNullable = (schema) => schema.notRequired().default(null);

// A list casts its items even when they are strict, which would turn `7` into `'7'`.
export const idSchema = createStringSchema((id) => id)
  .strict()
  .matches(/^[A-Za-z0-9][\w-]{0,127}$/)
  .required();
export const booleanSchema = boolean().strict().required();
/** Milliseconds since the Unix epoch. */
export const instantSchema = number().strict().integer().min(0).max(MAX_INSTANT).required();
export const latitudeSchema = number().strict().min(-90).max(90).required();
export const longitudeSchema = number().strict().min(-180).max(180).required();

function isCalendarDate(text) {
  const date = new Date(`${text}T00:00:00Z`);
  return /^20\d\d-\d\d-\d\d$/.test(text) && !Number.isNaN(date.getTime()) && date.toISOString().startsWith(text);
}

/** `YYYY-MM-DD`. */
export const dateSchema = string().strict().required().test('calendar-date', buildMessage('invalid'), isCalendarDate);

function isKnownTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

/** An IANA time zone name. */
export const timeZoneSchema = string()
  .strict()
  .max(64)
  .required()
  .test('time-zone', buildMessage('invalid'), isKnownTimeZone);
