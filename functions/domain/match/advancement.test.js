import assert from 'node:assert/strict';
import { test } from 'node:test';
import { advanceWinners, applyMatchEdit, getExpectedState, getWinnerId } from '../index.js';
import { createKnockout } from '../test/createCompetition.js';

const FINAL_ID = 'k2m1';

function playSemiFinals(firstResult) {
  const cup = createKnockout();
  cup.enterResult(firstResult);
  cup.enterResult({ B: 1, C: 0 });
  return cup;
}

function playWholeCup() {
  const cup = playSemiFinals({ A: 2, D: 1 });
  cup.enterResult({ A: 1, B: 0 });
  return cup;
}

test('a corrected winner replaces the old one in a final that has not started', () => {
  const cup = playSemiFinals({ A: 1, D: 2 });

  cup.enterResult({ A: 2, D: 1 });

  assert.deepEqual(cup.getTeamIds(FINAL_ID), ['A', 'B']);
});

test('a correction that keeps the winner is accepted after the final', () => {
  const cup = playWholeCup();

  cup.enterResult({ A: 3, D: 1 });

  assert.deepEqual(cup.getScore('k1m1'), [3, 1]);
});

test('a correction that changes the winner is refused after the final, and names it', () => {
  const cup = playWholeCup();
  const expectedState = structuredClone(cup.getState());

  assert.throws(() => cup.enterResult({ A: 1, D: 2 }), { code: 'next-match-started', values: { matchId: FINAL_ID } });

  assert.deepEqual(cup.getState(), expectedState);
});

test('resetting a semi-final leaves its side of the final undecided', () => {
  const cup = playSemiFinals({ A: 2, D: 1 });

  cup.applyEdit('k1m1', { type: 'reset' });

  assert.deepEqual(cup.getTeamIds(FINAL_ID), [null, 'B']);
});

test('a double absence gives the next opponent a walkover', () => {
  const cup = createKnockout();

  cup.applyEdit('k1m1', { type: 'recordForfeit', status: 'noshow', absentTeamIds: ['A', 'D'] });
  cup.enterResult({ B: 1, C: 0 });

  assert.deepEqual([cup.getMatch(FINAL_ID).status, getWinnerId(cup.getMatch(FINAL_ID))], ['forfeit', 'B']);
});

test('an undecided match can be scheduled', () => {
  const cup = createKnockout();

  cup.applyEdit(FINAL_ID, { type: 'setSchedule', kickoff: 1000, venueId: null });

  assert.equal(cup.getMatch(FINAL_ID).kickoff, 1000);
});

test('an undecided match cannot be started', () => {
  assert.throws(() => createKnockout().startMatch(FINAL_ID), { code: 'teams-undecided' });
});

test('a level knockout match needs a shoot-out', () => {
  assert.throws(() => createKnockout().enterResult({ A: 2, D: 2 }), { code: 'shootout-required' });
});

test('a level shoot-out is refused', () => {
  const shootout = { homeScore: 3, awayScore: 3 };

  assert.throws(() => createKnockout().enterResult({ A: 2, D: 2 }, shootout), { code: 'shootout-level' });
});

test('a shoot-out decides the winner and adds no goals', () => {
  const cup = createKnockout();

  cup.enterResult({ A: 2, D: 2 }, { homeScore: 3, awayScore: 4 });

  assert.deepEqual(
    [cup.getScore('k1m1'), cup.getTeamIds(FINAL_ID)],
    [
      [2, 2],
      ['D', null],
    ],
  );
});

test('an edit made for other teams is a conflict at the same version', () => {
  const cup = playSemiFinals({ A: 1, D: 2 });
  const expected = getExpectedState(cup.getMatch(FINAL_ID));
  cup.enterResult({ A: 2, D: 1 });

  assert.equal(cup.getMatch(FINAL_ID).version, expected.version);
  assert.throws(() => cup.applyEdit(FINAL_ID, { type: 'start', startedAt: 0 }, expected), { code: 'version-conflict' });
});

/** The teams that `advanceWinners` derives for the final of `cup`, from a bracket whose final has none. */
function deriveFinalTeamIds(cup) {
  const { matches, events } = cup.getState();
  const clearedMatches = matches.map((match) =>
    match.id === FINAL_ID ? { ...match, homeTeamId: null, awayTeamId: null } : match,
  );
  const final = advanceWinners({ matches: clearedMatches, events }).find(({ id }) => id === FINAL_ID);
  return [final.homeTeamId, final.awayTeamId];
}

test('advanceWinners derives the finalists from the semi-final results', () => {
  const cup = playSemiFinals({ A: 1, D: 2 });

  assert.deepEqual(deriveFinalTeamIds(cup), ['D', 'B']);
});

test('advanceWinners leaves a side empty while its semi-final has no result', () => {
  const cup = createKnockout();
  cup.enterResult({ A: 2, D: 1 });

  assert.deepEqual(deriveFinalTeamIds(cup), ['A', null]);
});

test('applyMatchEdit returns `nextMatch` with the winner in it', () => {
  const cup = createKnockout();
  const match = cup.getMatch('k1m1');
  const edit = { type: 'enterFinalScore', homeScore: 1, awayScore: 0 };

  const { nextMatch } = applyMatchEdit({ match, events: [], edit, nextMatch: cup.getMatch(FINAL_ID) });

  assert.equal(nextMatch.homeTeamId, match.homeTeamId);
});
