import assert from 'node:assert/strict';
import { test } from 'node:test';
import { drawSeeds, moveSeed, orderTeamsBySeed } from './seeding.js';

test('moving a seed shifts the seeds in between', () => {
  assert.deepEqual(moveSeed(['A', 'B', 'C', 'D'], 2, 0), ['C', 'A', 'B', 'D']);
});

test('equally likely random values draw each order exactly once', () => {
  const randomSequences = [0.1, 0.5, 0.9].flatMap((first) => [0.25, 0.75].map((second) => [first, second, 0]));

  const orders = randomSequences.map((values) => drawSeeds(['A', 'B', 'C'], () => values.shift()).join(''));

  assert.deepEqual(orders, ['ABC', 'ACB', 'BAC', 'BCA', 'CAB', 'CBA']);
});

test('a team added after the draw is seeded last', () => {
  const teams = orderTeamsBySeed([{ id: 'A' }, { id: 'B' }, { id: 'C' }], ['C', 'B']);

  assert.deepEqual(
    teams.map((team) => team.id),
    ['C', 'B', 'A'],
  );
});
