import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeLocation } from '../../../test/adapters/createFakeLocation.js';
import {
  buildMembership,
  buildTournament,
  buildTournamentDocuments,
  buildUser,
  TOURNAMENT_ID,
  TOURNAMENT_PATH,
  USER_ID,
} from '../../../test/factories.js';
import { pullToRefresh, renderApp } from '../../../test/renderApp.js';
import { ApiError } from '../../api/ApiError.js';
import { navigationRef } from '../../navigation/navigationRef.js';

const MEMBERSHIP_PATH = `${TOURNAMENT_PATH}/memberships/${USER_ID}`;
const TOURNAMENT_PARAMS = { tournamentId: TOURNAMENT_ID };
const PREVIEW_COMMANDS = { getTournamentPreview: () => buildTournament() };

const findButton = (name) => screen.findByRole('button', { name });
const pressButton = async (name) => fireEvent.press(await findButton(name));
const getStoredText = (storage) => JSON.stringify([...storage.values]);
const findSentParams = (api, name) => api.sentCommands.find(({ commandName }) => commandName === name)?.params;

describe('Discover', () => {
  const findCard = () => findButton(/^Ashcombe Sunday League, /);

  function openDiscover({ tournaments = [buildTournament()], documents, ...locationState } = {}) {
    const location = createFakeLocation({ permission: 'granted', ...locationState });
    return renderApp({
      documents,
      commands: { findNearbyTournaments: () => [...tournaments] },
      adapters: { location },
    });
  }

  test('allowing location from the explainer lists the tournaments', async () => {
    await openDiscover({ permission: 'requestable' });

    await pressButton('Allow location');

    expect(await findCard()).toBeOnTheScreen();
  });

  test('refusing location leads to the system settings', async () => {
    const { location } = await openDiscover({ permission: 'requestable', isRequestGranted: false });
    await pressButton('Allow location');

    await pressButton('Open settings');

    expect(location.openSettings).toHaveBeenCalled();
  });

  test('a permission granted in the settings applies on return to the app', async () => {
    const { location } = await openDiscover({ permission: 'blocked' });
    await findButton('Open settings');
    focusManager.setFocused(false);
    location.state.permission = 'granted';

    act(() => focusManager.setFocused(true));

    expect(await findCard()).toBeOnTheScreen();
  });

  test('with location off, it offers to turn it on', async () => {
    await openDiscover({ errorCode: 'location-off' });

    expect(await findButton('Turn on location')).toBeOnTheScreen();
  });

  test('the position is sent rounded', async () => {
    const { api } = await openDiscover({ position: { lat: 51.47693, lng: -0.01412 } });
    await findCard();

    expect(findSentParams(api, 'findNearbyTournaments')).toEqual({ lat: 51.48, lng: -0.01 });
  });

  test('the position is never stored', async () => {
    const { storage } = await openDiscover({ position: { lat: 51.4321, lng: -0.01 } });
    await findCard();

    expect(getStoredText(storage)).not.toContain('51.43');
  });

  test('a result beyond 20 km of the exact position is left out', async () => {
    await openDiscover({ tournaments: [buildTournament({ lng: 0.29 })] });

    expect(await screen.findByText('Nothing within 20 km yet')).toBeOnTheScreen();
  });

  test('a card shows the access state', async () => {
    await openDiscover({ documents: { [MEMBERSHIP_PATH]: buildMembership({ state: 'pending' }) } });

    expect(await findButton(/^Ashcombe Sunday League, .*Pending$/)).toBeOnTheScreen();
  });

  test('tapping a pin selects its card', async () => {
    await openDiscover();

    await pressButton('Map pin: Ashcombe Sunday League');

    await waitFor(async () => expect(await findCard()).toBeSelected());
  });

  test('pulling down searches again', async () => {
    const tournaments = [];
    await openDiscover({ tournaments });
    await screen.findByText('Nothing within 20 km yet');
    tournaments.push(buildTournament());

    await pullToRefresh();

    expect(await findCard()).toBeOnTheScreen();
  });
});

