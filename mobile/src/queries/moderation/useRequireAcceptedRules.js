import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useSession } from '../session/SessionContext.js';
import { useRequireRegistration } from '../session/useRequireRegistration.js';

/**
 * Returns `requireAcceptedRules(action)`, which leads through Register and the community rules where needed, and runs
 * `action` when the calling screen regains focus with the rules accepted. Call it from a screen, not a sheet.
 */
export function useRequireAcceptedRules() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const hasAccepted = Boolean(useSession().user?.rulesAcceptedAt);
  const pendingActionRef = useRef(null);

  useEffect(() => {
    if (!isFocused) return;
    const pendingAction = pendingActionRef.current;
    pendingActionRef.current = null;
    if (hasAccepted) pendingAction?.();
  }, [isFocused, hasAccepted]);

  // Its effect must run after the one above, which would otherwise discard the action that registration resumes.
  const requireRegistration = useRequireRegistration();

  function openRules(action) {
    pendingActionRef.current = action;
    navigation.navigate('CommunityRules', { isAcceptanceRequired: true });
  }

  return function requireAcceptedRules(action) {
    requireRegistration(hasAccepted ? action : () => openRules(action));
  };
}
