import { createLink, expireLink } from '../../dev/seed/links.js';
import { buildEventEdit, createTournament, editMatch } from '../../dev/seed/tournaments.js';
import { expect, test } from '../support/fixtures.js';
import { openLink, startAppByLink } from '../support/linkSteps.js';
import { registerWithCode } from '../support/signInSteps.js';

async function createLeagueWithLink(backend, kind) {
  const organizer = await backend.createUserClient();
  const league = await createTournament(organizer, { teamCount: 2 });
  const [team] = league.teams;
  const teamId = kind === 'access' ? null : team.id;
  const link = await createLink(organizer, { tournamentId: league.tournamentId, kind, teamId });
  return { ...league, organizer, team, link };
}

test('acceptance 4: an expired link shows "Link expired" and grants no access', async ({ openPhone, backend }) => {
  const { tournamentId, link } = await createLeagueWithLink(backend, 'access');
  await expireLink(backend.firestore, link);
  const guest = await backend.createGuestClient();
  const phone = await openPhone({ user: guest });

  await startAppByLink(phone, link);

  await expect(phone.getText('Link expired')).toBeVisible();
  expect(await backend.readDocument(`tournaments/${tournamentId}/memberships/${guest.userId}`)).toBeNull();
});

test('acceptance 5: a team link adds the player to the roster and opens the tournament', async ({
  openPhone,
  backend,
}) => {
  const { tournamentId, team, link } = await createLeagueWithLink(backend, 'team');
  const phone = await openPhone({ user: await backend.createUserClient({ firstName: 'Maya', lastName: 'Lind' }) });

  await openLink(phone, link);

  await expect(phone.getText('You’re on the team')).toBeVisible();
  await expect(phone.getText('Standings')).toBeVisible();
  await phone.tapButton('See the fixtures');
  await phone.openScreen('Team', { tournamentId, teamId: team.id });
  await expect(phone.getText('Maya Lind')).toBeVisible();
});

test('acceptance 9: a guest with 2 goals registers, and the player card shows 2 goals', async ({
  openPhone,
  backend,
}) => {
  const { tournamentId, organizer, team, matches, link } = await createLeagueWithLink(backend, 'team');
  const phone = await openPhone();
  await openLink(phone, link);
  await expect(phone.getText('Your invitation is waiting')).toBeVisible();
  await phone.tapButton('Continue as guest');
  await phone.tapButton('See the fixtures');
  const [{ playerId }] = await organizer.api.readSource({ path: `tournaments/${tournamentId}/roster` });
  const buildGoal = () => buildEventEdit({ teamId: team.id, playerId });
  await editMatch(organizer, matches[0], { type: 'start', startedAt: Date.now() }, buildGoal(), buildGoal());
  await backend.waitForJobs({ tournamentId });
  const email = `${playerId}@example.com`;

  await phone.restartApp();
  await phone.tapTab('Profile');
  await phone.tapButton('Register to unlock');
  await registerWithCode(phone, backend, { firstName: 'Noor', lastName: 'Patel', email });

  await expect(phone.getText('Noor Patel')).toBeVisible();
  await expect(phone.page.getByLabel('2 goals', { exact: true }).first()).toBeVisible();
});
