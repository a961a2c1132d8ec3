import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildMembership,
  buildTournamentDocuments,
  buildUser,
  TOURNAMENT_ID,
  TOURNAMENT_PATH,
} from '../../../test/factories.js';
import { pullToRefresh, renderApp } from '../../../test/renderApp.js';
import { expectText, pressButton } from '../../../test/screenSteps.js';
import { ApiError } from '../../api/ApiError.js';
import { navigationRef } from '../../navigation/navigationRef.js';

const PRIYA = { tournamentId: TOURNAMENT_ID, userId: 'priya' };

function buildMember(userId, displayName, fields) {
  const membership = buildMembership({ id: userId, userId, playerId: `player-${userId}`, displayName, ...fields });
  return { [`${TOURNAMENT_PATH}/memberships/${userId}`]: membership };
}

function openScreen(routeName, { params, documents, commands, ...options } = {}) {
  return renderApp({
    documents: {
      ...buildTournamentDocuments({ role: 'organizer', ...options }),
      ...buildMember('priya', 'Priya Nair', { linkId: 'link-1' }),
      ...documents,
    },
    commands,
    route: [routeName, { tournamentId: TOURNAMENT_ID, ...params }],
  });
}

test.each(['Members', 'TransferOwnership', 'MergePlayer'])(
  'pulling down on %s loads a new member',
  async (routeName) => {
    const { api } = await openScreen(routeName, { params: { playerId: 'player-1' } });
    await expectText('Priya Nair');
    api.setDocuments(buildMember('sam', 'Sam Whitlock'), { isSilent: true });

    await pullToRefresh();

    await expectText('Sam Whitlock');
  },
);

test('search finds a member beyond the rendered rows', async () => {
  const otherMembers = Array.from({ length: 50 }, (_, index) => buildMember(`user-${index + 2}`, `Alex ${index}`));
  await openScreen('Members', { documents: Object.assign({}, ...otherMembers) });

  fireEvent.changeText(await screen.findByLabelText('Search by name'), 'nair');

  await expectText('Priya Nair');
});

test('removal offers to revoke the link that the member used', async () => {
  const link = { id: 'link-1', token: 'token', expiresAt: Date.now() + 86_400_000, revoked: false, uses: 3 };
  const { api } = await openScreen('Members', {
    documents: { [`${TOURNAMENT_PATH}/links/link-1`]: link },
    commands: { removeMember: () => null },
  });
  await pressButton(/Priya Nair/);
  await pressButton('Remove from tournament');

  fireEvent.press(await screen.findByRole('switch', { name: 'Revoke the link they used' }));
  await pressButton('Remove');

  await waitFor(() => expect(api.listSentParams('removeMember')[0]).toEqual({ ...PRIYA, revokesUsedLink: true }));
});

test('a refused transfer shows its reason in the sheet', async () => {
  const transferOwnership = () => Promise.reject(new ApiError('member-not-found', 'the member has left'));
  await openScreen('TransferOwnership', { commands: { transferOwnership } });
  await pressButton(/Priya Nair/);

  await pressButton('Transfer ownership');

  await expectText('That person is no longer a member.');
});

test('offline, a role change is disabled and says why', async () => {
  const { network } = await openScreen('Members');
  await pressButton(/Priya Nair/);
  await pressButton('Make co-organizer');

  await act(async () => network.setIsOnline(false));

  await expectText(/This needs a connection/);
  expect(screen.getByRole('button', { name: 'Make co-organizer' })).toBeDisabled();
});

test('a merge sends the record and the chosen member', async () => {
  const { api } = await openScreen('MergePlayer', {
    params: { playerId: 'player-1' },
    commands: { mergePlayer: () => null },
  });
  await pressButton(/Priya Nair/);

  await pressButton('Merge players');

  await waitFor(() => expect(api.listSentParams('mergePlayer')[0]).toEqual({ ...PRIYA, playerId: 'player-1' }));
});

test('leaving returns to the home screen', async () => {
  await openScreen('Tournament', {
    role: 'follower',
    tournament: { organizerId: 'priya' },
    commands: { leaveTournament: () => null },
  });
  await pressButton('Tournament menu');
  await pressButton('Leave tournament');

  await pressButton('Leave');

  await waitFor(() => expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual(['Home']));
});

test('a guest with a record is asked, and the choice is sent with the code', async () => {
  const verifySignInCode = () =>
    Promise.reject(new ApiError('merge-choice-required', 'the guest has a record', { tournamentCount: 1 }));
  const { api } = await renderApp({
    user: buildUser({ isGuest: true, email: null }),
    commands: { verifySignInCode },
    route: ['Code', { email: 'maria@example.com', names: null, resendAt: Date.now() }],
  });
  fireEvent.changeText(await screen.findByLabelText('Code'), '123456');

  await pressButton('Sign in without it');

  const attempts = api.sentCommands.filter(({ commandName }) => commandName === 'verifySignInCode');
  expect(attempts.at(-1).params).toMatchObject({ code: '123456', mergesGuest: false });
});
