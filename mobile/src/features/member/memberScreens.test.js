import { MEMBER_PAGE_SIZE, searchMembers } from '@cupside/domain';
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
import { SEARCH_DEBOUNCE_MS } from '../../queries/member/useMemberSearch.js';

const PRIYA = { tournamentId: TOURNAMENT_ID, userId: 'priya' };

const buildMember = (userId, displayName, fields) =>
  buildMembership({ id: userId, userId, playerId: `player-${userId}`, displayName, ...fields });
const buildPriya = () => buildMember('priya', 'Priya Nair', { linkId: 'link-1' });
const buildTwoPages = () => [
  ...Array.from({ length: MEMBER_PAGE_SIZE }, (_, index) => buildMember(`alex-${index}`, `Alex ${index}`)),
  buildPriya(),
];

/** A `listMembers` that pages through `members`, which a test may change. Its cursor is an index. */
function createListMembers(members) {
  return function listMembers({ state, searchText, cursor }) {
    const membersInState = members.filter((member) => member.state === state);
    const matches = searchMembers(membersInState, searchText);
    const endIndex = (cursor ?? 0) + MEMBER_PAGE_SIZE;
    return {
      members: matches.slice(cursor ?? 0, endIndex),
      nextCursor: endIndex < matches.length ? endIndex : null,
      totalCount: membersInState.length,
    };
  };
}

function openScreen(routeName, { params, documents, commands, members = [buildPriya()], ...options } = {}) {
  return renderApp({
    documents: { ...buildTournamentDocuments({ role: 'organizer', ...options }), ...documents },
    commands: { listMembers: createListMembers(members), ...commands },
    route: [routeName, { tournamentId: TOURNAMENT_ID, ...params }],
  });
}

const searchByName = async (text) => fireEvent.changeText(await screen.findByLabelText('Search by name'), text);
const getListedMembers = () => screen.getAllByTestId('page-scroll').at(-1).props.data;

// A search on the phone shows no change when the debounce ends. Timers fire in order, so this one follows it.
const waitForSearchDebounce = () => act(() => new Promise((resolve) => setTimeout(resolve, SEARCH_DEBOUNCE_MS + 1)));

async function loadSecondPage() {
  await pressButton('Show more');
  await waitFor(() => expect(getListedMembers()).toHaveLength(MEMBER_PAGE_SIZE + 1));
}

test.each(['Members', 'TransferOwnership', 'MergePlayer'])(
  'pulling down on %s loads a new member',
  async (routeName) => {
    const members = [buildPriya()];
    await openScreen(routeName, { members, params: { playerId: 'player-1' } });
    await expectText('Priya Nair');
    members.push(buildMember('sam', 'Sam Whitlock'));

    await pullToRefresh();

    await expectText('Sam Whitlock');
  },
);

test('opening loads one page, and counts every member', async () => {
  await openScreen('Members', { members: buildTwoPages() });

  await expectText(`Members · ${MEMBER_PAGE_SIZE + 1}`);
  expect(getListedMembers()).toHaveLength(MEMBER_PAGE_SIZE);
});

test('"Show more" appends the next page', async () => {
  await openScreen('Members', { members: buildTwoPages() });

  await loadSecondPage();

  expect(getListedMembers().at(-1).displayName).toBe('Priya Nair');
});

test('opening again starts with one page', async () => {
  await openScreen('Members', { members: buildTwoPages() });
  await loadSecondPage();
  await act(async () => navigationRef.goBack());

  await act(async () => navigationRef.navigate('Members', { tournamentId: TOURNAMENT_ID }));

  expect(getListedMembers()).toHaveLength(MEMBER_PAGE_SIZE);
});

test('search finds a member beyond the loaded page', async () => {
  await openScreen('Members', { members: buildTwoPages() });

  await searchByName('nair');

  await expectText('Priya Nair');
});

test('offline, a fully loaded list is searched on the phone', async () => {
  const { network } = await openScreen('Members');
  await expectText('Priya Nair');
  await act(async () => network.setIsOnline(false));

  await searchByName('zidane');

  await expectText('Nobody by that name');
});

test('searching keeps the loaded pages', async () => {
  await openScreen('Members', { members: buildTwoPages() });
  await loadSecondPage();
  await searchByName('nair');
  await waitForSearchDebounce();

  await searchByName('');

  await waitForSearchDebounce();
  expect(getListedMembers()).toHaveLength(MEMBER_PAGE_SIZE + 1);
});

test('offline, a search of a partly loaded list says that it is incomplete', async () => {
  const { network } = await openScreen('Members', { members: buildTwoPages() });
  await expectText('Alex 0');
  await act(async () => network.setIsOnline(false));

  await searchByName('nair');

  await expectText('Not all members were searched');
  expect(screen.queryByText('Nobody by that name')).toBeNull();
});

test('the transfer picker requests registered members only', async () => {
  const { api } = await openScreen('TransferOwnership');

  await waitFor(() => expect(api.listSentParams('listMembers')[0]).toMatchObject({ isRegisteredOnly: true }));
});

test('a removal updates the lists', async () => {
  const members = [buildPriya()];
  function removeMember() {
    members[0] = { ...members[0], state: 'removed' };
  }
  await openScreen('Members', { members, commands: { removeMember } });
  await pressButton(/Priya Nair/);
  await pressButton('Remove from tournament');

  await pressButton('Remove');

  await expectText('Removed · 1');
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

test('a co-organizer who leaves is told that the invite links stop working', async () => {
  await openScreen('Tournament', { tournament: { organizerId: 'priya' } });
  await pressButton('Tournament menu');

  await pressButton('Leave tournament');

  await expectText(/The invite links you manage stop working/);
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
