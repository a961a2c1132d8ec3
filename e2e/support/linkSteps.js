/** Delivers `link` to the running app. */
export function openLink({ page }, { token }) {
  return page.evaluate((hash) => window.location.assign(hash), `#${token}`);
}

/** Closes the app, and starts it again by `link`. */
export async function startAppByLink({ page }, { token }) {
  const { origin } = new URL(page.url());
  await page.goto('about:blank');
  await page.goto(`${origin}/#${token}`);
}
