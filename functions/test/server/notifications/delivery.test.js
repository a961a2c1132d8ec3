import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, describe, test } from 'node:test';
import { createFakePushGateway } from '../../../../dev/fakes/createFakePushGateway.js';
import { createTournament, getDateFromToday, listMatches } from '../../../../dev/seed/tournaments.js';
import { createReader } from '../../../src/firestore/createReader.js';
import { buildMembership } from '../../../src/firestore/memberships.js';
import { getMembershipsRef, getPreferencesRef, getUserRef } from '../../../src/firestore/refs.js';
import { buildUser } from '../../../src/firestore/users.js';
import { notifyScheduleChange } from '../../../src/jobs/notifyScheduleChange.js';
import { RECIPIENT_PAGE_SIZE } from '../../../src/notifications/recipients.js';
import { testPushGatewayContract } from '../../contracts/pushGatewayContract.js';
import { backend } from '../backend.js';

const { firestore } = backend;

const SCHEDULE_OPTIONS = {
  repeat: 'weekly',
  startDate: getDateFromToday(2),
  weekdays: [0, 1, 2, 3, 4, 5, 6],
  firstKickoff: '09:00',
  lastKickoff: '19:00',
  slotMinutes: 120,
  restSlotCount: 0,
  matchesPerDay: 8,
  isOneMatchPerDay: false,
  replacesKickoffs: true,
};

async function createLargeKnockout(organizer) {
  const tournament = await createTournament(organizer, { teamCount: 0, hasFixtures: false, format: 'knockout' });
  const { tournamentId } = tournament;
  const teamIds = Array.from({ length: 32 }, (_, index) => `team-${index + 1}`);
  const teams = teamIds.map((teamId) => ({ teamId, name: teamId, isNew: true, players: [] }));
  await organizer.runCommand('importTeams', { tournamentId, teams });
  await organizer.runCommand('generateFixtures', { tournamentId, teamIds });
  return tournament;
}

async function writeSubscribers(tournamentId, userIds) {
  const batch = firestore.batch();
  for (const userId of userIds) {
    const user = buildUser({ id: userId, playerId: userId, now: 0 });
    const membership = buildMembership({ tournamentId, user, role: 'follower', state: 'approved', now: 0 });
    batch.set(getUserRef(firestore, userId), user);
    batch.set(getMembershipsRef(firestore, membership).doc(userId), membership);
    batch.set(getPreferencesRef(firestore, membership).doc(userId), { userId, tournamentId, reminders: true });
  }
  await batch.commit();
}

describe('the fake PushGateway', () => {
  const createGateway = () => createFakePushGateway(backend.environment);
  testPushGatewayContract({ createGateway, listSentPayloads: createGateway().listSentPayloads });
});

describe('a reschedule of 32 teams, with more followers than one page holds', () => {
  const userIds = Array.from({ length: RECIPIENT_PAGE_SIZE + 5 }, () => randomUUID()).sort();
  let params;

  before(async () => {
    const organizer = await backend.createUserClient();
    const { tournamentId, venues } = await createLargeKnockout(organizer);
    await writeSubscribers(tournamentId, userIds);
    const options = { ...SCHEDULE_OPTIONS, venueIds: venues.map(({ id }) => id) };
    const { planHash } = await organizer.runCommand('previewSchedule', { tournamentId, options });
    await organizer.runCommand('saveSchedule', { tournamentId, options, planHash });
    await backend.waitForJobs({ tournamentId });
    params = { tournamentId, matchIds: (await listMatches(organizer, tournamentId)).map(({ id }) => id) };
  });

  const runJob = ({ jobId = randomUUID(), pushGateway }) =>
    notifyScheduleChange({ firestore, reader: createReader(firestore), params, jobId, pushGateway, now: Date.now() });
  const getEntryPath = (userId, jobId) => `users/${userId}/notifications/schedule-${jobId}`;

  test('sends each follower one message', async () => {
    const payloadLists = await Promise.all(userIds.map(backend.services.pushGateway.listSentPayloads));

    assert.deepEqual(
      payloadLists.map((payloads) => payloads.map(({ title }) => title)),
      userIds.map(() => ['31 matches have new times']),
    );
  });

  test('a failed send stops no other send', async () => {
    const reachedIds = [];
    async function sendPush(userId) {
      if (userId === userIds[0]) throw new Error('the device token has expired');
      reachedIds.push(userId);
    }

    await runJob({ pushGateway: { send: sendPush } });

    assert.deepEqual(reachedIds.sort(), userIds.slice(1));
  });

  // If the sends ran in sequence, the job would never end.
  test('a slow send delays no other send', { timeout: 120_000 }, async () => {
    const reachedIds = [];
    let finishSlowSend;
    async function sendPush(userId) {
      if (userId === userIds[0]) await new Promise((resolve) => (finishSlowSend = resolve));
      reachedIds.push(userId);
      if (reachedIds.length === userIds.length - 1) finishSlowSend();
    }

    await runJob({ pushGateway: { send: sendPush } });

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
