import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { useConfirmedSignOut } from '../../../queries/session/useConfirmedSignOut.js';

export function SuspensionNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmSignOut, isSigningOut } = useConfirmedSignOut();
  return (
    <>
      <Banner
        tone="error"
        icon="account-cancel-outline"
        title={t('auth.welcome.suspendedTitle')}
        message={t('auth.welcome.suspendedMessage')}
      />
      <Button label={t('settings.signOut.row')} variant="secondary" isLoading={isSigningOut} onPress={confirmSignOut} />
      <Button
        label={t('settings.deletion.title')}
        variant="destructiveText"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </>
  );
}
