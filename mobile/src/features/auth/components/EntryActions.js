import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../adapters/useIsOnline.js';
import { Banner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { PasteLinkButton } from '../../../components/PasteLinkButton.js';
import { getErrorMessage } from '../../../i18n/errorMessages.js';
import { usePendingLink } from '../../../queries/link/usePendingLink.js';
import { useSession } from '../../../queries/session/SessionContext.js';
import { useGuestEntryMutation } from '../../../queries/session/useAuthMutations.js';
import { InvitationNotice } from './InvitationNotice.js';

function EntryNotice({ error, status }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <Banner tone="warning" icon="cloud-off-outline" title={t('common.offline')} message={t('auth.welcome.offline')} />
    );
  }
  if (error) return <Banner tone="error" icon="alert-circle-outline" title={getErrorMessage(error)} />;
  if (status === 'deleted') {
    return (
      <Banner
        tone="success"
        icon="check-circle-outline"
        title={t('settings.deletion.doneTitle')}
        message={t('settings.deletion.doneMessage')}
      />
    );
  }
  return (
    status === 'ended' && (
      <Banner icon="logout" title={t('auth.welcome.endedTitle')} message={t('auth.welcome.endedMessage')} />
    )
  );
}

export function EntryActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status } = useSession();
  const { pendingLink } = usePendingLink();
  const guestEntry = useGuestEntryMutation();
  return (
    <>
      {pendingLink && <InvitationNotice />}
      <EntryNotice error={guestEntry.error} status={status} />
      <Button label={t('auth.welcome.guest')} isLoading={guestEntry.isPending} onPress={() => guestEntry.mutate()} />
      <Button
        label={t('auth.welcome.signIn')}
        variant="secondary"
        disabled={guestEntry.isPending}
        onPress={() => navigation.navigate('SignIn', { mode: status === 'ended' ? 'signIn' : 'register' })}
      />
      {!pendingLink && <PasteLinkButton />}
    </>
  );
}
