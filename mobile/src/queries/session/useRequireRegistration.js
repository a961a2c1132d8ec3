import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useSession } from './SessionContext.js';

/**
 * Returns `requireRegistration(action)`. A registered user's `action` runs at once. A guest is sent to Register, and
 * `action` runs when the calling screen regains focus with the guest registered. Call it from a screen, not a sheet.
 */
export function useRequireRegistration() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { user } = useSession();
  const isRegistered = Boolean(user) && !user.isGuest;
  const pendingActionRef = useRef(null);

  useEffect(() => {
    if (!isFocused) return;
    const pendingAction = pendingActionRef.current;
    pendingActionRef.current = null;
    if (isRegistered) pendingAction?.();
  }, [isFocused, isRegistered]);

  return function requireRegistration(action) {
    if (isRegistered) {
      action();
      return;
    }
    pendingActionRef.current = action;
    navigation.navigate('SignIn', { mode: 'register' });
  };
}
