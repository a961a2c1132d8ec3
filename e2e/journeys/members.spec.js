import { writeMembership } from '../../dev/seed/members.js';
import { createTournament } from '../../dev/seed/tournaments.js';
import { expect, test } from '../support/fixtures.js';
import { createScoringGuest, enterSignInCode } from '../support/guestMergeSteps.js';

test('acceptance 9: a guest with 2 goals signs in to an existing account, whose card shows them', async ({
  openPhone,
  backend,
}) => {
  const { guest, tournamentId } = await createScoringGuest(backend);
  const account = await backend.createUserClient({ firstName: 'Daniel', lastName: 'Okafor' });
  const phone = await openPhone({ user: guest });
  await enterSignInCode(phone, backend, account.user.email);

  await phone.tapButton('Add it to my account');

  await expect(phone.page.getByRole('tab', { name: 'Profile' })).toBeVisible();
  await backend.waitForJobs({ userId: account.userId });
  await backend.waitForJobs({ tournamentId });
  await phone.tapTab('Profile');
  await expect(phone.getText('Daniel Okafor')).toBeVisible();
  await expect(phone.page.getByLabel('2 goals', { exact: true }).first()).toBeVisible();
});

test("removing a member closes the tournament on that member's phone", async ({ openPhone, backend }) => {
  const owner = await backend.createUserClient();
  const member = await backend.createUserClient({ firstName: 'Priya', lastName: 'Nair' });
  const { tournamentId } = await createTournament(owner, { teamCount: 2 });
  await writeMembership(backend, { tournamentId, user: member.user });
  const [ownerPhone, memberPhone] = await Promise.all([openPhone({ user: owner }), openPhone({ user: member })]);
  await memberPhone.openScreen('Tournament', { tournamentId });
  await expect(memberPhone.getText('Foundry Athletic')).toBeVisible();
  await ownerPhone.openScreen('Dashboard', { tournamentId });

  await ownerPhone.page.getByRole('button', { name: /^Members/ }).click();
  await ownerPhone.tapButton('Priya Nair, Following');
  await ownerPhone.tapButton('Remove from tournament');
  await ownerPhone.tapButton('Remove');

  await expect(ownerPhone.getText('Removed · 1')).toBeVisible();
  await expect(memberPhone.getText('Foundry Athletic')).toBeHidden();
});
