import { screen } from '@testing-library/react-native';
import { buildGoal } from '../../../../test/factories.js';
import {
  buildLiveFields,
  findScore,
  openCupMatch,
  openMatch,
  waitForLastEdit,
} from '../../../../test/matchManagementSteps.js';
import { pressButton, pressButtons, pressControl } from '../../../../test/screenSteps.js';

const finishedHomeWin = { match: { status: 'finished', homeScore: 1 }, events: [buildGoal()] };

test('a scorer can be added after entering the final score', async () => {
  await openMatch();
  await pressButtons('Enter final score', 'Increase the score of Harbour Lions', 'Save result');

  await pressButtons('Add scorer for Harbour Lions', /Owen Bright/);

  expect(await screen.findByRole('button', { name: /^Goal · Owen Bright/ })).toBeOnTheScreen();
});

test('changing a goal to an own goal moves it to the other team', async () => {
  await openMatch(finishedHomeWin);
  await pressButton(/^Goal · Tom Reyes/);

  await pressControl('radio', 'Own goal');
  await pressButton('Save');

  expect(await findScore(0, 1)).toBeOnTheScreen();
});

test('a deletion that levels a finished cup match is saved with a shoot-out', async () => {
  const { api } = await openCupMatch(finishedHomeWin);

  await pressButtons(/^Goal · Tom Reyes/, 'Delete', 'Increase the score of Harbour Lions', 'Save shoot-out');

  await waitForLastEdit(api, { type: 'deleteEvent', shootout: { homeScore: 0, awayScore: 1 } });
});

test('a change of winner names the next match that has started', async () => {
  const final = { ...buildLiveFields(), homeTeamId: 'team-1', awayTeamId: 'team-2' };
  await openCupMatch({ ...finishedHomeWin, otherMatches: { k2m1: final } });

  await pressButton('Resume match');

  expect(await screen.findByText(/Foundry Athletic v Millbrook Rovers has already started/)).toBeOnTheScreen();
});

test('a reset clears the result after a confirmation', async () => {
  await openMatch(finishedHomeWin);

  await pressButtons('Match options', 'Reset match', 'Reset');

  expect(await screen.findByRole('button', { name: 'Start match' })).toBeOnTheScreen();
});
