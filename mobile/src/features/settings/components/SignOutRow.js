import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../../components/ListRow.js';
import { useConfirmedSignOut } from '../../../queries/session/useConfirmedSignOut.js';
import { useTheme } from '../../../theme/ThemeContext.js';

export function SignOutRow() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { confirmSignOut, unsentCount, isSigningOut } = useConfirmedSignOut();
  return (
    <ListRow
      icon="logout"
      tone="error"
      title={t('settings.signOut.row')}
      caption={unsentCount > 0 && t('settings.signOut.unsentCaption', { count: unsentCount })}
      trailing={isSigningOut ? <ActivityIndicator color={colors.error} /> : null}
      disabled={isSigningOut}
      onPress={confirmSignOut}
    />
  );
}
