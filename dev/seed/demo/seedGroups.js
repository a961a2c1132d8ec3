import { isKnockoutMatch } from '@cupside/domain';
import { TEAM_NAMES } from '../names.js';
import { getSeededScore } from '../playOffs.js';
import { addFollower, createTournament, DEMO_POSITION, editMatch, getDateFromToday } from '../tournaments.js';
import { buildScheduleEdit, getKickoff } from './matchEdits.js';

const GROUP_DAY_OFFSET = -1;
const PLAY_OFF_DAY_OFFSET = 6;
const FIRST_KICKOFF_HOUR = 10;

/** A festival of two groups that have been played. Its play-off teams wait for the organizer's confirmation. */
export async function seedGroups({ clients: { organizer, player } }) {
  const festival = await createTournament(organizer, {
    name: 'Heathside Five-a-Side Festival',
    town: 'Heathside',
    lat: DEMO_POSITION.lat - 0.05,
    lng: DEMO_POSITION.lng + 0.03,
    teamNames: TEAM_NAMES.slice(24, 32),
    maxTeams: 8,
    matchMinutes: 30,
    startDate: getDateFromToday(GROUP_DAY_OFFSET),
    endDate: getDateFromToday(PLAY_OFF_DAY_OFFSET),
    fixtureOptions: { groupCount: 2, qualifierCount: 2, hasThirdPlaceMatch: true },
  });
  const { tournamentId, teams, venues, matches } = festival;

  for (const [index, match] of matches.entries()) {
    const isPlayOff = isKnockoutMatch(match);
    const hour = FIRST_KICKOFF_HOUR + Math.floor(index / venues.length);
    const kickoff = getKickoff(isPlayOff ? PLAY_OFF_DAY_OFFSET : GROUP_DAY_OFFSET, hour);
    const resultEdits = isPlayOff ? [] : [{ type: 'enterFinalScore', ...getSeededScore(match, teams) }];
    await editMatch(organizer, match, buildScheduleEdit(kickoff, venues[index % venues.length]), ...resultEdits);
  }
  await organizer.runCommand('setPointsAdjustment', {
    tournamentId,
    teamId: teams[5].id,
    pointsAdjustment: { points: -1, reason: 'Late team sheet' },
  });
  await addFollower(organizer, player, tournamentId);
  return { festival };
}
