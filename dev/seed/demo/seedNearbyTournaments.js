import { createTournament, DEMO_POSITION, getDateFromToday } from '../tournaments.js';

// Offsets are in degrees from DEMO_POSITION. Stoke Haddon is 33 km away, so Discover leaves it out.
const TOURNAMENTS = [
  { name: 'Fernhill Veterans League', town: 'Fernhill', latOffset: 0.07, lngOffset: -0.09, startDayOffset: 2 },
  { name: 'Maltings Women’s Sevens', town: 'Copper Hill', latOffset: -0.08, lngOffset: 0.11, startDayOffset: 9 },
  { name: 'Dockside Charity Shield', town: 'Dockside', latOffset: -0.11, lngOffset: -0.05, startDayOffset: 20 },
  { name: 'Haddon Valley League', town: 'Stoke Haddon', latOffset: 0.3, lngOffset: 0, startDayOffset: 5 },
];

/** Another organizer's tournaments, to which no test login has access. */
export async function seedNearbyTournaments({ registerUser }) {
  const otherOrganizer = await registerUser({ firstName: 'Maria', lastName: 'Kovacs' });
  for (const { latOffset, lngOffset, startDayOffset, ...fields } of TOURNAMENTS) {
    await createTournament(otherOrganizer, {
      ...fields,
      lat: DEMO_POSITION.lat + latOffset,
      lng: DEMO_POSITION.lng + lngOffset,
      startDate: getDateFromToday(startDayOffset),
      endDate: getDateFromToday(startDayOffset + 21),
    });
  }
  return { otherOrganizer };
}
