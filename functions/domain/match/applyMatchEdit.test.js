import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { getEffectiveKickoff, getExpectedState, getMatchMinute, LIMITS, MINUTE_MS } from '../index.js';
import { createLeague } from '../test/createCompetition.js';

// A plays B at home.
const MATCH_ID = 'r1m1';

const createScheduledMatch = () => createLeague(['A', 'B']);

function createLiveMatch() {
  const league = createScheduledMatch();
  league.startMatch(MATCH_ID);
  return league;
}

describe('goals and cards', () => {
  test('an own goal counts for the score and for no scorer', () => {
    const league = createLiveMatch();

    league.addEvent(MATCH_ID, { teamId: 'A', playerId: 'A1' });
    league.addEvent(MATCH_ID, { teamId: 'A', playerId: 'B1', isOwnGoal: true });

    assert.deepEqual(league.getScore(MATCH_ID), [2, 0]);
    assert.deepEqual([league.getPlayerRow('A1').goalCount, league.getPlayerRow('B1').goalCount], [1, 0]);
  });

  test('deleting an own goal takes it from the team that it was credited to', () => {
    const league = createLiveMatch();
    league.addEvent(MATCH_ID, { teamId: 'A', playerId: 'A1' });
    const ownGoal = league.addEvent(MATCH_ID, { teamId: 'A', playerId: 'B1', isOwnGoal: true });

    league.applyEdit(MATCH_ID, { type: 'deleteEvent', eventId: ownGoal.id });

    assert.deepEqual(league.getScore(MATCH_ID), [1, 0]);
  });

  test('a final score records goals whose scorers can be added later', () => {
    const league = createScheduledMatch();
    league.enterResult({ A: 2, B: 1 });

    league.applyEdit(MATCH_ID, { type: 'updateEvent', event: { ...league.getEvents(MATCH_ID)[0], playerId: 'A1' } });

    assert.deepEqual(league.getScore(MATCH_ID), [2, 1]);
    assert.equal(league.getPlayerRow('A1').goalCount, 1);
  });

  test('the goals of a final score get the same ids at any version', () => {
    const leagues = [createScheduledMatch(), createLiveMatch()];

    leagues.forEach((league) => league.enterResult({ A: 2, B: 1 }));

    assert.deepEqual(leagues[0].getEvents(MATCH_ID), leagues[1].getEvents(MATCH_ID));
  });

  test('a goal or a card implies one appearance, also beside the checklist', () => {
    const league = createLiveMatch();

    league.applyEdit(MATCH_ID, { type: 'setAppearances', teamId: 'A', playerIds: ['A1', 'A1', 'A2'] });
    league.addEvent(MATCH_ID, { teamId: 'A', playerId: 'A1' });
    league.addEvent(MATCH_ID, { type: 'yellow', teamId: 'B', playerId: 'B1' });

    const appearanceCounts = ['A1', 'A2', 'B1'].map((playerId) => league.getPlayerRow(playerId).appearanceCount);
    assert.deepEqual(appearanceCounts, [1, 1, 1]);
  });

  test('a goal by a merged player lands on the merged record', () => {
    const league = createLiveMatch();
    league.rosterEntries[0].mergedIntoPlayerId = 'A2';

    league.addEvent(MATCH_ID, { teamId: 'A', playerId: 'A1' });

    assert.equal(league.getEvents(MATCH_ID)[0].playerId, 'A2');
  });

  test('a goal by a player who was merged into another team keeps its team', () => {
    const league = createLiveMatch();
    league.rosterEntries[0].mergedIntoPlayerId = 'B1';

    league.addEvent(MATCH_ID, { teamId: 'A', playerId: 'A1' });

    const [{ playerId, teamId }] = league.getEvents(MATCH_ID);
    assert.deepEqual({ playerId, teamId }, { playerId: 'B1', teamId: 'A' });
  });

  test('a goal by a player who is gone lands without a scorer', () => {
    const league = createLiveMatch();

    league.addEvent(MATCH_ID, { teamId: 'A', playerId: 'unknown-player' });

    assert.deepEqual([league.getScore(MATCH_ID), league.getEvents(MATCH_ID)[0].playerId], [[1, 0], null]);
  });

  test('the match clock counts minutes from 1', () => {
    assert.equal(getMatchMinute(createLiveMatch().getMatch(MATCH_ID), 22.5 * MINUTE_MS), 23);
  });
});

