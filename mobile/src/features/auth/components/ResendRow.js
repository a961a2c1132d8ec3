import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../../components/ListRow.js';
import { useToast } from '../../../components/overlay/Toast.js';
import { useNow } from '../../../components/useNow.js';
import { useSendSignInCodeMutation } from '../../../queries/session/useAuthMutations.js';
import { useTheme } from '../../../theme/ThemeContext.js';

const SECOND_MS = 1000;

/** Counts down to `resendAt`, then offers a new code. `onSent` receives the next `resendAt`. */
export function ResendRow({ email, resendAt, onSent, onError }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { showToast } = useToast();
  const sendCode = useSendSignInCodeMutation();
  const remainingSeconds = Math.ceil((resendAt - useNow(SECOND_MS)) / SECOND_MS);

  function handleSuccess(result) {
    showToast(t('auth.resend.sent'));
    onSent(result.resendAt);
  }

  if (remainingSeconds > 0) {
    return (
      <ListRow
        icon="timer-outline"
        title={t('auth.resend.countdown', { count: remainingSeconds })}
        caption={t('auth.resend.hint')}
      />
    );
  }
  return (
    <ListRow
      icon="refresh"
      tone="brand"
      title={t('auth.resend.action')}
      caption={t('auth.resend.hint')}
      trailing={sendCode.isPending ? <ActivityIndicator color={colors.accentText} /> : undefined}
      disabled={sendCode.isPending}
      onPress={() => sendCode.mutate(email, { onSuccess: handleSuccess, onError })}
    />
  );
}
