import { formatDayAndTime } from './formatDates.js';
import { i18n } from './i18n.js';

/** `message` is the `{ code, values }` of a schema's failed rule, or text that is already translated. */
export function getValidationMessage(message) {
  return typeof message === 'string'
    ? message
    : i18n.t([`validation.${message.code}`, 'validation.invalid'], { ...message.values });
}

/** The user's wording for any coded error. */
export function getErrorMessage({ code, values = {} }) {
  if (code === 'invalid-params') return getValidationMessage({ code: values.rule, values });
  const keys = [values.limitName && `limits.${values.limitName}`, `errors.${code}`, 'errors.internal'].filter(Boolean);
  return i18n.t(keys, { ...values, retryTime: values.retryAt && formatDayAndTime(values.retryAt) });
}
