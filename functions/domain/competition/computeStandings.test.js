import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLeague } from '../test/createCompetition.js';

function listPermutations(items) {
  if (items.length === 0) return [[]];
  return items.flatMap((item) =>
    listPermutations(items.filter((other) => other !== item)).map((rest) => [item, ...rest]),
  );
}

function computeTable(results, teamIds) {
  const league = createLeague(teamIds);
  results.forEach((result) => league.enterResult(result));
  return league.getStandings();
}

test('five teams that draw every match have 4 points from 4 matches', () => {
  const league = createLeague(['A', 'B', 'C', 'D', 'E']);
  for (const { homeTeamId, awayTeamId } of league.getState().matches)
    league.enterResult({ [homeTeamId]: 0, [awayTeamId]: 0 });

  assert.deepEqual(
    league.getStandings().map((row) => [row.matchCount, row.points]),
    Array(5).fill([4, 4]),
  );
});

test('the order of tied teams does not depend on their entry order', () => {
  const results = [
    { A: 3, B: 0 },
    { B: 3, C: 0 },
    { C: 1, A: 0 },
    { A: 3, D: 2 },
    { B: 3, D: 0 },
    { C: 5, D: 0 },
  ];

  for (const teamIds of listPermutations(['A', 'B', 'C', 'D'])) {
    assert.deepEqual(
      computeTable(results, teamIds).map((row) => row.teamId),
      ['A', 'B', 'C', 'D'],
    );
  }
});

test('a tie decided head-to-head says so', () => {
  const rows = computeTable([
    { B: 1, A: 0 },
    { A: 1, C: 0 },
    { D: 1, B: 0 },
  ]);

  assert.deepEqual(
    rows.slice(1, 3).map((row) => [row.teamId, row.tiebreaker]),
    [
      ['B', 'headToHead'],
      ['A', null],
    ],
  );
});

test('a tie decided by goal difference says so', () => {
  const [firstRow] = computeTable([
    { B: 2, C: 0 },
    { A: 1, D: 0 },
  ]);

  assert.deepEqual([firstRow.teamId, firstRow.tiebreaker], ['B', 'goalDifference']);
});

test('teams that nothing separates share a rank, in name order', () => {
  const rows = computeTable(
    [
      { D: 1, A: 0 },
      { C: 0, B: 0 },
    ],
    ['D', 'C', 'B', 'A'],
  );

  assert.deepEqual(
    rows.map((row) => `${row.rank} ${row.teamId}`),
    ['1 D', '2 B', '2 C', '4 A'],
  );
});

test('a live match counts for the player stats and not for the table', () => {
  const league = createLeague(['A', 'B']);
  league.startMatch('r1m1');

  league.addEvent('r1m1', { teamId: 'A', playerId: 'A1' });

  assert.deepEqual([league.getPlayerRow('A1').goalCount, league.getStandings()[0].matchCount], [1, 0]);
});

test('a double absence is a 0-0 loss for both teams', () => {
  const league = createLeague(['A', 'B']);

  league.applyEdit('r1m1', { type: 'recordForfeit', status: 'noshow', absentTeamIds: ['A', 'B'] });

  assert.deepEqual(
    league.getStandings().map((row) => [row.lossCount, row.goalsAgainst, row.points]),
    Array(2).fill([1, 0, 0]),
  );
});
