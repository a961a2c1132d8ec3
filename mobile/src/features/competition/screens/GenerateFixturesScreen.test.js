import { screen } from '@testing-library/react-native';
import { TOURNAMENT_PATH } from '../../../../test/factories.js';
import { pressButton } from '../../../../test/screenSteps.js';
import {
  addTeam,
  NO_FIXTURES,
  ONE_RESULT,
  openScreen,
  openScreenOffline,
  TEAM_PATH,
} from '../../../../test/teamSteps.js';

const createGenerateFixtures = () => jest.fn(() => ({ matchCount: 3 }));

test('a knockout is generated in the reordered seeds', async () => {
  const generateFixtures = createGenerateFixtures();
  await openScreen('GenerateFixtures', {
    ...NO_FIXTURES,
    tournament: { format: 'knockout' },
    commands: { generateFixtures },
  });
  await pressButton(/Seeding/);

  await pressButton('Move Millbrook Rovers up');
  await pressButton('Done');
  await pressButton('Confirm fixtures');

  await screen.findByText('3 matches are ready');
  expect(generateFixtures.mock.calls[0][0].teamIds).toEqual(['team-2', 'team-1', 'team-3', 'team-4']);
});

test('replacing fixtures waits for a confirmation', async () => {
  const generateFixtures = createGenerateFixtures();
  await openScreen('GenerateFixtures', { commands: { generateFixtures } });

  await pressButton('Replace fixtures');

  expect(screen.getByText('Replace the fixtures?')).toBeOnTheScreen();
  expect(generateFixtures).not.toHaveBeenCalled();
});

test('a result blocks generation, with the reason', async () => {
  await openScreen('GenerateFixtures', ONE_RESULT);

  expect(screen.getByText(/A match is live or has a result/)).toBeOnTheScreen();
});

test('generation needs a connection', async () => {
  await openScreenOffline('GenerateFixtures', NO_FIXTURES);

  expect(screen.getByText('Generating fixtures needs a connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm fixtures' })).toBeDisabled();
});

test('an unsent edit blocks generation', async () => {
  await openScreen('Teams', { ...NO_FIXTURES, commands: { addTeam: () => new Promise(() => {}) } });
  await addTeam('Dockside');

  await pressButton('Generate fixtures');

  expect(await screen.findByText('1 edit hasn’t been sent')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm fixtures' })).toBeDisabled();
});

test('the preview of 496 matches renders only its first rounds', async () => {
  const addTeams = (documents) =>
    Object.fromEntries(
      Array.from({ length: 28 }, (_, index) => {
        const team = { ...documents[TEAM_PATH], id: `extra-${index}`, name: `Team ${index}`, seed: index + 5 };
        return [`${TOURNAMENT_PATH}/teams/${team.id}`, team];
      }),
    );

  await openScreen('GenerateFixtures', { ...NO_FIXTURES, editDocuments: addTeams });

  expect(screen.getByLabelText('Matches: 496')).toBeOnTheScreen();
  expect(screen.queryByText('Round 31')).toBeNull();
});
