import { TEAM_NAMES } from '../names.js';
import { createTournament, DEMO_POSITION, editMatch, getDateFromToday } from '../tournaments.js';
import { buildScheduleEdit, getKickoff } from './matchEdits.js';

const QUARTER_FINAL_SCORES = [
  { homeScore: 3, awayScore: 1 },
  { homeScore: 2, awayScore: 2, shootout: { homeScore: 4, awayScore: 5 } },
  { homeScore: 1, awayScore: 0 },
  { homeScore: 0, awayScore: 2 },
];
const DAY_OFFSETS_BY_ROUND = { 1: -3, 2: 4, 3: 11 };

/** A cup whose quarter-finals are played, one of them decided by a shoot-out. */
export async function seedKnockout({ clients: { organizer } }) {
  const knockout = await createTournament(organizer, {
    name: 'Welbury Floodlit Cup',
    town: 'Welbury',
    lat: DEMO_POSITION.lat + 0.04,
    lng: DEMO_POSITION.lng + 0.06,
    format: 'knockout',
    teamNames: TEAM_NAMES.slice(12, 20),
    maxTeams: 8,
    matchMinutes: 50,
    startDate: getDateFromToday(DAY_OFFSETS_BY_ROUND[1]),
    endDate: getDateFromToday(DAY_OFFSETS_BY_ROUND[3]),
  });
  const { venues, matches } = knockout;

  for (const [index, match] of matches.entries()) {
    const kickoff = getKickoff(DAY_OFFSETS_BY_ROUND[match.round], index < 2 ? 18 : 20);
    const resultEdits = match.round === 1 ? [{ type: 'enterFinalScore', ...QUARTER_FINAL_SCORES[index] }] : [];
    await editMatch(organizer, match, buildScheduleEdit(kickoff, venues[index % venues.length]), ...resultEdits);
  }
  return { knockout };
}
