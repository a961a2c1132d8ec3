import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMatch, listAvailableActions } from '../index.js';

function listActions(matchFields, tournamentStatus = 'active') {
  const match = createMatch({ id: 'match-1', homeTeamId: 'A', awayTeamId: 'B', ...matchFields });
  return listAvailableActions({ match, tournament: { status: tournamentStatus } });
}

test('a match of a finished tournament has no action', () => {
  assert.deepEqual(listActions({ status: 'live' }, 'finished'), []);
});

test('a match with an undecided team has no action that records a result', () => {
  assert.deepEqual(listActions({ awayTeamId: null }), ['schedule', 'incident', 'postpone']);
});

for (const [title, matchFields, actionName, expected] of [
  ['a scheduled match can start', {}, 'start', true],
  ['a postponed match cannot start', { status: 'postponed' }, 'start', false],
  ['a match with a kickoff can be delayed', { kickoff: 1000 }, 'delay', true],
  ['a match without a kickoff cannot be delayed', {}, 'delay', false],
  ['a paused clock can restart', { status: 'live', clockPausedAt: 1000 }, 'restartClock', true],
  ['an awarded match takes no final score', { status: 'forfeit' }, 'finalScore', false],
  ['an awarded match can be reset', { status: 'forfeit' }, 'reset', true],
  ['a finished match cannot be postponed', { status: 'finished' }, 'postpone', false],
]) {
  test(title, () => assert.equal(listActions(matchFields).includes(actionName), expected));
}
