import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createMemoryStorage } from '../../../test/createMemoryStorage.js';
import { buildTournament, buildUser, TOURNAMENT_ID, USER_ID } from '../../../test/factories.js';
import { pullToRefresh, renderApp } from '../../../test/renderApp.js';
import { enterText, expectRoute, expectText, pressButton } from '../../../test/screenSteps.js';
import { ApiError, NETWORK_ERROR_CODE } from '../../api/ApiError.js';
import { navigationRef } from '../../navigation/navigationRef.js';
import { createEntryStore } from '../../offline/createEntryStore.js';
import { getUserKeyPrefix, listStorageKeys } from '../../offline/storedValues.js';

const USER_PATH = `users/${USER_ID}`;
const EMAIL = 'maria@example.com';
const GUEST = buildUser({ firstName: '', lastName: '', email: null, isGuest: true, playerId: '4f2c-guest' });
const TOKEN_REPLY = { userId: USER_ID, customToken: USER_ID };
const PROFILE_ROUTE = ['Home', { screen: 'Profile' }];

const expectSignedIn = async () => expect(await screen.findByRole('tab', { name: 'Profile' })).toBeOnTheScreen();
const rejectWith = (code, values) => Promise.reject(new ApiError(code, `code=${code}`, values));

function buildCard({ goalCount = 2, ...fields } = {}) {
  const totals = { appearanceCount: 3, goalCount, yellowCardCount: 1, redCardCount: 0 };
  const team = { id: 'team-1', name: 'Foundry Athletic' };
  const tournament = { id: TOURNAMENT_ID, name: 'Harvest Cup', startDate: '2027-04-04', team, totals };
  return { accountType: 'registered', name: 'Tom Reyes', team, totals, tournaments: [tournament], ...fields };
}

describe('welcome', () => {
  test('offline, it says that a connection is needed', async () => {
    await renderApp({ user: null, isOnline: false });

    await expectText('You need a connection to get started.');
  });

  test('a suspended user is told so', async () => {
    await renderApp({ user: buildUser({ suspendedAt: 1 }) });

    await expectText('Your account is suspended');
  });

  test('an account deleted elsewhere ends the session', async () => {
    const { api } = await renderApp({ route: ['Settings'] });

    act(() => api.setDocuments({ [USER_PATH]: { id: USER_ID, deletedAt: 1 } }));

    await expectText('You’ve been signed out');
  });
});

describe('code', () => {
  function openCodeScreen(commands, resendAt = Date.now() + 60_000) {
    const route = ['Code', { email: EMAIL, names: null, resendAt }];
    return renderApp({ user: null, documents: { [USER_PATH]: buildUser() }, commands, route });
  }

  test('a code pasted with spaces is submitted without a tap', async () => {
    const verifySignInCode = jest.fn(() => TOKEN_REPLY);
    await openCodeScreen({ verifySignInCode });

    await enterText('Code', ' 123 456 ');

    await expectSignedIn();
    expect(verifySignInCode.mock.calls[0][0].code).toBe('123456');
  });

  test.each([
    ['code-wrong', /isn’t right/],
    ['code-expired', /has expired/],
    ['code-locked', /Too many wrong tries/],
  ])('%s shows its field error', async (errorCode, expectedMessage) => {
    await openCodeScreen({ verifySignInCode: () => rejectWith(errorCode, { field: 'code' }) });

    await enterText('Code', '123456');

    await expectText(expectedMessage);
  });

  test('a code pasted after a wrong one replaces it', async () => {
    await openCodeScreen({
      verifySignInCode: ({ code }) => (code === '654321' ? TOKEN_REPLY : rejectWith('code-wrong', { field: 'code' })),
    });
    await enterText('Code', '123456');
    await screen.findByText(/isn’t right/);

    await enterText('Code', '123456654 321');

    await expectSignedIn();
  });

  test('a failed token sign-in is retried under the same commandId', async () => {
    const verifySignInCode = jest.fn(() => TOKEN_REPLY);
    const { api } = await openCodeScreen({ verifySignInCode });
    jest.spyOn(api, 'signInWithToken').mockImplementationOnce(() => rejectWith(NETWORK_ERROR_CODE));
    await enterText('Code', '123456');

    await pressButton('Try again');

    await expectSignedIn();
    const [firstId, secondId] = verifySignInCode.mock.calls.map(([, envelope]) => envelope.commandId);
    expect(secondId).toBe(firstId);
  });

  test('a new address is asked for names after its code', async () => {
    await openCodeScreen({ verifySignInCode: ({ names }) => (names ? TOKEN_REPLY : rejectWith('names-required')) });
    await enterText('Code', '123456');

    await enterText('First name', 'Maria');
    await enterText('Last name', 'Keane');
    await pressButton('Create my account');

    await expectSignedIn();
  });

  test('a resend restarts the countdown', async () => {
    await openCodeScreen({ sendSignInCode: () => null }, Date.now());

    await pressButton(/Send a new code/);

    await expectText(/New code in \d+ seconds/);
  });

  test('resubmitting an address within a minute opens the code screen', async () => {
    const commands = { sendSignInCode: () => rejectWith('resend-too-soon', { retryDelayMs: 40_000 }) };
    await renderApp({ user: null, commands, route: ['SignIn', { mode: 'signIn' }] });
    await enterText('E-mail', EMAIL);

    await pressButton('Send my code');

    await expectText(/New code in [1-4]\d seconds/);
  });
});

