import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildTimeline, listScorers } from './buildTimeline.js';

const match = { homeTeamId: 'A', awayTeamId: 'B' };
const buildGoal = (fields) => ({ type: 'goal', teamId: 'A', playerId: 'X', isOwnGoal: false, ...fields });

test('the running score follows the minutes, not the order of entry', () => {
  const events = [buildGoal({ minute: 60 }), buildGoal({ teamId: 'B', minute: 10 })];

  const scores = buildTimeline({ match, events }).map(({ score }) => score);

  assert.deepEqual(scores, [
    { homeScore: 0, awayScore: 1 },
    { homeScore: 1, awayScore: 1 },
  ]);
});

test('an event without a minute stays after the event recorded before it', () => {
  const events = [30, null, 10].map((minute) => buildGoal({ minute }));

  const minutes = buildTimeline({ match, events }).map(({ minute }) => minute);

  assert.deepEqual(minutes, [10, 30, null]);
});

test('a scorer is listed once, with every minute', () => {
  const timeline = buildTimeline({ match, events: [buildGoal({ minute: 5 }), buildGoal({ minute: 9 })] });

  const minutesByScorer = listScorers({ timeline, side: 'home' }).map(({ minutes }) => minutes);

  assert.deepEqual(minutesByScorer, [[5, 9]]);
});

test('an awarded match keeps its cards and omits its goals', () => {
  const events = [buildGoal({ minute: 5 }), { type: 'yellow', teamId: 'A', minute: 9 }];

  const types = buildTimeline({ match: { ...match, status: 'forfeit' }, events }).map(({ type }) => type);

  assert.deepEqual(types, ['yellow']);
});
