import { createTournament } from '../../dev/seed/tournaments.js';
import { expect, test } from '../support/fixtures.js';
import { addVenue, fillWizard } from '../support/wizardSteps.js';

test('a tournament is created from wizard input that outlived a restart', async ({ openPhone, backend }) => {
  const phone = await openPhone({ user: await backend.createUserClient() });
  await phone.openScreen('CreateTournament');
  await fillWizard(phone, { name: 'Welbury Summer Sevens', maxTeams: 6 });
  await expect(phone.getText('Ready to kick off?')).toBeVisible();

  await phone.restartApp();
  await phone.openScreen('CreateTournament');
  await phone.tapButton('Create tournament');

  await expect(phone.getText('0 of 6 teams added')).toBeVisible();
  await expect(phone.getButton('Venues, 1, Mill Meadow')).toBeVisible();
});

test('a venue, an edit and a finish made offline reach the server in order', async ({ openPhone, backend }) => {
  const organizer = await backend.createUserClient();
  const { tournamentId } = await createTournament(organizer, { teamCount: 2, venues: [] });
  const phone = await openPhone({ user: organizer });
  await phone.openScreen('Dashboard', { tournamentId });
  await phone.tapButton('Venues, 0, No venues yet');
  await phone.setOffline(true);

  await addVenue(phone, 'Mill Meadow');
  await phone.tapButton('Back');
  await phone.tapButton('Tournament options');
  await phone.getText('Edit tournament').click();
  await phone.getField('Tournament name').fill('Welbury Cup');
  await phone.tapButton('Save changes');
  await phone.tapButton('Tournament options');
  await phone.getText('Finish tournament').click();
  await phone.tapButton('Finish tournament');
  await expect(phone.getText('This tournament has finished')).toBeVisible();
  await phone.setOffline(false);

  await expect
    .poll(() => backend.readDocument(`tournaments/${tournamentId}`))
    .toMatchObject({ name: 'Welbury Cup', status: 'finished' });
  expect(await organizer.api.readSource({ path: `tournaments/${tournamentId}/venues` })).toMatchObject([
    { name: 'Mill Meadow' },
  ]);
});
