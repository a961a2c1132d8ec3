import { onAuthStateChanged, signInAnonymously, signInWithCustomToken, signOut } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import { awaitRequest } from './awaitRequest.js';
import { createDocumentApi } from './createDocumentApi.js';

const DEFAULT_REQUEST_TIMEOUT_MS = 20_000;

/** The app's whole access to Firebase. It takes and returns plain JSON, and fails with an `ApiError`. */
export function createApi({ auth, firestore, functions, requestTimeoutMs = DEFAULT_REQUEST_TIMEOUT_MS }) {
  const callRunCommand = httpsCallable(functions, 'runCommand', { timeout: requestTimeoutMs });

  return {
    ...createDocumentApi({ firestore, requestTimeoutMs }),

    /** `envelope` is `{ commandId, commandName, params, senderId? }`. The server refuses a `senderId` other than the caller's. */
    async runCommand(envelope) {
      // The SDK would send `undefined` as `null`; the JSON round trip leaves such a field out.
      const { data } = await awaitRequest(callRunCommand(JSON.parse(JSON.stringify(envelope))), requestTimeoutMs);
      return data;
    },
    subscribeToUserId: (onUserId) => onAuthStateChanged(auth, (user) => onUserId(user?.uid ?? null)),
    async signInAsGuest() {
      return (await awaitRequest(signInAnonymously(auth), requestTimeoutMs)).user.uid;
    },
    async signInWithToken(customToken) {
      return (await awaitRequest(signInWithCustomToken(auth, customToken), requestTimeoutMs)).user.uid;
    },
    signOut: () => signOut(auth),
  };
}
