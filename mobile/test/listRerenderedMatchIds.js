import { act, screen } from '@testing-library/react-native';
import * as statusColumnModule from '../src/components/football/MatchStatusColumn.js';
import { buildTournamentDocuments, TOURNAMENT_ID } from './factories.js';
import { renderApp } from './renderApp.js';

const buildDocuments = (homeScore) =>
  buildTournamentDocuments({ matchChanges: { r1m1: { status: 'live', homeScore } } });

/** Opens a follower's fixtures, delivers a goal in match `r1m1`, and returns the distinct matches whose rows rendered again. */
export async function listRerenderedMatchIds() {
  // Each render of a match card renders its status column.
  const renderStatusColumn = jest.spyOn(statusColumnModule, 'MatchStatusColumn');
  const { api } = await renderApp({
    documents: buildDocuments(0),
    route: ['Tournament', { tournamentId: TOURNAMENT_ID }],
  });
  await screen.findByRole('button', { name: /Canal Street/ });
  renderStatusColumn.mockClear();

  act(() => api.setDocuments(buildDocuments(1)));
  await screen.findByRole('button', { name: /Foundry Athletic 1, Harbour Lions 0/ });
  return [...new Set(renderStatusColumn.mock.calls.map(([props]) => props.match.id))];
}
