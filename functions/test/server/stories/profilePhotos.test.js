import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPostingMember, uploadSample, writeStory } from '../../../../dev/seed/stories.js';
import { createTournament } from '../../../../dev/seed/tournaments.js';
import { approveMedia } from '../../../src/media/mediaDecisions.js';
import { backend } from '../backend.js';
import { decideMedia, isStored } from './mediaSteps.js';

const organizer = await backend.createUserClient();
const { tournamentId } = await createTournament(organizer, { teamCount: 0, hasFixtures: false });
const createMember = (userFields) => createPostingMember(backend, tournamentId, userFields);
const viewer = await createMember();

const readUser = ({ userId }) => backend.readDocument(`users/${userId}`);

const pendingSubmission = {
  id: 'photo-2',
  url: 'https://media.example/pending',
  moderation: 'pending',
  createdAt: 1,
};

async function submitPhoto(client, fileName) {
  const url = await uploadSample(client, fileName);
  await client.runCommand('submitProfilePhoto', { url });
  await backend.waitForJobs({ userId: client.userId });
  return url;
}

test('an approved photo replaces the previous one, whose file is removed', async () => {
  const client = await createMember();
  const firstUrl = await submitPhoto(client);

  const secondUrl = await submitPhoto(client);

  assert.deepEqual([(await readUser(client)).photoUrl, await isStored(firstUrl)], [secondUrl, false]);
});

test('a rejected photo leaves the approved one in place', async () => {
  const client = await createMember();
  const approvedUrl = await submitPhoto(client);

  await submitPhoto(client, 'flagged.jpg');

  const { photoUrl, photoSubmission } = await readUser(client);
  assert.deepEqual([photoUrl, photoSubmission.moderation, photoSubmission.url], [approvedUrl, 'rejected', null]);
});

test('a verdict on a replaced photo does not apply to its successor', async () => {
  const client = await createMember({ photoSubmission: pendingSubmission });

  await decideMedia(approveMedia, { kind: 'profilePhoto', userId: client.userId, photoId: 'photo-1' });

  assert.equal((await readUser(client)).photoUrl, null);
});

test('neither the player card nor the story list reveals a pending photo', async () => {
  const client = await createMember({ photoSubmission: pendingSubmission });
  const story = await writeStory(backend, client, { tournamentId });

  const card = await viewer.runCommand('getPlayerCard', { tournamentId, playerId: client.user.playerId });
  const listedStory = (await viewer.runCommand('listStories', { tournamentId })).find(({ id }) => id === story.id);

  assert.deepEqual([card.photoUrl, listedStory.author.photoUrl], [null, null]);
});

test('removing the photo removes its file', async () => {
  const client = await createMember();
  const url = await submitPhoto(client);

  await client.runCommand('removeProfilePhoto', {});
  await backend.waitForJobs({ userId: client.userId });

  assert.deepEqual([(await readUser(client)).photoUrl, await isStored(url)], [null, false]);
});
