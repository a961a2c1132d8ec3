import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { createRosterEntry, groupClaimsByTeam, LIMITS } from '@cupside/domain';
import { registerAccount } from '../../../../dev/seed/accounts.js';
import { createLink, expireLink, redeemLink, revokeLink } from '../../../../dev/seed/links.js';
import { createTournament } from '../../../../dev/seed/tournaments.js';
import { dispatchCommand } from '../../../src/commands/dispatchCommand.js';
import { assertRefused, backend } from '../backend.js';

const organizer = await backend.createUserClient();
const { tournamentId } = await createTournament(organizer, { teamCount: 0, hasFixtures: false });
const tournamentPath = `tournaments/${tournamentId}`;

const readDocument = (collectionName, id) => backend.readDocument(`${tournamentPath}/${collectionName}/${id}`);
const readEntry = (client) => readDocument('roster', client.user.playerId);
const readMembership = (client) => readDocument('memberships', client.userId);
const createAccessLink = () => createLink(organizer, { tournamentId, kind: 'access' });

/** Adds a team to the shared tournament, and returns its link of `kind`. */
async function createTeamWithLink(kind) {
  const teamId = randomUUID();
  await organizer.runCommand('addTeam', { tournamentId, teamId, name: teamId });
  return createLink(organizer, { tournamentId, teamId, kind });
}

async function joinByLink(link) {
  const client = await backend.createUserClient();
  await redeemLink(client, link);
  return client;
}

/** Runs the command in this process, because the Functions emulator starts a worker for each concurrent request. */
function redeemInProcess({ userId }, { token }) {
  const envelope = { commandId: randomUUID(), commandName: 'redeemLink', params: { token } };
  return dispatchCommand(backend.services, { envelope, userId, now: Date.now() });
}

describe('createLink', () => {
  test('the token has 128 bits', async () => {
    assert.match((await createAccessLink()).token, /^[0-9a-f]{32}$/);
  });

  test('the receipt does not hold the token', async () => {
    const commandId = randomUUID();

    const { linkId } = await organizer.runCommand('createLink', { tournamentId, kind: 'access' }, commandId);

    const receipt = await backend.readDocument(`commandReceipts/${organizer.userId}-${commandId}`);
    assert.deepEqual(receipt.result, { linkId });
  });

  test('a captain cannot create an access link', async () => {
    const captain = await joinByLink(await createTeamWithLink('captain'));

    await assertRefused(createLink(captain, { tournamentId, kind: 'access' }), 'organizer-required');
  });

  test('it is refused at the limit of active links', async () => {
    const { tournamentId: fullTournamentId } = await createTournament(organizer, { teamCount: 0, hasFixtures: false });
    const linksRef = backend.firestore.collection(`tournaments/${fullTournamentId}/links`);
    const batch = backend.firestore.batch();
    for (let index = 0; index < LIMITS.activeLinks; index += 1)
      batch.create(linksRef.doc(), { revoked: false, expiresAt: Date.now() + 3_600_000 });
    await batch.commit();

    await assertRefused(createLink(organizer, { tournamentId: fullTournamentId, kind: 'access' }), 'limit-exceeded');
  });
});

