import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../adapters/useIsOnline.js';
import { Banner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { Sheet } from '../../../components/overlay/Sheet.js';
import { getErrorMessage } from '../../../i18n/errorMessages.js';

/** Confirms a step that needs a connection. It stays open while `mutation` runs, and shows its failure. */
export function ConfirmationSheet({ mutation, confirmLabel, isDestructive, onConfirm, ...sheetProps }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Sheet
      {...sheetProps}
      errorMessage={isOnline && mutation.error && getErrorMessage(mutation.error)}
      footer={
        <>
          {!isOnline && <Banner tone="warning" icon="cloud-off-outline" title={t('errors.network-unavailable')} />}
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            disabled={!isOnline}
            isLoading={mutation.isPending}
            onPress={onConfirm}
          />
        </>
      }
    />
  );
}
