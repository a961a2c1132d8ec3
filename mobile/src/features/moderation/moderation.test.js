import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildTournamentDocuments, buildUser, TOURNAMENT_ID, USER_ID } from '../../../test/factories.js';
import { pullToRefresh, renderApp } from '../../../test/renderApp.js';
import { expectRoute, expectText, pressButton } from '../../../test/screenSteps.js';

const USER_PATH = `users/${USER_ID}`;
const BLOCK_PATH = `${USER_PATH}/blocks/user-2`;
const BLOCK = { id: 'user-2', blockerId: USER_ID, blockedId: 'user-2', createdAt: 1 };
const REPORT_ROUTE = ['Report', { targetType: 'profile', targetId: 'user-2', userId: 'user-2', name: 'Tom Reyes' }];
const CARD = {
  accountType: 'registered',
  userId: 'user-2',
  name: 'Tom Reyes',
  totals: { appearanceCount: 3, goalCount: 2, yellowCardCount: 1, redCardCount: 0 },
  tournaments: [],
};

const pressText = async (text) => void fireEvent.press(await screen.findByText(text));
const listSentReports = (api) => api.sentCommands.filter(({ commandName }) => commandName === 'createReport');

describe('report', () => {
  test('a report without a reason shows a field error', async () => {
    await renderApp({ route: REPORT_ROUTE });

    await pressButton('Send report');

    await expectText('Choose a reason');
  });

  test('a report made offline is sent when the connection returns', async () => {
    const { api, network } = await renderApp({ commands: { createReport: () => null }, route: REPORT_ROUTE });
    await act(async () => network.setIsOnline(false));
    await pressText('Spam or a scam');
    await pressButton('Send report');
    await expectText('Report saved');

    await act(async () => network.setIsOnline(true));

    const target = { targetType: 'profile', targetId: 'user-2', tournamentId: null };
    await waitFor(() => expect(listSentReports(api)).toMatchObject([{ params: { target, reason: 'spam', note: '' } }]));
  });

  test('a sent report offers to block the user', async () => {
    const { api } = await renderApp({ commands: { createReport: () => null }, route: REPORT_ROUTE });
    await pressText('Spam or a scam');
    await pressButton('Send report');

    await pressText('Block Tom Reyes');
    await pressButton('Block');

    await waitFor(() => expect(api.getDocument(BLOCK_PATH)).toMatchObject({ blockerId: USER_ID, blockedId: 'user-2' }));
  });

  test('leaving with a typed note asks first', async () => {
    await renderApp({ route: REPORT_ROUTE });
    fireEvent.changeText(await screen.findByLabelText('Note (optional)'), 'He keeps posting adverts');

    await pressButton('Close');

    await expectText('Discard what you typed?');
  });

  test('a guest’s report resumes after registration', async () => {
    const { api } = await renderApp({
      user: buildUser({ isGuest: true }),
      documents: buildTournamentDocuments({ role: 'follower' }),
      route: ['Tournament', { tournamentId: TOURNAMENT_ID }],
    });
    await pressButton('Tournament menu');
    await pressText('Report tournament');
    await expectRoute('SignIn');

    await act(async () => api.setDocuments({ [USER_PATH]: buildUser() }));

    await expectRoute('Report');
  });
});

describe('blocks', () => {
  test('a stored card of a blocked user is hidden', async () => {
    await renderApp({
      documents: { [BLOCK_PATH]: BLOCK },
      commands: { getPlayerCard: () => CARD },
      route: ['PlayerCard', { playerId: 'player-2' }],
    });

    await expectText('You blocked Tom Reyes');
    expect(screen.queryByLabelText('2 goals')).toBeNull();
  });

  test('a card withheld because of the user’s own block says so', async () => {
    const listBlockedUsers = () => [{ userId: 'user-2', playerId: 'player-2', name: 'Tom Reyes' }];

    await renderApp({
      documents: { [BLOCK_PATH]: BLOCK },
      commands: { getPlayerCard: () => null, listBlockedUsers },
      route: ['PlayerCard', { playerId: 'player-2' }],
    });

    await expectText('You blocked Tom Reyes');
  });

  test('an open card still names the blocked user once the server withholds it', async () => {
    const getPlayerCard = jest.fn(() => CARD);
    await renderApp({
      documents: { [BLOCK_PATH]: BLOCK },
      commands: { getPlayerCard },
      route: ['PlayerCard', { playerId: 'player-2' }],
    });
    await expectText('You blocked Tom Reyes');
    getPlayerCard.mockReturnValue(null);

    await pullToRefresh();

    await waitFor(() => expect(screen.queryByRole('button', { name: 'Report or block' })).toBeNull());
    expect(screen.getByText('You blocked Tom Reyes')).toBeOnTheScreen();
  });

  test('unblocking deletes the block', async () => {
    const listBlockedUsers = () => [{ userId: 'user-2', name: 'Tom Reyes' }];
    const documents = { [BLOCK_PATH]: BLOCK };
    const { api } = await renderApp({ documents, commands: { listBlockedUsers }, route: ['BlockedUsers'] });

    await pressButton('Unblock Tom Reyes');

    await waitFor(() => expect(api.getDocument(BLOCK_PATH)).toBeNull());
  });

  test('pulling down reloads the blocked users', async () => {
    const listBlockedUsers = jest.fn(() => []);
    const { api } = await renderApp({ commands: { listBlockedUsers }, route: ['BlockedUsers'] });
    await expectText('You haven’t blocked anyone');
    api.setDocuments({ [BLOCK_PATH]: BLOCK }, { isSilent: true });
    listBlockedUsers.mockReturnValue([{ userId: 'user-2', name: 'Tom Reyes' }]);

    await pullToRefresh();

    await expectText('Tom Reyes');
  });
});

describe('policies', () => {
  test('a guest’s first post resumes after registration and the rules', async () => {
    const acceptCommunityRules = () => api.setDocuments({ [USER_PATH]: buildUser({ rulesAcceptedAt: 1 }) });
    const guest = buildUser({ isGuest: true, rulesAcceptedAt: null });
    const { api } = await renderApp({ user: guest, commands: { acceptCommunityRules }, route: ['EditProfile'] });
    await pressButton('Register to add a photo');
    await expectRoute('SignIn');
    await act(async () => api.setDocuments({ [USER_PATH]: { ...guest, isGuest: false } }));

    await pressButton('I accept the rules');

    await expectText('Choose from library');
  });

  test('accepting the rules offline says that a connection is needed', async () => {
    const { network } = await renderApp({ route: ['CommunityRules', { isAcceptanceRequired: true }] });
    await act(async () => network.setIsOnline(false));

    await pressButton('I accept the rules');

    await expectText('This needs a connection. Check your signal and try again.');
  });

  test.each([
    ['Community rules', 'Respect everyone'],
    ['Privacy notice', 'Your position'],
  ])('Register links to "%s" before sign-in', async (linkLabel, expectedTopic) => {
    await renderApp({ user: null, route: ['SignIn'] });

    await pressButton(linkLabel);

    await expectText(expectedTopic);
  });
});
