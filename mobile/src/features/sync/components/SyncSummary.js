import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../adapters/useIsOnline.js';
import { Banner } from '../../../components/Banner.js';

export function SyncSummary({ waitingCount, onRetry }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Banner
      tone={isOnline ? 'info' : 'warning'}
      icon={isOnline ? 'cloud-upload-outline' : 'cloud-off-outline'}
      title={t(isOnline ? 'sync.summary.sending' : 'sync.summary.offline', { count: waitingCount })}
      message={t(isOnline ? 'sync.summary.sendingMessage' : 'sync.summary.offlineMessage')}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
