import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMatch } from '../match/matchRecord.js';
import { previewDelay } from './shiftMatches.js';

const getInstant = (time) => Date.parse(`2027-06-12T${time}Z`);
const tournament = { matchMinutes: 60, startsAt: getInstant('00:00'), endsAt: getInstant('24:00') };

function buildMatch(pairing, venueId, time) {
  const [homeTeamId, awayTeamId] = pairing.split('-');
  return createMatch({ id: pairing, homeTeamId, awayTeamId, venueId, kickoff: getInstant(time) });
}

/** The warnings of a 30-minute delay of `targetMatches`, by match id. */
function getWarningsByMatchId(targetMatches, otherMatches = []) {
  const matches = [...targetMatches, ...otherMatches];
  const { matchWarnings } = previewDelay({ targetMatches, minutes: 30, matches, tournament });
  return Object.fromEntries(matchWarnings.map(({ match, warnings }) => [match.id, warnings]));
}

test('consecutive matches that are delayed together do not clash', () => {
  const targetMatches = [buildMatch('A-B', 'pitch-1', '10:00'), buildMatch('A-C', 'pitch-1', '11:00')];

  assert.deepEqual(getWarningsByMatchId(targetMatches), {});
});

test('a match delayed into one that keeps its time has a team clash', () => {
  const warningsByMatchId = getWarningsByMatchId(
    [buildMatch('A-B', 'pitch-1', '10:00')],
    [buildMatch('A-C', 'pitch-2', '11:00')],
  );

  assert.deepEqual(warningsByMatchId, { 'A-B': [{ type: 'teamClash', matchId: 'A-C', teamId: 'A' }] });
});

test('a clash of two delayed matches is listed once', () => {
  const targetMatches = [buildMatch('A-B', 'pitch-1', '10:00'), buildMatch('C-D', 'pitch-1', '10:30')];

  assert.deepEqual(getWarningsByMatchId(targetMatches), {
    'C-D': [{ type: 'venueClash', matchId: 'A-B', venueId: 'pitch-1' }],
  });
});

test('a delay past the last day is outside the dates', () => {
  assert.deepEqual(getWarningsByMatchId([buildMatch('A-B', 'pitch-1', '23:45')]), {
    'A-B': [{ type: 'outsideDates' }],
  });
});
