import { generateKnockoutFixtures } from '@cupside/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { buildTournamentDocuments, TOURNAMENT_ID } from './factories.js';
import { renderApp } from './renderApp.js';

export function buildLiveFields() {
  const startedAt = Date.now() - 10 * 60_000;
  return { status: 'live', startedAt, clockStartedAt: startedAt };
}

/** Opens Foundry Athletic (Tom Reyes) against Harbour Lions (Owen Bright), unless `matchId` says otherwise. */
export async function openMatch({
  matchId = 'r1m1',
  match,
  events = [],
  otherMatches,
  editMatch = () => {},
  ...options
} = {}) {
  const adapters = await renderApp({
    documents: buildTournamentDocuments({
      role: 'organizer',
      matchChanges: { [matchId]: match, ...otherMatches },
      events: { [matchId]: events.map((event) => ({ ...event, matchId })) },
      ...options,
    }),
    commands: { editMatch, addPlayer: () => {} },
    route: ['MatchManagement', { tournamentId: TOURNAMENT_ID, matchId }],
  });
  await screen.findByText('All changes sent');
  return adapters;
}

export const openLiveMatch = (options) => openMatch({ ...options, match: { ...buildLiveFields(), ...options?.match } });
export const openCupMatch = (options) =>
  openMatch({ matchId: 'k1m1', generateFixtures: generateKnockoutFixtures, ...options });
export const findScore = (homeScore, awayScore) =>
  screen.findByLabelText(`Foundry Athletic ${homeScore}, Harbour Lions ${awayScore}`);

export function waitForLastEdit(api, expectedEdit) {
  return waitFor(() => expect(api.sentCommands.at(-1)?.params.edit).toMatchObject(expectedEdit));
}
