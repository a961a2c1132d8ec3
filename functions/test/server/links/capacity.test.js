import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createRosterEntry, LIMITS } from '@cupside/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { createIsolatedBackend } from '../../../../dev/backend/createIsolatedBackend.js';
import { createLink, redeemLink } from '../../../../dev/seed/links.js';
import { createTournament } from '../../../../dev/seed/tournaments.js';
import { getMemberCapacity, getTeamCapacity, RESERVATION_LIFETIME_MS } from '../../../src/firestore/capacity.js';
import { createReader } from '../../../src/firestore/createReader.js';
import { getMembershipsRef, getRosterRef } from '../../../src/firestore/refs.js';
import { assertRefused, backend as sharedBackend } from '../backend.js';

const backend = createIsolatedBackend(sharedBackend);
const { firestore } = backend;
const organizer = await backend.createUserClient();

const createList = (length, createItem) => Array.from({ length }, createItem);
const countUsed = (capacity) => capacity.countUsed(createReader(firestore));

/** The link and the capacity of a new team that has room for `freeCount` more players. */
async function createTeam({ freeCount }) {
  const { tournamentId, teams } = await createTournament(organizer, { teamCount: 1, hasFixtures: false });
  const scope = { tournamentId, teamId: teams[0].id };
  const batch = firestore.batch();
  for (const playerId of createList(LIMITS.playersPerTeam - freeCount, () => randomUUID())) {
    batch.create(
      getRosterRef(firestore, scope).doc(playerId),
      createRosterEntry({ ...scope, playerId, name: 'Dan O' }),
    );
  }
  await batch.commit();
  const link = await createLink(organizer, { ...scope, kind: 'team' });
  return { scope, link, capacity: getTeamCapacity(firestore, scope) };
}

/** Opens `link` as `userCount` new users at once, and counts each outcome or error code. */
async function redeemConcurrently(link, userCount) {
  const clients = await Promise.all(createList(userCount, () => backend.createGuestClient()));
  const results = await Promise.allSettled(clients.map((client) => redeemLink(client, link)));
  const countsByOutcome = {};
  for (const outcome of results.map(({ value, reason }) => value?.outcome ?? reason.code)) {
    countsByOutcome[outcome] = (countsByOutcome[outcome] ?? 0) + 1;
  }
  return countsByOutcome;
}

const addReservation = ({ reservationsRef }, expiresAt) =>
  reservationsRef.add({ deleteAt: Timestamp.fromMillis(expiresAt) });

test('a burst larger than the player limit fills an empty team exactly', async () => {
  const { link, capacity } = await createTeam({ freeCount: LIMITS.playersPerTeam });

  const countsByOutcome = await redeemConcurrently(link, LIMITS.playersPerTeam + 10);

  assert.deepEqual(countsByOutcome, { joined: LIMITS.playersPerTeam, 'limit-exceeded': 10 });
  assert.equal(await countUsed(capacity), LIMITS.playersPerTeam);
});

test('a burst fills the last memberships exactly', async () => {
  const scope = await createTournament(organizer, { teamCount: 0, hasFixtures: false });
  const batch = firestore.batch();
  for (let index = 1; index < LIMITS.members - 3; index += 1) {
    batch.create(getMembershipsRef(firestore, scope).doc(), { state: 'approved' });
  }
  await batch.commit();
  const link = await createLink(organizer, { tournamentId: scope.tournamentId, kind: 'access' });

  const countsByOutcome = await redeemConcurrently(link, 6);

  assert.deepEqual(countsByOutcome, { accessGranted: 3, 'limit-exceeded': 3 });
  assert.equal(await countUsed(getMemberCapacity(firestore, scope)), LIMITS.members);
});

test('20 simultaneous joins that fill a team retry no transaction', async ({ mock }) => {
  const { link } = await createTeam({ freeCount: 20 });
  const { runTransaction } = firestore;
  let retryCount = 0;
  mock.method(firestore, 'runTransaction', (execute, options) => {
    let hasRun = false;
    const executeAttempt = (transaction) => {
      if (hasRun) retryCount += 1;
      hasRun = true;
      return execute(transaction);
    };
    return runTransaction.call(firestore, executeAttempt, options);
  });

  const countsByOutcome = await redeemConcurrently(link, 20);

  assert.deepEqual({ countsByOutcome, retryCount }, { countsByOutcome: { joined: 20 }, retryCount: 0 });
});

test('neither a join nor a refusal leaves a reservation', async () => {
  const { link, capacity } = await createTeam({ freeCount: 1 });

  await redeemConcurrently(link, 2);

  assert.equal((await capacity.reservationsRef.get()).size, 0);
});

test('an organizer cannot add a player where a join in progress has reserved the capacity', async () => {
  const { scope, capacity } = await createTeam({ freeCount: 1 });
  await addReservation(capacity, Date.now() + RESERVATION_LIFETIME_MS);

  const request = organizer.runCommand('addPlayer', { ...scope, playerId: randomUUID(), name: 'Noor Patel' });

  await assertRefused(request, 'limit-exceeded');
});

test('the expired reservation of a crashed request does not count', async () => {
  const { link, capacity } = await createTeam({ freeCount: 1 });
  await addReservation(capacity, Date.now() - 1);

  assert.deepEqual(await redeemConcurrently(link, 1), { joined: 1 });
});
