import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getElapsedMs } from './matchClock.js';
import { createMatch } from './matchRecord.js';
import {
  buildClockToggleEdit,
  canRestoreEvent,
  findLockReason,
  getCreditedTeamId,
  isSecondYellow,
  listImpliedAppearanceIds,
  listLineUpIds,
  listRecordedAppearanceIds,
} from './scoringRules.js';

const match = createMatch({ id: 'match-1', homeTeamId: 'A', awayTeamId: 'B', status: 'live', clockStartedAt: 0 });
const yellowCard = { type: 'yellow', teamId: 'A', playerId: 'X' };

for (const [title, earlierEvents, event, expected] of [
  ['another yellow for the same player is a second yellow', [yellowCard], yellowCard, true],
  ['a yellow for another player is no second yellow', [yellowCard], { ...yellowCard, playerId: 'Y' }, false],
  ['a yellow from an abandoned attempt does not count', [{ ...yellowCard, isAbandoned: true }], yellowCard, false],
  ['a player with a red gets no second yellow', [yellowCard, { ...yellowCard, type: 'red' }], yellowCard, false],
  [
    'two unknown players are different players',
    [{ type: 'yellow', playerId: null }],
    { type: 'yellow', playerId: null },
    false,
  ],
]) {
  test(title, () => assert.equal(isSecondYellow(earlierEvents, event), expected));
}

test('a goal and a card imply one appearance', () => {
  const events = [yellowCard, { ...yellowCard, type: 'goal' }];

  assert.deepEqual(listImpliedAppearanceIds({ match, events }, 'A'), ['X']);
});

test('an own goal implies an appearance for the conceding team', () => {
  const events = [{ type: 'goal', teamId: 'A', playerId: 'Y', isOwnGoal: true }];

  assert.deepEqual(listImpliedAppearanceIds({ match, events }, 'B'), ['Y']);
});

test('recorded appearances omit other events and the other team', () => {
  const events = [
    yellowCard,
    { type: 'appearance', teamId: 'A', playerId: 'Y' },
    { type: 'appearance', teamId: 'B', playerId: 'Z' },
  ];

  assert.deepEqual(listRecordedAppearanceIds(events, 'A'), ['Y']);
});

test('a line-up joins recorded and implied appearances', () => {
  const events = [yellowCard, { type: 'appearance', teamId: 'A', playerId: 'Y' }];

  assert.deepEqual(listLineUpIds({ match, events }, 'A'), ['Y', 'X']);
});

test('implied appearances alone give no line-up', () => {
  assert.deepEqual(listLineUpIds({ match, events: [yellowCard] }, 'A'), []);
});

test('an own goal is credited to the opponent', () => {
  assert.equal(getCreditedTeamId(match, { playerTeamId: 'A', isOwnGoal: true }), 'B');
});

for (const [title, status, event, expected] of [
  ['a deleted card of a live match can be restored', 'live', yellowCard, true],
  ['a deleted card of an awarded match cannot be restored', 'forfeit', yellowCard, false],
  ['a deleted card of an abandoned attempt cannot be restored', 'live', { ...yellowCard, isAbandoned: true }, false],
  ['a deleted incident of a scheduled match can be restored', 'scheduled', { type: 'incident' }, true],
]) {
  test(title, () => assert.equal(canRestoreEvent({ ...match, status }, event), expected));
}

test('the clock excludes the time that it was paused', () => {
  const pausedMatch = { ...match, ...buildClockToggleEdit(match, 1000) };
  const restartedMatch = { ...match, ...buildClockToggleEdit(pausedMatch, 5000) };

  assert.equal(getElapsedMs(restartedMatch, 5500), 1500);
});

for (const [status, matchFields, expectedReason] of [
  ['active', {}, null],
  ['finished', {}, 'tournamentClosed'],
  ['active', { awayTeamId: null }, 'teamsUndecided'],
  ['active', { awayTeamId: null, statusBeforeWalkover: 'scheduled' }, 'walkover'],
]) {
  test(`the lock reason is ${expectedReason} for ${JSON.stringify(matchFields)} in a tournament with status=${status}`, () => {
    assert.equal(findLockReason({ match: { ...match, ...matchFields }, tournament: { status } }), expectedReason);
  });
}
