import { ValidationError } from 'yup';
import { DomainError } from '../DomainError.js';

/** Returns `params` normalized by `schema`, or throws `invalid-params` with the first failing field. */
export function parseParams(schema, params) {
  try {
    return schema.validateSync(params);
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const [{ code = 'invalid', values = {} }] = error.errors;
    const field = error.path ?? '';
    throw new DomainError('invalid-params', `field=${field} failed rule=${code}`, { ...values, field, rule: code });
  }
}
