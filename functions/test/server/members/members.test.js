import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { addRosterUser } from '../../../../dev/backend/addRosterUser.js';
import { writeCaptain } from '../../../../dev/backend/writeCaptain.js';
import { createLink, redeemLink } from '../../../../dev/seed/links.js';
import { writeMembership } from '../../../../dev/seed/members.js';
import { createTournament } from '../../../../dev/seed/tournaments.js';
import { assertRefused, backend } from '../backend.js';

let owner;
let tournamentId;
let teamId;

before(async () => {
  owner = await backend.createUserClient();
  const league = await createTournament(owner, { teamCount: 2, hasFixtures: false });
  tournamentId = league.tournamentId;
  teamId = league.teams[0].id;
});

const readDocument = (...segments) => backend.readDocument(['tournaments', tournamentId, ...segments].join('/'));
const readMembership = ({ userId }) => readDocument('memberships', userId);
const actOnMember = (caller, commandName, { userId }, params) =>
  caller.runCommand(commandName, { tournamentId, userId, ...params });
const removeMember = (caller, member, revokesUsedLink = false) =>
  actOnMember(caller, 'removeMember', member, { revokesUsedLink });
const leaveTournament = (member) => member.runCommand('leaveTournament', { tournamentId });
const readTeams = (client) => client.api.readSource({ path: `tournaments/${tournamentId}/teams` });

async function addMember(fields) {
  const client = await backend.createUserClient({ firstName: 'Priya', lastName: 'Nair' });
  await writeMembership(backend, { tournamentId, user: client.user, ...fields });
  return client;
}

async function addPlayer() {
  const client = await backend.createUserClient({ firstName: 'Daniel', lastName: 'Okafor' });
  await addRosterUser(backend, { tournamentId, teamId, user: client.user });
  return client;
}

async function addCaptain() {
  const client = await backend.createUserClient();
  await writeCaptain(backend.firestore, { tournamentId, teamId, user: client.user });
  return client;
}

async function addMemberByLink() {
  const link = await createLink(owner, { tournamentId, kind: 'access' });
  const member = await backend.createUserClient();
  await redeemLink(member, link);
  return { member, link };
}

describe('removal', () => {
  test('a removed member loses access', async () => {
    const member = await addMember();

    await removeMember(owner, member);

    await assertRefused(readTeams(member), 'permission-denied');
  });

  test('a removed member cannot return by the link they used', async () => {
    const { member, link } = await addMemberByLink();

    await removeMember(owner, member);

    await assertRefused(redeemLink(member, link), 'member-removed');
  });

  test('the link they used is revoked on request', async () => {
    const { member, link } = await addMemberByLink();

    await removeMember(owner, member, true);

    assert.equal((await readDocument('links', link.id)).revoked, true);
  });

  test('removing a captain ends the captaincy', async () => {
    await removeMember(owner, await addCaptain());

    assert.equal((await readDocument('teams', teamId)).captainId, null);
  });

  test("removing a captain revokes their team's links", async () => {
    const captain = await addCaptain();
    const link = await createLink(owner, { tournamentId, kind: 'team', teamId });

    await removeMember(owner, captain);

    assert.equal((await readDocument('links', link.id)).revoked, true);
  });

  test('removing a captain keeps the links that they could not manage', async () => {
    const captain = await addCaptain();
    const link = await createLink(owner, { tournamentId, kind: 'access' });

    await removeMember(owner, captain);

    assert.equal((await readDocument('links', link.id)).revoked, false);
  });

  test('removing a former captain revokes the links that they created', async () => {
    const formerCaptain = await addCaptain();
    const link = await createLink(formerCaptain, { tournamentId, kind: 'team', teamId });
    await addCaptain();

    await removeMember(owner, formerCaptain);

    assert.equal((await readDocument('links', link.id)).revoked, true);
  });

  test('removing a co-organizer revokes a link that the owner created', async () => {
    const link = await createLink(owner, { tournamentId, kind: 'access' });

    await removeMember(owner, await addMember({ role: 'organizer' }));

    assert.equal((await readDocument('links', link.id)).revoked, true);
  });

  test('removing a claimant ends their claim and keeps the captain', async () => {
    const [captain, claimant] = await Promise.all([addCaptain(), backend.createUserClient()]);
    await redeemLink(claimant, await createLink(owner, { tournamentId, kind: 'captain', teamId }));

    await removeMember(owner, claimant);

    const { captaincyClaim } = await readDocument('roster', claimant.user.playerId);
    assert.deepEqual([captaincyClaim, (await readDocument('teams', teamId)).captainId], [null, captain.userId]);
  });

  test('a restored member has access again', async () => {
    const member = await addMember({ state: 'removed' });

    await actOnMember(owner, 'restoreMember', member);

    assert.equal((await readTeams(member)).length, 2);
  });

  test('a co-organizer can remove a member', async () => {
    const [coOrganizer, member] = await Promise.all([addMember({ role: 'organizer' }), addMember()]);

    await removeMember(coOrganizer, member);

    assert.equal((await readMembership(member)).state, 'removed');
  });

  test('a co-organizer cannot remove the owner', async () => {
    await assertRefused(removeMember(await addMember({ role: 'organizer' }), owner), 'owner-required');
  });
});

