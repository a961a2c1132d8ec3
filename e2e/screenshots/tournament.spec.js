import { createRosterEntry, hasTeam, MINUTE_MS } from '@cupside/domain';
import { addDays, startOfHour } from 'date-fns';
import { enterSeededResults } from '../../dev/seed/playOffs.js';
import { addFollower, buildEventEdit, createTournament, editMatch, listMatches } from '../../dev/seed/tournaments.js';
import { captureScreen, captureWhenVisible } from '../support/captureScreen.js';
import { expect, test } from '../support/fixtures.js';

const CELEBRATION_DURATION_MS = 5000;
const SCORES = [
  [3, 0],
  [1, 1],
  [0, 2],
  [2, 1],
  [0, 0],
  [1, 0],
];

test.describe.configure({ timeout: 300_000 });

const getKickoff = (dayOffset) => startOfHour(addDays(new Date(), dayOffset)).getTime();
const buildFinalScoreEdit = (homeScore, awayScore, shootout) => ({
  type: 'enterFinalScore',
  homeScore,
  awayScore,
  shootout,
});
const getPlayerId = (teams, teamId, index) => teams.find(({ id }) => id === teamId).players[index].playerId;

async function createFollowedTournament(backend, options) {
  const [organizer, follower] = await Promise.all([backend.createUserClient(), backend.createUserClient()]);
  const tournament = await createTournament(organizer, options);
  await addFollower(organizer, follower, tournament.tournamentId);
  return { ...tournament, organizer, follower };
}

async function openTab(phone, tournamentId, tabName) {
  await phone.openScreen('Tournament', { tournamentId });
  await phone.tapTab(tabName);
}

async function captureMatch(phone, { tournamentId, id }, text, name) {
  await phone.openScreen('Match', { tournamentId, matchId: id });
  await captureWhenVisible(phone, text, name);
  await phone.tapButton('Back');
}

async function playEarlierRounds({ organizer, teams, venues }, matches) {
  for (const [index, match] of matches.entries()) {
    const kickoff = getKickoff((match.round - 4) * 7);
    const goals = [match.homeTeamId, match.awayTeamId].flatMap((teamId, sideIndex) =>
      Array.from({ length: SCORES[index % SCORES.length][sideIndex] }, (_, goalIndex) =>
        buildEventEdit({
          teamId,
          playerId: getPlayerId(teams, teamId, goalIndex % 2),
          minute: 14 + goalIndex * 25 + sideIndex * 9,
        }),
      ),
    );
    const schedule = { type: 'setSchedule', kickoff, venueId: venues[index % 2].id };
    const card = buildEventEdit({
      type: 'yellow',
      teamId: match.awayTeamId,
      playerId: getPlayerId(teams, match.awayTeamId, index % 2),
      minute: 55,
    });
    await editMatch(organizer, match, schedule, { type: 'start', startedAt: kickoff }, ...goals, card, {
      type: 'finish',
    });
  }
}

/** Otherwise the celebration ends before its four pictures are taken. */
function extendCelebration({ page }) {
  return page.evaluate(
    ([durationMs, extendedDurationMs]) => {
      const { setTimeout } = window;
      window.setTimeout = (callback, delayMs, ...args) =>
        setTimeout(callback, delayMs === durationMs ? extendedDurationMs : delayMs, ...args);
    },
    [CELEBRATION_DURATION_MS, MINUTE_MS],
  );
}

function recordLineUps({ organizer, teams }, match) {
  const edits = teams
    .filter(({ id }) => hasTeam(match, id))
    .map(({ id, players }) => ({
      type: 'setAppearances',
      teamId: id,
      playerIds: players.map(({ playerId }) => playerId),
    }));
  return editMatch(organizer, match, ...edits);
}

function playLiveMatch({ organizer, teams, venues }, match) {
  const startedAt = Date.now() - 66.5 * MINUTE_MS;
  const buildPlayerEdit = (type, teamId, index, minute) =>
    buildEventEdit({ type, teamId, playerId: getPlayerId(teams, teamId, index), minute });
  return editMatch(
    organizer,
    match,
    { type: 'setSchedule', kickoff: startedAt, venueId: venues[0].id },
    { type: 'start', startedAt },
    buildPlayerEdit('goal', match.homeTeamId, 0, 12),
    buildPlayerEdit('yellow', match.awayTeamId, 1, 27),
    buildPlayerEdit('goal', match.awayTeamId, 0, 38),
    buildEventEdit({ type: 'incident', minute: 52, note: 'Play stopped for an injury' }),
    buildPlayerEdit('red', match.awayTeamId, 1, 61),
    buildEventEdit({
      teamId: match.homeTeamId,
      playerId: getPlayerId(teams, match.awayTeamId, 0),
      minute: 66,
      isOwnGoal: true,
    }),
  );
}

