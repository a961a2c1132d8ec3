import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDisplayName, getPublicName } from './userNames.js';

test('an unnamed guest is shown by the start of the player ID', () => {
  assert.equal(getDisplayName({ firstName: '', lastName: '', playerId: '4f2c9a10' }), 'Guest 4F2C');
});

test('a guest with only a first name is shown by it', () => {
  assert.equal(getDisplayName({ firstName: 'Sam', lastName: '', playerId: '4f2c9a10' }), 'Sam');
});

test('a public name keeps an initial outside the Basic Multilingual Plane whole', () => {
  assert.equal(getPublicName({ firstName: '大輔', lastName: '𠮷田' }), '大輔 𠮷.');
});
