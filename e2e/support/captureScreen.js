import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { ROOT_DIRECTORY } from '../../dev/scripts/directories.js';
import { emulateFontScale } from './emulateFontScale.js';
import { listSmallTouchTargets } from './listSmallTouchTargets.js';
import { waitForPaint } from './waitForPaint.js';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const NARROW_VIEWPORT = { width: 320, height: 640 };

async function saveScreenshot(page, fileName) {
  await waitForPaint(page);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), animations: 'disabled' });
}

function expectNoFindings(name, findings) {
  expect.soft(findings.length, `${name}\n${findings.join('\n')}`).toBe(0);
}

async function saveLayoutScreenshots(page, name) {
  await emulateFontScale(page, 2);
  await saveScreenshot(page, `layout/${name}.large-text.png`);
  await emulateFontScale(page, 1);

  const viewport = page.viewportSize();
  await page.setViewportSize(NARROW_VIEWPORT);
  await saveScreenshot(page, `layout/${name}.narrow.png`);
  expectNoFindings(name, await listSmallTouchTargets(page));
  await page.setViewportSize(viewport);
}

async function listSeriousFindings(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // Keyboard scrolling has no counterpart on a phone.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes: [node] }) => `${id}: ${node.failureSummary} ${node.html}`.replace(/\s+/g, ' ').slice(0, 500));
}

/** Saves only `<name>.light.png` and `<name>.dark.png`, without the checks of `captureScreen`. */
export async function captureColorSchemes({ page }, name) {
  await page.mouse.move(0, 0);
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, `${name}.${colorScheme}.png`);
  }
}

/**
 * Saves what the phone shows as `<name>.light.png` and `<name>.dark.png`, and under `layout/` at 320 dp and at 200 % text.
 * `name` is `<screen>.<state>`. A serious accessibility finding, or a touch target under 48 dp at either width, fails
 * the test without stopping it.
 */
export async function captureScreen({ page }, name) {
  await captureColorSchemes({ page }, name);
  expectNoFindings(name, [...(await listSeriousFindings(page)), ...(await listSmallTouchTargets(page))]);
  await saveLayoutScreenshots(page, name);
}

/** Waits until the phone shows `text`, and then runs `captureScreen`. */
export async function captureWhenVisible(phone, text, name) {
  await expect(phone.getText(text).first()).toBeVisible();
  await captureScreen(phone, name);
}
