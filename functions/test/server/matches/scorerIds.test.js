import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addRosterUser } from '../../../../dev/backend/addRosterUser.js';
import { createIsolatedBackend } from '../../../../dev/backend/createIsolatedBackend.js';
import { executeAllJobs } from '../../../../dev/backend/executeAllJobs.js';
import { recordHomeGoals } from '../../../../dev/seed/members.js';
import { createTournament } from '../../../../dev/seed/tournaments.js';
import { assertRefused, backend as sharedBackend } from '../backend.js';

const backend = createIsolatedBackend(sharedBackend);
const organizer = await backend.createUserClient();
const { tournamentId, matches } = await createTournament(organizer, { teamCount: 4 });

async function listGoalScorerIds(match, playerId) {
  const { events } = await recordHomeGoals(organizer, match, [playerId]);
  return events.map((event) => event.playerId);
}

async function addHomePlayer(match) {
  const client = await backend.createUserClient();
  await addRosterUser(backend, { tournamentId, teamId: match.homeTeamId, user: client.user });
  return client;
}

test("a goal by another tournament's player is refused", async () => {
  const { teams } = await createTournament(organizer, { teamCount: 1, playersPerTeam: 1, hasFixtures: false });

  await assertRefused(listGoalScorerIds(matches.shift(), teams[0].players[0].playerId), 'player-not-in-team');
});

test('a goal by a user who was never on the roster is refused', async () => {
  const { user } = await backend.createUserClient();

  await assertRefused(listGoalScorerIds(matches.shift(), user.playerId), 'player-not-in-team');
});

test('a goal by a player who has deleted their account lands without a scorer', async () => {
  const match = matches.shift();
  const player = await addHomePlayer(match);
  await player.runCommand('deleteAccount', {});
  await executeAllJobs(backend);

  assert.deepEqual(await listGoalScorerIds(match, player.user.playerId), [null]);
});

test('a goal by a player whose queued addition was discarded lands without a scorer', async () => {
  assert.deepEqual(await listGoalScorerIds(matches.shift(), randomUUID()), [null]);
});

test('a goal by a player who has left the tournament keeps its scorer', async () => {
  const match = matches.shift();
  const player = await addHomePlayer(match);
  await player.runCommand('leaveTournament', { tournamentId });

  assert.deepEqual(await listGoalScorerIds(match, player.user.playerId), [player.user.playerId]);
});
