import { act, screen, waitFor } from '@testing-library/react-native';
import { pickDateTime } from '../../../test/adapters/fakeDateTimePicker.js';
import { createMemoryStorage } from '../../../test/createMemoryStorage.js';
import { buildTournamentDocuments, TOURNAMENT_ID, USER_ID } from '../../../test/factories.js';
import { renderApp } from '../../../test/renderApp.js';
import { enterText, expectText, pressButton } from '../../../test/screenSteps.js';
import { ApiError } from '../../api/ApiError.js';
import { navigationRef } from '../../navigation/navigationRef.js';
import { getUserKeyPrefix, serializeValue } from '../../offline/storedValues.js';
import { REVIEW_INDEX } from './components/wizard/wizardSteps.js';

const DRAFT_KEY = `${getUserKeyPrefix(USER_ID)}tournamentDraft`;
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

async function openWizard({ stepIndex, values, ...options } = {}) {
  const storage = createMemoryStorage();
  const draft = { stepIndex, hasReachedReview: stepIndex === REVIEW_INDEX, values: { ...DRAFT_VALUES, ...values } };
  if (stepIndex) await storage.setItem(DRAFT_KEY, serializeValue(draft));
  return renderApp({ storage, route: ['CreateTournament'], ...options });
}

test('a short name blocks Next', async () => {
  await openWizard();

  await enterText('Tournament name', 'FC');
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
  await enterText('Tournament name', 'Welbury Sev');
  await waitFor(() => expect(storage.values.get(DRAFT_KEY)).toContain('Welbury Sev'));
  screen.unmount();

  await renderApp({ storage, route: ['CreateTournament'] });

  expect(await screen.findByDisplayValue('Welbury Sev')).toBeOnTheScreen();
});

test('a new venue starts at the town point', async () => {
  const { api } = await openWizard({ stepIndex: REVIEW_INDEX - 1 });

  await pressButton('Add venue');
  await enterText('Venue name', 'The Rec');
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
