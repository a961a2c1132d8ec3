import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computeBans, hasTeam, listBannedPlayerIds, NO_BAN_RULES } from '../index.js';
import { createLeague } from '../test/createCompetition.js';

const RULES = { redCardBanLength: 2, yellowCardLimit: 2 };

/** A league of six, followed through the matches of team `A` and its player `A1`. */
function createSeason() {
  const competition = createLeague(['A', 'B', 'C', 'D', 'E', 'F']);
  const matchIds = competition
    .getState()
    .matches.filter((match) => hasTeam(match, 'A'))
    .map(({ id }) => id);

  function startMatch(index, eventTypes) {
    competition.startMatch(matchIds[index]);
    return eventTypes.map((type) => competition.addEvent(matchIds[index], { type, teamId: 'A', playerId: 'A1' }));
  }

  return {
    ...competition,
    matchIds,
    startMatch,
    playMatch(index, eventTypes = []) {
      const events = startMatch(index, eventTypes);
      competition.applyEdit(matchIds[index], { type: 'finish' });
      return events;
    },
    findBan: (rules = RULES) => computeBans({ ...competition.getState(), rules }).find((ban) => ban.playerId === 'A1'),
  };
}

test('a player is listed as banned only for the matches of the ban', () => {
  const season = createSeason();
  season.playMatch(0, ['red']);

  const playerIdsByMatch = season.matchIds.map((matchId) => listBannedPlayerIds([season.findBan()], matchId));

  assert.deepEqual(playerIdsByMatch, [[], ['A1'], ['A1'], [], []]);
});

test('cards give no ban by default', () => {
  const season = createSeason();
  season.playMatch(0, ['red']);

  assert.equal(season.findBan(NO_BAN_RULES), undefined);
});

test('a red card bans its player from the next matches of the team', () => {
  const season = createSeason();
  season.playMatch(0, ['red']);

  assert.deepEqual(season.findBan(), {
    playerId: 'A1',
    reason: 'red',
    remainingMatchCount: 2,
    matchIds: season.matchIds.slice(1, 3),
  });
});

test('each finished match serves one match of a ban', () => {
  const season = createSeason();
  season.playMatch(0, ['red']);
  season.playMatch(1);

  assert.equal(season.findBan().remainingMatchCount, 1);
});

test('a match that the banned player played in serves nothing', () => {
  const season = createSeason();
  season.playMatch(0, ['red']);
  season.playMatch(1, ['goal']);

  assert.equal(season.findBan().remainingMatchCount, 2);
});

test('a forfeited match serves nothing', () => {
  const season = createSeason();
  season.playMatch(0, ['red']);
  season.applyEdit(season.matchIds[1], { type: 'recordForfeit', status: 'forfeit', absentTeamIds: ['A'] });

  assert.deepEqual(season.findBan().matchIds, season.matchIds.slice(2, 4));
});

test('a ban passes over a postponed match', () => {
  const season = createSeason();
  season.playMatch(0, ['red']);
  season.applyEdit(season.matchIds[1], { type: 'postpone' });

  assert.deepEqual(season.findBan().matchIds, season.matchIds.slice(2, 4));
});

test('the yellow card that reaches the limit costs one match', () => {
  const season = createSeason();
  season.playMatch(0, ['yellow']);
  season.playMatch(1, ['yellow']);

  assert.deepEqual(season.findBan(), {
    playerId: 'A1',
    reason: 'yellow',
    remainingMatchCount: 1,
    matchIds: [season.matchIds[2]],
  });
});

test('the count of yellow cards starts again after a ban', () => {
  const season = createSeason();
  [['yellow'], ['yellow'], [], ['yellow']].forEach((types, index) => season.playMatch(index, types));

  assert.equal(season.findBan().remainingMatchCount, 0);
});

test('two yellow cards that made a red one are not punished twice', () => {
  const season = createSeason();
  season.playMatch(0, ['yellow', 'yellow', 'red']);

  assert.equal(season.findBan().remainingMatchCount, RULES.redCardBanLength);
});

test('a red card of an abandoned match stands', () => {
  const season = createSeason();
  season.startMatch(0, ['red']);
  season.applyEdit(season.matchIds[0], { type: 'postpone' });

  assert.deepEqual(season.findBan().matchIds, season.matchIds.slice(1, 3));
});

test('deleting a card lifts its ban', () => {
  const season = createSeason();
  const [card] = season.playMatch(0, ['red']);

  season.applyEdit(season.matchIds[0], { type: 'deleteEvent', eventId: card.id });

  assert.equal(season.findBan(), undefined);
});

test('a points deduction moves a team down the table', () => {
  const competition = createLeague(['A', 'B']);
  competition.enterResult({ A: 1, B: 0 });

  competition.setPointsAdjustment('A', -4);

  assert.deepEqual(
    competition.getStandings().map(({ teamId, points }) => [teamId, points]),
    [
      ['B', 0],
      ['A', -1],
    ],
  );
});

test('head-to-head ignores points adjustments', () => {
  const competition = createLeague(['A', 'B', 'C']);
  [
    { A: 0, B: 1 },
    { A: 1, C: 0 },
    { B: 0, C: 1 },
  ].forEach((result) => competition.enterResult(result));

  ['A', 'B'].forEach((teamId) => competition.setPointsAdjustment(teamId, -1));

  assert.deepEqual(
    competition.getStandings().map(({ teamId }) => teamId),
    ['C', 'B', 'A'],
  );
});
