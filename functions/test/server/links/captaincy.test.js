import assert from 'node:assert/strict';
import { test } from 'node:test';
import { groupClaimsByTeam } from '@cupside/domain';
import { registerAccount } from '../../../../dev/seed/accounts.js';
import { createLink, redeemLink, revokeLink } from '../../../../dev/seed/links.js';
import { createTournament } from '../../../../dev/seed/tournaments.js';
import { assertRefused, backend } from '../backend.js';
import {
  createTeamWithLink,
  joinByLink,
  organizer,
  readDocument,
  readEntry,
  readMembership,
  redeemInProcess,
  tournamentId,
} from './linkFixture.js';

async function createClaims() {
  const link = await createTeamWithLink('captain');
  const captain = await joinByLink(link);
  const claimants = [await joinByLink(link), await joinByLink(link)];
  const decideClaims = (playerId) =>
    organizer.runCommand('decideCaptaincyClaims', { tournamentId, teamId: link.teamId, playerId });
  const readCaptainId = async () => (await readDocument('teams', link.teamId)).captainId;
  return { link, teamId: link.teamId, captain, claimants, decideClaims, readCaptainId };
}

test('20 people opening a captain link at once make 20 players, one captain and one item to decide', async () => {
  const link = await createTeamWithLink('captain');
  const clients = await Promise.all(Array.from({ length: 20 }, () => backend.createUserClient()));

  const results = await Promise.all(clients.map((client) => redeemInProcess(client, link)));

  const rosterEntries = await Promise.all(clients.map(readEntry));
  const teamClaims = groupClaimsByTeam({ teams: [await readDocument('teams', link.teamId)], rosterEntries });
  assert.deepEqual(
    {
      playerCount: rosterEntries.filter((entry) => entry.teamId === link.teamId).length,
      captainCount: results.filter(({ outcome }) => outcome === 'captain').length,
      claimantCounts: teamClaims.map(({ claimants }) => claimants.length),
      useCount: (await readDocument('links', link.id)).uses,
    },
    { playerCount: 20, captainCount: 1, claimantCounts: [19], useCount: 20 },
  );
});

test('confirming one claim replaces the captain and ends the other claims', async () => {
  const { claimants, decideClaims, readCaptainId } = await createClaims();

  await decideClaims(claimants[1].user.playerId);

  assert.equal(await readCaptainId(), claimants[1].userId);
  assert.equal((await readEntry(claimants[0])).captaincyClaim, null);
});

test('declining the claims keeps the captain', async () => {
  const { captain, decideClaims, readCaptainId } = await createClaims();

  await decideClaims(null);

  assert.equal(await readCaptainId(), captain.userId);
});

test('a claimant who left the team cannot be confirmed', async () => {
  const { teamId, claimants, decideClaims } = await createClaims();
  await claimants[0].runCommand('leaveTeam', { tournamentId, teamId });

  await assertRefused(decideClaims(claimants[0].user.playerId), 'claim-not-found');
});

test("a guest's claim takes effect when they register", async () => {
  const link = await createTeamWithLink('captain');
  const guest = await backend.createGuestClient();
  assert.equal((await redeemLink(guest, link)).outcome, 'registrationNeeded');

  const account = { email: `${guest.userId}@example.com`, firstName: 'Noor', lastName: 'Patel' };
  await registerAccount(backend.environment, account, guest);
  await backend.waitForJobs({ userId: guest.userId });

  assert.equal((await readDocument('teams', link.teamId)).captainId, guest.userId);
});

test("a guest's registration grants no captaincy in a closed tournament", async () => {
  const closed = await createTournament(organizer, { teamCount: 1, hasFixtures: false });
  const scope = { tournamentId: closed.tournamentId, teamId: closed.teams[0].id };
  const guest = await backend.createGuestClient();
  await redeemLink(guest, await createLink(organizer, { ...scope, kind: 'captain' }));
  await organizer.runCommand('setTournamentStatus', { tournamentId: scope.tournamentId, transition: 'cancel' });

  const account = { email: `${guest.userId}@example.com`, firstName: 'Noor', lastName: 'Patel' };
  await registerAccount(backend.environment, account, guest);
  await backend.waitForJobs({ userId: guest.userId });

  const team = await backend.readDocument(`tournaments/${scope.tournamentId}/teams/${scope.teamId}`);
  assert.equal(team.captainId, null);
});

test('reopening a revoked link does not grant a claimant the vacant captaincy', async () => {
  const { link, teamId, captain, claimants, readCaptainId } = await createClaims();
  await revokeLink(organizer, link);
  await captain.runCommand('leaveTeam', { tournamentId, teamId });

  await redeemLink(claimants[0], link);

  assert.equal(await readCaptainId(), null);
});

test('a captain who was taken off the team cannot return by the captain link', async () => {
  const link = await createTeamWithLink('captain');
  const captain = await joinByLink(link);

  await organizer.runCommand('removePlayer', { tournamentId, playerId: captain.user.playerId });

  await assertRefused(captain.runCommand('redeemLink', { token: link.token, isRejoining: true }), 'link-revoked');
});

test("transferring a captain revokes the team's captain link and its team link", async () => {
  const [captainLink, { teamId }] = [await createTeamWithLink('captain'), await createTeamWithLink('team')];
  const teamLink = await createLink(organizer, { tournamentId, teamId: captainLink.teamId, kind: 'team' });
  const captain = await joinByLink(captainLink);

  await organizer.runCommand('transferPlayer', { tournamentId, playerId: captain.user.playerId, teamId });

  const links = await Promise.all([captainLink, teamLink].map(({ id }) => readDocument('links', id)));
  assert.deepEqual(
    links.map(({ revoked }) => revoked),
    [true, true],
  );
});

test('a captain who leaves becomes a follower, and the team has no captain', async () => {
  const link = await createTeamWithLink('captain');
  const captain = await joinByLink(link);

  await captain.runCommand('leaveTeam', { tournamentId, teamId: link.teamId });

  assert.equal((await readMembership(captain)).role, 'follower');
  assert.equal((await readDocument('teams', link.teamId)).captainId, null);
});
