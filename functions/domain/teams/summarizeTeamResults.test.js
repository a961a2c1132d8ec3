import assert from 'node:assert/strict';
import { test } from 'node:test';
import { summarizeTeamResults } from '../index.js';

test('the summary totals the matches, wins and goals', () => {
  const results = [
    { outcome: 'win', goalsFor: 3, goalsAgainst: 1 },
    { outcome: 'draw', goalsFor: 2, goalsAgainst: 2 },
  ];

  assert.deepEqual(summarizeTeamResults(results), { matchCount: 2, winCount: 1, goalsFor: 5, goalsAgainst: 3 });
});
