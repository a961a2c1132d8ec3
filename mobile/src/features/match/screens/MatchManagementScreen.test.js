import { generateKnockoutFixtures } from '@cupside/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildGoal, buildMatchDocuments, TOURNAMENT_PATH } from '../../../../test/factories.js';
import { findScore, openLiveMatch, openMatch, waitForLastEdit } from '../../../../test/matchManagementSteps.js';
import { pullToRefresh } from '../../../../test/renderApp.js';
import { pressButton, pressButtons, pressControl } from '../../../../test/screenSteps.js';
import { ApiError } from '../../../api/ApiError.js';

describe('scoring', () => {
  test('starting a match runs the clock', async () => {
    await openMatch();

    await pressButton('Start match');

    expect(await screen.findByLabelText(/^Match clock 00:0[1-9]/)).toBeOnTheScreen();
  });

  test('half-time pauses the clock', async () => {
    await openLiveMatch();

    await pressButton('Half-time');

    expect(await screen.findByLabelText(/^Paused · 10:/)).toBeOnTheScreen();
  });

  test('two taps record a goal with its scorer and the minute of the clock', async () => {
    const { api } = await openLiveMatch();

    await pressButtons('Goal for Foundry Athletic', /Tom Reyes/);

    await waitForLastEdit(api, { event: { type: 'goal', teamId: 'team-1', playerId: 'player-1', minute: 11 } });
  });

  test('one tap undoes a goal', async () => {
    await openLiveMatch();
    await pressButtons('Goal for Foundry Athletic', /Tom Reyes/);
    await findScore(1, 0);

    await pressButton('Undo');

    expect(await findScore(0, 0)).toBeOnTheScreen();
  });

  test('a goal recorded offline is marked as waiting', async () => {
    const { network } = await openLiveMatch();
    act(() => network.setIsOnline(false));

    await pressButtons('Goal for Foundry Athletic', 'Unknown');

    expect(await screen.findByText('Saved on this phone – 1 waiting')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Unknown scorer.*Waiting/ })).toBeOnTheScreen();
  });

  test('an own goal is scored by a player of the other team', async () => {
    const { api } = await openLiveMatch();

    await pressButtons('Goal for Foundry Athletic', 'Own goal', /Owen Bright/);

    await waitForLastEdit(api, { event: { teamId: 'team-1', playerId: 'player-4', isOwnGoal: true } });
  });

  test('a player added offline from the picker gets the goal', async () => {
    const { network } = await openLiveMatch();
    act(() => network.setIsOnline(false));
    await pressButtons('Goal for Foundry Athletic', 'Add player');

    fireEvent.changeText(await screen.findByLabelText('Player name'), 'Sam Pryce');
    await pressButton('Add player and save goal');

    expect(await screen.findByRole('button', { name: /^Goal · Sam Pryce/ })).toBeOnTheScreen();
  });

  test('a second yellow offers the red', async () => {
    const { api } = await openLiveMatch({ events: [buildGoal({ type: 'yellow' })] });

    await pressButtons('Yellow card for Foundry Athletic', /^Tom Reyes/, 'Add red card');

    await waitForLastEdit(api, { event: { type: 'red', playerId: 'player-1' } });
  });

  test('an incident without a note shows a field error', async () => {
    await openLiveMatch();

    await pressButtons('Incident', 'Save incident');

    expect(await screen.findByText('Say what happened')).toBeOnTheScreen();
  });

  test('who played saves the checked players of both teams', async () => {
    const { api } = await openMatch();
    await pressButtons('Who played', 'Select everyone');
    await pressControl('tab', 'Harbour Lions');
    await pressControl('checkbox', /Owen Bright/);

    await pressButton('Save');

    await waitFor(() =>
      expect(api.sentCommands.map(({ params }) => params.edit.playerIds)).toEqual([['player-1'], ['player-4']]),
    );
  });
});

describe('states', () => {
  test.each([
    ['Waiting for an earlier result', { matchId: 'k2m1', generateFixtures: generateKnockoutFixtures }],
    ['Decided by walkover', { match: { status: 'forfeit', statusBeforeWalkover: 'scheduled' } }],
    ['This tournament has ended', { tournament: { status: 'finished' } }],
  ])('a locked match says "%s" instead of offering a start', async (reason, options) => {
    await openMatch(options);

    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start match' })).toBeNull();
  });

  test('a conflict asks for a reload that opens the unsent edits', async () => {
    await openMatch({ editMatch: () => Promise.reject(new ApiError('version-conflict', 'version=1, expected 0')) });

    await pressButtons('Start match', 'Reload');

    expect(await screen.findByText('Unsent edits')).toBeOnTheScreen();
  });

  test('a match removed by regeneration says so', async () => {
    const { api } = await openMatch();

    act(() => api.setDocuments({ [`${TOURNAMENT_PATH}/events/r1m1`]: null }));

    expect(await screen.findByText('This match is gone')).toBeOnTheScreen();
  });

  test('pulling down reloads the match', async () => {
    const { api } = await openLiveMatch();
    const match = api.getDocument(`${TOURNAMENT_PATH}/matches/r1m1`);
    api.setDocuments(buildMatchDocuments({ ...match, homeScore: 1 }), { isSilent: true });

    await pullToRefresh();

    expect(await findScore(1, 0)).toBeOnTheScreen();
  });
});
