import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, describe, test } from 'node:test';
import { addRosterUser } from '../../../../dev/backend/addRosterUser.js';
import { enterAsGuest, registerAccount } from '../../../../dev/seed/accounts.js';
import { createTournament } from '../../../../dev/seed/tournaments.js';
import { DELETION_STEPS } from '../../../src/deletion/deletionSteps.js';
import { markUserDeleted } from '../../../src/deletion/markUserDeleted.js';
import { createReader } from '../../../src/firestore/createReader.js';
import { runInTransaction } from '../../../src/firestore/runInTransaction.js';
import { enqueueJob } from '../../../src/jobs/enqueueJob.js';
import { assertRefused, backend } from '../backend.js';
import { createActiveUser } from './createActiveUser.js';
import { findTraces } from './findTraces.js';

const createJobContext = () => ({ ...backend.services, reader: createReader(backend.firestore), now: Date.now() });
const readRows = async ({ tournamentId }, name) =>
  (await backend.readDocument(`tournaments/${tournamentId}/stats/${name}`)).rows;

async function deleteAccount(client) {
  await client.runCommand('deleteAccount', {});
  await backend.waitForJobs({ userId: client.userId });
}

/** Runs the job up to each step in turn, from the first step each time, as a retry after a crash does. */
async function deleteWithInterruptions({ userId }) {
  await runInTransaction(createJobContext(), (context) => markUserDeleted(context, userId));
  for (let stepCount = 1; stepCount <= DELETION_STEPS.length; stepCount += 1) {
    for (const executeStep of DELETION_STEPS.slice(0, stepCount)) await executeStep(createJobContext(), userId);
  }
}

for (const [title, executeDeletion] of [
  ['a deletion', deleteAccount],
  ['a deletion that is interrupted after each step', deleteWithInterruptions],
]) {
  describe(title, () => {
    let fixture;
    let initialState;

    before(async () => {
      fixture = await createActiveUser(backend);
      initialState = {
        standings: await readRows(fixture.league, 'standings'),
        traces: await findTraces(backend, fixture.personalValues),
        preview: await fixture.client.runCommand('getDeletionPreview', {}),
      };
      await executeDeletion(fixture.client);
      await backend.waitForJobs({ tournamentId: fixture.league.tournamentId });
    });

    test('leaves no name, address, push token or media URL in any document or Auth user', async () => {
      assert.ok(initialState.traces.length > 10, 'The scan finds the values before the deletion');
      assert.deepEqual(await findTraces(backend, fixture.personalValues), []);
    });

    test('leaves the user id only on the emptied user and on the tournament that has no successor', async () => {
      const { userId } = fixture.client;

      assert.deepEqual(await findTraces(backend, [userId]), [
        `tournaments/${fixture.soloTournamentId}`,
        `users/${userId}`,
      ]);
      assert.deepEqual(Object.keys(await backend.readDocument(`users/${userId}`)).sort(), ['deletedAt', 'id']);
    });

    test('leaves the player ID only as a reservation', async () => {
      const { playerId } = fixture.client.user;

      assert.deepEqual(await findTraces(backend, [playerId]), [`players/${playerId}`]);
    });

    test('removes every file from the MediaStore', async () => {
      const files = await Promise.all(fixture.mediaUrls.map((url) => backend.services.mediaStore.findFile(url)));

      assert.deepEqual(files, [null, null, null]);
    });

    test('keeps the standings identical', async () => {
      assert.equal(initialState.standings[0].goalsFor, 2);
      assert.deepEqual(await readRows(fixture.league, 'standings'), initialState.standings);
    });

    test('keeps the goals and the card under one deleted player', async () => {
      const [row, ...otherRows] = await readRows(fixture.league, 'players');
      const entry = await backend.readDocument(`tournaments/${fixture.league.tournamentId}/roster/${row.playerId}`);

      assert.deepEqual([row.goalCount, row.yellowCardCount, otherRows], [2, 1, []]);
      assert.equal(entry.isDeleted, true);
    });

    test('lets no guest enter with the deleted player’s id', async () => {
      const [{ playerId }] = await readRows(fixture.league, 'players');
      const client = backend.createSignedOutClient();
      await client.api.signInAsGuest();

      await assertRefused(client.runCommand('createGuest', { playerId }), 'duplicate-id');
    });

    test('keeps the ban under the deleted player', async () => {
      const [{ playerId }] = await readRows(fixture.league, 'players');

      assert.deepEqual(await readRows(fixture.league, 'bans'), [
        { playerId, reason: 'red', remainingMatchCount: 1, matchIds: [] },
      ]);
    });

    test('revokes the user’s links', async () => {
      const { tournamentId, teamLink } = fixture.league;

      assert.equal((await backend.readDocument(`tournaments/${tournamentId}/links/${teamLink.id}`)).revoked, true);
    });

    test('was previewed with each owned tournament’s outcome', () => {
      assert.deepEqual(
        initialState.preview.ownedTournaments.map(({ id, outcome, successorName }) => [id, outcome, successorName]),
        [
          [fixture.soloTournamentId, 'cancelled', null],
          [fixture.sharedTournamentId, 'transferred', 'Martin H.'],
        ],
      );
    });

    test('passes a tournament to its co-organizer', async () => {
      const tournament = await backend.readDocument(`tournaments/${fixture.sharedTournamentId}`);

      assert.deepEqual([tournament.organizerId, tournament.status], [fixture.peer.userId, 'draft']);
    });

    test('cancels a tournament without a co-organizer, which members still read', async () => {
      const tournament = await fixture.peer.api.readSource({ path: `tournaments/${fixture.soloTournamentId}` });

      assert.deepEqual([tournament.status, tournament.isListed], ['cancelled', false]);
    });

    test('lets the old ID token read nothing', async () => {
      const { api, userId } = fixture.client;
      const tournamentPath = `tournaments/${fixture.league.tournamentId}`;

      for (const path of [
        `users/${userId}`,
        `users/${userId}/notifications`,
        tournamentPath,
        `${tournamentPath}/matches`,
      ]) {
        await assertRefused(api.readSource({ path }), 'permission-denied');
      }
    });

    test('lets the old ID token write nothing', async () => {
      const { api, userId, runCommand } = fixture.client;
      const fields = { storyId: 'story', tournamentId: fixture.league.tournamentId, userId, viewedAt: 1 };

      await assertRefused(api.writeDocument({ path: `users/${userId}/storyViews/story`, fields }), 'permission-denied');
      await assertRefused(runCommand('createGuest', { playerId: randomUUID() }), 'sign-in-required');
    });
  });
}

