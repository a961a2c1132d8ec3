/** The browser's own notifications. Where they are denied, as in the preview frame, the app shows its banner. */
export function createBrowserNotifier() {
  const displayedNotifications = [];
  let onPress = null;
  return {
    checkPermission: async () => window.Notification?.permission === 'granted',
    requestPermission: async () => (await window.Notification?.requestPermission()) === 'granted',
    openSettings: async () => window.alert('On a phone, this opens the system’s notification settings.'),
    createChannels: async () => {},
    async displayNotification({ id, title, subtitle, body, data }) {
      const notification = new Notification(title, { tag: id, body: [subtitle, body].join('\n') });
      notification.addEventListener('click', () => onPress?.(data));
      displayedNotifications.push(notification);
    },
    clearNotifications: async () => displayedNotifications.splice(0).forEach((notification) => notification.close()),
    subscribeToPresses(listener) {
      onPress = listener;
      return () => {
        onPress = null;
      };
    },
  };
}
