import { HOUR_MS } from '@cupside/domain';
import { startOfDay } from 'date-fns';
import { createTournament, editMatch, getDateFromToday } from '../../dev/seed/tournaments.js';
import { captureScreen, captureWhenVisible } from '../support/captureScreen.js';
import { expect, test } from '../support/fixtures.js';

const ROSTER_CSV = [
  'Team;Player;Number',
  'Red Lions;Tom Reyes;9',
  'Red Lions;Zoë Hart;4',
  'Red Lions;Kieran Walsh;',
  'St Bartholomew and All Angels Old Boys Athletic Association;Li Wei;1',
  'Bell Lane;Owen Bright;7',
].join('\n');

test('team import', async ({ openPhone, backend }) => {
  const organizer = await backend.createUserClient();
  const { tournamentId } = await createTournament(organizer, {
    teamNames: ['Bell Lane'],
    maxTeams: 4,
    hasFixtures: false,
  });
  const phone = await openPhone({ user: organizer });
  await phone.openScreen('Teams', { tournamentId });
  await captureWhenVisible(phone, 'Paste a list', 'teams.import-entry');
  await phone.tapButton('Paste a list');
  await captureWhenVisible(phone, 'What works', 'import-teams.empty');

  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tapButton('Choose a file');
  await (await fileChooser).setFiles({ name: 'teams.csv', mimeType: 'text/csv', buffer: Buffer.from(ROSTER_CSV) });
  await captureWhenVisible(phone, '3 teams found', 'import-teams.preview');

  await phone
    .getField('Your list')
    .fill('Team,Player,Number\nRed Lions,Tom Reyes,nine\n,Li Wei,1\nBell Lane,Bright, Owen,7');
  await captureWhenVisible(phone, '3 lines to fix', 'import-teams.errors');

  await phone.getField('Your list').fill('1. Red Lions\n2. Canal Street\n3. Quarry Park\n4. Dockside\n5. Mill Road');
  await captureWhenVisible(phone, 'Your list has 2 teams too many.', 'import-teams.limit');
});

test('automatic scheduling', async ({ openPhone, backend }) => {
  const organizer = await backend.createUserClient();
  const { tournamentId } = await createTournament(organizer, {
    teamCount: 6,
    startDate: getDateFromToday(7),
    endDate: getDateFromToday(60),
  });
  const phone = await openPhone({ user: organizer });
  await phone.openScreen('Schedule', { tournamentId });
  await captureWhenVisible(phone, 'Match days', 'schedule.form');
  await phone.tapButton('Preview schedule');
  await captureWhenVisible(phone, 'Save schedule', 'schedule.preview');

  await phone.tapButton('Back');
  await phone.page.getByText('One day', { exact: true }).click();
  await captureWhenVisible(phone, 'Rest', 'schedule.form-one-day');
  await phone.tapButton('Preview schedule');
  await captureWhenVisible(phone, /^Not enough time/, 'schedule.too-short');
  await phone.tapButton('Change options');
  await phone.setOffline(true);
  await captureWhenVisible(phone, /^Scheduling needs a connection/, 'schedule.offline');
});

test('kept times, delays and postponements', async ({ openPhone, backend }) => {
  const organizer = await backend.createUserClient();
  const { tournamentId, matches, venues } = await createTournament(organizer);
  const kickoff = startOfDay(Date.now()).getTime() + 18 * HOUR_MS;
  for (const [index, match] of matches.slice(0, 3).entries()) {
    await editMatch(organizer, match, {
      type: 'setSchedule',
      kickoff: kickoff + index * index * HOUR_MS,
      venueId: venues[0].id,
    });
  }
  const phone = await openPhone({ user: organizer });
  await phone.openScreen('Dashboard', { tournamentId });
  await phone.getText('Postpone a round').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'dashboard.change-of-plan');
  await phone.getText('Delay the rest of today').click();
  await captureWhenVisible(phone, /is in use then$/, 'schedule.delay-day');
  await phone.tapButton('Save anyway');
  await expect(phone.getText('3 matches delayed')).toBeVisible();
  await expect(phone.getText('3 matches delayed')).toBeHidden();
  await phone.getText('Postpone a round').click();
  await captureWhenVisible(phone, 'Postpone 2 matches', 'schedule.postpone-round');

  await phone.restartApp();
  await phone.openScreen('Schedule', { tournamentId });
  await captureWhenVisible(phone, 'Replace times already set', 'schedule.form-kept-times');
  await phone.tapButton('Preview schedule');
  await captureWhenVisible(phone, /have a clash$/, 'schedule.clashes');
});

test('nothing to schedule', async ({ openPhone, backend }) => {
  const organizer = await backend.createUserClient();
  const draft = await createTournament(organizer, { teamCount: 2, hasFixtures: false });
  const { tournamentId, matches } = await createTournament(organizer, { teamCount: 2 });
  await editMatch(organizer, matches[0], { type: 'start', startedAt: Date.now() });
  const phone = await openPhone({ user: organizer });
  await phone.openScreen('Schedule', { tournamentId: draft.tournamentId });
  await captureWhenVisible(phone, 'Fixtures come first', 'schedule.no-fixtures');
  await phone.tapButton('Back');
  await phone.openScreen('Schedule', { tournamentId });
  await captureWhenVisible(phone, 'Nothing to schedule', 'schedule.all-started');
});