describe('results', () => {
  test('a match can finish before its length has elapsed', () => {
    const league = createScheduledMatch();
    league.applyEdit(MATCH_ID, { type: 'start', startedAt: Date.now() });

    league.applyEdit(MATCH_ID, { type: 'finish' });

    assert.equal(league.getMatch(MATCH_ID).status, 'finished');
  });

  test('a forfeit is 3-0 without goal events', () => {
    const league = createScheduledMatch();

    league.applyEdit(MATCH_ID, { type: 'recordForfeit', status: 'forfeit', absentTeamIds: ['A'] });

    assert.deepEqual([league.getScore(MATCH_ID), league.getEvents(MATCH_ID)], [[0, 3], []]);
  });

  test('a forfeit removes recorded goals from the scorer stats', () => {
    const league = createLiveMatch();
    league.addEvent(MATCH_ID, { teamId: 'A', playerId: 'A1' });

    league.applyEdit(MATCH_ID, { type: 'recordForfeit', status: 'forfeit', absentTeamIds: ['B'] });

    assert.equal(league.getPlayerRow('A1'), undefined);
  });

  test('a reset returns a finished match to 0-0 without events', () => {
    const league = createScheduledMatch();
    league.enterResult({ A: 2, B: 1 });

    league.applyEdit(MATCH_ID, { type: 'reset' });

    assert.equal(league.getMatch(MATCH_ID).status, 'scheduled');
    assert.deepEqual([league.getScore(MATCH_ID), league.getEvents(MATCH_ID)], [[0, 0], []]);
  });
});

describe('schedule', () => {
  function createDelayedMatch() {
    const league = createScheduledMatch();
    league.applyEdit(MATCH_ID, { type: 'setSchedule', kickoff: 0, venueId: null });
    league.applyEdit(MATCH_ID, { type: 'setDelay', delayMinutes: 10 });
    return league;
  }

  test('a delay is set, not added, and leaves the kickoff', () => {
    const league = createDelayedMatch();

    league.applyEdit(MATCH_ID, { type: 'setDelay', delayMinutes: 15 });

    const match = league.getMatch(MATCH_ID);
    assert.deepEqual([match.kickoff, getEffectiveKickoff(match)], [0, 15 * MINUTE_MS]);
  });

  test('rescheduling clears the delay', () => {
    const league = createDelayedMatch();

    league.applyEdit(MATCH_ID, { type: 'setSchedule', kickoff: MINUTE_MS, venueId: null });

    assert.equal(league.getMatch(MATCH_ID).delayMinutes, 0);
  });

  test('an abandoned match is replayed from 0-0, and its cards stand', () => {
    const league = createLiveMatch();
    league.addEvent(MATCH_ID, { teamId: 'A', playerId: 'A1' });
    league.addEvent(MATCH_ID, { type: 'red', teamId: 'A', playerId: 'A1' });

    league.applyEdit(MATCH_ID, { type: 'postpone' });

    const { goalCount, redCardCount } = league.getPlayerRow('A1');
    assert.deepEqual([league.getScore(MATCH_ID), goalCount, redCardCount], [[0, 0], 0, 1]);
  });

  test('rescheduling does not conflict with scoring', () => {
    const league = createLiveMatch();
    const expected = getExpectedState(league.getMatch(MATCH_ID));

    league.applyEdit(MATCH_ID, { type: 'setSchedule', kickoff: 0, venueId: null }, expected);
    league.applyEdit(MATCH_ID, { type: 'finish' }, expected);

    assert.equal(league.getMatch(MATCH_ID).status, 'finished');
  });

  test('two changes of the schedule conflict', () => {
    const league = createDelayedMatch();
    const expected = getExpectedState(league.getMatch(MATCH_ID));
    const edit = { type: 'setDelay', delayMinutes: 20 };
    league.applyEdit(MATCH_ID, edit, expected);

    assert.throws(() => league.applyEdit(MATCH_ID, edit, expected), { code: 'version-conflict' });
  });
});

