import { createTournament, editMatch } from '../../dev/seed/tournaments.js';
import { expect, test } from '../support/fixtures.js';
import { getScore, openMatchManagement, recordGoal } from '../support/matchSteps.js';

test('a conflict between two organizer phones ends with every goal counted once', async ({ openPhone, backend }) => {
  const organizer = await backend.createUserClient();
  const { matches } = await createTournament(organizer, { teamNames: ['Foundry', 'Millbrook'] });
  const { match } = await editMatch(organizer, matches[0], { type: 'start', startedAt: Date.now() });
  const [offlinePhone, onlinePhone] = [await openPhone({ user: organizer }), await openPhone({ user: organizer })];
  await openMatchManagement(offlinePhone, match);
  await openMatchManagement(onlinePhone, match);
  const readRecord = () => backend.readDocument(`tournaments/${match.tournamentId}/events/${match.id}`);

  await offlinePhone.setOffline(true);
  await recordGoal(offlinePhone, 'Foundry');
  await recordGoal(offlinePhone, 'Foundry');
  await expect(getScore(offlinePhone, 'Foundry 2, Millbrook 0')).toBeVisible();
  await recordGoal(onlinePhone, 'Millbrook');
  await expect.poll(async () => (await readRecord()).events.length).toBe(1);
  await offlinePhone.restartApp();
  await offlinePhone.setOffline(false);

  await offlinePhone.tapButton('Review');
  await offlinePhone.tapButton('Reload match');
  await offlinePhone.tapButton('Apply again');

  await expect(offlinePhone.getText('Everything is sent')).toBeVisible();
  await expect(getScore(onlinePhone, 'Foundry 2, Millbrook 1')).toBeVisible();
  expect((await readRecord()).events).toHaveLength(3);
});
