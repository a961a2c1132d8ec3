import notifee, { AndroidImportance, AuthorizationStatus, EventType } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { lightColors } from '../theme/colors.js';
import { logError } from './logError.js';

const GRANTED_STATUSES = [AuthorizationStatus.AUTHORIZED, AuthorizationStatus.PROVISIONAL];

const isGranted = ({ authorizationStatus }) => GRANTED_STATUSES.includes(authorizationStatus);

// Android renders these texts as HTML.
const formatText = (text) => (Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text);

/** System notifications. Create it at start-up: notifee reports a background tap only to a handler that is already set. */
export function createNotifier() {
  const pressedIds = new Set();
  let pendingPressData = null;
  let onPress = null;

  // The tap that launched the app can arrive both as an event and as the initial notification.
  function handlePress(notification) {
    if (!notification?.data?.type || pressedIds.has(notification.data.id)) return;
    pressedIds.add(notification.data.id);
    if (onPress) onPress(notification.data);
    else pendingPressData = notification.data;
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) handlePress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    /** Android reports a permission that was never requested as denied, so the answer has only two values. */
    checkPermission: async () => isGranted(await notifee.getNotificationSettings()),
    requestPermission: async () => isGranted(await notifee.requestPermission()),
    openSettings: () => (Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings()),

    /** `channels` is `[{ id, name }]`. Creating an existing channel renames it and keeps the user's choices. */
    createChannels: (channels) =>
      notifee.createChannels(
        channels.map((channel) => ({ ...channel, importance: AndroidImportance.HIGH, sound: 'default' })),
      ),

    /** A repeated `id` replaces the earlier notification. */
    displayNotification: ({ id, title, subtitle, body, category, data }) =>
      notifee.displayNotification({
        id,
        title: formatText(title),
        subtitle: formatText(subtitle),
        body: formatText(body),
        data,
        android: {
          channelId: category,
          smallIcon: 'ic_launcher_monochrome',
          color: lightColors.accentOutline,
          onlyAlertOnce: true,
          pressAction: { id: 'default' },
        },
        ios: { sound: 'default', threadId: data.tournamentId },
      }),

    clearNotifications: () => notifee.cancelDisplayedNotifications(),

    /** `listener` receives the `data` of each tapped notification, also one tapped before this call. */
    subscribeToPresses(listener) {
      onPress = listener;
      if (pendingPressData) listener(pendingPressData);
      pendingPressData = null;
      notifee.getInitialNotification().then((initial) => handlePress(initial?.notification), logError);
      return () => {
        onPress = null;
      };
    },
  };
}
