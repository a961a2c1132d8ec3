import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  getDistanceMeters,
  listNearbyTournaments,
  NEARBY_RADIUS_METERS,
  roundPosition,
  SEARCH_RADIUS_METERS,
} from './nearbySearch.js';

const GREENWICH = { lat: 51.48, lng: -0.01 };
const listIds = (tournaments) => tournaments.map(({ id }) => id);

test('one degree of latitude is 111.195 km', () => {
  assert.equal(Math.round(getDistanceMeters({ lat: 0, lng: 0 }, { lat: 1, lng: 0 })), 111_195);
});

test('the distance across the antimeridian takes the short way', () => {
  assert.equal(Math.round(getDistanceMeters({ lat: 0, lng: 179.95 }, { lat: 0, lng: -179.95 })), 11_119);
});

test('only tournaments within 20 km are nearby', () => {
  const tournaments = [
    { id: 'across-meridian', lat: 51.48, lng: 0.01 },
    { id: 'inside-edge', lat: 51.48, lng: 0.27 },
    { id: 'outside-edge', lat: 51.48, lng: 0.29 },
    { id: 'bounding-box-corner', lat: 51.62, lng: 0.21 },
  ];

  assert.deepEqual(listIds(listNearbyTournaments(tournaments, GREENWICH)), ['across-meridian', 'inside-edge']);
});

test('nearby tournaments are ordered nearest first', () => {
  const tournaments = [
    { id: 'far', lat: 51.6, lng: -0.01 },
    { id: 'near', lat: 51.49, lng: -0.01 },
  ];

  assert.deepEqual(listIds(listNearbyTournaments(tournaments, GREENWICH)), ['near', 'far']);
});

test('a position is rounded to 0.01 degrees', () => {
  assert.deepEqual(roundPosition({ lat: 51.47693, lng: -0.01412 }), GREENWICH);
});

test('rounding never moves a position further than the search radius allows for', () => {
  const positionArbitrary = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lng: fc.double({ min: -180, max: 180, noNaN: true }),
  });

  fc.assert(
    fc.property(positionArbitrary, (position) => {
      assert.ok(getDistanceMeters(position, roundPosition(position)) < SEARCH_RADIUS_METERS - NEARBY_RADIUS_METERS);
    }),
    { seed: 1 },
  );
});
