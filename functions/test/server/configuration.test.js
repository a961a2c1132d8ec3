import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { defineString } from 'firebase-functions/params';
import { handleCommandRequest } from '../../src/commands/handleCommandRequest.js';
import { serializeError, withErrorLogging } from '../../src/logError.js';
import { readSettings } from '../../src/readSettings.js';
import { backend } from './backend.js';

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

describe('the log of a failed command', () => {
  /** Runs a command that `failingServices` make fail, and returns what it logged. */
  async function captureLog(testContext, { commandName, params, failingServices }) {
    const write = testContext.mock.method(process.stderr, 'write', () => true);
    const request = {
      data: { commandId: randomUUID(), commandName, params },
      auth: { uid: randomUUID() },
      rawRequest: { headers: { 'x-forwarded-for': randomUUID() } },
    };
    await assert.rejects(handleCommandRequest({ ...backend.services, ...failingServices }, request));
    write.mock.restore();
    return write.mock.calls.map((call) => call.arguments[0]).join('');
  }

  test('holds neither the address nor the code that the mailer’s error quotes', async (testContext) => {
    const email = `${randomUUID()}@example.com`;
    let code;
    async function sendMail({ to, text }) {
      [code] = text.match(/\d{6}/);
      throw new Error(`Rejected ${to}: ${text}`);
    }

    const failingServices = { mailer: { sendMail } };
    const log = await captureLog(testContext, { commandName: 'sendSignInCode', params: { email }, failingServices });

    assert.match(log, /Sign-in mail failed/);
    assert.doesNotMatch(log, new RegExp(`${email}|${code}`));
  });

  const PRIVATE_PARAMS_BY_COMMAND = {
    redeemLink: { token: '5f0c1e9a7b3d4c2e8a6f9b1d0e7c3a54' },
    registerPushToken: { token: 'push-token-of-a-phone' },
    findNearbyTournaments: { lat: 53.48, lng: -2.24 },
  };
  for (const [commandName, params] of Object.entries(PRIVATE_PARAMS_BY_COMMAND)) {
    test(`holds no param of ${commandName} that the database’s error quotes`, async (testContext) => {
      const rejectQuery = { value: () => Promise.reject(new Error(`Rejected ${JSON.stringify(params)}`)) };
      const firestore = Object.create(backend.firestore, { getAll: rejectQuery, runTransaction: rejectQuery });

      const log = await captureLog(testContext, { commandName, params, failingServices: { firestore } });

      assert.match(log, /Command failed/);
      assert.deepEqual(
        Object.values(params).filter((value) => log.includes(value)),
        [],
      );
    });
  }
});
