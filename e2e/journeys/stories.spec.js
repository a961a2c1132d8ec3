import { readFile } from 'node:fs/promises';
import exifr from 'exifr';
import { createPostingMember, getSamplePath, writeStory } from '../../dev/seed/stories.js';
import { createTournament } from '../../dev/seed/tournaments.js';
import { expect, test } from '../support/fixtures.js';
import { getStoryPosition, holdStory, openStoriesTab, postSample, writeStoryView } from '../support/storySteps.js';

async function createMembers(backend) {
  const organizer = await backend.createUserClient();
  const { tournamentId } = await createTournament(organizer, { teamCount: 0, hasFixtures: false });
  const author = await createPostingMember(backend, tournamentId, { firstName: 'Maya', lastName: 'Lindqvist' });
  return { tournamentId, author, viewer: await createPostingMember(backend, tournamentId) };
}

async function writeStories(backend, author, tournamentId, fileNames) {
  const stories = [];
  for (const [index, fileName] of fileNames.entries()) {
    stories.push(await writeStory(backend, author, { tournamentId, fileName, createdAt: Date.now() + index }));
  }
  return stories;
}

test('acceptance 10: the viewer starts at story 3 of 5, and a left tap shows story 2', async ({
  openPhone,
  backend,
}) => {
  const { tournamentId, author, viewer } = await createMembers(backend);
  const stories = await writeStories(backend, author, tournamentId, Array(5).fill('celebration.jpg'));
  for (const story of stories.slice(0, 2)) await writeStoryView(viewer, story);
  const phone = await openPhone({ user: viewer });
  const picture = phone.page.getByRole('img', { name: /^Photo by Maya/ });
  // A story plays once its photo has loaded. These requests get no response, so no story advances by itself.
  await phone.page.route('**/media/files/*', () => {});
  await openStoriesTab(phone, tournamentId);

  await phone.tapButton('Watch stories');

  await expect(getStoryPosition(phone, 3, 5)).toBeVisible();
  await expect(picture).toHaveAttribute('src', stories[2].mediaUrl);

  await phone.page.mouse.click(40, 400);

  await expect(getStoryPosition(phone, 2, 5)).toBeVisible();
  await expect(picture).toHaveAttribute('src', stories[1].mediaUrl);
});

test('acceptance 11: a flagged image is never shown to others, and its author sees "Rejected"', async ({
  openPhone,
  backend,
}) => {
  const { tournamentId, author, viewer } = await createMembers(backend);
  const authorPhone = await openPhone({ user: author });
  await openStoriesTab(authorPhone, tournamentId);

  await postSample(authorPhone, 'flagged.jpg');

  await expect(authorPhone.getText('Rejected')).toBeVisible();
  const viewerPhone = await openPhone({ user: viewer });
  await openStoriesTab(viewerPhone, tournamentId);
  await expect(viewerPhone.getText('No stories yet')).toBeVisible();
  await expect.poll(() => backend.services.mediaStore.listUrls(author.userId)).toEqual([]);
});

test('a photo posted offline survives a restart, and is stored without its GPS tags', async ({
  openPhone,
  backend,
}) => {
  const { tournamentId, author, viewer } = await createMembers(backend);
  expect(await exifr.gps(await readFile(getSamplePath('kickoff.jpg')))).toMatchObject({
    latitude: expect.closeTo(51.48),
  });
  const phone = await openPhone({ user: author });
  await openStoriesTab(phone, tournamentId);
  await expect(phone.getText('No stories yet')).toBeVisible();
  await phone.setOffline(true);
  await postSample(phone, 'kickoff.jpg');
  await expect(phone.getText('Queued')).toBeVisible();

  await phone.restartApp();
  await phone.setOffline(false);
  await openStoriesTab(phone, tournamentId);

  await expect(phone.getText('1 story')).toBeVisible();
  const [{ mediaUrl }] = await viewer.runCommand('listStories', { tournamentId });
  expect(await exifr.gps(await (await fetch(mediaUrl)).arrayBuffer())).toBeUndefined();
});

test('stories advance by themselves, and are seen after a swipe down closes the viewer', async ({
  openPhone,
  backend,
}) => {
  const { tournamentId, author, viewer } = await createMembers(backend);
  await writeStories(backend, author, tournamentId, ['trophy.jpg', 'goal.mp4', 'celebration.jpg']);
  const phone = await openPhone({ user: viewer, reducedMotion: 'no-preference' });
  const { mouse } = phone.page;
  await openStoriesTab(phone, tournamentId);
  await phone.tapButton('Watch stories');

  await getStoryPosition(phone, 2, 3).waitFor();
  await getStoryPosition(phone, 3, 3).waitFor();
  await holdStory(phone);
  await mouse.down();
  await mouse.move(195, 600, { steps: 4 });
  await mouse.up();

  await expect(phone.getText('All caught up')).toBeVisible();
});

test('holding a story pauses it and offers Report', async ({ openPhone, backend }) => {
  const { tournamentId, author, viewer } = await createMembers(backend);
  await writeStories(backend, author, tournamentId, ['celebration.jpg']);
  const phone = await openPhone({ user: viewer });
  await openStoriesTab(phone, tournamentId);
  await phone.tapButton('Watch stories');
  await getStoryPosition(phone, 1, 1).waitFor();

  await holdStory(phone);

  await expect(phone.getButton('Report')).toBeVisible();
});
