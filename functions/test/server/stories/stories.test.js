import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { blockUser } from '../../../../dev/seed/moderation.js';
import { createPostingMember, uploadSample, uploadStoryMedia, writeStory } from '../../../../dev/seed/stories.js';
import { createTournament } from '../../../../dev/seed/tournaments.js';
import { dispatchCommand } from '../../../src/commands/dispatchCommand.js';
import { handleCommandRequest } from '../../../src/commands/handleCommandRequest.js';
import { createReader } from '../../../src/firestore/createReader.js';
import { moderateMedia } from '../../../src/jobs/moderateMedia.js';
import { approveMedia, rejectMedia } from '../../../src/media/mediaDecisions.js';
import { assertRefused, backend } from '../backend.js';
import { decideMedia, isStored } from './mediaSteps.js';

const { services, firestore } = backend;
const organizer = await backend.createUserClient();
const { tournamentId } = await createTournament(organizer, { teamCount: 0, hasFixtures: false });
const storiesPath = `tournaments/${tournamentId}/stories`;
const createMember = (userFields) => createPostingMember(backend, tournamentId, userFields);
const [author, viewer] = await Promise.all([createMember(), createMember()]);

const readStory = (storyId) => backend.readDocument(`${storiesPath}/${storyId}`);
const getStoryTarget = ({ id }) => ({ kind: 'story', tournamentId, storyId: id });

async function isListed(client, storyId) {
  return (await client.runCommand('listStories', { tournamentId })).some(({ id }) => id === storyId);
}

async function postStory(client, media) {
  const storyId = randomUUID();
  await client.runCommand('createStory', { tournamentId, ...media }, storyId);
  await backend.waitForJobs({ storyId });
  await backend.waitForJobs({ userId: client.userId });
  return { id: storyId, ...media };
}

const postSample = async (client, fileName) => postStory(client, await uploadStoryMedia(client, fileName));
const writePendingStory = (client = author) => writeStory(backend, client, { tournamentId, moderation: 'pending' });

function runModeration(story, moderator) {
  const context = { ...services, moderator, reader: createReader(firestore), now: Date.now() };
  return moderateMedia({ ...context, params: getStoryTarget(story) });
}

describe('moderation', () => {
  test('a photo that passes is listed for other members', async () => {
    const story = await postSample(author);

    assert.equal(await isListed(viewer, story.id), true);
  });

  test('a flagged photo is rejected, and its record keeps no URL', async () => {
    const { moderation, mediaUrl, previewUrl } = await readStory((await postSample(author, 'flagged.jpg')).id);

    assert.deepEqual([moderation, mediaUrl, previewUrl], ['rejected', null, null]);
  });

  test('a flagged preview removes the video and the preview from the MediaStore', async () => {
    const media = {
      ...(await uploadStoryMedia(author, 'goal.mp4')),
      previewUrl: await uploadSample(author, 'flagged.jpg'),
    };

    await postStory(author, media);

    assert.deepEqual([await isStored(media.mediaUrl), await isStored(media.previewUrl)], [false, false]);
  });

  for (const [situation, moderator] of [
    ['no Moderator is configured', undefined],
    ['the check fails', { check: () => Promise.reject(new Error('vendor outage')) }],
    ['the verdict is unknown', { check: async () => 'uncertain' }],
  ]) {
    test(`a story stays pending when ${situation}`, async () => {
      const story = await writePendingStory();

      await runModeration(story, moderator);

      assert.equal((await readStory(story.id)).moderation, 'pending');
    });
  }

  test('a verdict does not apply to another file that took the story’s id during the check', async () => {
    const story = await writePendingStory();
    const storyRef = firestore.doc(`${storiesPath}/${story.id}`);
    const checkMedia = () => storyRef.update({ previewUrl: `${story.previewUrl}-other` }).then(() => 'approved');

    await runModeration(story, { check: checkMedia });

    assert.equal((await readStory(story.id)).moderation, 'pending');
  });

  test('a human approval during the check outranks the automatic rejection', async () => {
    const story = await writePendingStory();
    const checkMedia = () => decideMedia(approveMedia, getStoryTarget(story)).then(() => 'rejected');

    await runModeration(story, { check: checkMedia });

    assert.equal((await readStory(story.id)).moderation, 'approved');
  });
});

describe('visibility', () => {
  test('a pending story is not listed, even for an organizer', async () => {
    assert.equal(await isListed(organizer, (await writePendingStory()).id), false);
  });

  test('a rejected story is not listed', async () => {
    const story = await writeStory(backend, author, { tournamentId });

    await decideMedia(rejectMedia, getStoryTarget(story));

    assert.equal(await isListed(viewer, story.id), false);
  });

  test("the SDK reads no other user's story, in any state or by any query", async () => {
    const story = await writePendingStory();
    const sources = [
      { path: `${storiesPath}/${story.id}` },
      { path: storiesPath },
      { path: storiesPath, filters: [['moderation', '==', 'approved']] },
      { path: storiesPath, filters: [['authorId', '==', author.userId]] },
      { path: 'stories', isCollectionGroup: true, filters: [['authorId', '==', author.userId]] },
    ];

    for (const source of sources) await assertRefused(organizer.api.readSource(source), 'permission-denied');
  });

  test("a block hides the blocked user's stories", async () => {
    const [blocker, story] = await Promise.all([createMember(), writeStory(backend, author, { tournamentId })]);

    await blockUser(blocker, author);

    assert.equal(await isListed(blocker, story.id), false);
  });

  test("a block hides the blocker's stories from the blocked user", async () => {
    const [blocked, story] = await Promise.all([createMember(), writeStory(backend, author, { tournamentId })]);

    await blockUser(author, blocked);

    assert.equal(await isListed(blocked, story.id), false);
  });

  test("a suspended author's stories are not listed", async () => {
    const story = await writeStory(backend, await createMember({ suspendedAt: 1 }), { tournamentId });

    assert.equal(await isListed(viewer, story.id), false);
  });
});

