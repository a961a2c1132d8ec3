import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../adapters/useIsOnline.js';
import { useUnsentEdits } from '../../queries/queue/useUnsentEdits.js';

/** The `Banner` props that say why the server cannot plan now, or `null` if it can. */
export function useSchedulingNotice(tournamentId) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { waitingEntries, heldEntries } = useUnsentEdits({ tournamentId });
  const unsentCount = waitingEntries.length + heldEntries.length;

  if (!isOnline) return { tone: 'warning', icon: 'wifi-off', title: t('schedule.needsConnection') };
  if (unsentCount === 0) return null;
  return {
    tone: 'warning',
    icon: 'cloud-upload-outline',
    title: t('schedule.unsentEdits', { count: unsentCount }),
    action: { label: t('schedule.reviewEdits'), onPress: () => navigation.navigate('SyncQueue') },
  };
}
