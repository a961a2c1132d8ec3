import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { backend } from '../backend.js';

const readTokens = async ({ userId }) => (await backend.readDocument(`users/${userId}`)).pushTokens;

async function createRegisteredClient(token) {
  const client = await backend.createUserClient();
  await client.runCommand('registerPushToken', { token });
  return client;
}

test('a token moves to the user who registered it last', async () => {
  const token = randomUUID();
  const firstUser = await createRegisteredClient(token);

  const secondUser = await createRegisteredClient(token);

  assert.deepEqual([await readTokens(firstUser), await readTokens(secondUser)], [[], [token]]);
});

test('a suspended user can unregister', async () => {
  const token = randomUUID();
  const client = await backend.createUserClient({ pushTokens: [token], suspendedAt: Date.now() });

  await client.runCommand('unregisterPushToken', { token });

  assert.deepEqual(await readTokens(client), []);
});

test('unregistering removes the token', async () => {
  const token = randomUUID();
  const client = await createRegisteredClient(token);

  await client.runCommand('unregisterPushToken', { token });

  assert.deepEqual(await readTokens(client), []);
});
