import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createInstance } from 'i18next';
import {
  createMatch,
  describeNotification,
  enNotificationTexts,
  getEditTopic,
  getNotificationCategory,
  getScheduleNotificationType,
  isReminderDue,
  listNotificationScorers,
  MINUTE_MS,
} from '../index.js';

const NOW = Date.UTC(2027, 3, 4, 9);
const GOAL_EDIT = { type: 'addEvent', event: { type: 'goal' } };

const buildMatch = (fields) =>
  createMatch({ id: 'match-1', homeTeamId: 'home', awayTeamId: 'away', kickoff: NOW + 90 * MINUTE_MS, ...fields });
const buildGoal = (fields) => ({ type: 'goal', teamId: 'home', minute: null, isOwnGoal: false, ...fields });

describe('getEditTopic', () => {
  const getTopic = (previousFields, fields, edit, editedAt = NOW) =>
    getEditTopic({ previousMatch: buildMatch(previousFields), match: buildMatch(fields), edit, editedAt, now: NOW });
  const [live, finished] = [{ status: 'live' }, { status: 'finished' }];

  test('a goal that syncs 5 minutes late is news', () => {
    assert.equal(getTopic(live, live, GOAL_EDIT, NOW - 5 * MINUTE_MS), 'goal');
  });

  test('a goal that syncs over 5 minutes late is not news', () => {
    assert.equal(getTopic(live, live, GOAL_EDIT, NOW - 5 * MINUTE_MS - 1), null);
  });

  test('a goal added to a finished match is a correction', () => {
    assert.equal(getTopic(finished, finished, GOAL_EDIT), null);
  });

  test('a changed final score is a correction', () => {
    assert.equal(getTopic(finished, finished, { type: 'enterFinalScore' }), null);
  });

  test('a changed scorer is a correction', () => {
    assert.equal(getTopic(live, live, { ...GOAL_EDIT, type: 'updateEvent' }), null);
  });

  test('a card is not news', () => {
    assert.equal(getTopic(live, live, { type: 'addEvent', event: { type: 'red' } }), null);
  });

  test('a forfeit is a result', () => {
    assert.equal(getTopic({}, { status: 'forfeit' }, { type: 'recordForfeit' }), 'result');
  });

  test('a delay is a schedule change', () => {
    assert.equal(getTopic({}, { delayMinutes: 15 }, { type: 'setDelay' }), 'schedule');
  });

  test('an unchanged schedule is not news', () => {
    assert.equal(getTopic({}, {}, { type: 'setSchedule' }), null);
  });

  test('a kickoff entered after it has passed is not news', () => {
    assert.equal(getTopic({}, { kickoff: NOW - 1 }, { type: 'setSchedule' }), null);
  });
});

describe('isReminderDue', () => {
  test('a reminder becomes due 60 minutes before kickoff', () => {
    assert.equal(isReminderDue(buildMatch(), NOW + 30 * MINUTE_MS - 1), false);
    assert.equal(isReminderDue(buildMatch(), NOW + 30 * MINUTE_MS), true);
  });

  test('a delay moves the reminder', () => {
    assert.equal(isReminderDue(buildMatch({ delayMinutes: 10 }), NOW + 30 * MINUTE_MS), false);
  });

  test('no reminder is due after kickoff', () => {
    assert.equal(isReminderDue(buildMatch(), NOW + 90 * MINUTE_MS), false);
  });
});

test('every schedule change counts as a reminder', () => {
  const postponedMatch = buildMatch({ status: 'postponed' });
  const changes = [
    [buildMatch()],
    [buildMatch({ delayMinutes: 5 })],
    [postponedMatch],
    [postponedMatch, postponedMatch],
    [postponedMatch, buildMatch()],
  ];

  const types = changes.map(getScheduleNotificationType);

  assert.deepEqual(types, ['rescheduled', 'delayed', 'postponed', 'matchesPostponed', 'matchesRescheduled']);
  assert.deepEqual(new Set(types.map((type) => getNotificationCategory({ type }))), new Set(['reminders']));
});

test('a forfeit names no scorer', () => {
  const record = { match: buildMatch({ status: 'forfeit' }), events: [buildGoal({ playerId: 'player-1' })] };

  assert.deepEqual(listNotificationScorers({ type: 'result' }, record), []);
});

describe('describeNotification', () => {
  const i18n = createInstance();
  i18n.init({ lng: 'en', resources: { en: { translation: enNotificationTexts } }, initAsync: false });

  function describeMatch(type, fields, events = []) {
    const match = {
      ...buildMatch(fields),
      homeName: 'Foundry',
      awayName: fields.awayTeamId === null ? null : 'Millbrook',
    };
    const scorers = listNotificationScorers({ type }, { match, events }).map((scorer) => ({
      ...scorer,
      name: scorer.playerId,
    }));
    return describeNotification({ type, match }, { scorers }, { translate: i18n.t, formatKickoff: String });
  }

  test('a result names each side’s scorers once, with their minutes', () => {
    const events = [
      buildGoal({ playerId: 'Reyes', minute: 12 }),
      buildGoal({ playerId: 'Walsh', minute: 30, teamId: 'away', isOwnGoal: true }),
      buildGoal({ playerId: 'Reyes', minute: 55 }),
    ];

    assert.deepEqual(describeMatch('result', { status: 'finished', homeScore: 2, awayScore: 1 }, events), {
      title: 'Full time: Foundry 2–1 Millbrook',
      body: 'Reyes 12′ 55′ · Walsh (own goal) 30′',
    });
  });

  test('goals without minutes are counted', () => {
    const events = [buildGoal({ playerId: 'Reyes' }), buildGoal({ playerId: 'Reyes' })];

    assert.equal(describeMatch('result', { status: 'finished' }, events).body, 'Reyes ×2');
  });

  test('a shoot-out follows the score', () => {
    const { title } = describeMatch('result', { status: 'finished', homeShootoutScore: 4, awayShootoutScore: 3 });

    assert.equal(title, 'Full time: Foundry 0–0 Millbrook (4–3 pens)');
  });

  test('an undecided opponent has a name', () => {
    assert.equal(describeMatch('reminder', { awayTeamId: null }).title, 'Coming up: Foundry v To be decided');
  });
});