describe('accepted media', () => {
  test('a URL outside the MediaStore is refused', async () => {
    const url = 'https://media.example/photo.jpg';

    await assertRefused(
      postStory(author, { mediaType: 'photo', mediaUrl: url, previewUrl: url }),
      'media-not-accepted',
    );
  });

  test("another user's unused upload is refused", async () => {
    await assertRefused(postStory(viewer, await uploadStoryMedia(author)), 'media-not-accepted');
  });

  test("a story's URL is refused as a profile photo", async () => {
    const story = await writeStory(backend, author, { tournamentId });

    await assertRefused(author.runCommand('submitProfilePhoto', { url: story.mediaUrl }), 'media-not-accepted');
  });

  test('a photo with a separate preview is refused', async () => {
    const media = { ...(await uploadStoryMedia(author, 'flagged.jpg')), previewUrl: await uploadSample(author) };

    await assertRefused(postStory(author, media), 'media-not-accepted');
  });

  test('an image that is declared as a video is refused', async () => {
    const media = {
      ...(await uploadStoryMedia(author, 'goal.mp4')),
      mediaUrl: await uploadSample(author, 'flagged.jpg'),
    };

    await assertRefused(postStory(author, media), 'media-not-accepted');
  });

  test('a video over 30 seconds is refused', async () => {
    const media = { ...(await uploadStoryMedia(author, 'goal.mp4')), durationMs: 31_000 };

    await assertRefused(postStory(author, media), 'limit-exceeded');
  });

  test('without a MediaStore, no URL is accepted', async () => {
    const params = { tournamentId, ...(await uploadStoryMedia(author)) };
    const envelope = { commandId: randomUUID(), commandName: 'createStory', params };

    const reply = dispatchCommand(
      { ...services, mediaStore: undefined },
      { envelope, userId: author.userId, now: Date.now() },
    );

    await assertRefused(reply, 'uploads-unavailable');
  });

  describe('during a MediaStore outage', () => {
    async function sendDuringOutage() {
      const params = { tournamentId, ...(await uploadStoryMedia(author)) };
      const envelope = { commandId: randomUUID(), commandName: 'createStory', params };
      const mediaStore = { findFile: () => Promise.reject(new Error('vendor outage')) };
      const request = { data: envelope, auth: { uid: author.userId }, rawRequest: { headers: {}, socket: {} } };
      const error = await handleCommandRequest({ ...services, mediaStore }, request).catch((reason) => reason);
      return { envelope, error };
    }

    test('a story gets the code that the upload queue retries', async () => {
      const { error } = await sendDuringOutage();

      assert.equal(error.details.code, 'unavailable');
    });

    test('the same request succeeds afterwards', async () => {
      const { envelope } = await sendDuringOutage();

      await author.api.runCommand(envelope);

      assert.equal((await readStory(envelope.commandId)).authorId, author.userId);
    });
  });

  test('the id of a deleted story cannot be used for another file', async () => {
    const { id: storyId } = await postSample(author);
    await author.runCommand('deleteStory', { tournamentId, storyId });

    await author.runCommand('createStory', { tournamentId, ...(await uploadStoryMedia(author)) }, storyId);

    assert.equal(await readStory(storyId), null);
  });

  test('the 51st story of a day is refused', async () => {
    const client = await createMember();
    await firestore
      .doc(`rateLimits/storiesPerDay-${client.userId}`)
      .set({ count: 50, windowEndsAt: Date.now() + 600_000 });

    await assertRefused(postSample(client), 'rate-limited');
  });
});

describe('removal', () => {
  for (const [role, client] of Object.entries({ author, organizer })) {
    test(`the ${role} deletes a story together with its file`, async () => {
      const story = await writeStory(backend, author, { tournamentId });

      await client.runCommand('deleteStory', { tournamentId, storyId: story.id });
      await backend.waitForJobs({ userId: author.userId });

      assert.deepEqual([await readStory(story.id), await isStored(story.mediaUrl)], [null, false]);
    });
  }

  test("discardUploads removes the caller's unused file and not another user's", async () => {
    const urls = [await uploadSample(author), await uploadSample(viewer)];

    await author.runCommand('discardUploads', { urls });
    await backend.waitForJobs({ userId: author.userId });

    assert.deepEqual(await Promise.all(urls.map(isStored)), [false, true]);
  });

  test('discardUploads keeps a file that a story uses', async () => {
    const story = await writeStory(backend, author, { tournamentId });

    await author.runCommand('discardUploads', { urls: [story.mediaUrl] });
    await backend.waitForJobs({ userId: author.userId });

    assert.equal(await isStored(story.mediaUrl), true);
  });
});
