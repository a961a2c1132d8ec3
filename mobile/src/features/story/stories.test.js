import { screen, waitFor } from '@testing-library/react-native';
import { createFakeMedia } from '../../../test/adapters/createFakeMedia.js';
import { buildTournamentDocuments, buildUser, TOURNAMENT_ID, USER_ID } from '../../../test/factories.js';
import { pullToRefresh, renderApp } from '../../../test/renderApp.js';
import { pressButton } from '../../../test/screenSteps.js';
import { navigationRef } from '../../navigation/navigationRef.js';

const params = { tournamentId: TOURNAMENT_ID };
const STORIES_ROUTE = ['Tournament', { ...params, screen: 'Stories' }];

function buildStory(number, fields) {
  const url = `https://media.example/${number}`;
  return {
    id: `story-${number}`,
    tournamentId: TOURNAMENT_ID,
    authorId: `author-${number}`,
    author: { playerId: `player-${number}`, name: `Author ${number}`, photoUrl: null },
    mediaType: 'photo',
    mediaUrl: url,
    previewUrl: url,
    durationMs: null,
    moderation: 'approved',
    createdAt: number,
    ...fields,
  };
}

function renderStories({ stories = [], route = STORIES_ROUTE, commands, user, ...options } = {}) {
  return renderApp({
    user: buildUser({ rulesAcceptedAt: 1, ...user }),
    documents: buildTournamentDocuments(),
    commands: { listStories: () => [...stories], ...commands },
    route,
    ...options,
  });
}

async function postPhoto() {
  await pressButton('Add a story');
  await pressButton(/Take a photo/);
  await pressButton('Post story');
}

async function blockFirstAuthor() {
  await pressButton('Story options');
  await pressButton('Block Author 1');
  await pressButton('Block');
}

function createStalledMedia() {
  const media = createFakeMedia();
  media.mediaStore.upload.mockImplementation((_file, { onProgress }) => new Promise(() => onProgress(0.4)));
  return media;
}

describe('Stories tab', () => {
  test('a guest sees it locked', async () => {
    await renderStories({ user: { isGuest: true } });

    expect(await screen.findByText('Register to see stories')).toBeOnTheScreen();
  });

  test('pulling down loads new stories', async () => {
    const stories = [buildStory(1)];
    await renderStories({ stories });
    await screen.findByText('1 new story');
    stories.push(buildStory(2));

    await pullToRefresh();

    expect(await screen.findByText('2 new stories')).toBeOnTheScreen();
  });

  test('without a MediaStore, it offers no upload', async () => {
    await renderStories({ adapters: { mediaStore: undefined } });

    await screen.findByText('No stories yet');

    expect(screen.queryByRole('button', { name: 'Add a story' })).toBeNull();
  });
});

describe('composer', () => {
  test('the community rules come before a first story', async () => {
    await renderStories({ user: { rulesAcceptedAt: null } });

    await pressButton('Add a story');

    expect(await screen.findByRole('button', { name: 'I accept the rules' })).toBeOnTheScreen();
  });

  test('a video over 30 seconds is refused with its cause', async () => {
    const { mediaPicker } = await renderStories({ route: ['StoryComposer', params] });
    mediaPicker.pickFile.mockResolvedValue({
      uri: 'video',
      name: 'match.mp4',
      contentType: 'video/mp4',
      durationMs: 45_000,
    });

    await pressButton(/Choose from library/);

    expect(await screen.findByText('That video is too long. Trim it to 30 seconds or less.')).toBeOnTheScreen();
  });

  test('an upload shows its progress', async () => {
    await renderStories({ adapters: createStalledMedia() });

    await postPhoto();

    expect(await screen.findByRole('progressbar', { name: 'Upload progress' })).toHaveAccessibilityValue({ now: 40 });
  });

  test('a stalled upload does not delay the edit queue', async () => {
    const { api } = await renderStories({ stories: [buildStory(1)], adapters: createStalledMedia() });
    await postPhoto();
    await screen.findByText('Uploading');

    await pressButton('Watch stories');
    await blockFirstAuthor();

    await waitFor(() => expect(api.getDocument(`users/${USER_ID}/blocks/author-1`)).not.toBeNull());
  });

  async function startSignOutDuringUpload() {
    const adapters = await renderStories({ adapters: createStalledMedia() });
    await postPhoto();
    await screen.findByText('Uploading');
    navigationRef.navigate('Settings');
    await pressButton(/Sign out/);
    return adapters;
  }

  test('signing out warns about an unsent upload', async () => {
    await startSignOutDuringUpload();

    expect(await screen.findByText(/1 photo or video hasn’t been uploaded yet/)).toBeOnTheScreen();
  });

  test('signing out erases the file of an unsent upload', async () => {
    const { fileStore } = await startSignOutDuringUpload();

    await pressButton('Sign out anyway');

    await waitFor(() => expect(fileStore.listPaths()).toEqual([]));
  });
});

describe('viewer', () => {
  const route = ['StoryViewer', params];

  test('blocking the author moves on to the next story', async () => {
    await renderStories({ route, stories: [buildStory(1), buildStory(2)] });

    await blockFirstAuthor();

    expect(await screen.findByText('Author 2')).toBeOnTheScreen();
  });

  test('Report opens the report screen for the current story', async () => {
    await renderStories({ route, stories: [buildStory(1)] });

    await pressButton('Story options');
    await pressButton(/^Report/);

    await waitFor(() =>
      expect(navigationRef.getCurrentRoute().params).toMatchObject({ targetType: 'photo', targetId: 'story-1' }),
    );
  });

  test('the author deletes their story after a confirmation', async () => {
    const deleteStory = jest.fn();
    await renderStories({ route, stories: [buildStory(1, { authorId: USER_ID })], commands: { deleteStory } });

    await pressButton('Story options');
    await pressButton('Delete story');
    await pressButton('Delete');

    await screen.findByText('Story deleted');
    expect(deleteStory).toHaveBeenCalledWith({ ...params, storyId: 'story-1' }, expect.anything());
  });
});

test('a chosen profile photo is submitted for moderation', async () => {
  const submitProfilePhoto = jest.fn();
  await renderStories({ route: ['EditProfile'], commands: { submitProfilePhoto } });

  await pressButton('Add a photo');
  await pressButton('Choose from library');

  await waitFor(() =>
    expect(submitProfilePhoto).toHaveBeenCalledWith({ url: 'https://media.example/goal.jpg' }, expect.anything()),
  );
});
