import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createObjectSchema, parseParams } from '../schemas/index.js';
import { getTargetKey, reportFields, reportTargetSchema } from './reportSchemas.js';

const reportSchema = createObjectSchema(reportFields);

function assertInvalid(schema, params, expectedField) {
  assert.throws(
    () => parseParams(schema, params),
    (error) => error.values.field === expectedField,
  );
}

test('a listed reason needs no note', () => {
  assert.deepEqual(parseParams(reportSchema, { reason: 'spam', note: ' ' }), { reason: 'spam', note: '' });
});

test('the reason "other" needs a note', () => {
  assertInvalid(reportSchema, { reason: 'other', note: ' ' }, 'note');
});

test('a note over 500 characters is refused', () => {
  assertInvalid(reportSchema, { reason: 'spam', note: 'a'.repeat(501) }, 'note');
});

test('a story target needs its tournamentId', () => {
  assertInvalid(reportTargetSchema, { targetType: 'photo', targetId: 'story-1' }, 'tournamentId');
});

test('a story has one target key, whichever media type the reporter names', () => {
  const story = { targetId: 'story-1', tournamentId: 'tournament-1' };

  assert.equal(getTargetKey({ ...story, targetType: 'photo' }), getTargetKey({ ...story, targetType: 'video' }));
});

test('a profile has one target key in every tournament', () => {
  const profile = { targetType: 'profile', targetId: 'user-1' };

  assert.equal(getTargetKey({ ...profile, tournamentId: 'tournament-1' }), getTargetKey(profile));
});