describe('redeemLink', () => {
  test('an access link lets a guest read the tournament', async () => {
    const guest = await backend.createGuestClient();

    await redeemLink(guest, await createAccessLink());

    assert.equal((await guest.api.readSource({ path: tournamentPath })).id, tournamentId);
  });

  test('a team link makes its opener a player, and the membership records the link', async () => {
    const link = await createTeamWithLink('team');

    const { role, linkId } = await readMembership(await joinByLink(link));

    assert.deepEqual({ role, linkId }, { role: 'player', linkId: link.id });
  });

  test('opening a link twice counts one use', async () => {
    const link = await createTeamWithLink('team');

    await redeemLink(await joinByLink(link), link);

    assert.equal((await readDocument('links', link.id)).uses, 1);
  });

  const invalidationsByCode = {
    'link-expired': (link) => expireLink(backend.firestore, link),
    'link-revoked': (link) => revokeLink(organizer, link),
    'link-invalid': (link) => backend.firestore.doc(`${tournamentPath}/links/${link.id}`).delete(),
  };
  for (const [code, invalidateLink] of Object.entries(invalidationsByCode)) {
    test(`a ${code} refusal grants nothing and does not identify the tournament`, async () => {
      const [link, guest] = await Promise.all([createAccessLink(), backend.createGuestClient()]);
      await invalidateLink(link);

      const error = await redeemLink(guest, link).catch((refusal) => refusal);

      assert.deepEqual({ code: error.code, values: error.values }, { code, values: {} });
      assert.equal(error.message.includes(tournamentId), false);
      assert.equal(await readMembership(guest), null);
    });
  }

  test('a removed member cannot return by link', async () => {
    const member = await joinByLink(await createAccessLink());
    await backend.firestore.doc(`${tournamentPath}/memberships/${member.userId}`).update({ state: 'removed' });

    await assertRefused(redeemLink(member, await createAccessLink()), 'member-removed');
  });

  test('refused attempts count towards the hourly limit', async () => {
    const guest = await backend.createGuestClient();
    await assertRefused(redeemLink(guest, { token: 'not/a token' }), 'link-invalid');
    await backend.firestore.doc(`rateLimits/linkAttemptsPerHour-${guest.userId}`).update({ count: 30 });

    await assertRefused(redeemLink(guest, await createAccessLink()), 'rate-limited');
  });

  test("a player racing two teams' links is on one roster", async () => {
    const links = [await createTeamWithLink('team'), await createTeamWithLink('team')];
    const player = await backend.createUserClient();

    const results = await Promise.all(links.map((link) => redeemInProcess(player, link)));

    assert.deepEqual(results.map(({ outcome }) => outcome).sort(), ['joined', 'otherTeam']);
  });

  test("deleting a team revokes the team's links", async () => {
    const link = await createTeamWithLink('team');

    await organizer.runCommand('deleteTeam', { tournamentId, teamId: link.teamId });

    assert.equal((await readDocument('links', link.id)).revoked, true);
  });
});

describe('the player limit', () => {
  /** Returns the link of a new team that has an entry with `fields` for each item of `fieldsList`. */
  async function createFilledTeam(fieldsList) {
    const link = await createTeamWithLink('team');
    const batch = backend.firestore.batch();
    for (const fields of fieldsList) {
      const entry = createRosterEntry({ tournamentId, teamId: link.teamId, playerId: randomUUID(), name: 'Dan O' });
      batch.create(backend.firestore.doc(`${tournamentPath}/roster/${entry.id}`), { ...entry, ...fields });
    }
    await batch.commit();
    return link;
  }

  const ALL_BUT_ONE_PLAYER = Array.from({ length: LIMITS.playersPerTeam - 1 }, () => ({}));

  test('of two simultaneous joins, one fills the team and the other is refused', async () => {
    const link = await createFilledTeam(ALL_BUT_ONE_PLAYER);
    const clients = await Promise.all([backend.createUserClient(), backend.createUserClient()]);

    const results = await Promise.allSettled(clients.map((client) => redeemInProcess(client, link)));

    const outcomes = results.map(({ value, reason }) => value?.outcome ?? reason.code);
    assert.deepEqual(outcomes.sort(), ['joined', 'limit-exceeded']);
  });

  test('a deleted player does not count', async () => {
    const link = await createFilledTeam([...ALL_BUT_ONE_PLAYER, { isDeleted: true }]);

    assert.equal((await redeemLink(await backend.createUserClient(), link)).outcome, 'joined');
  });
});

describe('captaincy', () => {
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

  test("transferring a captain revokes the team's captain link and keeps its team link", async () => {
    const [captainLink, { teamId }] = [await createTeamWithLink('captain'), await createTeamWithLink('team')];
    const teamLink = await createLink(organizer, { tournamentId, teamId: captainLink.teamId, kind: 'team' });
    const captain = await joinByLink(captainLink);

    await organizer.runCommand('transferPlayer', { tournamentId, playerId: captain.user.playerId, teamId });

    const links = await Promise.all([captainLink, teamLink].map(({ id }) => readDocument('links', id)));
    assert.deepEqual(
      links.map(({ revoked }) => revoked),
      [true, false],
    );
  });

  test('a captain who leaves becomes a follower, and the team has no captain', async () => {
    const link = await createTeamWithLink('captain');
    const captain = await joinByLink(link);

    await captain.runCommand('leaveTeam', { tournamentId, teamId: link.teamId });

    assert.equal((await readMembership(captain)).role, 'follower');
    assert.equal((await readDocument('teams', link.teamId)).captainId, null);
  });
});
