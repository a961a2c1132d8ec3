import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY_MS, LIMITS } from '@cupside/domain';
import { addRosterUser } from '../../../../dev/backend/addRosterUser.js';
import {
  blockUser,
  buildProfileTarget,
  buildStoryTarget,
  buildTournamentTarget,
  sendReport,
} from '../../../../dev/seed/moderation.js';
import { writeStory } from '../../../../dev/seed/stories.js';
import { createTournament } from '../../../../dev/seed/tournaments.js';
import { runInTransaction } from '../../../src/firestore/runInTransaction.js';
import { updateUserProfile } from '../../../src/firestore/updateUserProfile.js';
import { assertRefused, backend } from '../backend.js';

const organizer = await backend.createUserClient();
const { tournamentId, teams } = await createTournament(organizer, { teamCount: 1, hasFixtures: false });
const tournamentTarget = buildTournamentTarget({ tournamentId });

async function createPlayer(fields) {
  const client = await backend.createUserClient(fields);
  await addRosterUser(backend, { tournamentId, teamId: teams[0].id, user: client.user });
  return client;
}

async function createPlayerWithPhoto(fields) {
  const client = await createPlayer(fields);
  const photoUrl = `https://media.example/${client.userId}.jpg`;
  await runInTransaction({ ...backend.services, now: Date.now() }, async (context) =>
    updateUserProfile(context, client.userId, { photoUrl }),
  );
  await backend.waitForJobs({ userId: client.userId });
  return { ...client, photoUrl };
}

async function listReports(reporter) {
  const { docs } = await backend.firestore.collection('reports').where('reporterId', '==', reporter.userId).get();
  return docs.map((snapshot) => snapshot.data());
}

const getCard = (viewer, { user }) => viewer.runCommand('getPlayerCard', { playerId: user.playerId, tournamentId });

async function listPhotoUrls(viewer, players) {
  const playerIds = players.map(({ user }) => user.playerId);
  return (await viewer.runCommand('listRosterPhotos', { tournamentId, playerIds })).map(({ photoUrl }) => photoUrl);
}

test('the photo of a player outside the roster is refused', async () => {
  const outsider = await backend.createUserClient({ photoUrl: 'https://media.example/outsider.jpg' });

  await assertRefused(listPhotoUrls(organizer, [outsider]), 'player-not-on-roster');
});

describe('reports', () => {
  test('a reporter has one open report per target', async () => {
    const reporter = await backend.createUserClient();

    await Promise.all([sendReport(reporter, tournamentTarget), sendReport(reporter, tournamentTarget)]);

    assert.equal((await listReports(reporter)).length, 1);
  });

  test('a target can be reported again after a dismissal', async () => {
    const reporter = await backend.createUserClient();
    await sendReport(reporter, tournamentTarget);
    const [{ id }] = await listReports(reporter);
    await backend.firestore.doc(`reports/${id}`).update({ state: 'dismissed' });

    await sendReport(reporter, tournamentTarget);

    assert.deepEqual((await listReports(reporter)).map(({ state }) => state).sort(), ['dismissed', 'open']);
  });

  test('a report alone removes nothing', async () => {
    const story = await writeStory(backend.services, organizer, { tournamentId });
    const reporter = await createPlayer();

    await sendReport(reporter, buildStoryTarget(story));

    assert.equal((await listReports(reporter))[0].targetUserId, organizer.userId);
    assert.deepEqual(await backend.readDocument(`tournaments/${tournamentId}/stories/${story.id}`), story);
  });

  test('a non-member’s report of a story is not stored', async () => {
    const story = await writeStory(backend.services, organizer, { tournamentId });
    const nonMember = await backend.createUserClient();

    await sendReport(nonMember, buildStoryTarget(story));

    assert.deepEqual(await listReports(nonMember), []);
  });

  test('the report after the daily limit is refused', async () => {
    const reporter = await backend.createUserClient();
    await backend.firestore
      .doc(`rateLimits/reportsPerDay-${reporter.userId}`)
      .set({ count: LIMITS.reportsPerDay - 1, windowEndsAt: Date.now() + DAY_MS });
    await sendReport(reporter, tournamentTarget);

    await assertRefused(sendReport(reporter, buildProfileTarget(organizer)), 'rate-limited');
  });
});

test('the server records the acceptance of the community rules', async () => {
  const client = await backend.createUserClient();
  const startedAt = Date.now();

  await client.runCommand('acceptCommunityRules', {});

  assert.ok((await backend.readDocument(`users/${client.userId}`)).rulesAcceptedAt >= startedAt);
});

describe('blocks', async () => {
  const [blocker, blocked, otherMember] = await Promise.all([
    createPlayerWithPhoto(),
    createPlayerWithPhoto({ firstName: 'Tom', lastName: 'Reyes' }),
    createPlayer(),
  ]);
  await blockUser(blocker, blocked);

  test('player cards are hidden in both directions', async () => {
    assert.deepEqual([await getCard(blocker, blocked), await getCard(blocked, blocker)], [null, null]);
  });

  test('roster photos are hidden in both directions', async () => {
    assert.deepEqual(await listPhotoUrls(blocker, [blocker, blocked]), [blocker.photoUrl]);
    assert.deepEqual(await listPhotoUrls(blocked, [blocker, blocked]), [blocked.photoUrl]);
  });

  test('other members still get the card and the photos', async () => {
    assert.equal((await getCard(otherMember, blocked)).name, 'Tom Reyes');
    assert.deepEqual(
      (await listPhotoUrls(otherMember, [blocker, blocked])).sort(),
      [blocker.photoUrl, blocked.photoUrl].sort(),
    );
  });

  test('the roster that the SDK reads keeps the name and holds no photo URL', async () => {
    const roster = JSON.stringify(await blocker.api.readSource({ path: `tournaments/${tournamentId}/roster` }));

    assert.match(roster, /Tom Reyes/);
    assert.doesNotMatch(roster, /media\.example/);
  });

  test('the blocked user’s list does not reveal the block', async () => {
    assert.deepEqual(await blocked.runCommand('listBlockedUsers', {}), []);
  });

  test('the blocker’s list names a fellow member, but no user outside their tournaments', async () => {
    await blockUser(blocker, await backend.createUserClient());

    const names = (await blocker.runCommand('listBlockedUsers', {})).map(({ name }) => name);

    assert.deepEqual(names, ['Tom Reyes']);
  });

  test('unblocking restores the card', async () => {
    const viewer = await createPlayer();
    await blockUser(viewer, blocked);

    await viewer.api.writeDocument({ path: `users/${viewer.userId}/blocks/${blocked.userId}`, fields: null });

    assert.equal((await getCard(viewer, blocked)).name, 'Tom Reyes');
  });
});
