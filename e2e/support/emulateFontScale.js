import { waitForPaint } from './waitForPaint.js';

/** Scales each text within the `maxFontSizeMultiplier` and `allowFontScaling` props on its React element. */
function scaleTexts(page, fontScale) {
  return page.evaluate((scale) => {
    function getScaleLimit(element) {
      const fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
      for (let owner = fiber?.return; owner && !(owner.stateNode instanceof Element); owner = owner.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = owner.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
      }
      return 1;
    }

    for (const element of document.querySelectorAll('[dir], [dir] > span, input, textarea')) {
      const factor = Math.min(scale, getScaleLimit(element)) / (element.dataset.fontScale ?? 1);
      if (factor === 1) continue;
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
      element.dataset.fontScale = factor * (element.dataset.fontScale ?? 1);
    }
  }, fontScale);
}

/**
 * The browser ignores the system's text size, so this applies `fontScale` as a phone would: to `useWindowDimensions`
 * and to every text. A `fontScale` of 1 undoes it.
 */
export async function emulateFontScale(page, fontScale) {
  // React renders against unscaled texts; otherwise a size that it writes would be mistaken for a scaled one.
  await scaleTexts(page, 1);
  await page.evaluate((scale) => {
    // The web pages and the e-mail have no `window.cupside`. A browser scales them by the root font size.
    if (window.cupside) window.cupside.setFontScale(scale);
    else document.documentElement.style.fontSize = `${scale * 100}%`;
  }, fontScale);
  await waitForPaint(page);
  await scaleTexts(page, fontScale);
}
