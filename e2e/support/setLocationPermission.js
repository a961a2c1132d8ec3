/** `setting` is `prompt`, `granted` or `denied`. Playwright's own API cannot return one permission to `prompt`. */
export async function setLocationPermission({ page }, setting) {
  const pageSession = await page.context().newCDPSession(page);
  const { targetInfo } = await pageSession.send('Target.getTargetInfo');
  // The override lasts for as long as this session stays attached.
  const browserSession = await page.context().browser().newBrowserCDPSession();
  await browserSession.send('Browser.setPermission', {
    permission: { name: 'geolocation' },
    setting,
    browserContextId: targetInfo.browserContextId,
  });
}
