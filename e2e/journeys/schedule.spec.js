import { TEAM_NAMES } from '../../dev/seed/names.js';
import { createTournament, listMatches } from '../../dev/seed/tournaments.js';
import { expect, test } from '../support/fixtures.js';
import { openEmptyTeamsOffline, pasteTeams, scheduleMatches } from '../support/setupSteps.js';

test('8 teams pasted offline reach the server after a restart', async ({ openPhone, backend }) => {
  const { organizer, tournamentId, phone } = await openEmptyTeamsOffline({ openPhone, backend });

  await pasteTeams(phone, TEAM_NAMES.slice(0, 8));
  await expect(phone.getText(TEAM_NAMES[7])).toBeVisible();
  await phone.restartApp();
  await phone.setOffline(false);

  await expect.poll(() => organizer.api.readSource({ path: `tournaments/${tournamentId}/teams` })).toHaveLength(8);
});

test('a scheduled round is postponed offline and sent on reconnection', async ({ openPhone, backend }) => {
  const organizer = await backend.createUserClient();
  const { tournamentId } = await createTournament(organizer);
  const phone = await openPhone({ user: organizer });
  await phone.openScreen('Dashboard', { tournamentId });
  await scheduleMatches(phone);
  await expect(phone.getText('Postpone a round')).toBeVisible();
  await phone.setOffline(true);

  await phone.getText('Postpone a round').click();
  await phone.tapButton('Postpone 2 matches');
  await expect(phone.getText('2 without a time')).toBeVisible();
  await phone.setOffline(false);

  const listStatuses = async () => (await listMatches(organizer, tournamentId)).map(({ status }) => status);
  await expect.poll(listStatuses).toEqual([...Array(2).fill('postponed'), ...Array(4).fill('scheduled')]);
});
