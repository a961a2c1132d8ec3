import { TZDate } from '@date-fns/tz';
import { geohashForLocation } from 'geofire-common';

function getDayStart(date, timeZone, dayOffset) {
  const [year, month, day] = date.split('-').map(Number);
  return new TZDate(year, month - 1, day + dayOffset, timeZone).getTime();
}

/** `startsAt` is inclusive and `endsAt` exclusive, so the phone compares instants and needs no time zone data. */
export function deriveTournamentFields({ lat, lng, startDate, endDate, timeZone }) {
  return {
    geohash: geohashForLocation([lat, lng]),
    startsAt: getDayStart(startDate, timeZone, 0),
    endsAt: getDayStart(endDate, timeZone, 1),
  };
}
