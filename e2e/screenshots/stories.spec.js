import { MINUTE_MS } from '@cupside/domain';
import { createPostingMember, uploadSample, writeStory } from '../../dev/seed/stories.js';
import { addFollower, createTournament } from '../../dev/seed/tournaments.js';
import { captureScreen, captureWhenVisible } from '../support/captureScreen.js';
import { expect, test } from '../support/fixtures.js';
import {
  chooseFromLibrary,
  getStoryPosition,
  holdStory,
  openStoriesTab,
  postSample,
  writeStoryView,
} from '../support/storySteps.js';

const STORIES = [
  { firstName: 'Martin', lastName: 'Hale', fileName: 'trophy.jpg', ageMinutes: 1500 },
  { firstName: 'Daniel', lastName: 'Okafor', fileName: 'kickoff.jpg', ageMinutes: 95 },
  { firstName: 'Maya', lastName: 'Lindqvist', fileName: 'celebration.jpg', ageMinutes: 12 },
  { firstName: 'Ren', lastName: 'Kimura', fileName: 'goal.mp4', ageMinutes: 8 },
  { firstName: 'Maximiliana', lastName: 'Featherstonehaugh-Cholmondeley', fileName: 'kickoff.jpg', ageMinutes: 2 },
];

async function createLeague(backend) {
  const organizer = await backend.createUserClient({ rulesAcceptedAt: 1 });
  return { organizer, ...(await createTournament(organizer, { teamCount: 0, hasFixtures: false })) };
}

test('stories and the viewer', async ({ openPhone, backend }) => {
  const { organizer, tournamentId } = await createLeague(backend);
  const stories = [];
  for (const { fileName, ageMinutes, ...names } of STORIES) {
    const author = await createPostingMember(backend, tournamentId, names);
    stories.push(
      await writeStory(backend, author, { tournamentId, fileName, createdAt: Date.now() - ageMinutes * MINUTE_MS }),
    );
  }
  for (const story of stories.slice(0, 2)) await writeStoryView(organizer, story);
  const phone = await openPhone({ user: organizer });
  await openStoriesTab(phone, tournamentId);
  await captureWhenVisible(phone, '3 new stories', 'stories.unseen');

  await phone.tapButton('Watch stories');
  await captureWhenVisible(phone, 'Press and hold to report', 'story-viewer.photo');
  await holdStory(phone);
  await captureScreen(phone, 'story-viewer.paused');
  await phone.tapButton('Story options');
  await captureWhenVisible(phone, 'Remove story', 'story-viewer.menu');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await phone.page.mouse.click(340, 400);
  await phone.page.waitForFunction(() => document.querySelector('video')?.currentTime > 1);
  await captureScreen(phone, 'story-viewer.video');

  await phone.tapButton('Next story');
  await expect(getStoryPosition(phone, 5, 5)).toBeVisible();
  await phone.page.setViewportSize({ width: 320, height: 568 });
  await captureScreen(phone, 'story-viewer.small-phone');
  await phone.tapButton('Close');
  await captureWhenVisible(phone, 'All caught up', 'stories.seen-small-phone');

  await backend.services.mediaStore.remove(stories[3].mediaUrl);
  await phone.page.setViewportSize({ width: 390, height: 844 });
  await phone.openScreen('StoryViewer', { tournamentId, storyId: stories[3].id });
  await captureWhenVisible(phone, 'This story didn’t load', 'story-viewer.failed');
});

