import { addCalendarDays, listMatchDates, MINUTE_MS } from '@cupside/domain';
import { TZDate } from '@date-fns/tz';

function getInstant(date, time, timeZone) {
  const [year, month, day] = date.split('-').map(Number);
  const [hours, minutes] = time.split(':').map(Number);
  return new TZDate(year, month - 1, day, hours, minutes, timeZone).getTime();
}

function listDaySlots(date, { firstKickoff, lastKickoff, slotMinutes }, timeZone) {
  const dayStart = getInstant(date, '00:00', timeZone);
  const dayEnd = getInstant(addCalendarDays(date, 1), '00:00', timeZone);
  const lastStart = getInstant(date, lastKickoff, timeZone);
  const slots = [];
  for (let start = getInstant(date, firstKickoff, timeZone); start <= lastStart; start += slotMinutes * MINUTE_MS) {
    slots.push({ start, dayStart, dayEnd });
  }
  return slots;
}

/**
 * The slots after `now` and inside the tournament's dates. Each day starts from its own local time, so a clock change
 * does not move the kickoffs.
 */
export function listSlots({ tournament, options, now }) {
  return listMatchDates(tournament, options)
    .flatMap((date) => listDaySlots(date, options, options.timeZone ?? tournament.timeZone))
    .filter(({ start }) => start >= Math.max(now, tournament.startsAt) && start < tournament.endsAt);
}
