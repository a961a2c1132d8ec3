import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createIsolatedBackend } from '../../../../dev/backend/createIsolatedBackend.js';
import { createLink, redeemLink } from '../../../../dev/seed/links.js';
import { writeMembership } from '../../../../dev/seed/members.js';
import { createTournament } from '../../../../dev/seed/tournaments.js';
import { backend as sharedBackend } from '../backend.js';

const backend = createIsolatedBackend(sharedBackend);

/** A tournament with four named links, and a `captain` who redeemed the `captain` link. */
async function createFixture() {
  const owner = await backend.createUserClient();
  const { tournamentId, teams } = await createTournament(owner, { teamCount: 2, hasFixtures: false });
  const scope = { tournamentId, teamId: teams[0].id };
  const links = {
    access: await createLink(owner, { tournamentId, kind: 'access' }),
    team: await createLink(owner, { ...scope, kind: 'team' }),
    captain: await createLink(owner, { ...scope, kind: 'captain' }),
    otherTeam: await createLink(owner, { tournamentId, teamId: teams[1].id, kind: 'team' }),
  };

  async function joinByLink(link) {
    const client = await backend.createUserClient();
    await redeemLink(client, link);
    return client;
  }

  async function listRevokedNames() {
    const storedLinks = await owner.api.readSource({ path: `tournaments/${tournamentId}/links` });
    return Object.keys(links).filter((name) => storedLinks.find(({ id }) => id === links[name].id).revoked);
  }

  return { owner, tournamentId, scope, links, joinByLink, listRevokedNames, captain: await joinByLink(links.captain) };
}

test('an organizer who leaves revokes every link', async () => {
  const { tournamentId, listRevokedNames } = await createFixture();
  const coOrganizer = await backend.createUserClient();
  await writeMembership(backend, { tournamentId, user: coOrganizer.user, role: 'organizer' });

  await coOrganizer.runCommand('leaveTournament', { tournamentId });

  assert.deepEqual(await listRevokedNames(), ['access', 'team', 'captain', 'otherTeam']);
});

test("a captain who leaves the tournament revokes the team's links", async () => {
  const { tournamentId, captain, listRevokedNames } = await createFixture();

  await captain.runCommand('leaveTournament', { tournamentId });

  assert.deepEqual(await listRevokedNames(), ['team', 'captain']);
});

test("a captain who leaves the team revokes the team's links except the one they redeemed", async () => {
  const { scope, captain, listRevokedNames } = await createFixture();

  await captain.runCommand('leaveTeam', scope);

  assert.deepEqual(await listRevokedNames(), ['team']);
});

test("taking a captain off the roster revokes the team's links", async () => {
  const { owner, tournamentId, captain, listRevokedNames } = await createFixture();

  await owner.runCommand('removePlayer', { tournamentId, playerId: captain.user.playerId });

  assert.deepEqual(await listRevokedNames(), ['team', 'captain']);
});

test("replacing a captain revokes the team's links", async () => {
  const { owner, scope, links, joinByLink, listRevokedNames } = await createFixture();
  const claimant = await joinByLink(links.captain);

  await owner.runCommand('decideCaptaincyClaims', { ...scope, playerId: claimant.user.playerId });

  assert.deepEqual(await listRevokedNames(), ['team', 'captain']);
});

test('declining a captaincy claim revokes nothing', async () => {
  const { owner, scope, links, joinByLink, listRevokedNames } = await createFixture();
  await joinByLink(links.captain);

  await owner.runCommand('decideCaptaincyClaims', { ...scope, playerId: null });

  assert.deepEqual(await listRevokedNames(), []);
});

test('a player who leaves revokes nothing', async () => {
  const { tournamentId, links, joinByLink, listRevokedNames } = await createFixture();
  const player = await joinByLink(links.team);

  await player.runCommand('leaveTournament', { tournamentId });

  assert.deepEqual(await listRevokedNames(), []);
});
