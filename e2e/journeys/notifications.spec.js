import { addFollower, buildEventEdit, createTournament, editMatch } from '../../dev/seed/tournaments.js';
import { expect, test } from '../support/fixtures.js';

test('a follower taps the bell, sees a goal in a banner and opens its match', async ({ openPhone, backend }) => {
  const [organizer, follower] = [await backend.createUserClient(), await backend.createGuestClient()];
  const options = { teamNames: ['Foundry', 'Millbrook'], playersPerTeam: 1 };
  const { tournamentId, teams, matches } = await createTournament(organizer, options);
  const [scorer] = teams[0].players;
  await addFollower(organizer, follower, tournamentId);
  await editMatch(organizer, matches[0], { type: 'start', startedAt: Date.now() });
  const phone = await openPhone({ user: follower });
  await expect(phone.getButton('Inbox, 1 unread')).toBeVisible();
  await phone.openScreen('Tournament', { tournamentId });
  await phone.page.getByRole('switch', { name: 'Notifications for this tournament' }).click();
  await expect
    .poll(() => backend.readDocument(`tournaments/${tournamentId}/preferences/${follower.userId}`))
    .toBeTruthy();

  await editMatch(organizer, matches[0], buildEventEdit({ teamId: teams[0].id, playerId: scorer.playerId, minute: 9 }));
  await phone.page.getByRole('alert').getByText(`${scorer.name} 9′`).click();

  await expect
    .poll(() => phone.page.evaluate(() => window.cupside.navigationRef.getCurrentRoute()))
    .toMatchObject({ name: 'Match', params: { matchId: matches[0].id } });
});
