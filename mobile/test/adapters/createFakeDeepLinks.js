/** `openUrl(url)` delivers a URL to the running app. */
export function createFakeDeepLinks(initialUrl = null) {
  const listeners = new Set();
  return {
    getInitialUrl: async () => initialUrl,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openUrl: (url) => listeners.forEach((listener) => listener(url)),
  };
}
