import { findFinal, hasTeam, isKnockoutMatch, listLeagueMatches } from '@cupside/domain';
import { enterSeededResults } from '../../dev/seed/playOffs.js';
import { addFollower, buildEventEdit, createTournament, editMatch, listMatches } from '../../dev/seed/tournaments.js';
import { captureScreen, captureWhenVisible } from '../support/captureScreen.js';
import { expect, test } from '../support/fixtures.js';
import { chooseMatchOption, openMatchManagement } from '../support/matchSteps.js';

const tapRow = (phone, title) => phone.page.getByRole('button', { name: title }).click();
const tapSwitch = (phone, name) => phone.page.getByRole('switch', { name }).click();
const buildScoreEdit = (homeScore, awayScore) => ({ type: 'enterFinalScore', homeScore, awayScore });

async function waitForToastToLeave(phone, text) {
  await expect(phone.getText(text)).toBeVisible();
  await expect(phone.getText(text)).toBeHidden();
}

async function openStandings(phone, tournamentId) {
  await phone.openScreen('Tournament', { tournamentId });
  await phone.tapTab('Standings');
}

test('fixture options', async ({ openPhone, backend }) => {
  const organizer = await backend.createUserClient();
  const { tournamentId } = await createTournament(organizer, { teamCount: 24, hasFixtures: false });
  const phone = await openPhone({ user: organizer });

  await phone.openScreen('GenerateFixtures', { tournamentId });
  await captureWhenVisible(phone, 'Format options', 'generate-fixtures.default-options');
  await tapRow(phone, 'Format options');
  await tapSwitch(phone, 'Home and away');
  await captureWhenVisible(phone, /^A tournament can have up to/, 'generate-fixtures.too-many-matches');
  await tapSwitch(phone, 'Home and away');
  for (let groupCount = 1; groupCount < 6; groupCount += 1) await phone.tapButton('Increase Groups');
  await tapSwitch(phone, 'Play-offs');
  await tapSwitch(phone, 'Third-place match');
  await captureWhenVisible(phone, 'Play-offs for 12 teams', 'generate-fixtures.options');
  await phone.page.setViewportSize({ width: 320, height: 568 });
  await captureScreen(phone, 'generate-fixtures.options-small-phone');
  await phone.page.setViewportSize({ width: 390, height: 844 });
  await phone.tapButton('Done');
  await captureWhenVisible(phone, 'Group A', 'generate-fixtures.groups');
  await phone.page.getByRole('list', { name: 'Round of 16' }).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'generate-fixtures.play-offs');
  await tapRow(phone, 'Seeding');
  await captureWhenVisible(phone, /^The top seeds go/, 'generate-fixtures.group-seeding');
});

