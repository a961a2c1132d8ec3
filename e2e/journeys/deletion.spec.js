import { addRosterUser } from '../../dev/backend/addRosterUser.js';
import { buildEventEdit, createTournament, editMatch } from '../../dev/seed/tournaments.js';
import { expect, test } from '../support/fixtures.js';
import { signInToWebPage } from '../support/webSignInSteps.js';

test('acceptance 12: deleting an account removes the sign-in and keeps the goals as "Deleted player"', async ({
  openPhone,
  backend,
}) => {
  const organizer = await backend.createUserClient();
  const player = await backend.createUserClient({ firstName: 'Daniel', lastName: 'Okafor' });
  const { tournamentId, teams, matches } = await createTournament(organizer, { teamCount: 2 });
  const goal = { teamId: teams[0].id, playerId: player.user.playerId };
  await addRosterUser(backend, { tournamentId, teamId: goal.teamId, user: player.user });
  await editMatch(
    organizer,
    matches[0],
    { type: 'start', startedAt: Date.now() },
    buildEventEdit(goal),
    buildEventEdit(goal),
    { type: 'finish' },
  );
  const organizerPhone = await openPhone({ user: organizer });
  await organizerPhone.openScreen('Tournament', { tournamentId });
  await organizerPhone.tapTab('Stats');
  await expect(organizerPhone.getButton('1. Daniel Okafor, 2 goals')).toBeVisible();
  const phone = await openPhone({ user: player });
  await phone.openScreen('Settings');

  await phone.tapButton('Delete account');
  await phone.tapButton('Delete my account');
  await phone.tapButton('Delete for good');

  await expect(phone.getText('Your account is deleted')).toBeVisible();
  await backend.waitForJobs({ userId: player.userId });
  await expect(backend.services.auth.getUser(player.userId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  await expect(organizerPhone.getButton('1. Deleted player, 2 goals')).toBeVisible();
});

test('the web page deletes an account after a code sign-in', async ({ page, backend }) => {
  const owner = await backend.createUserClient();
  await createTournament(owner, { name: '<b>Harbour</b> Cup', teamCount: 0, hasFixtures: false });
  await page.goto(`${backend.environment.httpFunctionUrl}/delete-account`);
  await signInToWebPage(page, backend, owner.user.email);
  await expect(page.getByText('<b>Harbour</b> Cup')).toBeVisible();

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
  expect(await backend.readDocument(`users/${owner.userId}`)).toEqual({
    id: owner.userId,
    deletedAt: expect.any(Number),
  });
});
