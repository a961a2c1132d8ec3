import { TOUCH_TARGET } from '../../mobile/src/theme/tokens.js';

const CONTROL_SELECTOR = [
  ...['button', 'link', 'tab', 'radio', 'checkbox', 'switch'].map((role) => `[role="${role}"]`),
  'input',
  'textarea',
].join();

/** Describes each control that is narrower or shorter than `TOUCH_TARGET`, with the `hitSlop` of its React element added. */
export function listSmallTouchTargets(page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll((controls, minSize) => {
    function getHitSlop(element) {
      const fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
      for (let owner = fiber?.return; owner && !(owner.stateNode instanceof Element); owner = owner.return) {
        const hitSlop = owner.memoizedProps?.hitSlop;
        if (typeof hitSlop === 'number') return { top: hitSlop, right: hitSlop, bottom: hitSlop, left: hitSlop };
        if (hitSlop) return hitSlop;
      }
      return {};
    }

    function measureTouchArea(element) {
      const { top = 0, right = 0, bottom = 0, left = 0 } = getHitSlop(element);
      return {
        label: element.ariaLabel ?? element.textContent,
        width: element.offsetWidth + left + right,
        height: element.offsetHeight + top + bottom,
      };
    }

    return controls
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
      .map(measureTouchArea)
      .filter(({ width, height }) => Math.min(width, height) < minSize)
      .map(({ label, width, height }) => `touch-target: "${label}" is ${width}x${height} at width=${innerWidth}`);
  }, TOUCH_TARGET);
}
