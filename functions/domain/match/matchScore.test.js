import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMatch, findScoringSide, getForfeitWinnerId, getScoreAfterGoal, isLevelKnockoutMatch } from '../index.js';

const match = createMatch({ id: 'match-1', homeTeamId: 'A', awayTeamId: 'B', homeScore: 1, awayScore: 1 });

for (const [title, matchFields, expected] of [
  ['a level knockout match needs a shoot-out', { stage: 'knockout' }, true],
  ['a knockout match with a leader needs no shoot-out', { stage: 'knockout', homeScore: 2 }, false],
  ['a level league match needs no shoot-out', { stage: 'league' }, false],
]) {
  test(title, () => assert.equal(isLevelKnockoutMatch({ ...match, ...matchFields }), expected));
}

test('a forfeit is awarded to the team that is present', () => {
  assert.equal(getForfeitWinnerId(match, ['A']), 'B');
});

test('a double absence has no winner', () => {
  assert.equal(getForfeitWinnerId(match, ['A', 'B']), null);
});

test('a goal raises only the score of the credited team', () => {
  assert.deepEqual(getScoreAfterGoal(match, 'B'), { homeScore: 1, awayScore: 2 });
});

for (const [title, changes, expectedSide] of [
  ['one more away goal is a goal for the away side', { awayScore: 2 }, 'away'],
  ['a deleted goal has no scoring side', { homeScore: 0 }, null],
  ['a goal moved to the other team has no scoring side', { homeScore: 0, awayScore: 2 }, null],
  ['a final score has no scoring side', { status: 'finished', homeScore: 2 }, null],
]) {
  test(title, () => {
    const liveMatch = { ...match, status: 'live' };

    assert.equal(findScoringSide(liveMatch, { ...liveMatch, ...changes }), expectedSide);
  });
}
