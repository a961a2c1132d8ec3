import { useCallback, useState } from 'react';
import { useSession } from '../../../queries/session/SessionContext.js';
import { GuestNamePromptContext } from '../../../queries/session/useGuestNamePrompt.js';
import { GuestNameSheet } from './GuestNameSheet.js';

/** Holds the prompt above the navigator, so that it outlives the screen that opened it. */
export function GuestNamePromptProvider({ children }) {
  const { status, user, userId } = useSession();
  const [promptedUserId, setPromptedUserId] = useState(null);
  const promptGuestName = useCallback(() => setPromptedUserId(userId), [userId]);
  const isOpen = status === 'signedIn' && promptedUserId === userId && user.isGuest && !user.firstName;
  return (
    <GuestNamePromptContext value={promptGuestName}>
      {children}
      {isOpen && <GuestNameSheet user={user} onClose={() => setPromptedUserId(null)} />}
    </GuestNamePromptContext>
  );
}
