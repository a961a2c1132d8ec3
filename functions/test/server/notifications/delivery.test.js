import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, describe, test } from 'node:test';
import { createFakePushGateway } from '../../../../dev/fakes/createFakePushGateway.js';
import { createTournament } from '../../../../dev/seed/tournaments.js';
import { createReader } from '../../../src/firestore/createReader.js';
import { buildMembership } from '../../../src/firestore/memberships.js';
import { getMatchesRef, getMembershipsRef, getPreferencesRef, getUserRef } from '../../../src/firestore/refs.js';
import { buildUser } from '../../../src/firestore/users.js';
import { notifyScheduleChange } from '../../../src/jobs/notifyScheduleChange.js';
import { RECIPIENT_PAGE_SIZE } from '../../../src/notifications/recipients.js';
import { testPushGatewayContract } from '../../contracts/pushGatewayContract.js';
import { backend } from '../backend.js';

const { firestore } = backend;

describe('the fake PushGateway', () => {
  const createGateway = () => createFakePushGateway(backend.environment);
  testPushGatewayContract({ createGateway, listSentPayloads: createGateway().listSentPayloads });
});

describe('a reschedule of 32 teams, with more followers than one page holds', { timeout: 120_000 }, () => {
  const userIds = Array.from({ length: RECIPIENT_PAGE_SIZE + 5 }, () => randomUUID()).sort();
  let params;

  before(async () => {
    const teamNames = Array.from({ length: 32 }, (_, index) => `Team ${index + 1}`);
    const organizer = await backend.createUserClient();
    const { tournamentId, matches } = await createTournament(organizer, { teamNames, format: 'knockout' });
    params = { tournamentId, matchIds: matches.map(({ id }) => id) };
    const batch = firestore.batch();
    for (const { id } of matches)
      batch.update(getMatchesRef(firestore, params).doc(id), { kickoff: Date.UTC(2090, 0) });
    for (const userId of userIds) {
      const user = buildUser({ id: userId, playerId: userId, now: 0 });
      const membership = buildMembership({ tournamentId, user, role: 'follower', state: 'approved', now: 0 });
      batch.set(getUserRef(firestore, userId), user);
      batch.set(getMembershipsRef(firestore, params).doc(userId), membership);
      batch.set(getPreferencesRef(firestore, params).doc(userId), { userId, tournamentId, reminders: true });
    }
    await batch.commit();
  });

  const runJob = ({ jobId = randomUUID(), pushGateway }) =>
    notifyScheduleChange({ firestore, reader: createReader(firestore), params, jobId, pushGateway, now: Date.now() });
  const getEntryPath = (userId, jobId) => `users/${userId}/notifications/schedule-${jobId}`;

  test('sends each follower one message', async () => {
    const sends = [];

    await runJob({ pushGateway: { send: async (userId, { title }) => sends.push([userId, title]) } });

    assert.deepEqual(
      sends.sort(),
      userIds.map((userId) => [userId, '31 matches have new times']),
    );
  });

  test('a failed send stops no other send', async () => {
    const reachedIds = [];
    async function send(userId) {
      if (userId === userIds[0]) throw new Error('the device token has expired');
      reachedIds.push(userId);
    }

    await runJob({ pushGateway: { send } });

    assert.deepEqual(reachedIds.sort(), userIds.slice(1));
  });

  test('a slow send delays no other send', async () => {
    const reachedIds = [];
    let finishSlowSend;
    async function send(userId) {
      if (userId === userIds[0]) await new Promise((resolve) => (finishSlowSend = resolve));
      reachedIds.push(userId);
      if (reachedIds.length === userIds.length - 1) finishSlowSend();
    }

    await runJob({ pushGateway: { send } });

    assert.equal(reachedIds.indexOf(userIds[0]), userIds.length - 1);
  });

  test('without a PushGateway, the inbox still gets the entry', async () => {
    const jobId = randomUUID();

    await runJob({ jobId });

    assert.equal((await backend.readDocument(getEntryPath(userIds.at(-1), jobId))).matchCount, 31);
  });

  test('a job that runs twice pushes one id and leaves the entry read', async () => {
    const jobId = randomUUID();
    const pushedIds = new Set();
    const pushGateway = { send: async (_userId, { id }) => pushedIds.add(id) };
    await runJob({ jobId, pushGateway });
    await firestore.doc(getEntryPath(userIds[0], jobId)).update({ readAt: 1 });

    await runJob({ jobId, pushGateway });

    assert.deepEqual([...pushedIds], [`schedule-${jobId}`]);
    assert.equal((await backend.readDocument(getEntryPath(userIds[0], jobId))).readAt, 1);
  });
});
