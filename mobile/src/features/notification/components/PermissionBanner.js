import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner.js';
import { useToast } from '../../../components/overlay/Toast.js';
import { useNotificationPermission } from '../../../queries/notification/useNotificationPermission.js';

export function PermissionBanner() {
  const { t } = useTranslation();
  const { showErrorToast } = useToast();
  const { isGranted, requestOrOpenSettings } = useNotificationPermission();
  if (isGranted !== false) return null;
  return (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      title={t('notification.permission.title')}
      message={t('notification.permission.message')}
      action={{
        label: t('notification.permission.allow'),
        onPress: () => requestOrOpenSettings().catch(showErrorToast),
      }}
    />
  );
}
