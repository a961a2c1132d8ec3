import { buildEventEdit, createTournament, editMatch } from '../../dev/seed/tournaments.js';
import { captureScreen } from '../support/captureScreen.js';
import { expect, test } from '../support/fixtures.js';
import { enterFinalScore, openMatchManagement, recordCard, recordGoal, startMatch } from '../support/matchSteps.js';

async function openOfflineMatch({ openPhone, backend }, options) {
  const organizer = await backend.createUserClient();
  const tournament = await createTournament(organizer, { teamCount: 2, ...options });
  const phone = await openPhone({ user: organizer });
  await openMatchManagement(phone, tournament.matches[0]);
  await phone.setOffline(true);
  return { organizer, phone, ...tournament };
}

async function captureState(phone, stateName, text) {
  await expect(phone.getText(text).first()).toBeVisible();
  await captureScreen(phone, `sync-queue.${stateName}`);
}

test('waiting edits and a conflict', async ({ openPhone, backend }) => {
  const { organizer, phone, teams, matches } = await openOfflineMatch({ openPhone, backend }, { playersPerTeam: 1 });
  await startMatch(phone);
  await recordGoal(phone, teams[0].name, teams[0].players[0].name);
  await recordCard(phone, 'Yellow card', teams[1].name, teams[1].players[0].name);
  await phone.openScreen('SyncQueue');
  await captureState(phone, 'waiting', 'Waiting');

  await editMatch(
    organizer,
    matches[0],
    { type: 'start', startedAt: Date.now() },
    buildEventEdit({ teamId: teams[1].id }),
  );
  await phone.restartApp();
  await phone.tapTab('Profile');
  await phone.setOffline(false);
  await captureState(phone, 'notice', 'Review');
  await phone.tapButton('Review');
  await captureState(phone, 'conflict', 'Reload match');
  await phone.tapButton('Reload match');
  await captureState(phone, 'reloaded', 'Choose what to keep');

  const heldRoutes = [];
  await phone.page.route('**/runCommand', (route) => heldRoutes.push(route), { times: 1 });
  await phone.tapButton('Apply 2 edits again');
  await captureState(phone, 'sending', 'Sending');
  await heldRoutes[0].continue();
  await captureState(phone, 'empty', 'Everything is sent');
});

test('a refused edit', async ({ openPhone, backend }) => {
  const { phone, tournamentId, teams } = await openOfflineMatch({ openPhone, backend });
  await enterFinalScore(phone, { [teams[0].name]: 2 });
  await backend.firestore.doc(`tournaments/${tournamentId}`).update({ status: 'finished' });

  await phone.openScreen('SyncQueue');
  await phone.setOffline(false);

  await expect(phone.getButton('Discard edit')).toBeVisible();
  await expect(phone.getButton('Apply again')).toBeHidden();
  await captureState(phone, 'refused', 'This wasn’t accepted');
});

test('a match that is gone, and an unreadable edit', async ({ openPhone, backend }) => {
  const { organizer, phone, tournamentId, teams } = await openOfflineMatch({ openPhone, backend });
  await enterFinalScore(phone, { [teams[0].name]: 2 });
  await organizer.runCommand('generateFixtures', { tournamentId, teamIds: teams.map(({ id }) => id) });
  await phone.page.evaluate(
    (key) => localStorage.setItem(key, '{'),
    `cupside/users/${organizer.userId}/queue/entries/2`,
  );

  await phone.restartApp();
  await phone.openScreen('SyncQueue');
  await phone.setOffline(false);

  await captureState(phone, 'match-gone', 'This match no longer exists');
});
