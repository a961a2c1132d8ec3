import { act, screen, waitFor } from '@testing-library/react-native';
import {
  buildMembership,
  buildTournament,
  buildTournamentDocuments,
  buildUser,
  TOURNAMENT_ID,
  TOURNAMENT_PATH,
  USER_ID,
} from '../../../../test/factories.js';
import { pullToRefresh, renderApp } from '../../../../test/renderApp.js';
import { findButton, pressButton } from '../../../../test/screenSteps.js';
import { ApiError } from '../../../api/ApiError.js';
import { navigationRef } from '../../../navigation/navigationRef.js';

const MEMBERSHIP_PATH = `${TOURNAMENT_PATH}/memberships/${USER_ID}`;
const TOURNAMENT_PARAMS = { tournamentId: TOURNAMENT_ID };
const PREVIEW_COMMANDS = { getTournamentPreview: () => buildTournament() };

const getStoredText = (storage) => JSON.stringify([...storage.values]);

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