test('league in progress', async ({ openPhone, backend }) => {
  const league = await createFollowedTournament(backend, { teamCount: 9, playersPerTeam: 5 });
  const { tournamentId, organizer, follower, teams, venues, matches } = league;
  const [liveMatch, noShowMatch, delayedMatch, postponedMatch] = matches.filter(({ round }) => round === 4);
  await playEarlierRounds(
    league,
    matches.filter(({ round }) => round < 4),
  );
  await playLiveMatch(league, liveMatch);
  await recordLineUps(league, matches[0]);
  const schedule = { type: 'setSchedule', kickoff: getKickoff(0), venueId: venues[1].id };
  await editMatch(organizer, noShowMatch, schedule, {
    type: 'recordForfeit',
    status: 'noshow',
    absentTeamIds: [noShowMatch.awayTeamId],
  });
  await editMatch(organizer, delayedMatch, schedule, { type: 'setDelay', delayMinutes: 20 });
  await editMatch(organizer, postponedMatch, { type: 'postpone' });
  const roster = backend.services.firestore.collection(`tournaments/${tournamentId}/roster`);
  const { playerId } = await follower.api.readSource({ path: `users/${follower.userId}` });
  await roster
    .doc(playerId)
    .set(createRosterEntry({ tournamentId, playerId, teamId: liveMatch.homeTeamId, name: 'Sam Pryce' }));
  await roster.doc(teams[7].players[0].playerId).update({ isDeleted: true });
  const phone = await openPhone({ user: follower });

  await phone.openScreen('Tournament', { tournamentId });
  await captureWhenVisible(phone, 'My team', 'fixtures.content');
  await phone.page.getByRole('switch', { name: 'My team' }).click();
  await captureWhenVisible(phone, 'Round 2', 'fixtures.my-team');
  await phone.page.getByRole('radio', { name: 'Round 5' }).click();
  await captureWhenVisible(phone, /have a bye/, 'fixtures.unscheduled');
  await phone.page.getByRole('radio', { name: 'Round 4' }).click();
  await captureMatch(phone, liveMatch, 'Timeline', 'match.live');
  await phone.openScreen('Match', { tournamentId, matchId: matches[0].id });
  await captureWhenVisible(phone, 'Timeline', 'match.finished');
  await phone.getText('Form').evaluate((heading) => heading.scrollIntoView({ block: 'end' }));
  await captureScreen(phone, 'match.line-ups');
  await phone.tapButton('Back');
  await captureMatch(phone, noShowMatch, /Awarded/, 'match.no-show');
  await captureMatch(phone, delayedMatch, 'Form', 'match.delayed');
  await captureMatch(phone, postponedMatch, 'Form', 'match.postponed');
  await captureMatch(phone, { tournamentId, id: 'deleted' }, 'This match is gone', 'match.gone');
  await phone.tapTab('Standings');
  await captureWhenVisible(phone, 'View team', 'standings.content');
  await phone.tapTab('Stats');
  await captureWhenVisible(phone, 'goals', 'stats.goals');
  await phone.tapTab('Appearances');
  await captureScreen(phone, 'stats.appearances');
  await phone.tapTab('Cards');
  await captureScreen(phone, 'stats.cards');
  await phone.tapTab('Goals');

  await phone.page.setViewportSize({ width: 320, height: 640 });
  await captureScreen(phone, 'stats.narrow');
  await phone.tapTab('Standings');
  await captureScreen(phone, 'standings.narrow');
  await captureMatch(phone, liveMatch, 'Timeline', 'match.narrow');
  await phone.page.setViewportSize({ width: 390, height: 844 });
  await phone.tapButton('Tournament menu');
  await captureWhenVisible(phone, /Organized by/, 'fixtures.menu');

  await phone.setOffline(true);
  await phone.restartApp();
  await phone.openScreen('Tournament', { tournamentId });
  await captureWhenVisible(phone, /Last updated/, 'fixtures.offline');
  await captureMatch(phone, liveMatch, 'Timeline', 'match.offline');
  await phone.tapTab('Standings');
  await captureWhenVisible(phone, 'Pts', 'standings.offline');
});

test('a goal arrives', async ({ openPhone, backend }) => {
  const { tournamentId, organizer, follower, teams, matches } = await createFollowedTournament(backend, {
    playersPerTeam: 1,
  });
  const [match] = matches;
  await editMatch(organizer, match, { type: 'start', startedAt: Date.now() - 8.5 * MINUTE_MS });
  const phone = await openPhone({ user: follower });
  await phone.openScreen('Match', { tournamentId, matchId: match.id });
  await captureWhenVisible(phone, /appear here as they happen/, 'match.no-events');

  await extendCelebration(phone);
  await editMatch(
    organizer,
    match,
    buildEventEdit({ teamId: match.homeTeamId, playerId: getPlayerId(teams, match.homeTeamId, 0), minute: 9 }),
  );
  await captureWhenVisible(phone, 'GOAL!', 'match.goal');
});

