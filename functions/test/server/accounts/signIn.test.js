import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MINUTE_MS } from '@cupside/domain';
import { listMail, readSignInCode } from '../../../../dev/backend/readSignInCode.js';
import { enterAsGuest, registerAccount } from '../../../../dev/seed/accounts.js';
import { dispatchCommand } from '../../../src/commands/dispatchCommand.js';
import { getSignInCodeRef } from '../../../src/signIn/signInCodes.js';
import { assertRefused, backend } from '../backend.js';

const START_TIME = Date.now();
const NAMES = { firstName: 'Daniel', lastName: 'Okafor' };

const createEmail = () => `${randomUUID()}@example.com`;
const getWrongCode = (code) => (code === '000000' ? '111111' : '000000');

/** Runs a command in this process, `minutes` after `START_TIME`. */
function runCommand(commandName, params, { minutes = 0, commandId = randomUUID(), mailer, ipAddress } = {}) {
  return dispatchCommand(
    { ...backend.services, ...(mailer && { mailer }) },
    {
      envelope: { commandId, commandName, params },
      userId: null,
      ipAddress: ipAddress ?? randomUUID(),
      now: START_TIME + minutes * MINUTE_MS,
    },
  );
}

/** Returns the code, from a mailer that records it. */
async function sendCode(email, options) {
  const messages = [];
  await runCommand('sendSignInCode', { email }, { ...options, mailer: { sendMail: (mail) => messages.push(mail) } });
  return messages[0].text.match(/\d{6}/)[0];
}

const verifyCode = (email, code, options) => runCommand('verifySignInCode', { email, code, names: NAMES }, options);

async function exhaustAttempts(email, code, options) {
  for (let index = 0; index < 4; index += 1)
    await assertRefused(verifyCode(email, getWrongCode(code), options), 'code-wrong');
  await assertRefused(verifyCode(email, getWrongCode(code), options), 'code-locked');
}

test('a player ID that another user holds is refused', async () => {
  const { user } = await backend.createGuestClient();
  const client = backend.createSignedOutClient();
  await client.api.signInAsGuest();

  await assertRefused(client.runCommand('createGuest', { playerId: user.playerId }), 'duplicate-id');
});

test('a guest who registers keeps the uid and the player ID', async (context) => {
  const guest = await enterAsGuest(backend.environment);
  context.after(guest.close);
  const email = createEmail();

  const { user } = await registerAccount(backend.environment, { email, ...NAMES }, guest);

  assert.deepEqual(user, { ...guest.user, ...NAMES, email, isGuest: false });
});

test('the e-mail has the code in its subject, text and HTML', async () => {
  const email = createEmail();

  await runCommand('sendSignInCode', { email });

  const code = await readSignInCode(backend.environment, email);
  const [{ subject, html }] = await listMail(backend.environment, email);
  assert.equal(subject, `${code} is your Cupside code`);
  assert.ok(html.includes(`>${code}</p>`));
});

test('an untranslated language gets the English e-mail', async () => {
  const email = createEmail();

  await runCommand('sendSignInCode', { email, language: 'zu-ZA' });

  const [{ html }] = await listMail(backend.environment, email);
  assert.match(html, /<html lang="en">/);
});

test('the stored document holds neither the code nor the address', async () => {
  const email = createEmail();
  const code = await sendCode(email);

  const snapshot = await getSignInCodeRef(backend.services, email).get();

  assert.match(snapshot.id, /^[0-9a-f]{64}$/);
  assert.match(snapshot.get('codeHmac'), /^[0-9a-f]{64}$/);
  assert.ok(Object.values(snapshot.data()).every((value) => ![email, code].includes(String(value))));
});

test('case and spaces in the address and the code are ignored', async () => {
  const { user } = await backend.createUserClient();
  const code = await sendCode(` ${user.email.toUpperCase()} `);

  const { userId } = await verifyCode(user.email, `${code.slice(0, 3)} ${code.slice(3)}`);

  assert.equal(userId, user.id);
});

test('known and unknown addresses get the same reply', async () => {
  const { user } = await backend.createUserClient();

  const knownReply = await runCommand('sendSignInCode', { email: user.email });

  assert.deepEqual(await runCommand('sendSignInCode', { email: createEmail() }), knownReply);
});

