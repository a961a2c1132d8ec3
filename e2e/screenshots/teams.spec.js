import { getOpponentId, hasTeam } from '@cupside/domain';
import { writeCaptain } from '../../dev/backend/writeCaptain.js';
import { addFollower, buildEventEdit, createTournament, editMatch } from '../../dev/seed/tournaments.js';
import { captureScreen, captureWhenVisible } from '../support/captureScreen.js';
import { expect, test } from '../support/fixtures.js';

const tapRow = (phone, title) => phone.page.getByRole('button', { name: title }).click();

async function playMatch(organizer, match, { teamId, scorerIds, concededCount }) {
  await editMatch(
    organizer,
    match,
    { type: 'start', startedAt: Date.now() },
    ...scorerIds.map((playerId) => buildEventEdit({ teamId, playerId })),
    ...Array.from({ length: concededCount }, () => buildEventEdit({ teamId: getOpponentId(match, teamId) })),
    { type: 'finish' },
  );
}

test('team entry and league generation', async ({ openPhone, backend }) => {
  const organizer = await backend.createUserClient();
  const { tournamentId } = await createTournament(organizer, { teamCount: 0, maxTeams: 6, hasFixtures: false });
  const phone = await openPhone({ user: organizer });
  async function addTeam(name) {
    await phone.getField('Team name').fill(name);
    await phone.tapButton('Add team');
    await expect(phone.getText(name)).toBeVisible();
  }

  await phone.openScreen('GenerateFixtures', { tournamentId });
  await captureWhenVisible(phone, 'Add teams first', 'generate-fixtures.too-few-teams');
  await phone.tapButton('Add teams');
  await captureWhenVisible(phone, 'No teams yet', 'teams.empty');

  for (const name of [
    'Red Lions',
    'Canal Street',
    'Quarry Park',
    'Bell Lane',
    'St Bartholomew and All Angels Old Boys Athletic Association',
  ])
    await addTeam(name);
  await expect(phone.getText('Waiting to send')).toHaveCount(0);
  await captureScreen(phone, 'teams.content');
  await phone.getField('Team name').fill('red  LIONS');
  await phone.tapButton('Add team');
  await captureWhenVisible(phone, /already has a team/, 'teams.duplicate-name');

  await phone.tapButton('Generate fixtures');
  await captureWhenVisible(phone, 'Round 1', 'generate-fixtures.preview');
  await phone.tapButton('Confirm fixtures');
  await expect(phone.getText('10 matches are ready')).toBeVisible();

  await phone.setOffline(true);
  await addTeam('Dockside');
  await expect(phone.getText('10 matches are ready')).toBeHidden();
  await captureWhenVisible(phone, 'Fixtures need regenerating', 'teams.limit-offline');
  await phone.tapButton('Regenerate');
  await captureWhenVisible(phone, '1 edit hasn’t been sent', 'generate-fixtures.unsent-edits');
  await phone.setOffline(false);
  await phone.tapButton('Replace fixtures');
  await captureWhenVisible(phone, 'Replace the fixtures?', 'generate-fixtures.replace');
});

test('knockout seeding', async ({ openPhone, backend }) => {
  const organizer = await backend.createUserClient();
  const { tournamentId } = await createTournament(organizer, {
    name: 'Harvest Cup',
    format: 'knockout',
    teamCount: 6,
    hasFixtures: false,
  });
  const phone = await openPhone({ user: organizer });

  await phone.openScreen('GenerateFixtures', { tournamentId });
  await captureWhenVisible(phone, 'Quarter-finals', 'generate-fixtures.knockout');
  await tapRow(phone, 'Seeding');
  await captureWhenVisible(phone, 'Draw', 'generate-fixtures.seeding');
});

test('team page and withdrawal', async ({ openPhone, backend }) => {
  test.slow();
  const organizer = await backend.createUserClient();
  const captain = await backend.createUserClient({ firstName: 'Daniel', lastName: 'Okafor' });
  const follower = await backend.createGuestClient();
  const { tournamentId, teams, matches, venues } = await createTournament(organizer, {
    teamCount: 6,
    playersPerTeam: 3,
  });
  const [{ id: teamId, players }] = teams;
  const teamMatches = matches.filter((match) => hasTeam(match, teamId));
  const { playerId } = captain.user;
  await writeCaptain(backend.firestore, { tournamentId, teamId, user: captain.user, shirtNumber: 9 });
  await addFollower(organizer, follower, tournamentId);
  await playMatch(organizer, teamMatches[0], { teamId, scorerIds: [playerId, playerId], concededCount: 0 });
  await playMatch(organizer, teamMatches[1], { teamId, scorerIds: [], concededCount: 1 });
  await playMatch(organizer, teamMatches[2], { teamId, scorerIds: [players[2].playerId], concededCount: 1 });
  await editMatch(organizer, teamMatches[3], {
    type: 'setSchedule',
    kickoff: new Date().setHours(34, 30),
    venueId: venues[0].id,
  });
  await backend.waitForJobs({ tournamentId });

  const captainPhone = await openPhone({ user: captain });
  await captainPhone.openScreen('Team', { tournamentId, teamId });
  await captureWhenVisible(captainPhone, 'Captain', 'team.captain');
  await captainPhone.tapButton('Add a player');
  await captureWhenVisible(captainPhone, 'Player name', 'team.add-player');

  const followerPhone = await openPhone({ user: follower });
  await followerPhone.openScreen('Team', { tournamentId, teamId: teams[1].id });
  await captureWhenVisible(followerPhone, 'Next match', 'team.visitor');
  await followerPhone.openScreen('Team', { tournamentId, teamId: 'deleted-team' });
  await captureWhenVisible(followerPhone, 'Go back', 'team.not-found');

  const phone = await openPhone({ user: organizer });
  await phone.openScreen('GenerateFixtures', { tournamentId });
  await captureWhenVisible(phone, 'Fixtures are locked', 'generate-fixtures.blocked');
  await phone.openScreen('Team', { tournamentId, teamId });
  await captureWhenVisible(phone, 'Next match', 'team.organizer');
  await phone.tapButton(`Options for ${players[0].name}`);
  await captureWhenVisible(phone, 'Remove from team', 'team.player-menu');
  await tapRow(phone, 'Edit name or number');
  await captureWhenVisible(phone, 'Player name', 'team.edit-player');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await phone.tapButton(`Options for ${players[0].name}`);
  await tapRow(phone, 'Transfer to another team');
  await captureWhenVisible(phone, /Earlier goals/, 'team.transfer');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await phone.tapButton(`Options for ${teams[0].name}`);
  await captureWhenVisible(phone, 'Rename team', 'teams.menu');
  await tapRow(phone, 'Rename team');
  await captureWhenVisible(phone, 'Team name', 'teams.rename');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await phone.tapButton(`Options for ${teams[0].name}`);
  await tapRow(phone, 'Delete team');
  await captureWhenVisible(phone, 'This team can’t be deleted', 'teams.deletion-refused');
  await phone.tapButton('Withdraw instead');
  await captureWhenVisible(phone, 'Withdraw this team?', 'teams.withdrawal-preview');
  await phone.tapButton('Withdraw team');
  await expect(phone.getText(/have withdrawn/)).toBeVisible();
  await expect(phone.getText(/have withdrawn/)).toBeHidden();
  await phone.getText('Position').scrollIntoViewIfNeeded();
  await captureWhenVisible(phone, 'Withdrawn', 'team.withdrawn');
  await phone.page.setViewportSize({ width: 320, height: 640 });
  await phone.getText('Daniel Okafor').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'team.narrow');
});
