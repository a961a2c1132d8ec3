import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computePlayerStats, getExpectedState, getWinnerId } from '../index.js';
import { createKnockout, createLeague } from '../test/createCompetition.js';

function withdrawAfterOneWin() {
  const league = createLeague();
  league.enterResult({ D: 2, A: 0 });
  league.setWithdrawal('D', true);
  return league;
}

test('a withdrawal keeps played results and forfeits the rest', () => {
  const rows = withdrawAfterOneWin().getStandings();

  assert.deepEqual(
    rows.map((row) => [row.teamId, row.matchCount, row.points, row.goalsFor, row.goalsAgainst]),
    [
      ['B', 1, 3, 3, 0],
      ['C', 1, 3, 3, 0],
      ['D', 3, 3, 2, 6],
      ['A', 1, 0, 0, 2],
    ],
  );
});

test('a withdrawal adds no scorers', () => {
  assert.deepEqual(computePlayerStats(withdrawAfterOneWin().getState()), []);
});

test('undoing a withdrawal restores a live match with its goals', () => {
  const league = createLeague(['A', 'B']);
  league.startMatch('r1m1');
  league.addEvent('r1m1', { teamId: 'A' });
  league.setWithdrawal('A', true);

  league.setWithdrawal('A', false);

  assert.deepEqual([league.getMatch('r1m1').status, league.getScore('r1m1')], ['live', [1, 0]]);
});

test('a withdrawn team forfeits a knockout match once its opponent is known', () => {
  const cup = createKnockout();
  cup.enterResult({ A: 1, D: 0 });
  cup.setWithdrawal('A', true);

  cup.enterResult({ B: 1, C: 0 });

  assert.equal(getWinnerId(cup.getMatch('k2m1')), 'B');
});

test('a withdrawal cannot be undone once the team that advanced has played on', () => {
  const cup = createKnockout();
  cup.setWithdrawal('A', true);
  cup.enterResult({ B: 1, C: 0 });
  cup.startMatch('k2m1');

  assert.throws(() => cup.setWithdrawal('A', false), { code: 'next-match-started' });
});

test('an edit made before a withdrawal is a conflict', () => {
  const league = createLeague(['A', 'B']);
  const expected = getExpectedState(league.getMatch('r1m1'));
  league.setWithdrawal('A', true);

  assert.throws(() => league.applyEdit('r1m1', { type: 'postpone' }, expected), { code: 'version-conflict' });
});

test('a walkover cannot be reset', () => {
  const league = withdrawAfterOneWin();

  assert.throws(() => league.applyEdit(league.findMatchId('B', 'D'), { type: 'reset' }), { code: 'match-is-walkover' });
});
