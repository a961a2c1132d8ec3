import fc from 'fast-check';

const SEED = 8;
const SAMPLE_COUNT = 4;
const ID_FIELD_PATTERN = /Ids?(\.\d+)?$/;

const sampleValues = (arbitrary) => fc.sample(arbitrary, { seed: SEED, numRuns: SAMPLE_COUNT });
const nestValue = (depth) => Array.from({ length: depth }).reduce((value) => [value], []);
const wordArbitrary = fc.stringMatching(/^[g-w]{1,12}$/);

const VALUES_BY_TYPE = {
  string: sampleValues(wordArbitrary),
  number: [0, ...sampleValues(fc.integer())],
  boolean: [true, false],
  array: [[[]], ...sampleValues(fc.array(fc.array(fc.jsonValue({ maxDepth: 1 })), { minLength: 1 }))],
  object: sampleValues(
    fc.dictionary(wordArbitrary, fc.jsonValue({ maxDepth: 2 }), { minKeys: 1, noNullPrototype: true }),
  ),
};

const ALWAYS_INVALID_VALUES = [
  NaN,
  Infinity,
  -Infinity,
  1e300,
  'x'.repeat(200_000),
  { toString: 1, valueOf: 1 },
  nestValue(20_000),
  ...sampleValues(fc.tuple(wordArbitrary, fc.constantFrom('\uD83D', '\uDE00')).map((parts) => parts.join(''))),
];

const INVALID_IDS = [
  ...['', '.', '..', '/', '../users', '__name__', 'a\u0000b', 'a\n', 'a'.repeat(129)],
  ...sampleValues(fc.array(wordArbitrary, { minLength: 2, maxLength: 4 }).map((segments) => segments.join('/'))),
];

const EXTRA_FIELD_NAMES = ['__proto__', 'constructor', 'toString', 'isModerator', 'a.b', '', '\uD83D'];

const getType = (value) => (Array.isArray(value) ? 'array' : typeof value);

/** `[{ keys, value }]` for `value` and everything in it. */
export function listNodes(value, keys = []) {
  const children = value && typeof value === 'object' ? Object.entries(value) : [];
  return [{ keys, value }, ...children.flatMap(([key, child]) => listNodes(child, [...keys, key]))];
}

/** A copy of `root` with `replacement` at `keys`. `undefined` removes an object's field. */
export function replaceNode(root, [key, ...otherKeys], replacement) {
  if (key === undefined) return replacement;
  const child = replaceNode(root[key], otherKeys, replacement);
  if (Array.isArray(root)) return root.with(Number(key), child);
  return Object.fromEntries(Object.entries({ ...root, [key]: child }).filter(([, value]) => value !== undefined));
}

function listInvalidValues({ field, value, isOptional }) {
  // A field that is `null` in the valid input is a nullable id.
  const type = value === null ? 'string' : getType(value);
  return [
    ...ALWAYS_INVALID_VALUES,
    ...Object.entries(VALUES_BY_TYPE).flatMap(([otherType, values]) => (otherType === type ? [] : values)),
    ...(isOptional || value === null ? [] : [undefined, null]),
    ...(type === 'string' && ID_FIELD_PATTERN.test(field) ? INVALID_IDS : []),
    ...(type === 'object' ? EXTRA_FIELD_NAMES.map((name) => ({ ...value, [name]: { isModerator: true } })) : []),
  ];
}

/** `[{ field, value, input }]`, where each `input` is `validInput` with one invalid `value`. */
export function generateInvalidInputs(validInput, optionalFields = []) {
  return listNodes(validInput).flatMap(({ keys, value: validValue }) => {
    const field = keys.join('.');
    return listInvalidValues({ field, value: validValue, isOptional: optionalFields.includes(field) }).map((value) => ({
      field,
      value,
      input: replaceNode(validInput, keys, value),
    }));
  });
}
