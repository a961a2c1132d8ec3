import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  clearDeletedVenue,
  LIMITS,
  listAssignableVenues,
  requireDeletableVenue,
  requireSavableVenue,
} from '../index.js';

const tournament = { id: 'tournament-1', status: 'active' };
const buildMatch = (status, venueId = 'venue-1') => ({ id: `${status}-match`, status, venueId });
const fullVenues = Array.from({ length: LIMITS.venues }, (_, index) => ({ id: `venue-${index}`, isDeleted: false }));

test('a refused deletion lists the scheduled and live matches of the venue', () => {
  const matches = ['scheduled', 'live', 'finished'].map((status) => buildMatch(status));

  assert.throws(() => requireDeletableVenue({ tournament, venueId: 'venue-1', matches }), {
    code: 'venue-in-use',
    values: { matchIds: ['scheduled-match', 'live-match'], count: 2 },
  });
});

test('played and postponed matches do not prevent deletion', () => {
  const matches = ['finished', 'forfeit', 'noshow', 'postponed'].map((status) => buildMatch(status));

  assert.doesNotThrow(() => requireDeletableVenue({ tournament, venueId: 'venue-1', matches }));
});

test('a match at another venue does not prevent deletion', () => {
  const matches = [buildMatch('scheduled', 'venue-2')];

  assert.doesNotThrow(() => requireDeletableVenue({ tournament, venueId: 'venue-1', matches }));
});

test('a venue past the limit is refused', () => {
  assert.throws(() => requireSavableVenue({ tournament, venueId: 'new', venues: fullVenues }), {
    code: 'limit-exceeded',
  });
});

test('a venue can be edited at the limit', () => {
  assert.doesNotThrow(() => requireSavableVenue({ tournament, venueId: 'venue-1', venues: fullVenues }));
});

test('deleted venues do not count toward the limit', () => {
  const venues = fullVenues.map((venue) => ({ ...venue, isDeleted: true }));

  assert.doesNotThrow(() => requireSavableVenue({ tournament, venueId: 'new', venues }));
});

test('a deleted venue cannot be edited', () => {
  const venues = [{ id: 'venue-1', isDeleted: true }];

  assert.throws(() => requireSavableVenue({ tournament, venueId: 'venue-1', venues }), { code: 'venue-not-found' });
});

test('only a match that is still to be played loses a deleted venue', () => {
  const venues = [{ id: 'venue-1', isDeleted: true }];

  const matches = ['scheduled', 'postponed', 'finished'].map((status) => clearDeletedVenue(buildMatch(status), venues));

  assert.deepEqual(
    matches.map(({ venueId }) => venueId),
    [null, null, 'venue-1'],
  );
});

for (const [title, status, expectedCount] of [
  ['a deleted venue stays assignable to the match that was played there', 'finished', 1],
  ['a deleted venue is not assignable to an unplayed match', 'postponed', 0],
]) {
  test(title, () => {
    const venues = [{ id: 'venue-1', name: 'Mill Meadow', isDeleted: true }];

    assert.equal(listAssignableVenues({ match: buildMatch(status), venues }).length, expectedCount);
  });
}
