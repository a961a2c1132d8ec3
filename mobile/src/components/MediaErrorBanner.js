import { useTranslation } from 'react-i18next';
import { useAdapters } from '../adapters/AdaptersContext.js';
import { getErrorMessage } from '../i18n/errorMessages.js';
import { Banner } from './Banner.js';

/** Why a photo or video could not be used, with the system settings where they are the remedy. */
export function MediaErrorBanner({ error }) {
  const { t } = useTranslation();
  const { mediaPicker } = useAdapters();
  const action = error.code === 'camera-denied' && {
    label: t('upload.settings'),
    onPress: () => mediaPicker.openSettings(),
  };
  return <Banner tone="error" icon="alert-circle-outline" title={getErrorMessage(error)} action={action} />;
}
