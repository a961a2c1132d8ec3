import { randomUUID } from 'node:crypto';
import { createClient } from '../backend/createClient.js';
import { readSignInCode } from '../backend/readSignInCode.js';

async function attachUser(client, userId) {
  return { ...client, userId, user: await client.api.readSource({ path: `users/${userId}` }) };
}

/** Registers as the app does, with the code from the inbox. Returns the signed-in client with its `userId` and `user`. */
export async function registerAccount(environment, { email, firstName, lastName }, client = createClient(environment)) {
  await client.runCommand('sendSignInCode', { email });
  const code = await readSignInCode(environment, email);
  const { customToken } = await client.runCommand('verifySignInCode', { email, code, names: { firstName, lastName } });
  return attachUser(client, await client.api.signInWithToken(customToken));
}

export async function enterAsGuest(environment) {
  const client = createClient(environment);
  const userId = await client.api.signInAsGuest();
  await client.runCommand('createGuest', { playerId: randomUUID() });
  return attachUser(client, userId);
}
