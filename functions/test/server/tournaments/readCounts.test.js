import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { countDocuments } from '../../../../bench/countDocuments.js';
import { addCommunity } from '../../../../bench/profile/addCommunity.js';
import { writeLeague } from '../../../../bench/storeLeague.js';
import { createIsolatedBackend } from '../../../../dev/backend/createIsolatedBackend.js';
import { editMatch } from '../../../../dev/seed/tournaments.js';
import { backend as sharedBackend } from '../backend.js';

const backend = createIsolatedBackend(sharedBackend);

async function createLeague(size) {
  const league = await writeLeague(backend, { followerCount: 1, playersPerTeam: 11, unplayedRoundCount: 0, ...size });
  await addCommunity(backend, league);
  return league;
}

const leagues = [await createLeague({ teamCount: 2 }), await createLeague({ teamCount: 5 })];

/** `prepareParams(league)` resolves to the params besides `tournamentId`. */
async function listReadCounts(commandName, prepareParams, selectedLeagues = leagues) {
  const readCounts = [];
  for (const league of selectedLeagues) {
    const params = { tournamentId: league.tournamentId, ...(await prepareParams(league)) };
    readCounts.push((await countDocuments(() => league.organizer.runCommand(commandName, params))).readCount);
  }
  return readCounts;
}

async function addLateTeam({ organizer, tournamentId }) {
  const teamId = randomUUID();
  await organizer.runCommand('addTeam', { tournamentId, teamId, name: 'Late Entry' });
  return { teamId };
}

async function denyRequests({ organizer, tournamentId, path }) {
  const userIds = (await organizer.api.readSource({ path: `${path}/memberships` })).map(({ userId }) => userId);
  await organizer.runCommand('decideAccessRequests', { tournamentId, userIds, state: 'denied' });
}

test('createLink reads no more in a league with more links', async () => {
  const [smallCount, largeCount] = await listReadCounts('createLink', () => ({ kind: 'access' }));

  assert.equal(largeCount, smallCount);
});

test("listing one team's photos reads no more in a league with more teams", async () => {
  const [smallCount, largeCount] = await listReadCounts('listRosterPhotos', ({ teams }) => ({
    playerIds: teams[0].players.map(({ playerId }) => playerId),
  }));

  assert.equal(largeCount, smallCount);
});

test('a change of the match clock enqueues no job', async () => {
  const { organizer, tournamentId, unplayedMatches } = await createLeague({ teamCount: 2, unplayedRoundCount: 1 });
  const jobsQuery = backend.firestore.collection('jobs').where('params.tournamentId', '==', tournamentId);
  const startedAt = Date.now();
  await editMatch(organizer, unplayedMatches[0], { type: 'start', startedAt });
  const { size: previousJobCount } = await jobsQuery.get();

  await editMatch(organizer, unplayedMatches[0], {
    type: 'setClock',
    clockStartedAt: startedAt,
    clockPausedAt: startedAt,
  });

  assert.equal((await jobsQuery.get()).size, previousJobCount);
});

test('deleting a team without matches reads no more in a larger league', async () => {
  const [smallCount, largeCount] = await listReadCounts('deleteTeam', addLateTeam);

  assert.equal(largeCount, smallCount);
});

test('deleteVenue reads no more in a league with more results', async () => {
  const [smallCount, largeCount] = await listReadCounts('deleteVenue', ({ venues }) => ({ venueId: venues[0].id }));

  assert.equal(largeCount, smallCount);
});

test("importTeams reads no more when the other teams' rosters are larger", async () => {
  const rosterLeagues = [leagues[0], await createLeague({ teamCount: 2, playersPerTeam: 20 })];
  const buildParams = () => ({ teams: [{ teamId: randomUUID(), isNew: true, name: 'Imported', players: [] }] });

  const [smallCount, largeCount] = await listReadCounts('importTeams', buildParams, rosterLeagues);

  assert.equal(largeCount, smallCount);
});

test('finishing a tournament reads no more in a league with more matches', async () => {
  const ownLeagues = [await createLeague({ teamCount: 2 }), await createLeague({ teamCount: 5 })];
  for (const league of ownLeagues) await denyRequests(league);

  const [smallCount, largeCount] = await listReadCounts(
    'setTournamentStatus',
    () => ({ transition: 'finish' }),
    ownLeagues,
  );

  assert.equal(largeCount, smallCount);
});
