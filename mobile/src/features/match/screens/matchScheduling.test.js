import { screen, within } from '@testing-library/react-native';
import { pickDateTime } from '../../../../test/adapters/fakeDateTimePicker.js';
import { findScore, openLiveMatch, openMatch, waitForLastEdit } from '../../../../test/matchManagementSteps.js';
import { pressButton, pressButtons, pressControl } from '../../../../test/screenSteps.js';

const KICKOFF = new Date(2027, 3, 11, 10).getTime();

test('a venue clash is named before saving', async () => {
  await openMatch({ otherMatches: { r1m2: { kickoff: KICKOFF, venueId: 'venue-1' } } });
  await pressButton(/Time and venue/);

  await pressControl('radio', 'Riverside Park');
  await pickDateTime('Date', '2027-04-11');
  await pickDateTime('Kickoff', '10:30');

  expect(await screen.findByText('Riverside Park is in use then')).toBeOnTheScreen();
});

test('rescheduling needs a date', async () => {
  await openMatch({ match: { status: 'postponed' } });

  await pressButtons('Reschedule', 'Save');

  expect(await screen.findByText('The kickoff needs a date')).toBeOnTheScreen();
});

test('a new delay replaces the previous one', async () => {
  const { api } = await openMatch({ match: { kickoff: KICKOFF, delayMinutes: 15 } });
  await pressButton(/Delayed by 15 minutes/);

  await pressControl('radio', '30 min');
  await pressButton('Save');

  await waitForLastEdit(api, { type: 'setDelay', delayMinutes: 30 });
});

test('postponing a live match warns that it is abandoned', async () => {
  await openLiveMatch();

  await pressButtons('Match options', 'Postpone');

  expect(await screen.findByText(/replayed from 0–0/)).toBeOnTheScreen();
});

test('a forfeit previews the 3-0', async () => {
  await openMatch();
  await pressButton('Forfeit or no-show');

  await pressControl('radio', 'Foundry Athletic');

  expect(within(await findScore(0, 3)).getByText('0–3')).toBeOnTheScreen();
});
