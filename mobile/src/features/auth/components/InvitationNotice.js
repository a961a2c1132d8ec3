import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner.js';
import { usePendingLink } from '../../../queries/link/usePendingLink.js';

export function InvitationNotice() {
  const { t } = useTranslation();
  const { clearPendingLink } = usePendingLink();
  return (
    <Banner
      tone="accent"
      icon="ticket-confirmation-outline"
      title={t('link.invitation.title')}
      message={t('link.invitation.message')}
      action={{ label: t('link.invitation.dismiss'), onPress: clearPendingLink }}
    />
  );
}
