import { getDateFromToday } from './tournaments.js';

/** The `options` of `previewSchedule` and `saveSchedule`: by default, every match tomorrow from 10:00. */
export function buildScheduleOptions(fields) {
  return {
    repeat: 'oneDay',
    startDate: getDateFromToday(1),
    weekdays: [],
    firstKickoff: '10:00',
    lastKickoff: '21:00',
    slotMinutes: 120,
    restSlotCount: 0,
    matchesPerDay: 2,
    isOneMatchPerDay: true,
    venueIds: [],
    replacesKickoffs: false,
    ...fields,
  };
}
