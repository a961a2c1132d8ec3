import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { getLocales } from 'expo-localization';
import { i18n } from './i18n.js';

const FORMAT_OPTIONS = {
  time: { timeStyle: 'short' },
  day: { weekday: 'short', day: 'numeric', month: 'short' },
  shortDate: { day: 'numeric', month: 'short' },
  dayAndMonth: { day: 'numeric', month: 'long' },
  longDate: { day: 'numeric', month: 'long', year: 'numeric' },
};
const RELATIVE_DAY_KEYS = { '-1': 'common.yesterday', 0: 'common.today', 1: 'common.tomorrow' };
const formatters = new Map();

/** The phone's own locale where it is in the app's language, so that dates follow its region. */
export function getFormatLocale() {
  return getLocales().find(({ languageCode }) => languageCode === i18n.language)?.languageTag ?? i18n.language;
}

function formatInstant(instant, formatName) {
  const key = `${i18n.language}:${formatName}`;
  if (!formatters.has(key)) formatters.set(key, new Intl.DateTimeFormat(getFormatLocale(), FORMAT_OPTIONS[formatName]));
  return formatters.get(key).format(instant);
}

export const formatTime = (instant) => formatInstant(instant, 'time');
export const formatDay = (instant) => formatInstant(instant, 'day');

/** "Today", "Tomorrow" or "Yesterday", or else `null`. */
export function findRelativeDayName(instant) {
  const key = RELATIVE_DAY_KEYS[differenceInCalendarDays(instant, Date.now())];
  return key ? i18n.t(key) : null;
}

export const formatRelativeDay = (instant) => findRelativeDayName(instant) ?? formatDay(instant);
export const formatDayAndTime = (instant) => `${formatRelativeDay(instant)} ${formatTime(instant)}`;

/** `date` is `YYYY-MM-DD`; `formatName` is `shortDate`, `longDate` or `day`. */
export const formatDate = (date, formatName = 'shortDate') => formatInstant(parseISO(date), formatName);

const preventLineBreaks = (text) => text.replaceAll(' ', '\u00A0');

/** A line can break between the two dates, but not inside one. */
export function formatDateRange({ startDate, endDate }, endFormatName = 'shortDate') {
  const endText = preventLineBreaks(formatDate(endDate, endFormatName));
  const startText = preventLineBreaks(
    formatDate(startDate, endFormatName === 'longDate' ? 'dayAndMonth' : 'shortDate'),
  );
  return startDate === endDate ? endText : `${startText}\u00A0– ${endText}`;
}
