import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMatch, generateLeagueFixtures, requireUsableOptions, suggestScheduleOptions } from '../index.js';

const venues = [{ id: 'pitch-1' }, { id: 'pitch-2' }];
const matches = generateLeagueFixtures({ teamIds: ['a', 'b', 'c', 'd', 'e', 'f'] }).map(createMatch);
const buildTournament = (endDate) => ({ startDate: '2027-03-21', endDate, matchMinutes: 60 });
const suggestOptions = (endDate, today = '2027-03-01') =>
  suggestScheduleOptions({ tournament: buildTournament(endDate), matches, venues, today });

test('a long league is suggested one round a week on its first weekday', () => {
  const { repeat, weekdays, matchesPerDay } = suggestOptions('2027-06-01');

  assert.deepEqual({ repeat, weekdays, matchesPerDay }, { repeat: 'weekly', weekdays: [0], matchesPerDay: 3 });
});

test('a second weekday is suggested when one gives too few dates', () => {
  assert.deepEqual(suggestOptions('2027-04-04').weekdays, [0, 3]);
});

test('a weekend tournament lets teams play several times a day', () => {
  assert.equal(suggestOptions('2027-03-22').isOneMatchPerDay, false);
});

test('a one-day tournament is suggested as one day', () => {
  assert.equal(suggestOptions('2027-03-21').repeat, 'oneDay');
});

test('a tournament in progress is scheduled from tomorrow', () => {
  assert.equal(suggestOptions('2027-06-01', '2027-04-02').startDate, '2027-04-03');
});

const UNUSABLE_OPTIONS = {
  'date-outside-tournament': { startDate: '2027-06-02' },
  'slot-too-short': { slotMinutes: 55 },
  'venue-not-found': { venueIds: ['pitch-3'] },
  'venue-required': { venueIds: [] },
};

for (const [code, fields] of Object.entries(UNUSABLE_OPTIONS)) {
  test(`${JSON.stringify(fields)} is refused with ${code}`, () => {
    const options = { ...suggestOptions('2027-06-01'), ...fields };

    assert.throws(() => requireUsableOptions({ tournament: buildTournament('2027-06-01'), venues, options }), { code });
  });
}