test('a new address is asked for names without using up its code', async () => {
  const email = createEmail();
  const code = await sendCode(email);

  await assertRefused(runCommand('verifySignInCode', { email, code }), 'names-required');

  const { userId } = await verifyCode(email, code);
  assert.equal((await backend.readDocument(`users/${userId}`)).lastName, 'Okafor');
});

test('a code works once', async () => {
  const email = createEmail();
  const code = await sendCode(email);
  await verifyCode(email, code);

  await assertRefused(verifyCode(email, code), 'code-expired');
});

test('a retry under the same commandId signs in to the same account', async () => {
  const email = createEmail();
  const code = await sendCode(email);
  const commandId = randomUUID();
  const firstReply = await verifyCode(email, code, { commandId });

  const secondReply = await verifyCode(email, code, { commandId });

  assert.equal(secondReply.userId, firstReply.userId);
});

test('a code expires after 10 minutes', async () => {
  const email = createEmail();
  const code = await sendCode(email);

  await assertRefused(verifyCode(email, code, { minutes: 10 }), 'code-expired');
  await assert.doesNotReject(verifyCode(email, code, { minutes: 9.99 }));
});

test('five wrong attempts lock the correct code', async () => {
  const email = createEmail();
  const code = await sendCode(email);

  await exhaustAttempts(email, code);

  await assertRefused(verifyCode(email, code), 'code-locked');
});

test('a resend within 60 seconds is refused with the remaining delay', async () => {
  const email = createEmail();
  await sendCode(email);

  await assert.rejects(sendCode(email, { minutes: 0.75 }), {
    code: 'resend-too-soon',
    values: { retryDelayMs: 15_000 },
  });
});

test('a used code does not delay the next one', async () => {
  const email = createEmail();
  await verifyCode(email, await sendCode(email));

  await assert.doesNotReject(sendCode(email));
});

test('an address gets five codes an hour', async () => {
  const email = createEmail();
  for (let minutes = 0; minutes < 5; minutes += 1) await sendCode(email, { minutes });

  await assertRefused(sendCode(email, { minutes: 59 }), 'rate-limited');
  await assert.doesNotReject(sendCode(email, { minutes: 60 }));
});

test('twenty failures in a day refuse even a correct code', async () => {
  const email = createEmail();
  for (let minutes = 0; minutes < 4; minutes += 1)
    await exhaustAttempts(email, await sendCode(email, { minutes }), { minutes });
  const code = await sendCode(email, { minutes: 120 });

  await assertRefused(verifyCode(email, code, { minutes: 120 }), 'rate-limited');
});

test('one network can request codes for more addresses than one address may', async () => {
  const ipAddress = randomUUID();

  for (let index = 0; index < 11; index += 1) await assert.doesNotReject(sendCode(createEmail(), { ipAddress }));
});

for (const [title, url, buildBody, ipAddress] of [
  ['a web page', `${backend.environment.httpFunctionUrl}/api/commands`, (envelope) => envelope, '203.0.113.8'],
  ['the app', new URL('runCommand', backend.environment.httpFunctionUrl), (data) => ({ data }), '203.0.113.9'],
]) {
  test(`a request from ${title} counts against the last X-Forwarded-For entry, which Google appends`, async () => {
    const subject = getSignInCodeRef(backend.services, `ip:${ipAddress}`).id;
    const envelope = { commandId: randomUUID(), commandName: 'sendSignInCode', params: { email: createEmail() } };

    await fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'X-Forwarded-For': `198.51.100.1, ${ipAddress}` },
      body: JSON.stringify(buildBody(envelope)),
    });

    assert.notEqual(await backend.readDocument(`rateLimits/codesPerNetwork-${subject}`), null);
  });
}

test('a failed e-mail can be requested again at once', async () => {
  const email = createEmail();
  const mailer = { sendMail: () => Promise.reject(new Error('SMTP timeout')) };
  await assertRefused(runCommand('sendSignInCode', { email }, { mailer }), 'mail-unavailable');

  await assert.doesNotReject(sendCode(email));
});
