import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** The `YYYY-MM-DD` (`mode` is `date`) or `HH:mm` (`time`) of an instant, in the phone's time zone. */
export const formatFieldValue = (instant, mode) => lightFormat(instant, PATTERNS[mode]);

/** The `Date` of a field value, or `null` if `value` is empty or malformed. */
export function parseFieldValue(value, mode) {
  if (!value) return null;
  // A fixed day, because today may skip the hour for daylight saving.
  const date = parseISO(mode === 'date' ? value : `2000-01-01T${value}`);
  return isValid(date) ? date : null;
}
