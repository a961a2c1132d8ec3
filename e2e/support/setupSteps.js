import { expect } from '@playwright/test';

async function copyText({ page }, text) {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate((copiedText) => navigator.clipboard.writeText(copiedText), text);
}

/** Starts and ends on the Teams screen, in 3 taps. */
export async function pasteTeams(phone, teamNames) {
  await copyText(phone, teamNames.map((name, index) => `${index + 1}. ${name}`).join('\n'));
  await phone.tapButton('Paste a list');
  await phone.tapButton('Paste');
  await phone.tapButton(`Add ${teamNames.length} teams`);
  await expect(phone.getField('Your list')).toHaveCount(0);
}

/** Starts and ends on the dashboard, in 3 taps, and accepts the suggested days, times and venues. */
export async function scheduleMatches(phone) {
  await phone.tapButton('Set times');
  await phone.tapButton('Preview schedule');
  await phone.tapButton('Save schedule');
  await expect(phone.getText(/^\d+ match(es)? scheduled$/)).toBeVisible();
}
