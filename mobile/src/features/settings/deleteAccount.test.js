import { act, screen, waitFor } from '@testing-library/react-native';
import { buildUser, USER_ID } from '../../../test/factories.js';
import { pullToRefresh, renderApp } from '../../../test/renderApp.js';
import { expectText, pressButton } from '../../../test/screenSteps.js';
import { ApiError } from '../../api/ApiError.js';
import { getUserKeyPrefix, listStorageKeys } from '../../offline/storedValues.js';

const SHARED_TOURNAMENT = { id: 'shared', name: 'Sunday League', outcome: 'transferred', successorName: 'Tom B.' };
const SOLO_TOURNAMENT = { id: 'solo', name: 'Harbour Cup', outcome: 'cancelled', successorName: null };

const rejectCommand = () => Promise.reject(new ApiError('internal', 'code=internal'));

function renderDeletion({ ownedTournaments = [], commands, ...options } = {}) {
  return renderApp({
    route: ['DeleteAccount'],
    commands: { getDeletionPreview: () => ({ ownedTournaments }), deleteAccount: () => null, ...commands },
    ...options,
  });
}

async function confirmDeletion() {
  await pressButton('Delete my account');
  await pressButton('Delete for good');
}

test('the screen says which tournaments pass on and which are cancelled', async () => {
  await renderDeletion({ ownedTournaments: [SHARED_TOURNAMENT, SOLO_TOURNAMENT] });

  await expectText('Passes to Tom B.');
  await pressButton('Delete my account');

  await expectText(/1 tournament you own will pass to a co-organizer.*1 tournament you own will be cancelled/s);
});

test('pulling down refreshes the owned tournaments', async () => {
  const getDeletionPreview = jest.fn().mockReturnValue({ ownedTournaments: [SOLO_TOURNAMENT] });
  await renderDeletion({ commands: { getDeletionPreview } });
  await expectText('Harbour Cup');
  getDeletionPreview.mockReturnValue({ ownedTournaments: [SHARED_TOURNAMENT] });

  await pullToRefresh();

  await expectText('Passes to Tom B.');
});

test('declining the confirmation sends nothing', async () => {
  const { api } = await renderDeletion();
  await pressButton('Delete my account');

  await pressButton('Keep it');

  await waitFor(() => expect(screen.queryByText('Delete your account for good?')).toBeNull());
  expect(api.sentCommands.map(({ commandName }) => commandName)).not.toContain('deleteAccount');
});

test('a deletion erases the user’s data from the phone', async () => {
  const { storage } = await renderDeletion();
  const listUserKeys = () => listStorageKeys(storage, getUserKeyPrefix(USER_ID));
  await waitFor(async () => expect(await listUserKeys()).not.toEqual([]));

  await confirmDeletion();

  await expectText('Your account is deleted');
  await waitFor(async () => expect(await listUserKeys()).toEqual([]));
});

test('a deletion is confirmed even if the user’s listener reports it before the reply', async () => {
  let sendReply;
  const { api } = await renderDeletion({
    commands: { deleteAccount: () => new Promise((resolve) => (sendReply = resolve)) },
  });
  await confirmDeletion();
  await expectText('Deleting your account…');

  await act(async () => api.setDocuments({ [`users/${USER_ID}`]: { id: USER_ID, deletedAt: 1 } }));
  await act(async () => sendReply(null));

  await expectText('Your account is deleted');
});

test('a failed deletion is shown, and the user stays signed in', async () => {
  await renderDeletion({ commands: { deleteAccount: rejectCommand } });

  await confirmDeletion();

  await expectText('We couldn’t delete your account');
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeEnabled();
});

test('offline, the screen asks for a connection', async () => {
  const { network } = await renderDeletion();

  await act(async () => network.setIsOnline(false));

  await expectText('Deleting your account needs a connection.');
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

test('a suspended user deletes their account from the suspension notice', async () => {
  await renderDeletion({ user: buildUser({ suspendedAt: 1 }), route: undefined });
  await pressButton('Delete account');

  await confirmDeletion();

  await expectText('Your account is deleted');
});
