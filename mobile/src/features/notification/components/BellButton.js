import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton.js';
import { useToast } from '../../../components/overlay/Toast.js';
import { useNotificationPermission } from '../../../queries/notification/useNotificationPermission.js';
import { usePreferences } from '../../../queries/notification/usePreferences.js';

/** Switches the tournament's reminders, goals and results together. `variant` is that of `IconButton`. */
export function BellButton({ tournamentId, variant }) {
  const { t } = useTranslation();
  const { showToast, showErrorToast } = useToast();
  const { preferences, isLoaded, isAnyOn, setAllCategories } = usePreferences(tournamentId);
  const { requestPermission } = useNotificationPermission();

  async function switchOn() {
    await setAllCategories(true);
    const grantedKey = preferences.onlyMyTeam ? 'notification.bell.onMyTeam' : 'notification.bell.on';
    showToast(t((await requestPermission()) ? grantedKey : 'notification.bell.onWithoutPermission'));
  }

  async function switchOff() {
    await setAllCategories(false);
    showToast(t('notification.bell.off'));
  }

  return (
    <IconButton
      icon={isAnyOn ? 'bell-ring' : 'bell-outline'}
      variant={variant}
      role="switch"
      aria-checked={isAnyOn}
      label={t('notification.bell.label')}
      disabled={!isLoaded}
      onPress={() => (isAnyOn ? switchOff() : switchOn()).catch(showErrorToast)}
    />
  );
}
