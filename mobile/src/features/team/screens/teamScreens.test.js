import { createRosterEntry } from '@cupside/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildTournamentDocuments, TOURNAMENT_ID, TOURNAMENT_PATH, USER_ID } from '../../../../test/factories.js';
import { pullToRefresh, renderApp } from '../../../../test/renderApp.js';
import { pressButton } from '../../../../test/screenSteps.js';

const TEAM_PATH = `${TOURNAMENT_PATH}/teams/team-1`;
const NO_FIXTURES = { generateFixtures: () => [] };
const ONE_RESULT = {
  matchChanges: { r1m1: { status: 'finished', homeScore: 1 } },
  events: { r1m1: [{ id: 'goal-1', matchId: 'r1m1', type: 'goal', teamId: 'team-1', playerId: 'player-1' }] },
};

/** Opens `routeName` as an organizer by default, and waits for its data. */
async function openScreen(routeName, { editDocuments, commands, ...options } = {}) {
  const documents = buildTournamentDocuments({ role: 'organizer', ...options });
  const adapters = await renderApp({
    documents: { ...documents, ...editDocuments?.(documents) },
    commands,
    route: [routeName, { tournamentId: TOURNAMENT_ID, teamId: 'team-1' }],
  });
  await screen.findAllByText('Foundry Athletic');
  return adapters;
}

async function openScreenOffline(routeName, options) {
  const adapters = await openScreen(routeName, options);
  await act(async () => adapters.network.setIsOnline(false));
  return adapters;
}

async function addTeam(name) {
  fireEvent.changeText(screen.getByLabelText('Team name'), name);
  await pressButton('Add team');
}

const addCaptaincy = (documents) => ({
  [TEAM_PATH]: { ...documents[TEAM_PATH], captainId: USER_ID },
  [`${TOURNAMENT_PATH}/roster/player-me`]: createRosterEntry({
    tournamentId: TOURNAMENT_ID,
    teamId: 'team-1',
    playerId: 'player-me',
    userId: USER_ID,
    name: 'Maria Keane',
  }),
});

test.each(['Teams', 'Team', 'GenerateFixtures'])('pulling down reloads %s', async (routeName) => {
  const { api } = await openScreen(routeName);
  api.setDocuments({ [TEAM_PATH]: { ...api.getDocument(TEAM_PATH), name: 'Dockside' } }, { isSilent: true });

  await pullToRefresh();

  expect(await screen.findAllByText('Dockside')).not.toHaveLength(0);
});

