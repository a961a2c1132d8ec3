import { DAY_MS } from '../durations.js';

// Dates are `YYYY-MM-DD`. They are counted in UTC, where every day has the same length.
const MAX_SCHEDULE_DAY_COUNT = 731;

/** 0 is Sunday. */
export const getWeekday = (date) => new Date(date).getUTCDay();

export const addCalendarDays = (date, dayCount) =>
  new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);

/** The dates inside the tournament on which the schedule options allow matches. */
export function listMatchDates(tournament, { repeat, startDate, weekdays }) {
  const dates =
    repeat === 'oneDay'
      ? [startDate]
      : Array.from({ length: MAX_SCHEDULE_DAY_COUNT }, (_, index) => addCalendarDays(startDate, index)).filter((date) =>
          weekdays.includes(getWeekday(date)),
        );
  return dates.filter((date) => date >= tournament.startDate && date <= tournament.endDate);
}
