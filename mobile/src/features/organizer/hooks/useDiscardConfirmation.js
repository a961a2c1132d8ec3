import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../../components/overlay/Dialog.js';

/** Returns `confirmDiscard()`, which resolves to whether unsaved input may be dropped. */
export function useDiscardConfirmation() {
  const { t } = useTranslation();
  const confirmAction = useConfirmation();
  return () =>
    confirmAction({
      title: t('organizer.discard.title'),
      message: t('organizer.discard.message'),
      confirmLabel: t('organizer.discard.confirm'),
      cancelLabel: t('organizer.discard.cancel'),
    });
}
