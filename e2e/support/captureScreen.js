import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/scripts/directories.js';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

function waitForPaint(page) {
  return page.evaluate(async () => {
    // A lazy image on a hidden screen never loads, so its decode() would never settle.
    const images = [...document.images].filter((image) => image.checkVisibility());
    await Promise.allSettled([document.fonts.ready, ...images.map((image) => image.decode())]);
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  });
}

/** Saves what the phone shows as `<name>.light.png` and `<name>.dark.png`. `name` is `<screen>.<state>`. */
export async function captureScreen({ page }, name) {
  await page.mouse.move(0, 0);
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await waitForPaint(page);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.${colorScheme}.png`), animations: 'disabled' });
  }
}
