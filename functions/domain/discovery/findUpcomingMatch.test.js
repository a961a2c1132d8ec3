import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '../index.js';
import { createMatch } from '../match/matchRecord.js';
import { findUpcomingMatch } from './findUpcomingMatch.js';

const NOW = Date.UTC(2027, 4, 9, 12);
const buildMatch = (id, fields) => createMatch({ id, round: 1, position: 1, ...fields });

test('the upcoming match is the earliest by kickoff plus delay', () => {
  const matches = [
    buildMatch('delayed', { kickoff: NOW + HOUR_MS, delayMinutes: 90 }),
    buildMatch('on-time', { kickoff: NOW + 2 * HOUR_MS }),
  ];

  assert.equal(findUpcomingMatch(matches, NOW).id, 'on-time');
});

test('a match that is an hour late is still upcoming', () => {
  assert.equal(findUpcomingMatch([buildMatch('late', { kickoff: NOW - HOUR_MS })], NOW).id, 'late');
});

test('a match whose kickoff was yesterday is not upcoming', () => {
  assert.equal(findUpcomingMatch([buildMatch('unplayed', { kickoff: NOW - 24 * HOUR_MS })], NOW), null);
});

test('without kickoffs, the upcoming match is in the earliest round', () => {
  const matches = [buildMatch('round-3', { round: 3 }), buildMatch('round-2', { round: 2 })];

  assert.equal(findUpcomingMatch(matches, NOW).id, 'round-2');
});
