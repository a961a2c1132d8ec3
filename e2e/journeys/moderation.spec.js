import { randomUUID } from 'node:crypto';
import { addRosterUser } from '../../dev/backend/addRosterUser.js';
import { buildProfileTarget, sendReport } from '../../dev/seed/moderation.js';
import { uploadSample } from '../../dev/seed/stories.js';
import { createTournament } from '../../dev/seed/tournaments.js';
import { signInToConsole } from '../support/consoleSteps.js';
import { expect, test } from '../support/fixtures.js';

const createUniqueName = () => randomUUID().slice(0, 8);

test('a report made offline reaches the console, and a suspension ends the open session', async ({
  backend,
  openPhone,
  page,
}) => {
  const lastName = createUniqueName();
  const reporter = await backend.createUserClient();
  const offender = await backend.createUserClient({ firstName: 'Tom', lastName });
  const { tournamentId, teams } = await createTournament(reporter, { teamCount: 1, hasFixtures: false });
  await addRosterUser(backend, { tournamentId, teamId: teams[0].id, user: offender.user });
  const offenderPhone = await openPhone({ user: offender });
  const phone = await openPhone({ user: reporter });

  await phone.openScreen('PlayerCard', { playerId: offender.user.playerId, tournamentId });
  await phone.tapButton('Report or block');
  await phone.setOffline(true);
  await phone.tapButton('Report profile');
  await phone.page.getByRole('radio', { name: 'Bullying or harassment' }).click();
  await phone.tapButton('Send report');
  await expect(phone.getText('Report saved')).toBeVisible();
  await phone.setOffline(false);
  const reportsQuery = backend.firestore.collection('reports').where('targetId', '==', offender.userId);
  await expect.poll(async () => (await reportsQuery.get()).size).toBe(1);

  await signInToConsole(page, backend, await backend.createUserClient({ isModerator: true }));
  await page.getByRole('article', { name: lastName }).getByRole('button', { name: 'Suspend user' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Suspend user' }).click();

  await expect(offenderPhone.page.getByText(/account is suspended/i).first()).toBeVisible();
  await page.getByRole('link', { name: 'Audit log' }).click();
  await expect(page.getByRole('row', { name: lastName })).toContainText('User suspended');
});

test('blocking a teammate removes their photo from the roster and keeps their name', async ({ backend, openPhone }) => {
  const user = await backend.createUserClient();
  const teammate = await backend.createUserClient({ firstName: 'Tom', lastName: 'Reyes' });
  const { tournamentId, teams } = await createTournament(user, { teamCount: 1, hasFixtures: false });
  const { playerId } = teammate.user;
  const photoUrl = await uploadSample(teammate);
  await addRosterUser(backend, { tournamentId, teamId: teams[0].id, user: teammate.user });
  await backend.firestore.doc(`users/${teammate.userId}`).update({ photoUrl });
  await backend.firestore.doc(`tournaments/${tournamentId}/roster/${playerId}`).update({ hasPhoto: true });
  const phone = await openPhone({ user });
  const photo = phone.page.locator(`img[src="${photoUrl}"]`);
  await phone.openScreen('Team', { tournamentId, teamId: teams[0].id });
  await expect(photo).toBeVisible();

  await phone.openScreen('PlayerCard', { playerId, tournamentId });
  await phone.tapButton('Report or block');
  await phone.getText('Block').click();
  await phone.tapButton('Block');
  await phone.tapButton('Back');

  await expect(phone.getText('Tom Reyes')).toBeVisible();
  await expect(photo).toHaveCount(0);
});

test('the console shows markup in a name and a note as text', async ({ backend, page }) => {
  const lastName = createUniqueName();
  const firstName = '<img src=x onerror=alert(1)>';
  const note = '<b>bold</b><script>alert(1)</script>';
  const offender = await backend.createUserClient({ firstName, lastName });
  await sendReport(await backend.createUserClient(), buildProfileTarget(offender), { note });

  await signInToConsole(page, backend, await backend.createUserClient({ isModerator: true }));

  const item = page.getByRole('article', { name: lastName });
  await expect(item.getByRole('heading')).toHaveText(`${firstName} ${lastName}`);
  await expect(item.getByText(note)).toBeVisible();
  await expect(item.locator('img, b, script')).toHaveCount(0);
});

test('the console refuses an account without the moderator role', async ({ backend, page }) => {
  await signInToConsole(page, backend, await backend.createUserClient());

  await expect(page.getByRole('heading', { name: 'For moderators only' })).toBeVisible();
  await expect(page.getByRole('navigation')).toHaveCount(0);
});
