import { createRosterEntry, LIMITS } from '@cupside/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TOURNAMENT_ID, TOURNAMENT_PATH, USER_ID } from '../../../../test/factories.js';
import { pullToRefresh } from '../../../../test/renderApp.js';
import { pressButton } from '../../../../test/screenSteps.js';
import {
  addTeam,
  NO_FIXTURES,
  ONE_RESULT,
  openScreen,
  openScreenOffline,
  TEAM_PATH,
} from '../../../../test/teamSteps.js';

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

  test('an organizer is told that the team has no captain', async () => {
    await openScreen('Team');

    expect(screen.getByText('No captain yet')).toBeOnTheScreen();
  });

  test('a follower is not told that the team has no captain', async () => {
    await openScreen('Team', { role: 'follower' });

    expect(screen.queryByText('No captain yet')).toBeNull();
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

  test('a deleted player does not count towards the limit of a team', async () => {
    const deletedEntries = Array.from({ length: LIMITS.playersPerTeam }, (_item, index) => {
      const entry = createRosterEntry({
        tournamentId: TOURNAMENT_ID,
        teamId: 'team-1',
        playerId: `deleted-${index}`,
        name: '',
      });
      return [`${TOURNAMENT_PATH}/roster/${entry.id}`, { ...entry, isDeleted: true }];
    });
    await openScreenOffline('Team', { editDocuments: () => Object.fromEntries(deletedEntries) });
    await pressButton('Add a player');

    fireEvent.changeText(screen.getByLabelText('Player name'), 'Noor Patel');
    await pressButton('Add player');

    expect(await screen.findByRole('button', { name: /^Noor Patel/ })).toBeOnTheScreen();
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
