/** Runs `performSteps` and returns how many taps reached the page meanwhile. */
export async function countTaps({ page }, performSteps) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('pointerdown', () => (state.tapCount += 1), { capture: true });
    return state;
  });
  await performSteps();
  return counter.evaluate((state) => state.tapCount);
}
