import assert from 'node:assert/strict';
import { test } from 'node:test';
import { defineString } from 'firebase-functions/params';
import { serializeError, withErrorLogging } from '../../src/logError.js';
import { readSettings } from '../../src/readSettings.js';

test('missing server settings are named', () => {
  process.env.PRESENT_SETTING = 'value';
  const params = { first: defineString('PRESENT_SETTING'), second: defineString('ABSENT_SETTING') };

  assert.throws(() => readSettings(params), /Missing server settings: ABSENT_SETTING\./);
});

test('a serialized error keeps its stack frames and no line of its message', () => {
  const { stackFrames, ...fields } = serializeError(new TypeError('Rejected maria@example.com\n    at Maria Kovac'));

  assert.match(stackFrames[0], /configuration\.test\.js/);
  assert.doesNotMatch(JSON.stringify({ stackFrames, fields }), /maria/i);
});

test('a failed background handler throws without the original message', async () => {
  const handleEvent = withErrorLogging('runJob', () => Promise.reject(new Error('Rejected maria@example.com')));

  await assert.rejects(handleEvent({}), { message: 'functionName=runJob failed' });
});
