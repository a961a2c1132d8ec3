import { TEAM_NAMES } from '../../dev/seed/names.js';
import { createTournament, listMatches } from '../../dev/seed/tournaments.js';
import { countTaps } from '../support/countTaps.js';
import { expect, test } from '../support/fixtures.js';
import { openEmptyTeamsOffline } from '../support/setupSteps.js';

test('acceptance 7: a league of 5 teams gets 5 rounds of 2 matches, with one bye each', async ({
  openPhone,
  backend,
}) => {
  const organizer = await backend.createUserClient();
  const { tournamentId, teams } = await createTournament(organizer, { teamCount: 5, hasFixtures: false });
  const rounds = [1, 2, 3, 4, 5];
  const phone = await openPhone({ user: organizer });

  await phone.openScreen('Teams', { tournamentId });
  await phone.tapButton('Generate fixtures');
  for (const round of rounds) {
    const roundList = phone.page.getByRole('list', { name: `Round ${round}` });
    await expect(roundList.getByRole('listitem', { name: / v / })).toHaveCount(2);
    await expect(roundList.getByRole('listitem', { name: /have a bye/ })).toHaveCount(1);
  }
  await phone.tapButton('Confirm fixtures');
  await expect(phone.getText('10 matches are ready')).toBeVisible();

  const matches = await listMatches(organizer, tournamentId);
  const byeTeams = rounds.flatMap((round) => {
    const teamIds = matches
      .filter((match) => match.round === round)
      .flatMap((match) => [match.homeTeamId, match.awayTeamId]);
    return teams.filter((team) => !teamIds.includes(team.id));
  });
  expect(matches.map((match) => match.round)).toEqual([1, 1, 2, 2, 3, 3, 4, 4, 5, 5]);
  expect(byeTeams).toEqual(expect.arrayContaining(teams));
  expect(byeTeams).toHaveLength(5);
});

test('8 teams are added one by one from the dashboard in at most 10 taps', async ({ openPhone, backend }) => {
  const organizer = await backend.createUserClient();
  const { tournamentId } = await createTournament(organizer, { teamCount: 0, maxTeams: 8, hasFixtures: false });
  const teamNames = TEAM_NAMES.slice(0, 8);
  const phone = await openPhone({ user: organizer });
  await phone.openScreen('Dashboard', { tournamentId });

  const tapCount = await countTaps(phone, async () => {
    await phone.tapButton('Add teams');
    await phone.getField('Team name').click();
    for (const name of teamNames) {
      // Unlike `fill`, the keyboard does not focus the field, so a lost focus fails the test.
      await expect(phone.getField('Team name')).toHaveValue('');
      await expect(phone.getField('Team name')).toBeFocused();
      await phone.page.keyboard.insertText(name);
      await phone.tapButton('Add team');
    }
  });

  expect(tapCount).toBeLessThanOrEqual(10);
  const readTeams = () =>
    organizer.api.readSource({ path: `tournaments/${tournamentId}/teams`, order: ['seed', 'asc'] });
  await expect.poll(readTeams).toMatchObject(teamNames.map((name) => ({ name })));
});

test('a team and its player, added offline, reach the server after a restart', async ({ openPhone, backend }) => {
  const { organizer, tournamentId, phone } = await openEmptyTeamsOffline({ openPhone, backend });
  await phone.getField('Team name').fill('Red Lions');
  await phone.tapButton('Add team');
  await expect(phone.getField('Team name')).toBeFocused();
  await phone.getText('Red Lions').click();
  await phone.tapButton('Add a player');
  await phone.getField('Player name').fill('Noor Patel');
  await phone.tapButton('Add player');
  await expect(phone.getText('Noor Patel')).toBeVisible();
  await phone.restartApp();
  await phone.setOffline(false);

  const readRoster = () => organizer.api.readSource({ path: `tournaments/${tournamentId}/roster` });
  await expect.poll(readRoster).toMatchObject([{ name: 'Noor Patel' }]);
});
