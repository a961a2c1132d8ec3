import { screen } from '@testing-library/react-native';
import { createMemoryStorage } from '../../test/createMemoryStorage.js';
import { USER_ID } from '../../test/factories.js';
import { renderApp } from '../../test/renderApp.js';
import { navigationRef } from '../navigation/navigationRef.js';
import { getUserKeyPrefix, serializeValue } from './storedValues.js';

const SETTINGS_KEY = 'cupside/deviceSettings';
const DRAFT_KEY = `${getUserKeyPrefix(USER_ID)}tournamentDraft`;
const JOURNAL_KEY = `${getUserKeyPrefix(USER_ID)}queue/journal`;

async function renderWithStoredText(key, text, route) {
  const storage = createMemoryStorage();
  await storage.setItem(key, text);
  await renderApp({ storage, route });
}

test.each([
  ['truncated device settings', SETTINGS_KEY, '{"schemaVersion":1,"val'],
  ['an unknown appearance', SETTINGS_KEY, serializeValue({ appearance: 'sepia' })],
  ['a pending link without a token', SETTINGS_KEY, serializeValue({ pendingLink: { token: 7 } })],
  ['a malformed queue journal', JOURNAL_KEY, serializeValue({ changedEntries: 7 })],
])('the app opens its home with %s', async (_description, key, text) => {
  await renderWithStoredText(key, text);

  expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual(['Home']);
});

test.each([
  ['truncated', '{"schemaVersion":1,"val'],
  ['malformed', serializeValue({ stepIndex: -1, values: null })],
])('the wizard starts empty when its draft is %s', async (_description, text) => {
  await renderWithStoredText(DRAFT_KEY, text, ['CreateTournament']);

  expect(await screen.findByLabelText('Tournament name')).toHaveDisplayValue('');
});

test('the wizard keeps the intact fields of a draft, and opens at its first corrupt one', async () => {
  const draft = { stepIndex: 7, values: { name: 'Welbury Sevens', town: {}, startDate: 7, venues: [null] } };

  await renderWithStoredText(DRAFT_KEY, serializeValue(draft), ['CreateTournament']);

  expect(await screen.findByText('Welbury Sevens')).toBeOnTheScreen();
  expect(screen.getByLabelText('Town')).toHaveDisplayValue('');
});
