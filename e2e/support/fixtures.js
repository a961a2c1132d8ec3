import { test as baseTest } from '@playwright/test';
import { createTestBackend } from '../../dev/backend/createTestBackend.js';
import { openPhone } from './openPhone.js';

export { expect } from '@playwright/test';

export const test = baseTest.extend({
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring.
    async ({}, provideFixture) => {
      const backend = createTestBackend();
      await provideFixture(backend);
      await backend.closeClients();
    },
    { scope: 'worker' },
  ],

  /** `openPhone({ user, ...contextOptions })` starts the app in a browser context of its own. */
  async openPhone({ browser, backend }, provideFixture, testInfo) {
    const phones = [];
    await provideFixture(async (options) => {
      const phone = await openPhone({ browser, backend, ...options });
      phones.push(phone);
      return phone;
    });
    for (const [index, { page }] of phones.entries()) {
      if (testInfo.status !== testInfo.expectedStatus)
        await page.screenshot({ path: testInfo.outputPath(`phone-${index + 1}.png`) });
      await page.context().close();
    }
    const pageErrors = phones.flatMap((phone) => phone.pageErrors);
    if (pageErrors.length > 0) throw new Error(`The app threw:\n${pageErrors.map((error) => error.stack).join('\n')}`);
  },
});
