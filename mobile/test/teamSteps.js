import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildTournamentDocuments, TOURNAMENT_ID, TOURNAMENT_PATH } from './factories.js';
import { renderApp } from './renderApp.js';
import { pressButton } from './screenSteps.js';

export const TEAM_PATH = `${TOURNAMENT_PATH}/teams/team-1`;
export const NO_FIXTURES = { generateFixtures: () => [] };
export const ONE_RESULT = {
  matchChanges: { r1m1: { status: 'finished', homeScore: 1 } },
  events: { r1m1: [{ id: 'goal-1', matchId: 'r1m1', type: 'goal', teamId: 'team-1', playerId: 'player-1' }] },
};

/** Opens `routeName` as an organizer by default, and waits for its data. */
export async function openScreen(routeName, { editDocuments, commands, ...options } = {}) {
  const documents = buildTournamentDocuments({ role: 'organizer', ...options });
  const adapters = await renderApp({
    documents: { ...documents, ...editDocuments?.(documents) },
    commands,
    route: [routeName, { tournamentId: TOURNAMENT_ID, teamId: 'team-1' }],
  });
  await screen.findAllByText('Foundry Athletic');
  return adapters;
}

export async function openScreenOffline(routeName, options) {
  const adapters = await openScreen(routeName, options);
  await act(async () => adapters.network.setIsOnline(false));
  return adapters;
}

export async function addTeam(name) {
  fireEvent.changeText(screen.getByLabelText('Team name'), name);
  await pressButton('Add team');
}
