// Advance widths of Outfit Bold, in em.
const NARROW_WIDTH = 0.34;
const REGULAR_WIDTH = 0.58;
const CAPITAL_WIDTH = 0.68;
const WIDE_WIDTH = 0.92;

function getCharacterWidth(character) {
  if (/[fijlrtI.,'’]/.test(character)) return NARROW_WIDTH;
  if (/[mwMW]/.test(character)) return WIDE_WIDTH;
  return character === character.toLowerCase() ? REGULAR_WIDTH : CAPITAL_WIDTH;
}

/** The width in em of the widest word of `text`. React Native cannot measure text before it lays it out. */
export function estimateWordWidth(text) {
  const getWidth = (word) => [...word].reduce((width, character) => width + getCharacterWidth(character), 0);
  return Math.max(...text.split(/[ -]/).map(getWidth));
}
