import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMatch } from './matchRecord.js';
import { listScheduleWarnings } from './scheduleWarnings.js';

// 2027-06-12 in America/Sao_Paulo.
const tournament = {
  matchMinutes: 60,
  startsAt: Date.parse('2027-06-12T00:00-03:00'),
  endsAt: Date.parse('2027-06-13T00:00-03:00'),
};

function buildMatch(pairing, venueId, time, fields) {
  const [homeTeamId, awayTeamId] = pairing.split('-');
  const kickoff = Date.parse(`2027-06-12T${time}-03:00`);
  return createMatch({ id: pairing, homeTeamId, awayTeamId, venueId, kickoff, ...fields });
}

function listWarningTypes(match, ...otherMatches) {
  return listScheduleWarnings({ match, matches: [match, ...otherMatches], tournament }).map(({ type }) => type);
}

const firstMatch = buildMatch('A-B', 'pitch-1', '10:00');

for (const [title, secondMatch, expectedTypes] of [
  ['a team in two overlapping matches is a team clash', buildMatch('A-C', 'pitch-2', '10:30'), ['teamClash']],
  ['two overlapping matches at one venue are a venue clash', buildMatch('C-D', 'pitch-1', '10:30'), ['venueClash']],
  ['a match may start when the previous one ends', buildMatch('A-C', 'pitch-1', '11:00'), []],
]) {
  test(`${title}, in either entry order`, () => {
    assert.deepEqual(listWarningTypes(secondMatch, firstMatch), expectedTypes);
    assert.deepEqual(listWarningTypes(firstMatch, secondMatch), expectedTypes);
  });
}

test('a team clash names the team and the other match', () => {
  const match = buildMatch('C-A', 'pitch-2', '10:30');

  const warnings = listScheduleWarnings({ match, matches: [firstMatch], tournament });

  assert.deepEqual(warnings, [{ type: 'teamClash', matchId: 'A-B', teamId: 'A' }]);
});

test('a delay moves the time slot of a match', () => {
  const delayedMatch = { ...firstMatch, delayMinutes: 15 };

  assert.deepEqual(listWarningTypes(buildMatch('C-D', 'pitch-1', '11:00'), delayedMatch), ['venueClash']);
});

test('a forfeited match frees its venue', () => {
  assert.deepEqual(listWarningTypes(buildMatch('C-D', 'pitch-1', '10:00'), { ...firstMatch, status: 'forfeit' }), []);
});

test('undecided teams and unset venues never clash', () => {
  const undecidedTeams = { homeTeamId: null, awayTeamId: null };
  const matches = ['A-B', 'C-D'].map((pairing) => buildMatch(pairing, null, '10:00', undecidedTeams));

  assert.deepEqual(listWarningTypes(...matches), []);
});

test('a kickoff on the last local evening is inside the dates, although it is the next day in UTC', () => {
  const match = buildMatch('A-B', 'pitch-1', '21:30');

  assert.equal(new Date(match.kickoff).toISOString(), '2027-06-13T00:30:00.000Z');
  assert.deepEqual(listWarningTypes(match), []);
});

test('a kickoff before the first day is outside the dates', () => {
  assert.deepEqual(listWarningTypes({ ...firstMatch, kickoff: tournament.startsAt - 1 }), ['outsideDates']);
});

test('a kickoff after the last day is outside the dates', () => {
  assert.deepEqual(listWarningTypes({ ...firstMatch, kickoff: tournament.endsAt }), ['outsideDates']);
});
