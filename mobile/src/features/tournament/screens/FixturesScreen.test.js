import { act, screen } from '@testing-library/react-native';
import { buildTournamentDocuments, TOURNAMENT_ID, TOURNAMENT_PATH } from '../../../../test/factories.js';
import { pullToRefresh, renderApp } from '../../../../test/renderApp.js';

const MATCH_PATH = `${TOURNAMENT_PATH}/matches/r1m1`;

async function openFixtures() {
  const adapters = await renderApp({
    documents: buildTournamentDocuments(),
    route: ['Tournament', { tournamentId: TOURNAMENT_ID }],
  });
  await screen.findByRole('button', { name: /Foundry Athletic v Harbour Lions/ });
  return adapters;
}

const buildGoalChange = (api) => ({ [MATCH_PATH]: { ...api.getDocument(MATCH_PATH), status: 'live', homeScore: 1 } });

test('a goal arrives without a refresh', async () => {
  const { api } = await openFixtures();

  act(() => api.setDocuments(buildGoalChange(api)));

  expect(await screen.findByRole('button', { name: /Foundry Athletic 1, Harbour Lions 0/ })).toBeOnTheScreen();
});

test('pulling down reloads the fixtures', async () => {
  const { api } = await openFixtures();
  api.setDocuments(buildGoalChange(api), { isSilent: true });

  await pullToRefresh();

  expect(await screen.findByRole('button', { name: /Foundry Athletic 1, Harbour Lions 0/ })).toBeOnTheScreen();
});

test('losing the connection shows when the fixtures were last updated', async () => {
  const { network } = await openFixtures();

  act(() => network.setIsOnline(false));

  expect(await screen.findByText(/Last updated/)).toBeOnTheScreen();
});