describe('leaving', () => {
  test('a player who leaves is off the team, and the entry keeps their name', async () => {
    const player = await addPlayer();

    await leaveTournament(player);

    const entry = await readDocument('roster', player.user.playerId);
    assert.deepEqual([await readMembership(player), entry.teamId, entry.name], [null, null, 'Daniel Okafor']);
  });

  test('leaving never erases a removal', async () => {
    const member = await addMember({ state: 'removed' });

    await assertRefused(leaveTournament(member), 'access-required');

    assert.equal((await readMembership(member)).state, 'removed');
  });
});

describe('roles', () => {
  test('a promoted player is an organizer and stays on the team', async () => {
    const player = await addPlayer();

    await actOnMember(owner, 'promoteMember', player);

    const entry = await readDocument('roster', player.user.playerId);
    assert.deepEqual([(await readMembership(player)).role, entry.teamId], ['organizer', teamId]);
  });

  test('a guest cannot be promoted', async () => {
    const guest = await backend.createGuestClient();
    await writeMembership(backend, { tournamentId, user: guest.user });

    await assertRefused(actOnMember(owner, 'promoteMember', guest), 'member-is-guest');
  });

  test('a pending user cannot be promoted', async () => {
    await assertRefused(actOnMember(owner, 'promoteMember', await addMember({ state: 'pending' })), 'member-not-found');
  });

  test('a demoted co-organizer who plays is a player', async () => {
    const player = await addPlayer();
    await actOnMember(owner, 'promoteMember', player);

    await actOnMember(owner, 'demoteMember', player);

    assert.equal((await readMembership(player)).role, 'player');
  });

  test('demoting a co-organizer revokes the links that they could read', async () => {
    const link = await createLink(owner, { tournamentId, kind: 'access' });

    await actOnMember(owner, 'demoteMember', await addMember({ role: 'organizer' }));

    assert.equal((await readDocument('links', link.id)).revoked, true);
  });

  test('the owner cannot be demoted', async () => {
    await assertRefused(actOnMember(owner, 'demoteMember', owner), 'transfer-required');
  });

  test('after a transfer the member owns the tournament, and the previous owner can leave', async () => {
    const scope = { tournamentId: (await createTournament(owner, { teamCount: 0, hasFixtures: false })).tournamentId };
    const member = await addMember(scope);

    await actOnMember(owner, 'transferOwnership', member, scope);
    await owner.runCommand('leaveTournament', scope);

    const path = `tournaments/${scope.tournamentId}`;
    const { organizerId, organizerName } = await backend.readDocument(path);
    const memberships = await member.api.readSource({ path: `${path}/memberships` });
    assert.deepEqual([organizerId, organizerName, memberships.length], [member.userId, 'Priya N.', 1]);
  });
});
