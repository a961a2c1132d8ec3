export const browserNetwork = {
  getIsOnline: () => navigator.onLine,
  subscribe(listener) {
    const controller = new AbortController();
    for (const type of ['online', 'offline']) window.addEventListener(type, listener, { signal: controller.signal });
    return () => controller.abort();
  },
};
