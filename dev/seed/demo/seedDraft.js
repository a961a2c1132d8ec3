import { TEAM_NAMES } from '../names.js';
import { createTournament, DEMO_POSITION, getDateFromToday } from '../tournaments.js';

/** A tournament that is still taking entries. */
export async function seedDraft({ clients: { organizer } }) {
  const draft = await createTournament(organizer, {
    name: 'Riverside Five-a-Side',
    lat: DEMO_POSITION.lat - 0.02,
    lng: DEMO_POSITION.lng - 0.04,
    teamNames: TEAM_NAMES.slice(20, 25),
    hasFixtures: false,
    maxTeams: 8,
    matchMinutes: 40,
    startDate: getDateFromToday(14),
    endDate: getDateFromToday(63),
  });
  return { draft };
}
