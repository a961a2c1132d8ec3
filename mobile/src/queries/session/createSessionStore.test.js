import { randomUUID } from 'node:crypto';
import { createFakeMedia } from '../../../test/adapters/createFakeMedia.js';
import { createFakeApi } from '../../../test/createFakeApi.js';
import { createFakeNetwork } from '../../../test/createFakeNetwork.js';
import { createMemoryStorage } from '../../../test/createMemoryStorage.js';
import { buildUser } from '../../../test/factories.js';
import { advanceTime } from '../../../test/openOrganizerData.js';
import { ApiError } from '../../api/ApiError.js';
import { getUserKeyPrefix, listStorageKeys } from '../../offline/storedValues.js';
import { createQueuedEdits } from '../queue/createQueuedEdits.js';
import { createSessionStore } from './createSessionStore.js';

const COMMAND = { commandName: 'updateTournament', params: { tournamentId: 'tournament-1' } };

function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve, reject) => Object.assign(deferred, { resolve, reject }));
  return deferred;
}

/** Signs in `first-user`, whose first request is answered by `reply`. */
async function startSession() {
  const reply = createDeferred();
  const storage = createMemoryStorage();
  const documents = Object.fromEntries(['first-user', 'second-user'].map((id) => [`users/${id}`, buildUser({ id })]));
  const commands = { updateTournament: jest.fn().mockReturnValueOnce(reply.promise) };
  const api = createFakeApi({ documents, commands, userId: 'first-user', network: createFakeNetwork() });
  const store = createSessionStore({ ...createFakeMedia(), api, storage, onError: jest.fn() });
  store.start();
  await advanceTime();

  async function switchUser(userId) {
    await api.signInWithToken(userId);
    await advanceTime();
  }

  return {
    api,
    store,
    storage,
    reply,
    switchUser,
    edits: createQueuedEdits({ ...store.getState(), createId: randomUUID }),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('an account switch during a request gives the next user none of the queue', async () => {
  const { api, store, reply, switchUser, edits } = await startSession();
  await edits.enqueueCommand(COMMAND);
  await edits.enqueueCommand(COMMAND);

  await switchUser('second-user');
  reply.resolve();
  await advanceTime(60_000);

  expect([store.getState().queue.getState().entries, api.sentCommands.length]).toEqual([[], 1]);
});

test('a request that an account switch interrupted is repeated when its user returns', async () => {
  const { api, switchUser, edits } = await startSession();
  await edits.enqueueCommand(COMMAND);
  await switchUser('second-user');

  await switchUser('first-user');

  const expectedEnvelope = { ...COMMAND, commandId: api.sentCommands[0].commandId, senderId: 'first-user' };
  expect(api.sentCommands).toEqual([expectedEnvelope, expectedEnvelope]);
});

test('a refusal that arrives during a deferred account switch is not stored', async () => {
  const { store, reply, switchUser, edits } = await startSession();
  const { queue } = store.getState();
  await edits.enqueueCommand(COMMAND);
  store.getState().deferUserSwitch(() => createDeferred().promise);
  await switchUser('second-user');

  reply.reject(new ApiError('permission-denied', 'the ID token belongs to second-user'));
  await advanceTime();

  expect(queue.getState().entries).toMatchObject([{ status: 'waiting' }]);
});

test('a reply that arrives after sign-out leaves storage empty', async () => {
  const { store, storage, reply, edits } = await startSession();
  await edits.enqueueCommand(COMMAND);

  await store.getState().signOut();
  reply.resolve();
  await advanceTime(60_000);

  expect([...storage.values.keys()]).toEqual([]);
});

test('a merge that deletes the guest before its reply does not end the new session', async () => {
  const { api, store } = await startSession();
  const tokenReply = createDeferred();
  store.getState().signInToAccount(() => tokenReply.promise);
  api.setDocuments({ 'users/first-user': { id: 'first-user', deletedAt: 1 } });
  await advanceTime();

  tokenReply.resolve({ userId: 'second-user', customToken: 'second-user' });
  await advanceTime();

  expect(store.getState()).toMatchObject({ status: 'signedIn', userId: 'second-user' });
});

test("signing in to another account erases the previous user's cache and queue", async () => {
  const { store, storage, edits } = await startSession();
  await edits.enqueueCommand(COMMAND);

  store.getState().signInToAccount(async () => ({ userId: 'second-user', customToken: 'second-user' }));
  await advanceTime();

  expect(await listStorageKeys(storage, getUserKeyPrefix('first-user'))).toEqual([]);
});