test('groups, qualifiers and play-offs', async ({ openPhone, backend }) => {
  const organizer = await backend.createUserClient();
  const fixtureOptions = { groupCount: 3, qualifierCount: 2, hasThirdPlaceMatch: true };
  const { tournamentId, teams, matches } = await createTournament(organizer, { teamCount: 9, fixtureOptions });
  // The second and third seeds of group A.
  const tiedMatch = matches.find((match) => hasTeam(match, teams[5].id) && hasTeam(match, teams[6].id));
  await enterSeededResults(organizer, { teams, matches: matches.filter((match) => match.groupIndex > 0) });
  for (const match of listLeagueMatches(matches).filter((other) => other.groupIndex === 0 && other !== tiedMatch)) {
    await editMatch(organizer, match, match.homeTeamId === teams[0].id ? buildScoreEdit(2, 0) : buildScoreEdit(0, 2));
  }
  const phone = await openPhone({ user: organizer });

  await phone.openScreen('Tournament', { tournamentId });
  await captureWhenVisible(phone, 'Group A', 'fixtures.groups');
  await phone.page.getByRole('radio', { name: 'Quarter-finals' }).click();
  await captureWhenVisible(phone, '2nd in Group A', 'fixtures.undecided-qualifiers');
  await phone.tapTab('Standings');
  await captureWhenVisible(phone, 'Play-off position', 'standings.groups');
  await phone.tapTab('Play-offs');
  await captureWhenVisible(phone, '1st in Group A', 'bracket.undecided-qualifiers');
  await phone.openScreen('Qualifiers', { tournamentId });
  await captureWhenVisible(phone, '1 match still to play', 'qualifiers.pending');

  await editMatch(organizer, tiedMatch, buildScoreEdit(1, 1));
  await captureWhenVisible(phone, 'Decide the tied positions first', 'qualifiers.tie');
  await phone.page.setViewportSize({ width: 320, height: 568 });
  await captureScreen(phone, 'qualifiers.small-phone');
  await phone.page.setViewportSize({ width: 390, height: 844 });
  await phone.openScreen('Dashboard', { tournamentId });
  await captureWhenVisible(phone, 'Confirm the play-off teams', 'dashboard.qualifiers');
  await tapRow(phone, 'Confirm the play-off teams');
  await phone.page.getByRole('radio', { name: teams[5].name }).click();
  await phone.tapButton('Confirm play-off teams');
  await waitForToastToLeave(phone, 'The play-offs are set');
  const listPlayOffMatches = async () => (await listMatches(organizer, tournamentId)).filter(isKnockoutMatch);
  await expect.poll(async () => (await listPlayOffMatches())[0].homeTeamId).not.toBeNull();

  await editMatch(
    organizer,
    tiedMatch,
    tiedMatch.homeTeamId === teams[6].id ? buildScoreEdit(2, 1) : buildScoreEdit(1, 2),
  );
  await tapRow(phone, 'Check the play-off teams');
  await captureWhenVisible(phone, 'The table has changed', 'qualifiers.outdated');
  for (const match of await listPlayOffMatches()) await editMatch(organizer, match, buildScoreEdit(2, 1));
  await captureWhenVisible(phone, 'The play-offs have begun', 'qualifiers.locked');
  await openStandings(phone, tournamentId);
  await captureWhenVisible(phone, 'Champions', 'bracket.play-off-champion');
  await phone.page.getByRole('button', { name: /^Third-place match:/ }).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'bracket.third-place');
  await phone.openScreen('ShareImage', { tournamentId, kind: 'table' });
  await captureWhenVisible(phone, 'Group C', 'share-image.groups');
  await phone.openScreen('Team', { tournamentId, teamId: findFinal(await listPlayOffMatches()).homeTeamId });
  await captureWhenVisible(phone, 'Group A', 'team.champion');
});

test('discipline', async ({ openPhone, backend }) => {
  const [organizer, follower] = await Promise.all([backend.createUserClient(), backend.createUserClient()]);
  const { tournamentId, teams, matches } = await createTournament(organizer, { playersPerTeam: 4 });
  const [team] = teams;
  const [firstMatch, secondMatch] = matches.filter((match) => hasTeam(match, team.id));
  const redCardEdit = buildEventEdit({ type: 'red', teamId: team.id, playerId: team.players[1].playerId });
  await editMatch(organizer, firstMatch, buildScoreEdit(2, 0), redCardEdit);
  await addFollower(organizer, follower, tournamentId);
  const phone = await openPhone({ user: organizer });

  await phone.openScreen('Discipline', { tournamentId });
  await captureWhenVisible(phone, 'Ban rules', 'discipline.off');
  await tapRow(phone, 'Ban rules');
  await tapSwitch(phone, 'Ban for a red card');
  await tapSwitch(phone, 'Ban for yellow cards');
  await captureScreen(phone, 'discipline.rules');
  await phone.tapButton('Save');
  await waitForToastToLeave(phone, 'Ban rules saved');
  await phone.tapButton(team.name);
  await phone.tapButton('Decrease Points');
  await phone.getField('Reason').fill('Fielded an unregistered player');
  await captureScreen(phone, 'discipline.points');
  await phone.tapButton('Save');
  await waitForToastToLeave(phone, /^Points updated/);
  await captureWhenVisible(phone, /^4 points deducted/, 'discipline.content');

  await editMatch(organizer, secondMatch, { type: 'start', startedAt: Date.now() });
  await openMatchManagement(phone, secondMatch);
  await expect(phone.page.getByRole('timer')).toBeVisible();
  await chooseMatchOption(phone, 'Who played');
  await phone.tapTab(team.name);
  await captureWhenVisible(phone, 'Banned', 'match-management.banned-player');

  const followerPhone = await openPhone({ user: follower });
  await openStandings(followerPhone, tournamentId);
  await captureWhenVisible(followerPhone, '−4 pts', 'standings.points-adjustment');
  await followerPhone.openScreen('Team', { tournamentId, teamId: team.id });
  await captureWhenVisible(followerPhone, 'Banned for 1 match', 'team.ban');
});
