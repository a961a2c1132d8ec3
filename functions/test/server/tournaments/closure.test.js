import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createIsolatedBackend } from '../../../../dev/backend/createIsolatedBackend.js';
import { executeAllJobs } from '../../../../dev/backend/executeAllJobs.js';
import { recordHomeGoals, writeMembership } from '../../../../dev/seed/members.js';
import { createTournament } from '../../../../dev/seed/tournaments.js';
import { backend as sharedBackend } from '../backend.js';

const backend = createIsolatedBackend(sharedBackend);

async function createLeague() {
  const owner = await backend.createUserClient();
  const league = await createTournament(owner, { teamCount: 2, playersPerTeam: 1 });
  const readPath = (path) => owner.api.readSource({ path: `tournaments/${league.tournamentId}/${path}` });
  return { ...league, owner, readPath };
}

const setStatus = ({ owner, tournamentId }, transition) =>
  owner.runCommand('setTournamentStatus', { tournamentId, transition });

async function deleteOwner({ owner }) {
  await owner.runCommand('deleteAccount', {});
  await executeAllJobs(backend);
}

async function startMatchWithGoal({ owner, teams, matches: [match] }) {
  const [{ playerId }] = teams.find(({ id }) => id === match.homeTeamId).players;
  return (await recordHomeGoals(owner, match, [playerId])).match;
}

for (const [title, closeTournament] of [
  ['finishing a tournament', (league) => setStatus(league, 'finish')],
  ['cancelling a tournament', (league) => setStatus(league, 'cancel')],
  ["deleting the only organizer's account", deleteOwner],
]) {
  test(`${title} ends its pending requests and no other membership`, async () => {
    const league = await createLeague();
    const userIds = [];
    for (const state of ['pending', 'approved', 'denied', 'removed']) {
      const { user } = await backend.createGuestClient();
      await writeMembership(backend, { tournamentId: league.tournamentId, user, state });
      userIds.push(user.id);
    }

    await closeTournament(league);

    const memberships = await Promise.all(userIds.map((userId) => league.readPath(`memberships/${userId}`)));
    assert.deepEqual(
      memberships.map((membership) => membership?.state),
      [undefined, 'approved', 'denied', 'removed'],
    );
  });
}

test("an owner's deletion that cancels the tournament abandons its live match", async () => {
  const league = await createLeague();
  const { id } = await startMatchWithGoal(league);
  await executeAllJobs(backend);

  await deleteOwner(league);

  const { status, homeScore } = await league.readPath(`matches/${id}`);
  const { rows: playerRows } = await league.readPath('stats/players');
  assert.deepEqual({ status, homeScore, playerRows }, { status: 'postponed', homeScore: 0, playerRows: [] });
});

test("an owner's deletion that transfers the tournament leaves its live match live", async () => {
  const league = await createLeague();
  const { user } = await backend.createUserClient();
  await writeMembership(backend, { tournamentId: league.tournamentId, user, role: 'organizer' });
  const { id } = await startMatchWithGoal(league);

  await deleteOwner(league);

  assert.equal((await league.readPath(`matches/${id}`)).status, 'live');
});