describe('Teams', () => {
  test('a team added offline is listed as waiting', async () => {
    await openScreenOffline('Teams', NO_FIXTURES);

    await addTeam('Dockside');

    expect(await screen.findByRole('button', { name: /Dockside.*Waiting to send/ })).toBeOnTheScreen();
  });

  test('a duplicate name is a field error that keeps the input', async () => {
    await openScreen('Teams');

    await addTeam(' foundry  ATHLETIC ');

    expect(await screen.findByText(/already has a team with that name/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Team name')).toHaveProp('value', ' foundry  ATHLETIC ');
  });

  test('leaving with a typed name asks first', async () => {
    await openScreen('Teams');
    fireEvent.changeText(screen.getByLabelText('Team name'), 'Docks');

    await pressButton('Back');

    expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
  });

  test('a full tournament names its limit instead of the field', async () => {
    await openScreen('Teams', { tournament: { maxTeams: 4 } });

    expect(screen.getByText('All 4 places are taken')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Team name')).toBeNull();
  });

  test('a team added after generation asks for regeneration', async () => {
    await openScreenOffline('Teams');

    await addTeam('Dockside');

    expect(await screen.findByText('Fixtures need regenerating')).toBeOnTheScreen();
  });

  test('a rename shows at once while offline', async () => {
    await openScreenOffline('Teams');
    await pressButton('Options for Foundry Athletic');
    await pressButton(/Rename team/);

    fireEvent.changeText(screen.getByLabelText('Team name'), 'Dockside');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Options for Dockside' })).toBeOnTheScreen();
  });

  test('deleting a team offline also clears the unplayed fixtures', async () => {
    await openScreenOffline('Teams');

    await pressButton('Options for Foundry Athletic');
    await pressButton(/Delete team/);
    await pressButton('Delete');

    expect(await screen.findByRole('button', { name: 'Generate fixtures' })).toBeOnTheScreen();
    expect(screen.queryByText('Foundry Athletic')).toBeNull();
  });

  test('deleting a team with a result offers withdrawal, with a preview', async () => {
    await openScreen('Teams', ONE_RESULT);

    await pressButton('Options for Foundry Athletic');
    await pressButton(/Delete team/);
    await pressButton('Withdraw instead');

    expect(screen.getByLabelText('Result stays: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Matches forfeited: 2')).toBeOnTheScreen();
  });
});

describe('Team', () => {
  async function withdrawTeam() {
    await pressButton('Options for Foundry Athletic');
    await pressButton(/Withdraw team/);
    await pressButton('Withdraw team');
    await screen.findByText('Withdrawn');
  }

  test('a follower sees the position, the form and each player’s totals', async () => {
    await openScreen('Team', { role: 'follower', ...ONE_RESULT });

    expect(screen.getByLabelText('Position: 1st')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Won 1–0 against Harbour Lions' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Tom Reyes, number 9, 1 appearance, 1 goal' })).toBeOnTheScreen();
  });

  test('a follower cannot edit the team', async () => {
    await openScreen('Team', { role: 'follower' });

    expect(screen.queryByRole('button', { name: /Options for|Add a player/ })).toBeNull();
  });

  test('a captain can remove a player but not transfer one', async () => {
    await openScreen('Team', { role: 'player', editDocuments: addCaptaincy });

    await pressButton('Options for Tom Reyes');

    expect(screen.getByText('Remove from team')).toBeOnTheScreen();
    expect(screen.queryByText('Transfer to another team')).toBeNull();
  });

  test('a player added offline is on the roster at once', async () => {
    await openScreenOffline('Team');
    await pressButton('Add a player');

    fireEvent.changeText(screen.getByLabelText('Player name'), 'Noor Patel');
    fireEvent.changeText(screen.getByLabelText('Shirt number (optional)'), '14');
    await pressButton('Add player');

    expect(await screen.findByRole('button', { name: /Noor Patel, number 14.*Waiting to send/ })).toBeOnTheScreen();
  });

  test('a transfer sends the chosen team', async () => {
    const transferPlayer = jest.fn();
    await openScreen('Team', { commands: { transferPlayer } });

    await pressButton('Options for Tom Reyes');
    await pressButton(/Transfer to another team/);
    await pressButton(/Canal Street/);

    await waitFor(() => expect(transferPlayer).toHaveBeenCalled());
    expect(transferPlayer.mock.calls[0][0]).toEqual({
      tournamentId: TOURNAMENT_ID,
      playerId: 'player-1',
      teamId: 'team-3',
    });
  });

  test('an offline withdrawal counts its forfeits at once', async () => {
    await openScreenOffline('Team');

    await withdrawTeam();

    expect(screen.getByLabelText('Conceded: 9')).toBeOnTheScreen();
  });

  test('a withdrawal can be undone offline', async () => {
    await openScreenOffline('Team');
    await withdrawTeam();

    await pressButton('Options for Foundry Athletic');
    await pressButton(/Undo withdrawal/);

    expect(await screen.findByLabelText('Conceded: 0')).toBeOnTheScreen();
  });

  test('a team deleted on another phone says so', async () => {
    const { api } = await openScreen('Team', { role: 'follower' });

    act(() => api.setDocuments({ [TEAM_PATH]: null }));

    expect(await screen.findByText('Team not found')).toBeOnTheScreen();
  });
});

describe('GenerateFixtures', () => {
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
});
