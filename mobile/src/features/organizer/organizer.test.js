import { act, screen, waitFor } from '@testing-library/react-native';
import { pickDateTime } from '../../../test/adapters/fakeDateTimePicker.js';
import { buildMembership, buildTournamentDocuments, TOURNAMENT_ID, TOURNAMENT_PATH } from '../../../test/factories.js';
import { pullToRefresh, renderApp } from '../../../test/renderApp.js';
import { enterText, expectText, pressButton } from '../../../test/screenSteps.js';
import { ApiError } from '../../api/ApiError.js';
import { navigationRef } from '../../navigation/navigationRef.js';

const VENUE_PATH = `${TOURNAMENT_PATH}/venues/venue-1`;

const listCommandNames = (api) => api.sentCommands.map(({ commandName }) => commandName);

function openScreen(name, { commands, documents, ...tournamentOptions } = {}) {
  return renderApp({
    documents: { ...buildTournamentDocuments({ role: 'organizer', ...tournamentOptions }), ...documents },
    commands,
    route: [name, { tournamentId: TOURNAMENT_ID }],
  });
}

describe('the dashboard', () => {
  async function finishTournament() {
    await pressButton('Tournament options');
    await pressButton(/Make the results final/);
    await pressButton('Finish tournament');
  }

  test('pulling down loads new access requests', async () => {
    const { api } = await openScreen('Dashboard');
    await expectText('None waiting');
    const request = buildMembership({ id: 'user-2', userId: 'user-2', state: 'pending' });
    api.setDocuments({ [`${TOURNAMENT_PATH}/memberships/user-2`]: request }, { isSilent: true });

    await pullToRefresh();

    await expectText('1 access request');
  });

  test('a live match opens match management', async () => {
    await openScreen('Dashboard', { matchChanges: { r1m1: { status: 'live' } } });

    await pressButton(/Foundry Athletic 0, Harbour Lions 0/);

    await waitFor(() =>
      expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'MatchManagement', params: { matchId: 'r1m1' } }),
    );
  });

  test('a scheduled tournament without a link prompts an invitation', async () => {
    const matchIds = ['r1m1', 'r1m2', 'r2m1', 'r2m2', 'r3m1', 'r3m2'];
    const matchChanges = Object.fromEntries(matchIds.map((id) => [id, { kickoff: Date.UTC(2090, 5, 3, 10) }]));
    await openScreen('Dashboard', { matchChanges });

    await pressButton(/Bring in your teams/);

    await expectText('No links yet');
  });

  test('once a match has started, the Fixtures tile opens the fixtures', async () => {
    await openScreen('Dashboard', { matchChanges: { r1m1: { status: 'finished' } } });

    await pressButton(/^Fixtures/);

    expect(await screen.findByRole('radio', { name: 'Round 1' })).toBeOnTheScreen();
  });

  test('the count of players leaves out a deleted one', async () => {
    const entry = { id: 'deleted-1', playerId: 'deleted-1', teamId: 'team-1', name: '', isDeleted: true };
    await openScreen('Dashboard', { documents: { [`${TOURNAMENT_PATH}/roster/deleted-1`]: entry } });

    await expectText('4 players');
  });

  test('a team added after generation needs attention', async () => {
    const team = { id: 'team-5', name: 'Elm Park', seed: 5, isWithdrawn: false };

    await openScreen('Dashboard', { documents: { [`${TOURNAMENT_PATH}/teams/team-5`]: team } });

    await expectText('1 team has no fixtures');
  });

  test('a co-organizer is not offered cancellation', async () => {
    await openScreen('Dashboard', { tournament: { organizerId: 'user-2' } });

    await pressButton('Tournament options');

    await expectText('Finish tournament');
    expect(screen.queryByText('Cancel tournament')).toBeNull();
  });

  test('finishing offline shows at once', async () => {
    const { network } = await openScreen('Dashboard');
    await expectText('Manage');
    act(() => network.setIsOnline(false));

    await finishTournament();

    await expectText('This tournament has finished');
  });

  test('finishing is held behind an earlier edit that the server refuses', async () => {
    const saveVenue = () => Promise.reject(new ApiError('venue-not-found', 'venueId=venue-1 is deleted'));
    const { api, network } = await openScreen('Venues', { commands: { saveVenue } });
    await pressButton('Edit Riverside Park');
    act(() => network.setIsOnline(false));
    await pressButton('Save venue');
    await expectText('Saved on this phone');
    await act(async () => navigationRef.navigate('Dashboard', { tournamentId: TOURNAMENT_ID }));
    await finishTournament();
    await expectText('This tournament has finished');

    act(() => network.setIsOnline(true));

    expect(await screen.findByRole('button', { name: /2 edits weren’t sent/ })).toBeOnTheScreen();
    expect(listCommandNames(api)).toEqual(['saveVenue']);
  });
});

