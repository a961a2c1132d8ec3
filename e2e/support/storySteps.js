import { getSamplePath } from '../../dev/seed/stories.js';

export async function openStoriesTab(phone, tournamentId) {
  await phone.openScreen('Tournament', { tournamentId });
  await phone.tapTab('Stories');
}

/** `file` is the name of a sample, or a Playwright file payload. */
export async function chooseFromLibrary({ page }, file) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await fileChooserPromise).setFiles(typeof file === 'string' ? getSamplePath(file) : file);
}

export async function postSample(phone, fileName) {
  await phone.tapButton('Add a story');
  await chooseFromLibrary(phone, fileName);
  await phone.tapButton('Post story');
}

export function getStoryPosition({ page }, number, total) {
  return page.getByRole('progressbar', { name: `Story ${number} of ${total}` });
}

export async function holdStory(phone) {
  await phone.page.mouse.move(195, 300);
  await phone.page.mouse.down();
  await phone.getText('Paused').waitFor();
  await phone.page.mouse.up();
}

export function writeStoryView(client, { id: storyId, tournamentId }) {
  const fields = { storyId, tournamentId, userId: client.userId, viewedAt: Date.now() };
  return client.api.writeDocument({ path: `users/${client.userId}/storyViews/${storyId}`, fields });
}
