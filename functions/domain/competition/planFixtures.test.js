import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planFixtures } from '../index.js';

const planLeague = (fields) =>
  planFixtures({ tournament: { format: 'league', status: 'active' }, teamIds: ['A', 'B'], matches: [], ...fields });

for (const status of ['live', 'finished', 'forfeit', 'noshow']) {
  test(`a ${status} match blocks generation and is named`, () => {
    assert.throws(() => planLeague({ matches: [{ id: 'match-1', status }] }), {
      code: 'generation-blocked',
      values: { matchId: 'match-1' },
    });
  });
}

test('scheduled and postponed matches can be replaced', () => {
  assert.equal(planLeague({ matches: [{ status: 'scheduled' }, { status: 'postponed' }] }).length, 1);
});

test('one team is too few', () => {
  assert.throws(() => planLeague({ teamIds: ['A'] }), { code: 'too-few-teams' });
});
