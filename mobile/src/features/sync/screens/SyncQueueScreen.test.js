import { generateKnockoutFixtures } from '@cupside/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createMatchServer } from '../../../../test/createMatchServer.js';
import { TOURNAMENT_ID, TOURNAMENT_PATH, USER_ID } from '../../../../test/factories.js';
import { buildGoalEdit, openOrganizerData, START_EDIT } from '../../../../test/openOrganizerData.js';
import { pullToRefresh, renderApp } from '../../../../test/renderApp.js';
import { pressButton } from '../../../../test/screenSteps.js';
import { navigationRef } from '../../../navigation/navigationRef.js';
import { getLiveQueryOptions } from '../../../queries/core/getLiveQueryOptions.js';
import { getUserPath } from '../../../queries/core/paths.js';

const MATCH_ID = 'r1m1';
const PROFILE_ROUTE = ['Home', { screen: 'Profile' }];
const SCORER_EDIT = {
  type: 'addEvent',
  event: { id: 'goal-1', type: 'goal', teamId: 'team-1', playerId: 'player-1', minute: 23 },
};

const buildScoreEdit = (homeScore, awayScore) => ({ type: 'enterFinalScore', homeScore, awayScore });

/** Returns the storage of a phone that queued `edits` without signal. */
async function queueEdits(server, { matchId = MATCH_ID, edits = [START_EDIT, SCORER_EDIT] } = {}) {
  const phone = await openOrganizerData(server);
  await phone.queryClient.fetchQuery(getLiveQueryOptions(server.api, { path: getUserPath(USER_ID) }));
  server.network.setIsOnline(false);
  for (const edit of edits) await phone.enqueueEdit(matchId, edit);
  await phone.close();
  return phone.storage;
}

function openApp({ api, network }, storage, { isOnline = true, route = ['SyncQueue'] } = {}) {
  network.setIsOnline(isOnline);
  return renderApp({ storage, route, adapters: { api, network } });
}

async function openConflict(options) {
  const server = createMatchServer();
  const storage = await queueEdits(server);
  [START_EDIT, buildGoalEdit('remote-goal', 'team-4')].forEach((edit) => server.applyRemoteEdit(MATCH_ID, edit));
  await openApp(server, storage, options);
  return { ...server, storage };
}

test('waiting edits are listed under their tournament and match', async () => {
  const server = createMatchServer();

  await openApp(server, await queueEdits(server), { isOnline: false });

  expect(await screen.findByText('2 edits are saved on this phone')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Ashcombe Sunday League' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Foundry Athletic v Harbour Lions' })).toBeOnTheScreen();
  expect(screen.getByText('23′ · Tom Reyes · Foundry Athletic')).toBeOnTheScreen();
});

test('pulling down sends the waiting edits', async () => {
  const server = createMatchServer();
  await openApp(server, await queueEdits(server), { isOnline: false });
  await screen.findByText('Match started');
  server.network.getIsOnline = () => true;

  await pullToRefresh();

  expect(server.api.sentCommands).not.toEqual([]);
  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

test('the refusal notice stays off match management, which has its own banner', async () => {
  await openConflict({ route: PROFILE_ROUTE });
  await screen.findByRole('button', { name: 'Review' });

  await act(async () => navigationRef.navigate('MatchManagement', { tournamentId: TOURNAMENT_ID, matchId: MATCH_ID }));

  expect(await screen.findByText('Some changes weren’t sent')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Review' })).toBeNull();
});

test('the refusal notice stays off My tournaments, which has its own banner', async () => {
  await openConflict({ route: PROFILE_ROUTE });
  await screen.findByRole('button', { name: 'Remind me later' });

  await act(async () => navigationRef.navigate('Home', { screen: 'MyTournaments' }));

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Remind me later' })).toBeNull());
});

test('the refusal notice stays off My tournaments when the app launches there', async () => {
  const { api, network, storage } = await openConflict({ route: ['Home', { screen: 'MyTournaments' }] });
  await screen.findByText('2 edits need your attention');
  screen.unmount();

  await renderApp({ storage, adapters: { api, network } });

  await screen.findByText('2 edits need your attention');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Remind me later' })).toBeNull());
});

test('a refusal is announced on any screen and leads to the edits', async () => {
  await openConflict({ route: PROFILE_ROUTE });

  await pressButton('Review');

  expect(await screen.findByText('This match has changed')).toBeOnTheScreen();
});

test('a conflict can be applied again after a reload, without the edit that became impossible', async () => {
  const server = await openConflict();

  await pressButton('Reload match');
  await pressButton('Apply 1 edit again');

  await screen.findByText('Everything is sent');
  expect(server.getRecord(MATCH_ID).match).toMatchObject({ homeScore: 1, awayScore: 1 });
});

test('a reload without signal says so and offers no apply', async () => {
  const server = await openConflict();
  await screen.findByRole('button', { name: 'Reload match' });
  act(() => server.network.setIsOnline(false));

  await pressButton('Reload match');

  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Apply/ })).toBeNull();
});

test('applying to other teams asks first', async () => {
  const server = createMatchServer({ generateFixtures: generateKnockoutFixtures });
  ['k1m1', 'k1m2'].forEach((matchId) => server.applyRemoteEdit(matchId, buildScoreEdit(1, 0)));
  const storage = await queueEdits(server, { matchId: 'k2m1', edits: [buildScoreEdit(3, 0)] });
  server.applyRemoteEdit('k1m1', buildScoreEdit(0, 1));
  await openApp(server, storage);

  await pressButton('Reload match');
  await pressButton('Apply again');

  expect(await screen.findByText('Apply to different teams?')).toBeOnTheScreen();
});

test('the edits of a match that is gone can be discarded', async () => {
  const server = createMatchServer();
  const storage = await queueEdits(server);
  server.deleteMatch(MATCH_ID);
  await openApp(server, storage);
  await screen.findByText('This match no longer exists');

  await pressButton('Discard 2 edits');
  await pressButton('Discard');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

test('a refusal gives its reason', async () => {
  const server = createMatchServer();
  const storage = await queueEdits(server);
  server.api.setDocuments({ [TOURNAMENT_PATH]: { ...server.api.getDocument(TOURNAMENT_PATH), status: 'finished' } });

  await openApp(server, storage);

  expect(await screen.findByText(/^This tournament has ended/)).toBeOnTheScreen();
});

test('a refused edit can be applied again once its tournament is reopened', async () => {
  const server = createMatchServer();
  const storage = await queueEdits(server);
  const tournament = server.api.getDocument(TOURNAMENT_PATH);
  server.api.setDocuments({ [TOURNAMENT_PATH]: { ...tournament, status: 'finished' } });
  await openApp(server, storage);
  await screen.findByText(/^This tournament has ended/);
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Apply again' })).toBeNull());

  act(() => server.api.setDocuments({ [TOURNAMENT_PATH]: tournament }));

  expect(await screen.findByRole('button', { name: 'Apply again' })).toBeOnTheScreen();
});

test('a corrupt entry is reported', async () => {
  const server = createMatchServer();
  const storage = await queueEdits(server, { edits: [START_EDIT] });
  storage.values.set(
    [...storage.values.keys()].find((key) => key.includes('/queue/')),
    '{',
  );

  await openApp(server, storage);

  expect(await screen.findByText('An edit couldn’t be read')).toBeOnTheScreen();
});
