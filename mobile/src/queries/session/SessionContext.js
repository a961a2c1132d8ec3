import { createContext, useContext } from 'react';

export const SessionContext = createContext(null);

/** `{ status, user, userId, queryClient, queue, uploadQueue, saveEntry, saveEntries }` and the actions of `createSessionStore`. */
export function useSession() {
  return useContext(SessionContext);
}
