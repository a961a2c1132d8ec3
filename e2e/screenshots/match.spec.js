import { MINUTE_MS } from '@cupside/domain';
import { addDays, format, set } from 'date-fns';
import { buildEventEdit, createTournament, editMatch } from '../../dev/seed/tournaments.js';
import { captureScreen } from '../support/captureScreen.js';
import { expect, test } from '../support/fixtures.js';
import {
  chooseMatchOption,
  getSheet,
  getShirt,
  increaseScores,
  openMatchManagement,
  recordCard,
  recordGoal,
} from '../support/matchSteps.js';
import { pickDateTime } from '../support/pickDateTime.js';

const KICKOFF = set(addDays(new Date(), 1), { hours: 14, minutes: 0, seconds: 0, milliseconds: 0 }).getTime();

const captureState = (phone, state) => captureScreen(phone, `match-management.${state}`);

async function captureAndCloseSheet(phone, title, state) {
  await expect(getSheet(phone, title)).toBeVisible();
  await captureState(phone, state);
  await phone.tapButton('Close');
}

test('live match', async ({ openPhone, backend }) => {
  const organizer = await backend.createUserClient();
  const { teams, matches, venues } = await createTournament(organizer, { teamCount: 2, playersPerTeam: 12 });
  const [home, away] = teams;
  await editMatch(
    organizer,
    matches[0],
    { type: 'setSchedule', kickoff: Date.now(), venueId: venues[0].id },
    { type: 'start', startedAt: Date.now() - 66 * MINUTE_MS },
    buildEventEdit({ teamId: home.id, playerId: home.players[8].playerId, minute: 12 }),
    buildEventEdit({ teamId: away.id, minute: 38 }),
    buildEventEdit({ type: 'yellow', teamId: home.id, playerId: home.players[3].playerId, minute: 58 }),
  );
  const phone = await openPhone({ user: organizer });
  await openMatchManagement(phone, matches[0]);
  await phone.setOffline(true);
  await recordCard(phone, 'Red card', away.name, away.players[1].name);
  await recordGoal(phone, home.name, home.players[0].name);
  await captureState(phone, 'live');

  await phone.tapButton(`Goal for ${home.name}`);
  await captureState(phone, 'goal');
  await phone.tapButton('Own goal');
  await captureState(phone, 'own-goal');
  await phone.tapButton('Add player');
  await phone.getField('Player name').waitFor();
  await captureState(phone, 'new-player');
  await phone.tapButton('Close');
  await getSheet(phone, 'Whose own goal?').getByRole('button', { name: 'Close' }).click();
  await phone.tapButton(`Yellow card for ${home.name}`);
  await captureState(phone, 'card');
  await getShirt(phone, home.players[3].name).click();
  await captureAndCloseSheet(phone, 'Second yellow', 'second-yellow');
  await phone.page.getByRole('button', { name: `Goal · ${home.players[0].name}` }).click();
  await captureAndCloseSheet(phone, 'Correct event', 'correction');
  await phone.tapButton('Incident');
  await captureAndCloseSheet(phone, 'Record an incident', 'incident');
  await phone.tapButton('Match options');
  await captureAndCloseSheet(phone, 'Match options', 'menu');
  await chooseMatchOption(phone, 'Who played');
  await captureAndCloseSheet(phone, 'Who played', 'who-played');
  await chooseMatchOption(phone, 'Set the clock');
  await captureAndCloseSheet(phone, 'Set the clock', 'clock');
  await chooseMatchOption(phone, 'Postpone');
  await captureState(phone, 'abandon');
  await phone.tapButton('Cancel');

  await phone.tapButton('Half-time');
  await phone.page.setViewportSize({ width: 320, height: 568 });
  await expect(phone.getButton('Play on')).toBeVisible();
  await captureState(phone, 'small-phone');
  await phone.page.setViewportSize({ width: 390, height: 844 });
  await phone.tapButton('Finish');
  await captureState(phone, 'finish');
  await phone.tapButton('Finish match');
  await expect(phone.getText('Match finished')).toBeVisible();
  await captureState(phone, 'finished');

  await editMatch(organizer, matches[0], buildEventEdit({ teamId: away.id, minute: 70 }));
  await phone.setOffline(false);
  await expect(phone.getText('Some changes weren’t sent')).toBeVisible();
  await captureState(phone, 'conflict');
});

test('cup match', async ({ openPhone, backend }) => {
  const organizer = await backend.createUserClient();
  const { teams, matches, venues } = await createTournament(organizer, { format: 'knockout' });
  const [home, , , away] = teams;
  await editMatch(organizer, matches[0], { type: 'setSchedule', kickoff: KICKOFF, venueId: venues[0].id });
  await editMatch(organizer, matches[1], {
    type: 'setSchedule',
    kickoff: KICKOFF + 100 * MINUTE_MS,
    venueId: venues[0].id,
  });
  const phone = await openPhone({ user: organizer });
  await openMatchManagement(phone, matches[2]);
  await captureState(phone, 'undecided');
  await phone.tapButton('Back');

  await openMatchManagement(phone, matches[0]);
  await captureState(phone, 'scheduled');
  await chooseMatchOption(phone, 'Delay');
  await phone.page.getByRole('radio', { name: '15 min' }).click();
  await captureAndCloseSheet(phone, 'Delay kickoff', 'delay');
  await chooseMatchOption(phone, 'Postpone');
  await phone.page.getByRole('alertdialog').getByRole('button', { name: 'Postpone' }).click();
  await expect(phone.getText('Match postponed')).toBeVisible();
  await captureState(phone, 'postponed');
  await phone.tapButton('Reschedule');
  await pickDateTime(phone, 'Date', format(KICKOFF, 'yyyy-MM-dd'));
  await pickDateTime(phone, 'Kickoff', '15:00');
  await captureState(phone, 'time-and-venue');
  await phone.tapButton('Save anyway');

  await phone.tapButton('Enter final score');
  await increaseScores(phone, { [home.name]: 1, [away.name]: 1 });
  await captureState(phone, 'final-score');
  await phone.tapButton('Save result');
  await expect(getSheet(phone, 'Penalty shoot-out')).toBeVisible();
  await increaseScores(phone, { [home.name]: 4, [away.name]: 3 });
  await captureState(phone, 'shoot-out');
  await phone.tapButton('Save shoot-out');
  await expect(phone.getText(/^Result saved/)).toBeVisible();
  await captureState(phone, 'finished-on-penalties');

  await chooseMatchOption(phone, 'Forfeit or no-show');
  await phone.page.getByRole('radio', { name: home.name }).click();
  await captureState(phone, 'forfeit');
  await phone.tapButton('Record forfeit');
  await expect(phone.getText('Forfeit recorded')).toBeVisible();
  await captureState(phone, 'forfeited');
});
