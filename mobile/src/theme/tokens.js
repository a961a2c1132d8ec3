export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, huge: 48 };
export const radii = { xs: 6, sm: 10, md: 14, lg: 20, xl: 28, full: 999 };
export const TOUCH_TARGET = 48;
/** A window under this width takes the smaller text sizes. */
export const NARROW_WIDTH = 360;

// One family per weight: Android does not select a runtime-loaded font by `fontWeight`.
export const fontFamilies = {
  400: 'Outfit-Regular',
  500: 'Outfit-Medium',
  600: 'Outfit-SemiBold',
  700: 'Outfit-Bold',
  800: 'Outfit-ExtraBold',
};

export const textVariants = {
  hero: { size: 40, weight: 800, lineHeightRatio: 1.1 },
  display: { size: 32, weight: 800, lineHeightRatio: 1.15 },
  title: { size: 28, weight: 800, lineHeightRatio: 1.2 },
  headline: { size: 24, weight: 800, lineHeightRatio: 1.25 },
  subheadline: { size: 20, weight: 700, lineHeightRatio: 1.25 },
  heading: { size: 18, weight: 700, lineHeightRatio: 1.3 },
  bodyStrong: { size: 16, weight: 600, lineHeightRatio: 1.3 },
  body: { size: 16, weight: 400, lineHeightRatio: 1.45 },
  label: { size: 14, weight: 600, lineHeightRatio: 1.3 },
  detail: { size: 14, weight: 400, lineHeightRatio: 1.35 },
  captionStrong: { size: 12, weight: 700, lineHeightRatio: 1.35 },
  caption: { size: 12, weight: 400, lineHeightRatio: 1.35 },
  numeral: { size: 22, weight: 800, lineHeightRatio: 1.2 },
};
