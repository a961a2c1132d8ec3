import { useTranslation } from 'react-i18next';
import { useConfirmation } from './overlay/Dialog.js';

/** Returns a function that passes its arguments to `onDiscard`, after a confirmation if `isDirty`. */
export function useDiscardConfirmation(isDirty, onDiscard) {
  const { t } = useTranslation();
  const confirmAction = useConfirmation();

  return async function confirmDiscard(...args) {
    const dialog = {
      title: t('common.discardDialog.title'),
      message: t('common.discardDialog.message'),
      confirmLabel: t('common.discardDialog.confirm'),
      cancelLabel: t('common.discardDialog.cancel'),
    };
    if (!isDirty || (await confirmAction(dialog))) onDiscard(...args);
  };
}