test('the composer and own posts', async ({ openPhone, backend }) => {
  const { organizer, tournamentId } = await createLeague(backend);
  const phone = await openPhone({ user: organizer });
  await openStoriesTab(phone, tournamentId);
  await captureWhenVisible(phone, 'No stories yet', 'stories.empty');

  await phone.tapButton('Add a story');
  await captureWhenVisible(phone, 'Share the moment', 'story-composer.sources');
  await chooseFromLibrary(phone, { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not an image') });
  await captureWhenVisible(
    phone,
    'That file can’t be read. Choose another photo or video.',
    'story-composer.unreadable',
  );
  await chooseFromLibrary(phone, 'celebration.jpg');
  await captureWhenVisible(phone, 'Post story', 'story-composer.photo');
  await phone.tapButton('Change');
  await chooseFromLibrary(phone, 'goal.mp4');
  await captureWhenVisible(phone, 'Post story', 'story-composer.video');
  await phone.tapButton('Post story');
  await expect(phone.getText('1 story')).toBeVisible();

  await postSample(phone, 'flagged.jpg');
  await expect(phone.getText('Rejected')).toBeVisible();
  await writeStory(backend, organizer, { tournamentId, fileName: 'trophy.jpg', moderation: 'pending' });
  await phone.page.route('**/media/files?*', (route) => route.abort());
  await postSample(phone, 'celebration.jpg');
  await expect(phone.getText('Upload failed')).toBeVisible();
  await postSample(phone, 'kickoff.jpg');
  await captureWhenVisible(phone, 'Queued', 'stories.own-posts');
});

test('an upload in progress that the server then refuses', async ({ openPhone, backend }) => {
  const { organizer, tournamentId } = await createLeague(backend);
  const phone = await openPhone({ user: organizer });
  await openStoriesTab(phone, tournamentId);
  await expect(phone.getText('No stories yet')).toBeVisible();
  let releaseRequest;
  const releasePromise = new Promise((resolve) => (releaseRequest = resolve));
  await phone.page.route('**/runCommand', async (route) => {
    const { commandName, params } = route.request().postDataJSON()?.data ?? {};
    if (commandName === 'createStory') {
      await releasePromise;
      await backend.services.mediaStore.remove(params.mediaUrl);
    }
    await route.continue();
  });

  await postSample(phone, 'celebration.jpg');
  await captureWhenVisible(phone, 'Uploading', 'stories.uploading');
  releaseRequest();
  await captureWhenVisible(phone, 'Not posted', 'stories.not-posted');
});

test('stories of a guest', async ({ openPhone, backend }) => {
  const { organizer, tournamentId } = await createLeague(backend);
  const guest = await backend.createGuestClient();
  await addFollower(organizer, guest, tournamentId);
  const phone = await openPhone({ user: guest });
  await openStoriesTab(phone, tournamentId);
  await captureWhenVisible(phone, 'Register to see stories', 'stories.locked');
});

test('the profile photo', async ({ openPhone, backend }) => {
  const user = await backend.createUserClient({ rulesAcceptedAt: 1 });
  const photoSubmission = {
    id: 'photo',
    url: await uploadSample(user, 'trophy.jpg'),
    moderation: 'pending',
    createdAt: 1,
  };
  await backend.firestore.doc(`users/${user.userId}`).update({ photoSubmission });
  const phone = await openPhone({ user });
  await phone.openScreen('EditProfile');
  await captureWhenVisible(phone, 'In review', 'edit-profile.photo-in-review');

  await phone.tapButton('Change photo');
  await captureWhenVisible(phone, 'Take a photo', 'edit-profile.photo-sources');
  await chooseFromLibrary(phone, 'flagged.jpg');
  await captureWhenVisible(phone, 'Rejected', 'edit-profile.photo-rejected');
});

test('an overlong video', async ({ openPhone, backend }) => {
  const { organizer, tournamentId } = await createLeague(backend);
  const phone = await openPhone({ user: organizer });
  await phone.page.evaluate(() => {
    const file = { uri: 'match.mp4', name: 'match.mp4', contentType: 'video/mp4', durationMs: 45_000 };
    window.cupside.adapters.mediaPicker.pickFile = async () => file;
  });
  await phone.openScreen('StoryComposer', { tournamentId });
  await phone.page.getByRole('button', { name: 'Choose from library' }).click();
  await captureWhenVisible(phone, 'That video is too long. Trim it to 30 seconds or less.', 'story-composer.too-long');
});
