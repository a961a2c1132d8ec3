/** `pressNotification(data)` taps a notification. A tap before the app subscribes waits, as on a cold start. */
export function createFakeNotifier({ isGranted = true } = {}) {
  let onPress = null;
  let pendingPressData = null;
  return {
    checkPermission: jest.fn(async () => isGranted),
    requestPermission: jest.fn(async () => isGranted),
    openSettings: jest.fn().mockResolvedValue(),
    createChannels: jest.fn().mockResolvedValue(),
    displayNotification: jest.fn().mockResolvedValue(),
    clearNotifications: jest.fn().mockResolvedValue(),
    subscribeToPresses(listener) {
      onPress = listener;
      if (pendingPressData) listener(pendingPressData);
      pendingPressData = null;
      return () => {
        onPress = null;
      };
    },
    pressNotification(data) {
      if (onPress) onPress(data);
      else pendingPressData = data;
    },
  };
}