test('a guest can delete their account', async (testContext) => {
  const guest = await enterAsGuest(backend.environment);
  testContext.after(guest.close);

  await deleteAccount(guest);

  assert.deepEqual(await findTraces(backend, [guest.userId]), [`users/${guest.userId}`]);
});

test('a suspended user can preview their deletion', async () => {
  const client = await backend.createUserClient({ suspendedAt: Date.now() });

  assert.deepEqual(await client.runCommand('getDeletionPreview', {}), { ownedTournaments: [] });
});

test('a suspended user can delete their account', async () => {
  const client = await backend.createUserClient({ suspendedAt: Date.now() });

  await deleteAccount(client);

  assert.deepEqual(await findTraces(backend, [client.user.email]), []);
});

test('a repeated deletion succeeds and changes nothing', async () => {
  const client = await backend.createUserClient();
  await deleteAccount(client);
  const deletedUser = await backend.readDocument(`users/${client.userId}`);

  await client.runCommand('deleteAccount', {});

  assert.deepEqual(await backend.readDocument(`users/${client.userId}`), deletedUser);
});

test('the address can register again, as a new player', async () => {
  const client = await backend.createUserClient();
  await deleteAccount(client);

  const account = { email: client.user.email, firstName: 'Maya', lastName: 'Lindqvist' };
  const { user } = await registerAccount(backend.environment, account, backend.createSignedOutClient());

  assert.notEqual(user.playerId, client.user.playerId);
});

test('a guest whose merge runs after the account was deleted is erased too', async () => {
  const { tournamentId, teams } = await createTournament(await backend.createUserClient(), {
    teamCount: 1,
    hasFixtures: false,
  });
  const account = await backend.createUserClient();
  const { user: guest } = await backend.createGuestClient({ firstName: randomUUID() });
  await addRosterUser(backend, { tournamentId, teamId: teams[0].id, user: guest });
  await deleteAccount(account);

  await runInTransaction(createJobContext(), async (context) => {
    await markUserDeleted(context, guest.id);
    enqueueJob(context, 'mergeGuest', { guestId: guest.id, guestPlayerId: guest.playerId, userId: account.userId });
  });
  await backend.waitForJobs({ guestId: guest.id });

  assert.deepEqual(await findTraces(backend, [guest.firstName]), []);
});
