const LISTEN_URL = '**/Listen/channel?*';
const DOCUMENT_ROOT_PATTERN = /\/documents(?=[/"])/;
const MIN_REQUEST_TIMEOUT_MS = 10_000;

/** Redirects every Firestore read, except of the documents at `allowedPaths`, to a path that the rules deny. */
export function denyReads({ page }, allowedPaths) {
  // A document read lists its path in an array; a query has the path of its parent as a plain string.
  const isAllowed = (message) => allowedPaths.some((path) => message.includes(`/documents/${path}"]`));
  return page.route(LISTEN_URL, (route) => {
    const body = route.request().postData();
    if (!body) return route.fallback();
    const fields = [...new URLSearchParams(body)].map(([name, message]) => [
      name,
      isAllowed(message) ? message : message.replace(DOCUMENT_ROOT_PATTERN, '/documents/denied/denied'),
    ]);
    return route.fallback({ postData: new URLSearchParams(fields).toString() });
  });
}

/** Leaves every later read and command unanswered, and disables the timeouts that would fail them. */
export async function stallRequests({ page }) {
  await page.evaluate((minTimeoutMs) => {
    const { setTimeout } = window;
    window.setTimeout = (callback, delayMs, ...args) =>
      delayMs >= minTimeoutMs ? 0 : setTimeout(callback, delayMs, ...args);
  }, MIN_REQUEST_TIMEOUT_MS);
  await page.route(LISTEN_URL, () => {});
  await page.route('**/runCommand', () => {});
}
