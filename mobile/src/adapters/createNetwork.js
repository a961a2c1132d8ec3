import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // By default the library polls an outside address; our own requests are the test of reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const listeners = new Set();
  let isOnline = true;

  NetInfo.addEventListener(({ isConnected }) => {
    if (isOnline === (isConnected !== false)) return;
    isOnline = !isOnline;
    listeners.forEach((listener) => listener());
  });

  return {
    getIsOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
