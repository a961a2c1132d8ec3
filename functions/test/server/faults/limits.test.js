import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS, LIMITS } from '@cupside/domain';
import { createIsolatedBackend } from '../../../../dev/backend/createIsolatedBackend.js';
import { writeMembership } from '../../../../dev/seed/members.js';
import {
  buildEditParams,
  buildEventEdit,
  buildTournamentParams,
  createTournament,
} from '../../../../dev/seed/tournaments.js';
import { getMatchRecordsRef, getTournamentRef } from '../../../src/firestore/refs.js';
import { backend as sharedBackend } from '../backend.js';
import { listWrittenPaths } from './listWrittenPaths.js';

const BATCH_SIZE = 500;
const OVERLONG_NOTE = 'x'.repeat(LIMITS.noteLength + 1);

const backend = createIsolatedBackend(sharedBackend);
const { firestore } = backend;
const organizer = await backend.createUserClient({ rulesAcceptedAt: Date.now() });
const league = await createTournament(organizer, { teamCount: 3 });
const { tournamentId, matches } = league;
const teamId = league.teams[0].id;

const createList = (length, createItem) => Array.from({ length }, (_item, index) => createItem(index));
const buildIncidentEdit = (note) => buildEventEdit({ type: 'incident', note });

async function addDocuments(scope, collectionName, count, fields) {
  const collectionRef = getTournamentRef(firestore, scope).collection(collectionName);
  for (let start = 0; start < count; start += BATCH_SIZE) {
    const batch = firestore.batch();
    for (const id of createList(Math.min(BATCH_SIZE, count - start), () => randomUUID())) {
      batch.create(collectionRef.doc(id), { id, name: id, ...fields });
    }
    await batch.commit();
  }
}

function exhaustRateLimit(limitName, subject = organizer.userId) {
  const counter = { subject, count: LIMITS[limitName], windowEndsAt: Date.now() + DAY_MS };
  return firestore.collection('rateLimits').doc(`${limitName}-${subject}`).set(counter);
}

async function buildStoryParams({ mediaType, byteCount }) {
  const contentType = mediaType === 'video' ? 'video/mp4' : 'image/jpeg';
  const mediaUrl = await organizer.mediaStore.upload({ contentType, byteCount });
  return { tournamentId, mediaType, mediaUrl, previewUrl: mediaUrl, durationMs: 1000 };
}

// Each returns the `[commandName, params]` that exceeds its limit. The limits of active links, stories and reports are
// tested with their features, and that of pasted text applies on the phone.
const PREPARERS_BY_LIMIT = {
  async teams() {
    const draft = await createTournament(organizer, { teamCount: 0, hasFixtures: false });
    await addDocuments(draft, 'teams', LIMITS.teams, { seed: 1 });
    return ['addTeam', { tournamentId: draft.tournamentId, teamId: randomUUID(), name: 'Dockside' }];
  },
  async playersPerTeam() {
    await addDocuments(league, 'roster', LIMITS.playersPerTeam, { teamId });
    return ['addPlayer', { tournamentId, teamId, playerId: randomUUID(), name: 'Noor Patel' }];
  },
  async venues() {
    await addDocuments(league, 'venues', LIMITS.venues - league.venues.length);
    return ['saveVenue', { tournamentId, venueId: randomUUID(), name: 'Mill Meadow', lat: 51.5, lng: 0 }];
  },
  async eventsPerMatch() {
    const events = createList(LIMITS.eventsPerMatch, () => buildIncidentEdit('Rain').event);
    await getMatchRecordsRef(firestore, league).doc(matches[0].id).update({ events });
    return ['editMatch', buildEditParams(matches[0], buildIncidentEdit('Hail'))];
  },
  async editsPerMatch() {
    const appliedCommandIds = createList(LIMITS.editsPerMatch, (index) => `command-${index}`);
    await getMatchRecordsRef(firestore, league).doc(matches[1].id).update({ appliedCommandIds });
    return ['editMatch', buildEditParams(matches[1], buildIncidentEdit('Hail'))];
  },
  async photoBytes() {
    return ['createStory', await buildStoryParams({ mediaType: 'photo', byteCount: LIMITS.photoBytes + 1 })];
  },
  async videoBytes() {
    return ['createStory', await buildStoryParams({ mediaType: 'video', byteCount: LIMITS.videoBytes + 1 })];
  },
  async tournamentsPerDay() {
    await exhaustRateLimit('tournamentsPerDay');
    return ['createTournament', buildTournamentParams()];
  },
  async accessRequestsPerDay() {
    const other = await createTournament(await backend.createUserClient(), { teamCount: 2 });
    await exhaustRateLimit('accessRequestsPerDay');
    return ['requestAccess', { tournamentId: other.tournamentId }];
  },
};

async function assertRefusedWithoutWrites([commandName, params], expectedValues) {
  const writtenPaths = await listWrittenPaths(backend, async () => {
    const { values } = await organizer.runCommand(commandName, params).then(assert.fail, (error) => error);
    assert.deepEqual(values, { ...values, ...expectedValues });
  });

  assert.deepEqual(writtenPaths, []);
}

for (const [limitName, prepareRequest] of Object.entries(PREPARERS_BY_LIMIT)) {
  test(`a command past ${limitName} is refused with that limit, and writes nothing`, async () => {
    await assertRefusedWithoutWrites(await prepareRequest(), { limitName, limit: LIMITS[limitName] });
  });
}

const target = { targetType: 'tournament', targetId: tournamentId };
for (const request of [
  ['editMatch', buildEditParams(matches[2], buildIncidentEdit(OVERLONG_NOTE))],
  ['createReport', { target, reason: 'other', note: OVERLONG_NOTE }],
  ['postAnnouncement', { tournamentId, announcementId: 'kits', text: OVERLONG_NOTE }],
  ['setPointsAdjustment', { tournamentId, teamId, pointsAdjustment: { points: -3, reason: OVERLONG_NOTE } }],
]) {
  test(`${request[0]} refuses a text past noteLength, and writes nothing`, async () => {
    await assertRefusedWithoutWrites(request, { rule: 'too-long', max: LIMITS.noteLength });
  });
}

// This one is last, because its documents slow down every later scan.
test('an approval past the limit of members is refused with that limit, and writes nothing', async () => {
  const { user } = await backend.createUserClient();
  await writeMembership(backend, { tournamentId, user, state: 'pending' });
  await addDocuments(league, 'memberships', LIMITS.members - 1, { state: 'approved' });

  await assertRefusedWithoutWrites(['decideAccessRequests', { tournamentId, userIds: [user.id], state: 'approved' }], {
    limitName: 'members',
    limit: LIMITS.members,
  });
});