describe('guest', () => {
  async function startLockedAction() {
    const adapters = await renderApp({ user: GUEST, route: ['Home', { screen: 'MyTournaments' }] });
    await pressButton('Create');
    await expectRoute('SignIn');
    return adapters;
  }

  async function requestAccess(user) {
    const commands = {
      getTournamentPreview: () => buildTournament(),
      requestAccess: () => null,
      updateProfile: () => null,
    };
    const adapters = await renderApp({ user, commands, route: ['Tournament', { tournamentId: TOURNAMENT_ID }] });
    await pressButton('Request access');
    return adapters;
  }

  test('a locked action resumes after registration', async () => {
    const { api } = await startLockedAction();

    act(() => api.setDocuments({ [USER_PATH]: buildUser() }));

    await expectRoute('CreateTournament');
  });

  test('leaving Register cancels the locked action', async () => {
    const { api } = await startLockedAction();
    await pressButton('Back');
    await expectRoute('MyTournaments');

    await act(async () => api.setDocuments({ [USER_PATH]: buildUser() }));

    expect(navigationRef.getCurrentRoute().name).toBe('MyTournaments');
  });

  test('an unnamed guest gives a name after a request', async () => {
    const { api } = await requestAccess(GUEST);
    await screen.findByText(/The organizer sees you as Guest 4F2C/);

    await enterText('First name', 'Sam');
    await pressButton('Save name');

    await waitFor(() => expect(api.sentCommands.at(-1).params).toEqual({ firstName: 'Sam', lastName: '' }));
  });
});

describe('player card', () => {
  const otherCardRoute = ['PlayerCard', { playerId: 'player-1', tournamentId: TOURNAMENT_ID }];

  test.each([
    ['Profile', PROFILE_ROUTE],
    ['PlayerCard', otherCardRoute],
  ])('pulling down reloads the totals on %s', async (_name, route) => {
    const getPlayerCard = jest.fn(() => buildCard());
    await renderApp({ commands: { getPlayerCard }, route });
    await screen.findByLabelText('2 goals');
    getPlayerCard.mockReturnValue(buildCard({ goalCount: 3 }));

    await pullToRefresh();

    expect(await screen.findByLabelText('3 goals')).toBeOnTheScreen();
  });

  test('a guest’s locked card names the stats that registering keeps', async () => {
    await renderApp({ user: GUEST, commands: { getPlayerCard: () => buildCard() }, route: PROFILE_ROUTE });

    await expectText('2 goals and 3 appearances so far');
  });

  test('another player’s card is locked for a guest', async () => {
    await renderApp({ user: GUEST, route: otherCardRoute });

    await expectText('Player cards are locked');
  });

  test('a withheld card is shown as unavailable', async () => {
    await renderApp({ commands: { getPlayerCard: () => null }, route: otherCardRoute });

    await expectText('This card isn’t available');
  });
});

describe('edit profile', () => {
  test('saving closes the screen', async () => {
    await renderApp({ commands: { updateProfile: () => null }, route: ['EditProfile'] });
    await enterText('Last name', 'Walsh');

    await pressButton('Save');

    await waitFor(() => expect(navigationRef.getCurrentRoute().name).not.toBe('EditProfile'));
  });

  test('leaving with a changed name asks first', async () => {
    await renderApp({ route: ['EditProfile'] });
    await enterText('Last name', 'Walsh');

    await pressButton('Back');

    await expectText('Discard your changes?');
  });
});

describe('settings', () => {
  async function openSettingsWithUnsentEdit() {
    const storage = createMemoryStorage();
    const entry = {
      commandId: 'command-1',
      commandName: 'addTeam',
      params: { tournamentId: TOURNAMENT_ID },
      resourceKeys: [],
      dependencyKeys: [],
      sequence: 1,
      status: 'waiting',
    };
    const keyPrefix = `${getUserKeyPrefix(USER_ID)}queue/`;
    const entryStore = createEntryStore({ storage, keyPrefix, runWrite: (write) => write() });
    await entryStore.writeChange({ changedEntries: [entry], removedSequences: [] });
    return renderApp({ storage, commands: { addTeam: () => rejectWith(NETWORK_ERROR_CODE) }, route: ['Settings'] });
  }

  test('the appearance is passed to native UI', async () => {
    const { setNativeAppearance } = await renderApp({ route: ['Settings'] });

    fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));

    await waitFor(() => expect(setNativeAppearance).toHaveBeenLastCalledWith('dark'));
  });

  test('sign-out warns about unsent edits', async () => {
    await openSettingsWithUnsentEdit();

    await pressButton(/^Sign out/);

    await expectText(/If you sign out now, it will be lost/);
  });

  test('sign-out warns a guest about losing their record', async () => {
    await renderApp({ user: GUEST, route: ['Settings'] });

    await pressButton('Sign out');

    await expectText(/A guest can’t sign back in/);
  });

  test('sign-out clears the cache, the queue and the images', async () => {
    const { storage, clearImageCaches } = await openSettingsWithUnsentEdit();
    await pressButton(/^Sign out/);

    await pressButton('Sign out anyway');

    await waitFor(async () => expect(await listStorageKeys(storage, getUserKeyPrefix(USER_ID))).toEqual([]));
    await waitFor(() => expect(clearImageCaches).toHaveBeenCalled());
  });
});
