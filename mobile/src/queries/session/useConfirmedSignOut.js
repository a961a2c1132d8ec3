import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../components/overlay/Dialog.js';
import { useToast } from '../../components/overlay/Toast.js';
import { useQueueEntries } from '../queue/useQueueState.js';
import { useSession } from './SessionContext.js';

/** `confirmSignOut` names what the user would lose, and signs out if they agree. */
export function useConfirmedSignOut() {
  const { t } = useTranslation();
  const { user, uploadQueue, signOut } = useSession();
  const { showErrorToast } = useToast();
  const confirmAction = useConfirmation();
  const unsentCount = useQueueEntries().filter(({ status }) => status !== 'sent').length;
  const signOutMutation = useMutation({ mutationFn: signOut, onError: showErrorToast });

  async function confirmSignOut() {
    const uploadCount = uploadQueue.getUploads().length;
    const warnings = [
      unsentCount > 0 && t('settings.signOut.unsentWarning', { count: unsentCount }),
      uploadCount > 0 && t('upload.signOutWarning', { count: uploadCount }),
      user.isGuest && t('settings.signOut.guestWarning'),
    ].filter(Boolean);
    const isConfirmed = await confirmAction({
      title: t('settings.signOut.title'),
      message: warnings.join('\n\n') || t('settings.signOut.message'),
      confirmLabel: t(warnings.length > 0 ? 'settings.signOut.confirmLoss' : 'settings.signOut.confirm'),
    });
    if (isConfirmed) signOutMutation.mutate();
  }

  return { confirmSignOut, unsentCount, isSigningOut: signOutMutation.isPending };
}
