export function createFakeNetwork(isInitiallyOnline = true) {
  const listeners = new Set();
  let isOnline = isInitiallyOnline;
  return {
    getIsOnline: () => isOnline,
    setIsOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
