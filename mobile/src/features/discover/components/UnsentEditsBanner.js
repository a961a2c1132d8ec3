import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner.js';
import { useUnsentEdits } from '../../../queries/queue/useUnsentEdits.js';

export function UnsentEditsBanner({ onReview }) {
  const { t } = useTranslation();
  const { waitingEntries, heldEntries } = useUnsentEdits();
  const action = { label: t('discover.myTournaments.reviewEdits'), onPress: onReview };

  if (heldEntries.length > 0) {
    const title = t('discover.myTournaments.heldEdits', { count: heldEntries.length });
    return <Banner tone="error" icon="sync-alert" title={title} action={action} />;
  }
  if (waitingEntries.length === 0) return null;
  return (
    <Banner
      tone="info"
      icon="cloud-upload-outline"
      title={t('discover.myTournaments.waitingEdits', { count: waitingEntries.length })}
      message={t('discover.myTournaments.waitingEditsMessage')}
      action={action}
    />
  );
}
