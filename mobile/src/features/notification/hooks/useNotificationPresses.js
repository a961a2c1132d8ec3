import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAdapters } from '../../../adapters/AdaptersContext.js';
import { useOpenNotification } from './useOpenNotification.js';

/** Opens each tapped system notification. The notifier holds the tap that launched the app until navigation is ready. */
export function useNotificationPresses() {
  const { notifier } = useAdapters();
  const navigation = useNavigation();
  const openNotification = useOpenNotification();

  useEffect(() => {
    if (navigation.isReady()) return notifier.subscribeToPresses(openNotification);
    let unsubscribeFromPresses;
    const unsubscribeFromReady = navigation.addListener('ready', () => {
      unsubscribeFromPresses = notifier.subscribeToPresses(openNotification);
    });
    return () => {
      unsubscribeFromReady();
      unsubscribeFromPresses?.();
    };
  }, [navigation, notifier, openNotification]);
}
