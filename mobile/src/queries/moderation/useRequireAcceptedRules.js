import { useNavigation } from '@react-navigation/native';
import { useSession } from '../session/SessionContext.js';
import { useActionOnReturn } from '../session/useActionOnReturn.js';
import { useRequireRegistration } from '../session/useRequireRegistration.js';

/**
 * Returns `requireAcceptedRules(action)`, which leads through Register and the community rules where needed, and runs
 * `action` when the calling screen regains focus with the rules accepted. Call it from a screen, not a sheet.
 */
export function useRequireAcceptedRules() {
  const navigation = useNavigation();
  const hasAccepted = Boolean(useSession().user?.rulesAcceptedAt);
  const deferAction = useActionOnReturn(hasAccepted);
  // Its effect must run after that of `useActionOnReturn`, which would otherwise discard the action that registration resumes.
  const requireRegistration = useRequireRegistration();

  function openRules(action) {
    deferAction(action);
    navigation.navigate('CommunityRules', { isAcceptanceRequired: true });
  }

  return function requireAcceptedRules(action) {
    requireRegistration(hasAccepted ? action : () => openRules(action));
  };
}
