import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pickDateTime } from '../../../test/adapters/fakeDateTimePicker.js';
import { createMemoryStorage } from '../../../test/createMemoryStorage.js';
import {
  buildMembership,
  buildTournamentDocuments,
  TOURNAMENT_ID,
  TOURNAMENT_PATH,
  USER_ID,
} from '../../../test/factories.js';
import { pullToRefresh, renderApp } from '../../../test/renderApp.js';
import { expectText, pressButton } from '../../../test/screenSteps.js';
import { ApiError } from '../../api/ApiError.js';
import { navigationRef } from '../../navigation/navigationRef.js';
import { getUserKeyPrefix, serializeValue } from '../../offline/storedValues.js';
import { REVIEW_INDEX } from './components/wizard/wizardSteps.js';

const DRAFT_KEY = `${getUserKeyPrefix(USER_ID)}tournamentDraft`;
const VENUE_PATH = `${TOURNAMENT_PATH}/venues/venue-1`;
const TOWN_POINT = { lat: 51.48, lng: -0.01 };
const DRAFT_VALUES = {
  ...TOWN_POINT,
  name: 'Welbury Sevens',
  town: 'Welbury',
  startDate: '2027-06-06',
  endDate: '2027-06-07',
  format: 'league',
  maxTeams: 8,
  matchMinutes: 60,
  venues: [],
};

const typeText = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const listCommandNames = (api) => api.sentCommands.map(({ commandName }) => commandName);

async function openWizard({ stepIndex, values, ...options } = {}) {
  const storage = createMemoryStorage();
  const draft = { stepIndex, hasReachedReview: stepIndex === REVIEW_INDEX, values: { ...DRAFT_VALUES, ...values } };
  if (stepIndex) await storage.setItem(DRAFT_KEY, serializeValue(draft));
  return renderApp({ storage, route: ['CreateTournament'], ...options });
}

function openScreen(name, { commands, documents, ...tournamentOptions } = {}) {
  return renderApp({
    documents: { ...buildTournamentDocuments({ role: 'organizer', ...tournamentOptions }), ...documents },
    commands,
    route: [name, { tournamentId: TOURNAMENT_ID }],
  });
}

describe('the wizard', () => {
  test('a short name blocks Next', async () => {
    await openWizard();

    await typeText('Tournament name', 'FC');
    await pressButton('Next');

    await expectText('Use at least 3 characters');
  });

  test('the town point is labelled as public', async () => {
    await openWizard({ stepIndex: 1 });

    await expectText('Public map point');
  });

  test('a missing map point blocks Next', async () => {
    await openWizard({ stepIndex: 1, values: { lat: null, lng: null } });

    await pressButton('Next');

    await expectText('Choose a point on the map');
  });

  test('an end before the start blocks Next', async () => {
    await openWizard({ stepIndex: 2 });

    await pickDateTime('Start date', '2027-07-01');
    await pressButton('Next');

    await expectText('The end can’t be before the start');
  });

  test('typed text is restored after a restart', async () => {
    const { storage } = await openWizard();
    await typeText('Tournament name', 'Welbury Sev');
    await waitFor(() => expect(storage.values.get(DRAFT_KEY)).toContain('Welbury Sev'));
    screen.unmount();

    await renderApp({ storage, route: ['CreateTournament'] });

    expect(await screen.findByDisplayValue('Welbury Sev')).toBeOnTheScreen();
  });

  test('a new venue starts at the town point', async () => {
    const { api } = await openWizard({ stepIndex: REVIEW_INDEX - 1 });

    await pressButton('Add venue');
    await typeText('Venue name', 'The Rec');
    await pressButton('Save venue');
    await pressButton('Next');
    await pressButton('Create tournament');

    await waitFor(() => expect(api.sentCommands[0]?.params.venues).toEqual([{ name: 'The Rec', ...TOWN_POINT }]));
  });

  test('creating needs a connection', async () => {
    const { network } = await openWizard({ stepIndex: REVIEW_INDEX });

    act(() => network.setIsOnline(false));

    await expectText('Creating a tournament needs a connection');
    expect(screen.getByRole('button', { name: 'Create tournament' })).toBeDisabled();
  });

  test('a failed creation keeps the input', async () => {
    const createTournament = () => Promise.reject(new ApiError('unavailable', 'the fake server is busy'));
    const { storage } = await openWizard({ stepIndex: REVIEW_INDEX, commands: { createTournament } });

    await pressButton('Create tournament');

    await expectText(/Cupside is busy/);
    expect(storage.values.get(DRAFT_KEY)).toContain('Welbury Sevens');
  });

  test('a retry after a lost reply and a restart has the same commandId', async () => {
    const commands = {
      createTournament: () => Promise.reject(new ApiError('network-unavailable', 'the reply is lost')),
    };
    const { api, storage } = await openWizard({ stepIndex: REVIEW_INDEX, commands });
    await pressButton('Create tournament');
    await expectText(/needs a connection/);
    screen.unmount();
    const { api: restartedApi } = await renderApp({ storage, commands, route: ['CreateTournament'] });

    await pressButton('Create tournament');

    await expectText(/needs a connection/);
    expect(restartedApi.sentCommands[0].commandId).toBe(api.sentCommands[0].commandId);
  });

  test('creating replaces the wizard and its draft with the dashboard', async () => {
    const { storage } = await openWizard({
      stepIndex: REVIEW_INDEX,
      documents: buildTournamentDocuments({ role: 'organizer' }),
      commands: { createTournament: () => ({ tournamentId: TOURNAMENT_ID }) },
    });

    await pressButton('Create tournament');

    await expectText('Manage');
    expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual(['Home', 'Dashboard']);
    expect(storage.values.has(DRAFT_KEY)).toBe(false);
  });
});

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
    await typeText('Tournament name', 'Ashcombe Cup');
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
    await typeText('Town', 'Welbury');
    act(() => api.setDocuments({ [TOURNAMENT_PATH]: { ...api.getDocument(TOURNAMENT_PATH), name: 'Ashcombe Cup' } }));
    await expectText('Ashcombe Cup');

    await pressButton('Save changes');

    await waitFor(() =>
      expect(api.sentCommands[0]?.params).toEqual({ tournamentId: TOURNAMENT_ID, changes: { town: 'Welbury' } }),
    );
  });
});