describe('impossible edits', () => {
  const buildEventEdit = (fields, type = 'addEvent') => ({
    type,
    event: { id: 'event-1', type: 'goal', teamId: 'A', ...fields },
  });
  const start = { type: 'start', startedAt: 0 };
  const goal = buildEventEdit({ playerId: 'A1' });
  const incident = buildEventEdit({ type: 'incident', note: 'Floodlight failure' });
  const finalScore = { type: 'enterFinalScore', homeScore: 0, awayScore: 0 };
  const appearances = { type: 'setAppearances', teamId: 'A', playerIds: ['A1'] };
  const maxIncidents = Array.from({ length: LIMITS.eventsPerMatch }, (_, index) => ({
    ...incident,
    event: { ...incident.event, id: `incident-${index}` },
  }));

  // The last edit of each case is the impossible one.
  const cases = [
    ['a goal before the start', 'wrong-match-status', [goal]],
    ['a goal in a postponed match', 'wrong-match-status', [{ type: 'postpone' }, goal]],
    ['a second start', 'wrong-match-status', [start, start]],
    ['a finish before the start', 'wrong-match-status', [{ type: 'finish' }]],
    ['a reset without a result', 'wrong-match-status', [{ type: 'reset' }]],
    ['postponing a finished match', 'wrong-match-status', [finalScore, { type: 'postpone' }]],
    [
      'turning an incident into a card before the start',
      'wrong-match-status',
      [incident, buildEventEdit({ type: 'red' }, 'updateEvent')],
    ],
    [
      'turning an appearance into a card',
      'event-not-found',
      [start, appearances, buildEventEdit({ id: 'appearance-A1', type: 'red' }, 'updateEvent')],
    ],
    ['a scorer of the other team', 'player-not-in-team', [start, buildEventEdit({ playerId: 'B1' })]],
    [
      'an own goal by a player of the credited team',
      'player-not-in-team',
      [start, buildEventEdit({ playerId: 'A1', isOwnGoal: true })],
    ],
    ['a goal for a team of another tournament', 'team-not-in-match', [start, buildEventEdit({ teamId: 'Z' })]],
    [
      'a forfeit by a team of another tournament',
      'team-not-in-match',
      [{ type: 'recordForfeit', status: 'noshow', absentTeamIds: ['Z'] }],
    ],
    ['a repeated event id', 'duplicate-id', [start, goal, goal]],
    ['deleting an unknown event', 'event-not-found', [start, { type: 'deleteEvent', eventId: 'event-1' }]],
    ['an incident without a note', 'note-required', [buildEventEdit({ type: 'incident' })]],
    ['a delay without a kickoff', 'kickoff-required', [{ type: 'setDelay', delayMinutes: 5 }]],
    ['a final score below the recorded scorers', 'score-below-scorers', [start, goal, finalScore]],
    ['a shoot-out in a league', 'shootout-not-allowed', [{ ...finalScore, shootout: { homeScore: 4, awayScore: 3 } }]],
    ['an event past the limit', 'limit-exceeded', [...maxIncidents, incident]],
  ];

  for (const [title, code, edits] of cases) {
    test(`${title} is refused and changes nothing`, () => {
      const league = createScheduledMatch();
      edits.slice(0, -1).forEach((edit) => league.applyEdit(MATCH_ID, edit));
      const expectedState = structuredClone(league.getState());

      assert.throws(() => league.applyEdit(MATCH_ID, edits.at(-1)), { code });

      assert.deepEqual(league.getState(), expectedState);
    });
  }
});
