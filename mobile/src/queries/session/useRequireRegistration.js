import { useNavigation } from '@react-navigation/native';
import { useSession } from './SessionContext.js';
import { useActionOnReturn } from './useActionOnReturn.js';

/**
 * Returns `requireRegistration(action)`. A registered user's `action` runs at once. A guest is sent to Register, and
 * `action` runs when the calling screen regains focus with the guest registered. Call it from a screen, not a sheet.
 */
export function useRequireRegistration() {
  const navigation = useNavigation();
  const { user } = useSession();
  const isRegistered = Boolean(user) && !user.isGuest;
  const deferAction = useActionOnReturn(isRegistered);

  return function requireRegistration(action) {
    if (isRegistered) {
      action();
      return;
    }
    deferAction(action);
    navigation.navigate('SignIn', { mode: 'register', isRequired: true });
  };
}
