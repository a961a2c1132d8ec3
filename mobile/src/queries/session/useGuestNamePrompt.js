import { createContext, useContext } from 'react';

export const GuestNamePromptContext = createContext(null);

/** Returns `promptGuestName()`, which asks an unnamed guest for a name and does nothing for any other user. */
export function useGuestNamePrompt() {
  return useContext(GuestNamePromptContext);
}
