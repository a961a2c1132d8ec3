import { ValidationError } from 'yup';
import { DomainError } from '../DomainError.js';

const MAX_DEPTH = 8;
// With the `u` flag, a complete pair is one code point and does not match.
const LONE_SURROGATE = /[\uD800-\uDFFF]/u;

function createParamsError({ field, rule, values }) {
  return new DomainError('invalid-params', `field=${field} failed rule=${rule}`, { ...values, field, rule });
}

/**
 * Refuses what no schema can: yup throws a `TypeError` on a key such as `constructor` or `toString`, and a lone
 * surrogate has no UTF-8 encoding for Firestore to store.
 */
function requireSafeValue(value, keys = []) {
  const isSafe = keys.length <= MAX_DEPTH && !(typeof value === 'string' && LONE_SURROGATE.test(value));
  const entries = value && typeof value === 'object' ? Object.entries(value) : [];
  if (!isSafe || entries.some(([key]) => key in Object.prototype || LONE_SURROGATE.test(key))) {
    throw createParamsError({ field: keys.join('.'), rule: 'invalid' });
  }
  for (const [key, child] of entries) requireSafeValue(child, [...keys, key]);
}

/** Returns `params` normalized by `schema`, or throws `invalid-params` with the first failing field. */
export function parseParams(schema, params) {
  requireSafeValue(params);
  try {
    return schema.validateSync(params);
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const [{ code = 'invalid', values = {} }] = error.errors;
    throw createParamsError({ field: error.path ?? '', rule: code, values });
  }
}
