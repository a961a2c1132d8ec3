export function waitForPaint(page) {
  return page.evaluate(async () => {
    // A lazy image on a hidden screen never loads, so its decode() would never settle.
    const images = [...document.images].filter((image) => image.checkVisibility());
    await Promise.allSettled([document.fonts.ready, ...images.map((image) => image.decode())]);
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  });
}
