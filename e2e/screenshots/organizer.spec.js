import { HOUR_MS } from '@cupside/domain';
import { createTournament, editMatch } from '../../dev/seed/tournaments.js';
import { captureScreen } from '../support/captureScreen.js';
import { failCommand } from '../support/failCommand.js';
import { expect, test } from '../support/fixtures.js';
import { fillWizard } from '../support/wizardSteps.js';

async function openDashboard({ openPhone, organizer, tournamentId, ...contextOptions }) {
  const phone = await openPhone({ user: organizer, ...contextOptions });
  await phone.openScreen('Dashboard', { tournamentId });
  await expect(phone.getText('Manage')).toBeVisible();
  return phone;
}

test('wizard', async ({ openPhone, backend }) => {
  const phone = await openPhone({ user: await backend.createUserClient() });
  await phone.openScreen('CreateTournament');
  await phone.tapButton('Next');
  await expect(phone.getText('Enter a name for the tournament')).toBeVisible();
  await captureScreen(phone, 'wizard.field-error');

  const onStepFilled = (stepName) => captureScreen(phone, `wizard.${stepName}`);
  await fillWizard(phone, { name: 'Welbury Summer Sevens', onStepFilled });
  await expect(phone.getText('Ready to kick off?')).toBeVisible();
  await captureScreen(phone, 'wizard.review');

  await failCommand(phone, 'createTournament');
  await phone.tapButton('Create tournament');
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await captureScreen(phone, 'wizard.failed');

  await phone.setOffline(true);
  await phone.restartApp();
  await phone.openScreen('CreateTournament');
  await expect(phone.getText('Your answers are saved on this phone.')).toBeVisible();
  await captureScreen(phone, 'wizard.restored-offline');
});

test('wizard without location', async ({ openPhone, backend }) => {
  const phone = await openPhone({ user: await backend.createUserClient() });
  await phone.openScreen('CreateTournament');
  await phone.getField('Tournament name').fill('Welbury Summer Sevens');
  await phone.tapButton('Next');
  await phone.getField('Town').fill('Welbury');
  await phone.tapButton('Next');
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await captureScreen(phone, 'wizard.no-map-point');
});

test('dashboard during setup', async ({ openPhone, backend }) => {
  const organizer = await backend.createUserClient();
  const fields = { name: 'Welbury Summer Sevens', teamCount: 6, maxTeams: 8, hasFixtures: false };
  const { tournamentId } = await createTournament(organizer, fields);
  await (await backend.createGuestClient()).runCommand('requestAccess', { tournamentId });
  const phone = await openDashboard({ openPhone, organizer, tournamentId });
  await expect(phone.getText('1 access request')).toBeVisible();
  await captureScreen(phone, 'dashboard.setup');

  await phone.page.setViewportSize({ width: 320, height: 640 });
  await captureScreen(phone, 'dashboard.narrow');
  await phone.page.setViewportSize({ width: 390, height: 844 });

  await phone.tapButton('Tournament options');
  await phone.getText('Cancel tournament').click();
  await expect(phone.getText('Cancel this tournament?')).toBeVisible();
  await captureScreen(phone, 'dashboard.cancel');
  await phone.tapButton('Cancel tournament');
  await expect(phone.getText('This tournament was cancelled')).toBeVisible();
  await captureScreen(phone, 'dashboard.cancelled');
});

test('dashboard on match day, venues and editing', async ({ openPhone, backend }) => {
  const organizer = await backend.createUserClient();
  const { tournamentId, matches, venues } = await createTournament(organizer, { maxTeams: 8 });
  const buildSchedule = (hours) => ({
    type: 'setSchedule',
    kickoff: Date.now() + hours * HOUR_MS,
    venueId: venues[0].id,
  });
  await editMatch(organizer, matches[0], buildSchedule(0), { type: 'start', startedAt: Date.now() });
  await editMatch(organizer, matches[1], buildSchedule(2));
  await editMatch(organizer, matches[2], { type: 'postpone' });
  const phone = await openDashboard({ openPhone, organizer, tournamentId });
  await captureScreen(phone, 'dashboard.match-day');

  await phone.tapButton('Tournament options');
  await expect(phone.getText('Finish tournament')).toBeVisible();
  await captureScreen(phone, 'dashboard.menu');

  await phone.getText('Edit tournament').click();
  await expect(phone.getField('Tournament name')).toBeVisible();
  await captureScreen(phone, 'edit-tournament.content');
  await phone.getText('Minutes per match').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'edit-tournament.format-locked');
  await phone.tapButton('Back');

  await phone.openScreen('Venues', { tournamentId });
  await expect(phone.getButton('Add venue')).toBeVisible();
  await captureScreen(phone, 'venues.content');
  await phone.tapButton(`Delete ${venues[0].name}`);
  await expect(phone.getText('This venue is in use')).toBeVisible();
  await captureScreen(phone, 'venues.deletion-refused');
});

test('finishing a tournament', async ({ openPhone, backend }) => {
  const organizer = await backend.createUserClient();
  const { tournamentId, matches } = await createTournament(organizer, { teamCount: 4 });
  await editMatch(organizer, matches[0], { type: 'start', startedAt: Date.now() }, { type: 'finish' });
  const phone = await openDashboard({ openPhone, organizer, tournamentId });
  await phone.tapButton('Tournament options');
  await phone.getText('Finish tournament').click();
  await expect(phone.getText('Finish this tournament?')).toBeVisible();
  await captureScreen(phone, 'dashboard.finish');

  await phone.tapButton('Finish tournament');
  await expect(phone.getButton('Reopen')).toBeVisible();
  await captureScreen(phone, 'dashboard.finished');
});

test('first venue', async ({ openPhone, backend }) => {
  const organizer = await backend.createUserClient();
  const { tournamentId } = await createTournament(organizer, { teamCount: 0, hasFixtures: false, venues: [] });
  const phone = await openDashboard({ openPhone, organizer, tournamentId });
  await captureScreen(phone, 'dashboard.new');

  await phone.tapButton('Add venue');
  await expect(phone.getText(/Add each pitch/)).toBeVisible();
  await captureScreen(phone, 'venues.empty');

  await phone.tapButton('Add venue');
  await phone.tapButton('Save venue');
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await captureScreen(phone, 'venues.field-error');
  await phone.getField('Venue name').fill('Mill Meadow');
  await captureScreen(phone, 'venues.add');

  await phone.setOffline(true);
  await phone.tapButton('Save venue');
  await expect(phone.getText('Saved on this phone')).toBeVisible();
  await captureScreen(phone, 'venues.offline');

  await phone.restartApp();
  await phone.tapTab('My tournaments');
  await expect(phone.getText('1 edit not sent yet')).toBeVisible();
  await captureScreen(phone, 'my-tournaments.unsent-edits');

  await phone.openScreen('Settings');
  await phone.getText('Sign out').click();
  await expect(phone.page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(phone, 'settings.sign-out-unsent');
});
