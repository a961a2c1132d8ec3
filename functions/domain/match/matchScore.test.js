import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMatch, getForfeitWinnerId, getScoreAfterGoal, isLevelKnockoutMatch } from '../index.js';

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
