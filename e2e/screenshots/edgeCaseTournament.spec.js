import { addFollower, buildEventEdit, createTournament, editMatch } from '../../dev/seed/tournaments.js';
import { captureScreen } from '../support/captureScreen.js';
import { expect, test } from '../support/fixtures.js';
import { chooseMatchOption, enterFinalScore, openMatchManagement } from '../support/matchSteps.js';

const LONG_TOURNAMENT_NAME = 'The Ashcombe and District Licensed Victuallers Sunday League';
const LONG_TEAM_NAMES = [
  'Saint Bartholomew’s Old Boys and Veterans Football Club 1987',
  'Wolverhampton Road Working Men’s Social Club and Institute B',
];
const LONG_PLAYER_NAME = 'Maximilian Alexander Featherstonehaugh-Cholmondeley de Souza';

async function captureWithText(phone, text, name) {
  await expect(phone.getText(text).first()).toBeVisible();
  await captureScreen(phone, name);
}

async function captureSkeleton(phone, name) {
  await expect(phone.page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(phone, name);
}

async function openOrganizerPhone({ openPhone, backend }, options) {
  const organizer = await backend.createUserClient();
  const tournament = await createTournament(organizer, options);
  return { ...tournament, organizer, phone: await openPhone({ user: organizer }) };
}

test('names of 60 characters in a cup of two teams', async ({ openPhone, backend }) => {
  const { phone, organizer, tournamentId, teams, matches } = await openOrganizerPhone(
    { openPhone, backend },
    { name: LONG_TOURNAMENT_NAME, format: 'knockout', teamNames: LONG_TEAM_NAMES, playersPerTeam: 1 },
  );
  const [final] = matches;
  const { playerId } = teams[0].players[0];
  await backend.firestore.doc(`tournaments/${tournamentId}/roster/${playerId}`).update({ name: LONG_PLAYER_NAME });
  const goalEdit = buildEventEdit({ teamId: teams[0].id, playerId, minute: 1 });
  await editMatch(organizer, final, { type: 'start', startedAt: Date.now() }, goalEdit);

  await phone.openScreen('Tournament', { tournamentId });
  await captureWithText(phone, LONG_TEAM_NAMES[0], 'fixtures.long-names');
  await phone.openScreen('Match', { tournamentId, matchId: final.id });
  await captureWithText(phone, 'Timeline', 'match.long-names');
  await openMatchManagement(phone, final);
  await captureScreen(phone, 'match-management.long-names');
  await chooseMatchOption(phone, 'Who played');
  await captureWithText(phone, '1 player', 'match-management.who-played-long-names');
  await phone.tapButton('Close');
  await chooseMatchOption(phone, 'Enter final score');
  await captureWithText(phone, 'Save result', 'match-management.final-score-long-names');
  await phone.tapButton('Close');
  await phone.tapButton('Back');
  await phone.tapButton('Back');

  await editMatch(organizer, final, { type: 'finish' });
  await organizer.runCommand('setTournamentStatus', { tournamentId, transition: 'finish' });
  await phone.tapTab('Standings');
  await captureWithText(phone, /Finished$/, 'bracket.two-teams');
  await phone.tapTab('Stats');
  await captureWithText(phone, LONG_PLAYER_NAME, 'stats.long-names');
  await phone.openScreen('ShareMatch', { tournamentId, matchId: final.id });
  await captureWithText(phone, 'Share image', 'share-image.long-names');
});

test('cup of 32 teams', async ({ openPhone, backend }) => {
  const { phone, tournamentId } = await openOrganizerPhone(
    { openPhone, backend },
    { format: 'knockout', teamCount: 32 },
  );

  await phone.openScreen('Tournament', { tournamentId });
  await phone.tapTab('Standings');

  await captureWithText(phone, 'Last 8', 'bracket.32-teams');
});

test('walkover, unsent result and cancellation', async ({ openPhone, backend }) => {
  const { phone, organizer, tournamentId, teams, matches } = await openOrganizerPhone(
    { openPhone, backend },
    { teamCount: 6 },
  );
  const [unsentMatch, walkoverMatch, forfeitMatch] = matches;
  const forfeitEdit = { type: 'recordForfeit', status: 'forfeit', absentTeamIds: [forfeitMatch.homeTeamId] };
  await editMatch(organizer, forfeitMatch, forfeitEdit);
  await organizer.runCommand('setTeamWithdrawal', {
    tournamentId,
    teamId: walkoverMatch.awayTeamId,
    isWithdrawn: true,
  });
  await phone.openScreen('Tournament', { tournamentId });
  await phone.page.getByRole('radio', { name: 'Round 1' }).click();
  await openMatchManagement(phone, unsentMatch);
  await phone.setOffline(true);
  await enterFinalScore(phone, { [teams.find(({ id }) => id === unsentMatch.homeTeamId).name]: 2 });
  await phone.tapButton('Back');
  await captureWithText(phone, 'Waiting to send', 'fixtures.unsent');

  await phone.tapTab('Standings');
  await captureWithText(phone, /^Includes changes/, 'standings.unsent');
  await phone.tapTab('Fixtures');

  await phone.setOffline(false);
  await expect(phone.getText('Waiting to send')).toBeHidden();
  await organizer.runCommand('setTournamentStatus', { tournamentId, transition: 'cancel' });
  await captureWithText(phone, /Cancelled$/, 'fixtures.cancelled');
  await phone.openScreen('Match', { tournamentId, matchId: forfeitMatch.id });
  await captureWithText(phone, /forfeited the match/, 'match.forfeit');
  await phone.tapButton('Back');
  await phone.openScreen('Match', { tournamentId, matchId: walkoverMatch.id });
  await captureWithText(phone, /withdrew from/, 'match.walkover');
  await phone.openScreen('MatchManagement', { tournamentId, matchId: walkoverMatch.id });
  await captureWithText(phone, 'This tournament has ended', 'match-management.locked');
});

test('tournament that has not loaded', async ({ openPhone, backend }) => {
  const follower = await backend.createUserClient();
  const organizer = await backend.createUserClient();
  const { tournamentId, matches } = await createTournament(organizer);
  await addFollower(organizer, follower, tournamentId);
  const phone = await openPhone({ user: follower });
  await phone.openScreen('Tournament', { tournamentId });
  await expect(phone.getText('Time TBC').first()).toBeVisible();

  // The route never answers, so every later read stays in flight.
  await phone.page.route('**/Listen/channel?*', () => {});
  await phone.openScreen('Match', { tournamentId, matchId: matches[0].id });
  await captureSkeleton(phone, 'match.skeleton');
  await phone.tapButton('Back');
  await phone.tapTab('Standings');
  await captureSkeleton(phone, 'standings.skeleton');
  await phone.tapTab('Stats');
  await captureSkeleton(phone, 'stats.skeleton');

  await phone.setOffline(true);
  await captureWithText(phone, /^This page isn’t saved/, 'stats.nothing-cached');
});
