import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rankPlayers } from './rankPlayers.js';

const buildRow = (fields) => ({ appearanceCount: 1, goalCount: 0, yellowCardCount: 0, redCardCount: 0, ...fields });

test('level players share a rank', () => {
  const rows = [2, 1, 3, 2].map((goalCount) => buildRow({ goalCount }));

  const ranks = rankPlayers({ rows, category: 'goals' }).map(({ rank }) => rank);

  assert.deepEqual(ranks, [1, 2, 2, 4]);
});

test('a player with a count of 0 is not ranked', () => {
  assert.deepEqual(rankPlayers({ rows: [buildRow()], category: 'goals' }), []);
});

test('a red card outranks yellow cards', () => {
  const rows = [buildRow({ playerId: 'A', yellowCardCount: 3 }), buildRow({ playerId: 'B', redCardCount: 1 })];

  assert.equal(rankPlayers({ rows, category: 'cards' })[0].playerId, 'B');
});