describe('the no-access screen', () => {
  function openPreview({ membership, commands, user } = {}) {
    const documents = buildTournamentDocuments();
    if (membership) documents[MEMBERSHIP_PATH] = buildMembership(membership);
    else delete documents[MEMBERSHIP_PATH];
    return renderApp({
      user,
      documents,
      commands: { ...PREVIEW_COMMANDS, ...commands },
      route: ['Tournament', TOURNAMENT_PARAMS],
    });
  }

  test('a guest is asked for a name after a request', async () => {
    const user = buildUser({ isGuest: true, firstName: '', lastName: '', email: null });
    await openPreview({ user, commands: { requestAccess: () => null } });

    await pressButton('Request access');

    expect(await screen.findByText('What’s your name?')).toBeOnTheScreen();
  });

  test('a request without a connection says that it needs one', async () => {
    const { network } = await openPreview();
    await findButton('Request access');
    act(() => network.setIsOnline(false));

    await pressButton('Request access');

    expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  });

  test('a withdrawn request can be made again', async () => {
    const { api } = await openPreview({
      membership: { state: 'pending' },
      commands: { withdrawAccessRequest: () => api.setDocuments({ [MEMBERSHIP_PATH]: null }) },
    });

    await pressButton('Withdraw request');

    expect(await findButton('Request access')).toBeOnTheScreen();
  });

  test('a request denied today cannot be repeated yet', async () => {
    await openPreview({ membership: { state: 'denied', decidedAt: Date.now() } });

    expect(await findButton('Ask again')).toBeDisabled();
  });

  test('an unlisted tournament is unavailable', async () => {
    const getTournamentPreview = () => Promise.reject(new ApiError('tournament-unavailable', 'not listed'));
    await openPreview({ commands: { getTournamentPreview } });

    expect(await screen.findByText('This tournament isn’t available')).toBeOnTheScreen();
  });

  test('pulling down finds a decision', async () => {
    const { api } = await openPreview({ membership: { state: 'pending' } });
    await findButton('Withdraw request');
    api.setDocuments({ [MEMBERSHIP_PATH]: buildMembership({ state: 'denied' }) }, { isSilent: true });

    await pullToRefresh();

    expect(await screen.findByText('Not approved')).toBeOnTheScreen();
  });
});

describe('losing access', () => {
  async function openAsOrganizer() {
    const adapters = await renderApp({
      documents: buildTournamentDocuments({ role: 'organizer' }),
      commands: PREVIEW_COMMANDS,
      route: ['Tournament', TOURNAMENT_PARAMS],
    });
    await waitFor(() => expect(getStoredText(adapters.storage)).toContain('Foundry Athletic'));
    return adapters;
  }

  const removeMember = (api) =>
    act(() => api.setDocuments({ [MEMBERSHIP_PATH]: buildMembership({ state: 'removed' }) }));

  test('closes the screens above the tournament', async () => {
    const { api } = await openAsOrganizer();
    await act(async () => navigationRef.navigate('Requests', TOURNAMENT_PARAMS));
    await screen.findByText('No one is waiting');

    removeMember(api);

    await waitFor(() =>
      expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual(['Home', 'Tournament']),
    );
    expect(await screen.findByText('You were removed from this tournament')).toBeOnTheScreen();
  });

  test('erases the stored data of the tournament', async () => {
    const { api, storage } = await openAsOrganizer();

    removeMember(api);

    await waitFor(() => expect(getStoredText(storage)).not.toMatch(/Foundry Athletic|Tom Reyes|Riverside Park|r1m1/));
  });
});

