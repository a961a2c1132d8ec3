const CREST_COLORS = [
  ['#C8102E', '#FFFFFF'],
  ['#14285A', '#6CB4EE'],
  ['#0B6B3A', '#FFFFFF'],
  ['#7A1738', '#9AD0F5'],
  ['#1450C8', '#FFFFFF'],
  ['#1C1C1E', '#FF7A1A'],
  ['#54278F', '#F2C94C'],
  ['#00666E', '#F3E9D2'],
  ['#B8430B', '#FFE2B8'],
  ['#2B2F36', '#FFFFFF'],
  ['#1B2F7A', '#EF4048'],
  ['#17452C', '#B5E04A'],
];

const AVATAR_COLORS = [
  ['#FFF0B3', '#5C4900'],
  ['#DCEBFF', '#12437F'],
  ['#D9F3E3', '#14572F'],
  ['#FDE1DE', '#8C1D14'],
  ['#EAE1FA', '#4A2385'],
  ['#D7F1F2', '#00525A'],
];

const CREST_PATTERN_COUNT = 6;

function computeHash(text) {
  return [...text].reduce((hash, character) => (hash * 31 + character.codePointAt(0)) % 1_000_003, 7);
}

/** The same id always gets the same kit, on every phone. */
export function getKit(id) {
  const hash = computeHash(id);
  const [primary, secondary] = CREST_COLORS[hash % CREST_COLORS.length];
  return { primary, secondary, patternIndex: Math.floor(hash / CREST_COLORS.length) % CREST_PATTERN_COUNT };
}

export function getAvatarColors(id) {
  const [background, foreground] = AVATAR_COLORS[computeHash(id) % AVATAR_COLORS.length];
  return { background, foreground };
}