describe('venues', () => {
  test('pulling down reloads the venues', async () => {
    const { api } = await openScreen('Venues');
    await expectText('Riverside Park');
    api.setDocuments({ [VENUE_PATH]: { ...api.getDocument(VENUE_PATH), name: 'Mill Meadow' } }, { isSilent: true });

    await pullToRefresh();

    await expectText('Mill Meadow');
  });

  test('a refused deletion lists the scheduled match', async () => {
    await openScreen('Venues', { matchChanges: { r1m1: { venueId: 'venue-1' } } });

    await pressButton('Delete Riverside Park');

    expect(await screen.findByRole('button', { name: /Foundry Athletic v Harbour Lions/ })).toBeOnTheScreen();
  });

  test('a venue deleted offline leaves the list at once', async () => {
    const { network } = await openScreen('Venues');
    await pressButton('Delete Riverside Park');
    act(() => network.setIsOnline(false));

    await pressButton('Delete venue');

    await expectText('No venues yet');
  });
});

describe('editing a tournament', () => {
  test('the format is locked once fixtures exist', async () => {
    await openScreen('EditTournament');

    expect(await screen.findByRole('radio', { name: 'League' })).toBeDisabled();
  });

  test('a teams limit below the team count is a field error', async () => {
    await openScreen('EditTournament', { tournament: { maxTeams: 4 } });

    await pressButton('Decrease Teams limit');
    await pressButton('Save changes');

    await expectText('4 teams have entered, so the limit can’t be lower.');
  });

  test('leaving with unsaved changes asks first', async () => {
    await openScreen('EditTournament');
    await enterText('Tournament name', 'Ashcombe Cup');
    await waitFor(() => expect(screen.getByRole('button', { name: 'Save changes' })).toBeEnabled());

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });

  test('an end date extended offline admits a kickoff on the added day', async () => {
    const matchChanges = { r1m1: { kickoff: Date.UTC(2027, 5, 6, 12) } };
    const { network } = await openScreen('EditTournament', { matchChanges });
    await screen.findByText('Save changes');
    await act(async () => network.setIsOnline(false));
    await pickDateTime('End date', '2027-06-06');
    await pressButton('Save changes');
    await expectText('Changes saved');

    await act(async () => navigationRef.navigate('MatchManagement', { tournamentId: TOURNAMENT_ID, matchId: 'r1m1' }));
    await pressButton(/^Time and venue/);

    expect(await screen.findByRole('button', { name: 'Save' })).toBeOnTheScreen();
    expect(screen.queryByText('Outside the tournament’s dates')).not.toBeOnTheScreen();
  });

  test('saving sends only the edited field', async () => {
    const { api } = await openScreen('EditTournament', { commands: { updateTournament: () => null } });
    await enterText('Town', 'Welbury');
    act(() => api.setDocuments({ [TOURNAMENT_PATH]: { ...api.getDocument(TOURNAMENT_PATH), name: 'Ashcombe Cup' } }));
    await expectText('Ashcombe Cup');

    await pressButton('Save changes');

    await waitFor(() =>
      expect(api.sentCommands[0]?.params).toEqual({ tournamentId: TOURNAMENT_ID, changes: { town: 'Welbury' } }),
    );
  });
});
