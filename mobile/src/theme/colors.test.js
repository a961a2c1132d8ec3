import { darkColors, lightColors, TONES } from './colors.js';

const MIN_TEXT_CONTRAST = 4.5;
const TEXT_COLORS = ['text', 'textSecondary', 'textTertiary', 'accentText', 'success', 'warning', 'error', 'info'];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((foreground) => ['page', 'card', 'inset'].map((background) => [foreground, background])),
  ...Object.values(TONES).map(({ foreground, background }) => [foreground, background]),
  ['onAccentSecondary', 'accent'],
  ['white', 'win'],
  ['white', 'draw'],
];

/** `[red, green, blue]` of a hex color, or of an rgba color laid over `baseColor`. */
function parseColor(color, baseColor) {
  if (color.startsWith('#')) return color.match(/\w\w/g).map((digits) => parseInt(digits, 16));
  const [red, green, blue, alpha] = color.match(/[\d.]+/g).map(Number);
  return parseColor(baseColor).map((base, index) => [red, green, blue][index] * alpha + base * (1 - alpha));
}

function computeLuminance(channels) {
  const [red, green, blue] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(colors, colorNames) {
  const luminances = colorNames.map((colorName) => computeLuminance(parseColor(colors[colorName], colors.card)));
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('every text color of the %s theme reaches 4.5:1 on its backgrounds', (_themeName, colors) => {
  const weakPairs = COLOR_PAIRS.filter((pair) => computeContrast(colors, pair) < MIN_TEXT_CONTRAST);

  expect(weakPairs).toEqual([]);
});
