import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { createRosterEntry, LIMITS } from '@cupside/domain';
import { createLink, expireLink, redeemLink, revokeLink } from '../../../../dev/seed/links.js';
import { createTournament } from '../../../../dev/seed/tournaments.js';
import { assertRefused, backend } from '../backend.js';
import {
  createAccessLink,
  createTeamWithLink,
  joinByLink,
  organizer,
  readDocument,
  readMembership,
  redeemInProcess,
  tournamentId,
  tournamentPath,
} from './linkFixture.js';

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
