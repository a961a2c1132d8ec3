import path from 'node:path';
import { WEB_EXPORT_DIRECTORY } from '../../dev/scripts/directories.js';
import { DEMO_POSITION } from '../../dev/seed/tournaments.js';

const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  reducedMotion: 'reduce',
  geolocation: { latitude: DEMO_POSITION.lat, longitude: DEMO_POSITION.lng },
};

/** A phone holds the app itself, so its files load while the context is offline. */
function serveAppFromDisk(context, appUrl) {
  return context.route(`${appUrl}/**`, (route) => {
    const { pathname } = new URL(route.request().url());
    return route.fulfill({
      path: path.join(WEB_EXPORT_DIRECTORY, pathname === '/' ? 'index.html' : decodeURIComponent(pathname)),
    });
  });
}

/**
 * `user` is a client of the test backend; without one, the app starts as a fresh install. `preparePage(page)` runs
 * before the app loads.
 */
export async function openPhone({ browser, backend, user, preparePage, ...contextOptions }) {
  const { appUrl } = backend.environment;
  const context = await browser.newContext({ ...PHONE_OPTIONS, ...contextOptions });
  // Chromium treats a page served from disk as public, and asks before it may reach the emulators on loopback.
  await context.grantPermissions(['local-network-access']);
  await serveAppFromDisk(context, appUrl);
  const page = await context.newPage();
  const pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  const waitForApp = () => page.waitForFunction(() => window.cupside?.navigationRef.isReady());

  await preparePage?.(page);
  await page.goto(
    user ? `${appUrl}/?signInToken=${await backend.services.auth.createCustomToken(user.userId)}` : appUrl,
  );
  await waitForApp();

  return {
    page,
    pageErrors,
    /** Screens lower in the stack stay in the page, so text is matched among visible elements only. */
    getText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
    getField: (name) => page.getByRole('textbox', { name, exact: true }),
    getButton: (name) => page.getByRole('button', { name, exact: true }),
    tapButton: (name) => page.getByRole('button', { name, exact: true }).click(),
    tapTab: (name) => page.getByRole('tab', { name, exact: true }).click(),
    openScreen: (name, params) =>
      page.evaluate((route) => window.cupside.navigationRef.navigate(...route), [name, params]),
    setOffline: (isOffline) => context.setOffline(isOffline),
    async restartApp() {
      await page.reload();
      await waitForApp();
    },
  };
}
