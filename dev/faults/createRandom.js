import { createHash } from 'node:crypto';

/** A repeatable sequence of choices for `seed`. */
export function createRandom(seed) {
  let drawCount = 0;

  function drawFraction() {
    drawCount += 1;
    return createHash('sha256').update(`${seed}/${drawCount}`).digest().readUInt32BE() / 2 ** 32;
  }

  const drawInteger = (limit) => Math.floor(drawFraction() * limit);
  return {
    drawInteger,
    drawBoolean: (probability) => drawFraction() < probability,
    drawItem: (items) => items[drawInteger(items.length)],
  };
}