test('league of 32 teams with results', async ({ openPhone, backend }) => {
  const { tournamentId, organizer, follower, teams, matches } = await createFollowedTournament(backend, {
    teamCount: 32,
  });
  await enterSeededResults(organizer, { teams, matches: matches.filter(({ round }) => round <= 2) });
  const phone = await openPhone({ user: follower });

  await openTab(phone, tournamentId, 'Standings');
  await expect(phone.page.getByRole('button', { name: /played 2,/ })).toHaveCount(32);
  await captureScreen(phone, 'standings.32-teams');
  const lastRow = phone.page.getByRole('button', { name: /played 2,/ }).last();
  await lastRow.click();
  await phone.getText(/^Level on points/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'standings.32-teams-bottom');
});

test('league before the first result', async ({ openPhone, backend }) => {
  const organizer = await backend.createUserClient();
  const { tournamentId } = await createTournament(organizer, { teamCount: 32, hasFixtures: false });
  const phone = await openPhone({ user: organizer });

  await phone.openScreen('Tournament', { tournamentId });
  await captureWhenVisible(phone, 'No fixtures yet', 'fixtures.empty');
  await phone.tapTab('Standings');
  await captureWhenVisible(phone, 'Pts', 'standings.no-results');
  await phone.tapTab('Stats');
  await captureWhenVisible(phone, 'No scorers yet', 'stats.empty');
});

test('completed league', async ({ openPhone, backend }) => {
  const { tournamentId, organizer, follower, teams } = await createFollowedTournament(backend, {
    teamNames: [
      'Foundry Athletic',
      'Canal Street',
      'Saint Bartholomew’s Old Boys and Veterans Football Club 1987',
      'Bell Lane',
    ],
  });
  await organizer.runCommand('setTeamWithdrawal', { tournamentId, teamId: teams[3].id, isWithdrawn: true });
  const matches = (await listMatches(organizer, tournamentId)).filter(({ status }) => status === 'scheduled');
  for (const [index, match] of matches.entries()) await editMatch(organizer, match, buildFinalScoreEdit(index + 1, 0));
  const phone = await openPhone({ user: follower });

  await openTab(phone, tournamentId, 'Standings');
  await expect(phone.getText('Champions')).toBeVisible();
  await phone.page.getByRole('button', { name: /^2\. / }).click();
  await captureWhenVisible(phone, 'View team', 'standings.champion');
});

test('knockout', async ({ openPhone, backend }) => {
  const { tournamentId, organizer, follower, matches } = await createFollowedTournament(backend, {
    name: 'Thornfield Charity Cup',
    town: 'Thornfield',
    format: 'knockout',
    teamCount: 12,
  });
  const [firstSemiFinal, secondSemiFinal, final] = matches.slice(-3);
  const phone = await openPhone({ user: follower });

  await openTab(phone, tournamentId, 'Standings');
  await captureWhenVisible(phone, 'Last 8', 'bracket.first-round');
  await phone.page.getByRole('radio', { name: 'Last 8' }).click();
  await captureWhenVisible(phone, 'Winner of semi-final 2', 'bracket.undecided');

  for (const [index, match] of matches.slice(0, -3).entries()) {
    await editMatch(organizer, match, index % 2 === 0 ? buildFinalScoreEdit(3, 0) : buildFinalScoreEdit(1, 2));
  }
  await editMatch(organizer, firstSemiFinal, buildFinalScoreEdit(2, 2, { homeScore: 5, awayScore: 4 }));
  await editMatch(organizer, final, { type: 'setSchedule', kickoff: getKickoff(13), venueId: null });
  await captureWhenVisible(phone, /win on pens/, 'bracket.content');
  await captureMatch(phone, firstSemiFinal, 'Timeline', 'match.shoot-out');
  await captureMatch(phone, final, 'Form', 'match.undecided');
  await phone.tapTab('Fixtures');
  await captureWhenVisible(phone, 'Time TBC', 'fixtures.knockout');

  await editMatch(organizer, secondSemiFinal, buildFinalScoreEdit(1, 0));
  await editMatch(organizer, final, buildFinalScoreEdit(2, 1));
  await phone.tapTab('Standings');
  await captureWhenVisible(phone, 'Champions', 'bracket.champion');
});

test('knockout with byes', async ({ openPhone, backend }) => {
  const organizer = await backend.createUserClient();
  const { tournamentId, matches } = await createTournament(organizer, { format: 'knockout', teamCount: 5 });
  const phone = await openPhone({ user: organizer });

  await openTab(phone, tournamentId, 'Standings');
  await captureWhenVisible(phone, 'Bye', 'bracket.byes');
  await captureMatch(phone, matches[0], 'Manage match', 'match.organizer');
});
