import { QueryObserver } from '@tanstack/react-query';
import { createTaskSequence } from '../../offline/createTaskSequence.js';
import { getUserKeyPrefix, removeStoredValues } from '../../offline/storedValues.js';
import { getLiveQueryOptions } from '../core/getLiveQueryOptions.js';
import { getUserPath } from '../core/paths.js';
import { getUploadsDirectory, openUploadQueue } from '../upload/openUploadQueue.js';
import { createQueryClient } from './createQueryClient.js';
import { openUserData } from './openUserData.js';

/**
 * Follows the signed-in user. `status` is `loading`, `signedOut`, `signedIn`, `suspended`, `failed` (storage is
 * unreadable), `deleted` (on this phone) or `ended` (signed out without asking, as when the account was deleted elsewhere).
 */
export function createSessionStore({ api, storage, fileStore, mediaStore, onError }) {
  const listeners = new Set();
  const signOutTasks = new Set();
  const runInSequence = createTaskSequence();
  const signedOutFields = {
    user: null,
    userId: null,
    queryClient: createQueryClient(),
    signOut,
    deleteAccount,
    registerSignOutTask,
    deferUserSwitch,
    signInToAccount,
  };
  let state = { ...signedOutFields, status: 'loading' };
  let closeUser = null;

  function setState(nextState) {
    state = nextState;
    listeners.forEach((listener) => listener());
  }

  async function closeCurrentUser(nextStatus) {
    const close = closeUser;
    closeUser = null;
    setState({ ...signedOutFields, status: nextStatus });
    await close?.();
  }

  async function endSession(nextStatus) {
    const { userId } = state;
    await closeCurrentUser(nextStatus);
    await api.signOut();
    if (!userId) return;
    await removeStoredValues(storage, getUserKeyPrefix(userId));
    await fileStore.removeDirectory(getUploadsDirectory(userId));
  }

  function handleUserResult(userData, { data: user, error }) {
    if (error?.code === 'permission-denied' || user?.deletedAt) {
      runInSequence(() => state.userId === userData.userId && endSession('ended')).catch(onError);
      return;
    }
    // An interrupted guest entry leaves an ID token without a user.
    const statusWithoutUser = user === undefined && !error ? state.status : 'signedOut';
    const status = user ? (user.suspendedAt ? 'suspended' : 'signedIn') : statusWithoutUser;
    if (state.userId === userData.userId && state.status === status && state.user === (user ?? null)) return;
    setState({ ...signedOutFields, ...userData, status, user: user ?? null });
  }

  async function switchUser(userId) {
    if (!userId && state.status === 'deleted') return undefined;
    if (!userId) return closeCurrentUser(state.user || state.status === 'ended' ? 'ended' : 'signedOut');
    await closeCurrentUser(state.user ? 'loading' : state.status);
    const { close, ...cacheAndQueue } = await openUserData({ api, storage, userId, onError });
    const uploadQueue = await openUploadQueue({ api, storage, fileStore, mediaStore, userId, onError });
    const userData = { ...cacheAndQueue, uploadQueue };
    const observer = new QueryObserver(userData.queryClient, getLiveQueryOptions(api, { path: getUserPath(userId) }));
    const unsubscribe = observer.subscribe((result) => handleUserResult(userData, result));
    closeUser = () => {
      unsubscribe();
      return Promise.all([close(), uploadQueue.stop()]);
    };
    return handleUserResult(userData, observer.getCurrentResult());
  }

  const runSignOutTasks = () => Promise.allSettled([...signOutTasks].map(async (task) => task()));

  /** Signs out and erases this user's cache, queue and uploads from the phone. */
  async function signOut() {
    await runSignOutTasks();
    await runInSequence(() => endSession('signedOut'));
  }

  /** `sendDeletion` runs in the sequence, because the user's listener can fail before the reply and would end the session. */
  function deleteAccount(sendDeletion) {
    return runInSequence(async () => {
      await sendDeletion();
      await runSignOutTasks();
      await endSession('deleted');
    });
  }

  /**
   * `task` runs before sign-out, while the user can still send commands, and after the account's deletion, when they
   * cannot. Returns the function that unregisters it.
   */
  function registerSignOutTask(task) {
    signOutTasks.add(task);
    return () => signOutTasks.delete(task);
  }

  /** Runs a sign-in that takes several requests, and opens the new user's data only after its last one. */
  function deferUserSwitch(signIn) {
    return runInSequence(signIn);
  }

  /**
   * `requestToken` resolves to an account's `{ userId, customToken }`. A guest who becomes another user can never
   * return, so their cache and queue are erased. A merge deletes the guest during the request; running in sequence
   * keeps that from ending the new session.
   */
  function signInToAccount(requestToken) {
    return runInSequence(async () => {
      const previousUserId = state.userId;
      const { userId, customToken } = await requestToken();
      const replacesUser = previousUserId !== null && previousUserId !== userId;
      if (replacesUser) await runSignOutTasks();
      await api.signInWithToken(customToken);
      if (!replacesUser) return;
      await closeCurrentUser(state.user ? 'loading' : state.status);
      await removeStoredValues(storage, getUserKeyPrefix(previousUserId)).catch(onError);
    });
  }

  function handleUserId(userId) {
    // The switch may be deferred, and until then the queue would send under the next user's ID token.
    if (userId !== state.userId) {
      state.queue?.stop();
      state.uploadQueue?.stop();
    }
    runInSequence(() => switchUser(userId)).catch((error) => {
      onError(error);
      setState({ ...signedOutFields, status: 'failed', error });
    });
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Returns the stop function. */
    start() {
      const unsubscribe = api.subscribeToUserId(handleUserId);
      return () => {
        unsubscribe();
        runInSequence(() => closeCurrentUser('loading')).catch(onError);
      };
    },
  };
}
