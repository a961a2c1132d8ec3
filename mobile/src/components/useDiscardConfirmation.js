import { useTranslation } from 'react-i18next';
import { useConfirmation } from './overlay/Dialog.js';

/** Returns a function that passes its arguments to `onDiscard`, after a confirmation if `isDirty`. */
export function useDiscardConfirmation(isDirty, onDiscard) {
  const { t } = useTranslation();
  const confirmAction = useConfirmation();

  return async function confirmDiscard(...args) {
    const dialog = {
      title: t('team.discard.title'),
      message: t('team.discard.message'),
      confirmLabel: t('team.discard.confirm'),
      cancelLabel: t('team.discard.cancel'),
    };
    if (!isDirty || (await confirmAction(dialog))) onDiscard(...args);
  };
}