describe('Requests', () => {
  function buildRequest(userId, displayName) {
    const request = buildMembership({ id: userId, userId, displayName, state: 'pending' });
    return { [`${TOURNAMENT_PATH}/memberships/${userId}`]: request };
  }

  function openRequests() {
    return renderApp({
      documents: {
        ...buildTournamentDocuments({ role: 'organizer' }),
        ...buildRequest('user-2', 'Sam Idowu'),
        ...buildRequest('user-3', 'Nina Petrova'),
      },
      commands: { decideAccessRequests: ({ userIds }) => ({ decidedCount: userIds.length }) },
      route: ['Requests', TOURNAMENT_PARAMS],
    });
  }

  test.each([
    ['Approve Sam Idowu', ['user-2'], 'approved'],
    ['Deny Nina Petrova', ['user-3'], 'denied'],
    ['Approve all (2)', ['user-2', 'user-3'], 'approved'],
  ])('"%s" sends that decision', async (buttonName, userIds, state) => {
    const { api } = await openRequests();

    await pressButton(buttonName);

    await waitFor(() =>
      expect(findSentParams(api, 'decideAccessRequests')).toEqual({ ...TOURNAMENT_PARAMS, userIds, state }),
    );
  });

  test('pulling down finds a new request', async () => {
    const { api } = await openRequests();
    await screen.findByText('2 people waiting');
    api.setDocuments(buildRequest('user-4', 'Ali Demir'), { isSilent: true });

    await pullToRefresh();

    expect(await screen.findByText('Ali Demir')).toBeOnTheScreen();
  });
});

describe('My tournaments', () => {
  function openMyTournaments(documents) {
    return renderApp({
      documents,
      commands: PREVIEW_COMMANDS,
      adapters: { location: createFakeLocation({ permission: 'blocked' }) },
      route: ['Home', { screen: 'MyTournaments' }],
    });
  }

  test('lists a membership with location denied', async () => {
    await openMyTournaments(buildTournamentDocuments());

    expect(await screen.findByText('Ashcombe Sunday League')).toBeOnTheScreen();
  });

  test('a live match shows its latest scorer', async () => {
    const goal = { id: 'goal-1', matchId: 'r1m1', type: 'goal', teamId: 'team-1', playerId: 'player-1', minute: 66 };
    await openMyTournaments(
      buildTournamentDocuments({ matchChanges: { r1m1: { status: 'live', homeScore: 1 } }, events: { r1m1: [goal] } }),
    );

    expect(await screen.findByText('Goal! Tom Reyes 66′')).toBeOnTheScreen();
  });

  test('a player sees their own next match ahead of an earlier one', async () => {
    const kickoff = Date.now() + 3_600_000;
    await openMyTournaments({
      ...buildTournamentDocuments({
        role: 'player',
        matchChanges: { r1m1: { kickoff: kickoff + 1 }, r1m2: { kickoff } },
      }),
      [`${TOURNAMENT_PATH}/roster/player-me`]: { id: 'player-me', teamId: 'team-1' },
    });

    expect(await findButton(/^Foundry Athletic v Harbour Lions/)).toBeOnTheScreen();
  });

  test('an organizer sees the number of waiting requests', async () => {
    await openMyTournaments({
      ...buildTournamentDocuments({ role: 'organizer' }),
      [`${TOURNAMENT_PATH}/memberships/user-2`]: buildMembership({ id: 'user-2', userId: 'user-2', state: 'pending' }),
    });

    expect(await screen.findByText('1 request waiting')).toBeOnTheScreen();
  });

  test('a pending request is listed by its public name', async () => {
    await openMyTournaments({ [MEMBERSHIP_PATH]: buildMembership({ state: 'pending' }) });

    expect(await findButton(/Ashcombe Sunday League.*Pending/)).toBeOnTheScreen();
  });

  test('pulling down moves a finished tournament to the past ones', async () => {
    const { api } = await openMyTournaments(buildTournamentDocuments());
    await screen.findByText('1 current');
    api.setDocuments({ [TOURNAMENT_PATH]: buildTournament({ status: 'finished' }) }, { isSilent: true });

    await pullToRefresh();

    expect(await screen.findByText('Past tournaments')).toBeOnTheScreen();
  });
});
