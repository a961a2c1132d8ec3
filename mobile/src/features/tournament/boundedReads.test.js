import { createRosterEntry } from '@cupside/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import { buildMembership, buildTournamentDocuments, TOURNAMENT_ID, TOURNAMENT_PATH } from '../../../test/factories.js';
import { renderApp } from '../../../test/renderApp.js';
import { expectText, findButton, pressButton, pressControl } from '../../../test/screenSteps.js';
import { NETWORK_ERROR_CODE } from '../../api/ApiError.js';
import { getErrorMessage } from '../../i18n/errorMessages.js';
import { navigationRef } from '../../navigation/navigationRef.js';
import { LEADERBOARD_PAGE_SIZE } from '../../queries/tournament/useLeaderboardQuery.js';

const ROSTER_PATH = `${TOURNAMENT_PATH}/roster`;
const STATS_PATH = `${TOURNAMENT_PATH}/stats/players`;
const PLAYER_COUNT = 100;
const STATS_ROUTE = ['Tournament', { screen: 'Stats' }];

const listPlayerIds = (count) => Array.from({ length: count }, (_, index) => `scorer-${index}`);
const getListedRows = () => screen.getAllByTestId('page-scroll').at(-1).props.data;
const listRequestedPhotoIds = (api) => api.listSentParams('listRosterPhotos').map(({ playerIds }) => playerIds);

/** Each player has a photo and more goals than the next. The first two play for team-1, and only the last has a card. */
function buildScorerDocuments() {
  const playerIds = listPlayerIds(PLAYER_COUNT);
  const entries = playerIds.map((playerId, index) =>
    createRosterEntry({
      tournamentId: TOURNAMENT_ID,
      playerId,
      teamId: index < 2 ? 'team-1' : 'team-2',
      name: `Scorer ${index}`,
      userId: `user-${playerId}`,
      photoUrl: 'photo.jpg',
    }),
  );
  const rows = playerIds.map((playerId, index) => ({
    playerId,
    goalCount: PLAYER_COUNT - index,
    appearanceCount: 1,
    yellowCardCount: index === PLAYER_COUNT - 1 ? 1 : 0,
    redCardCount: 0,
  }));
  return {
    ...Object.fromEntries(entries.map((entry) => [`${ROSTER_PATH}/${entry.id}`, entry])),
    [STATS_PATH]: { id: 'players', rows },
  };
}

/** Returns the adapters, and `readPlayerIds`: the `Set` of the scorers whose roster entries the app has read. */
async function openScreen([routeName, params], { role, commands } = {}) {
  const adapters = await renderApp({
    documents: { ...buildTournamentDocuments({ role }), ...buildScorerDocuments() },
    commands: {
      listRosterPhotos: ({ playerIds }) => playerIds.map((id) => ({ userId: `user-${id}`, photoUrl: `${id}.jpg` })),
      ...commands,
    },
  });
  const readPlayerIds = new Set();
  const { readSource } = adapters.api;
  jest.spyOn(adapters.api, 'readSource').mockImplementation(async (source) => {
    const data = await readSource(source);
    for (const document of [data].flat()) if (document?.id.startsWith('scorer-')) readPlayerIds.add(document.id);
    return data;
  });
  await act(async () => navigationRef.navigate(routeName, { tournamentId: TOURNAMENT_ID, ...params }));
  return { ...adapters, readPlayerIds };
}

describe('stats', () => {
  test('a follower reads the roster entries of the first page of each category only', async () => {
    const { readPlayerIds } = await openScreen(STATS_ROUTE);

    await findButton('1. Scorer 0, 100 goals');

    expect(readPlayerIds).toEqual(new Set([...listPlayerIds(LEADERBOARD_PAGE_SIZE), 'scorer-99']));
  });

  test('only the photos of the listed players are requested', async () => {
    const { api } = await openScreen(STATS_ROUTE);

    await waitFor(() => expect(getListedRows().at(-1).avatar.photoUrl).toBe('scorer-19.jpg'));

    expect(listRequestedPhotoIds(api)).toEqual([listPlayerIds(LEADERBOARD_PAGE_SIZE)]);
  });

  test('"Show more" lists the next page', async () => {
    await openScreen(STATS_ROUTE);

    await pressButton('Show more');

    await waitFor(() => expect(getListedRows().at(-1)).toMatchObject({ rank: 40, name: 'Scorer 39' }));
  });

  test('a player who enters the first page is named', async () => {
    const { api } = await openScreen(STATS_ROUTE);
    await findButton('1. Scorer 0, 100 goals');
    const stats = api.getDocument(STATS_PATH);
    const rows = stats.rows.map((row) => (row.playerId === 'scorer-50' ? { ...row, goalCount: 101 } : row));

    act(() => api.setDocuments({ [STATS_PATH]: { ...stats, rows } }));

    expect(await findButton('1. Scorer 50, 101 goals')).toBeOnTheScreen();
  });

  test('another category opens offline', async () => {
    const { network } = await openScreen(STATS_ROUTE);
    await findButton('1. Scorer 0, 100 goals');
    await act(async () => network.setIsOnline(false));

    await pressControl('tab', 'Cards');

    expect(await findButton(/^1\. Scorer 99/)).toBeOnTheScreen();
  });
});

test('a follower reads the roster entries of the open team only', async () => {
  const { readPlayerIds } = await openScreen(['Team', { teamId: 'team-1' }]);

  await expectText('Scorer 1');

  expect(readPlayerIds).toEqual(new Set(listPlayerIds(2)));
});

describe('share', () => {
  test('a follower reads no roster entry to open it', async () => {
    const { readPlayerIds } = await openScreen(['Share']);

    await findButton(/Scorers spreadsheet/);

    expect(readPlayerIds.size).toBe(0);
  });

  test('the scorers spreadsheet is not shared offline without a stored roster', async () => {
    const { network, shareSheet } = await openScreen(['Share']);
    await findButton(/Scorers spreadsheet/);
    await act(async () => network.setIsOnline(false));

    await pressButton(/Scorers spreadsheet/);

    await expectText(getErrorMessage({ code: NETWORK_ERROR_CODE }));
    expect(shareSheet.shareFile).not.toHaveBeenCalled();
  });
});

test('the member list requests the photos of its loaded members only', async () => {
  const member = buildMembership({ id: 'user-scorer-7', userId: 'user-scorer-7', playerId: 'scorer-7' });
  const listMembers = ({ state }) => ({
    members: state === 'approved' ? [member] : [],
    nextCursor: null,
    totalCount: 1,
  });
  const { api } = await openScreen(['Members'], { role: 'organizer', commands: { listMembers } });

  await waitFor(() => expect(getListedRows()[0].photoUrl).toBe('scorer-7.jpg'));

  expect(listRequestedPhotoIds(api)).toEqual([['scorer-7']]);
});
