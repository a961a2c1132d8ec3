import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@cupside/domain';
import { createTournament } from '../../../../dev/seed/tournaments.js';
import { assertRefused, backend } from '../backend.js';

const organizer = await backend.createUserClient();
const createDraft = () => createTournament(organizer, { teamCount: 0, hasFixtures: false });
const { tournamentId } = await createDraft();

const getMembershipPath = ({ userId }) => `tournaments/${tournamentId}/memberships/${userId}`;
const readState = async (client) => (await backend.readDocument(getMembershipPath(client)))?.state ?? null;
const readTournament = (client) => client.api.readSource({ path: `tournaments/${tournamentId}` });

function decideRequests(clients, state) {
  const userIds = clients.map(({ userId }) => userId);
  return organizer.runCommand('decideAccessRequests', { tournamentId, userIds, state });
}

async function createRequester() {
  const guest = await backend.createGuestClient();
  await guest.runCommand('requestAccess', { tournamentId });
  return guest;
}

test('a pending request opens no data', async () => {
  await assertRefused(readTournament(await createRequester()), 'permission-denied');
});

test('approval opens the tournament', async () => {
  const guest = await createRequester();

  await decideRequests([guest], 'approved');

  assert.equal((await readTournament(guest)).id, tournamentId);
});

test('a pending request can be withdrawn', async () => {
  const guest = await createRequester();

  await guest.runCommand('withdrawAccessRequest', { tournamentId });

  assert.equal(await readState(guest), null);
});

test('withdrawing does not erase a denial', async () => {
  const guest = await createRequester();
  await decideRequests([guest], 'denied');

  await guest.runCommand('withdrawAccessRequest', { tournamentId });

  assert.equal(await readState(guest), 'denied');
});

test('approving several requests skips a withdrawn one', async () => {
  const guests = [await createRequester(), await createRequester()];
  await guests[0].runCommand('withdrawAccessRequest', { tournamentId });

  await decideRequests(guests, 'approved');

  assert.deepEqual(await Promise.all(guests.map(readState)), [null, 'approved']);
});

test('a denied request cannot be repeated at once', async () => {
  const guest = await createRequester();
  await decideRequests([guest], 'denied');

  await assertRefused(guest.runCommand('requestAccess', { tournamentId }), 'request-too-soon');
});

test('a denied request can be repeated after 24 hours', async () => {
  const guest = await createRequester();
  await backend.firestore.doc(getMembershipPath(guest)).update({ state: 'denied', decidedAt: Date.now() - DAY_MS });

  await guest.runCommand('requestAccess', { tournamentId });

  assert.equal(await readState(guest), 'pending');
});

test('an unlisted tournament takes no requests', async () => {
  const unlistedId = (await createDraft()).tournamentId;
  await backend.firestore.doc(`tournaments/${unlistedId}`).update({ isListed: false });
  const guest = await backend.createGuestClient();

  await assertRefused(guest.runCommand('requestAccess', { tournamentId: unlistedId }), 'tournament-unavailable');
});
