/** Reads `#<token>` from the address as a deep link, and removes it so that a reload does not open it again. */
function consumeAddressLink() {
  const { hash, pathname, search } = window.location;
  if (!hash) return null;
  window.history.replaceState(null, '', `${pathname}${search}`);
  return `cupside://join${hash}`;
}

export const browserDeepLinks = {
  getInitialUrl: async () => consumeAddressLink(),
  subscribe(listener) {
    const handleHashChange = () => listener(consumeAddressLink());
    window.addEventListener('hashchange', handleHashChange);
    return () => window.removeEventListener('hashchange', handleHashChange);
  },
};
