import { randomUUID } from 'node:crypto';
import { compareMatchOrder, DEFAULT_FIXTURE_OPTIONS, getExpectedState } from '@cupside/domain';
import { addDays, format } from 'date-fns';
import { getPlayerName, TEAM_NAMES } from './names.js';

export const DEMO_POSITION = { lat: 51.48, lng: -0.01 };

export const getDateFromToday = (dayOffset) => format(addDays(new Date(), dayOffset), 'yyyy-MM-dd');

export function buildTournamentParams(fields = {}) {
  const { lat, lng } = { ...DEMO_POSITION, ...fields };
  return {
    name: 'Ashcombe Sunday League',
    town: 'Ashcombe',
    lat,
    lng,
    startDate: getDateFromToday(-35),
    endDate: getDateFromToday(28),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    format: 'league',
    maxTeams: 32,
    matchMinutes: 90,
    venues: ['Riverside Park, Pitch 1', 'Foundry Lane'].map((name) => ({ name, lat, lng })),
    ...fields,
  };
}

async function addTeams(organizer, tournamentId, { teamNames, playersPerTeam }) {
  const teams = [];
  for (const [teamIndex, name] of teamNames.entries()) {
    const team = { id: randomUUID(), name, players: [] };
    await organizer.runCommand('addTeam', { tournamentId, teamId: team.id, name });
    for (let index = 0; index < playersPerTeam; index += 1) {
      const player = {
        playerId: randomUUID(),
        name: getPlayerName(teamIndex * playersPerTeam + index),
        shirtNumber: index + 1,
      };
      await organizer.runCommand('addPlayer', { tournamentId, teamId: team.id, ...player });
      team.players.push(player);
    }
    teams.push(team);
  }
  return teams;
}

export async function listMatches(client, tournamentId) {
  return (await client.api.readSource({ path: `tournaments/${tournamentId}/matches` })).sort(compareMatchOrder);
}

/** Builds a tournament through the real commands. Returns `{ tournamentId, teams: [{ id, name, players }], venues, matches }`. */
export async function createTournament(
  organizer,
  {
    teamCount = 4,
    teamNames = TEAM_NAMES.slice(0, teamCount),
    playersPerTeam = 0,
    hasFixtures = true,
    fixtureOptions,
    ...fields
  } = {},
) {
  const { tournamentId } = await organizer.runCommand('createTournament', buildTournamentParams(fields));
  const teams = await addTeams(organizer, tournamentId, { teamNames, playersPerTeam });
  if (hasFixtures) {
    const options = { ...DEFAULT_FIXTURE_OPTIONS, ...fixtureOptions };
    await organizer.runCommand('generateFixtures', { tournamentId, teamIds: teams.map(({ id }) => id), options });
  }
  const venues = await organizer.api.readSource({ path: `tournaments/${tournamentId}/venues` });
  return { tournamentId, teams, venues, matches: await listMatches(organizer, tournamentId) };
}

export function buildEditParams(match, edit) {
  return {
    tournamentId: match.tournamentId,
    matchId: match.id,
    expected: getExpectedState(match),
    edit,
    editedAt: Date.now(),
  };
}

/** Sends each edit against the match's current version, and returns the resulting record. */
export async function editMatch(organizer, { tournamentId, id }, ...edits) {
  const readRecord = () => organizer.api.readSource({ path: `tournaments/${tournamentId}/events/${id}` });
  for (const edit of edits) await organizer.runCommand('editMatch', buildEditParams((await readRecord()).match, edit));
  return readRecord();
}

export const buildEventEdit = (event) => ({ type: 'addEvent', event: { id: randomUUID(), type: 'goal', ...event } });

export async function addFollower(organizer, client, tournamentId) {
  await client.runCommand('requestAccess', { tournamentId });
  await organizer.runCommand('decideAccessRequests', { tournamentId, userIds: [client.userId], state: 'approved' });
}
