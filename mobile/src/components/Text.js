import { createContext, useContext } from 'react';
import { Text as NativeText } from 'react-native';
import { useTheme } from '../theme/ThemeContext.js';
import { fontFamilies, textVariants } from '../theme/tokens.js';

const LARGE_TEXT_SIZE = 22;
const MAX_HEADING_SIZE = 40;

/** Body text doubles. A large heading grows enough to stay above it, and a large numeral keeps to its column. */
function getMaxFontScale(variant, fontSize) {
  if (fontSize < LARGE_TEXT_SIZE) return 2;
  return variant === 'numeral' ? 1.3 : Math.max(1.3, MAX_HEADING_SIZE / fontSize);
}

/** `false` fixes the size of every text below it, whatever the system's text size. */
export const FontScalingContext = createContext(true);

/** `color` is a theme color name or a color value. `size` and `weight` override the variant's. */
export function Text({
  variant = 'body',
  color = 'text',
  size,
  weight,
  align,
  isTabular = variant === 'numeral',
  style,
  ...props
}) {
  const { colors } = useTheme();
  const allowFontScaling = useContext(FontScalingContext);
  const fontSize = size ?? textVariants[variant].size;
  const textStyle = {
    color: colors[color] ?? color,
    fontFamily: fontFamilies[weight ?? textVariants[variant].weight],
    fontSize,
    lineHeight: Math.round(fontSize * textVariants[variant].lineHeightRatio),
    letterSpacing: fontSize >= LARGE_TEXT_SIZE ? -0.4 : 0,
    textAlign: align,
    fontVariant: isTabular ? ['tabular-nums'] : undefined,
  };
  return (
    <NativeText
      allowFontScaling={allowFontScaling}
      maxFontSizeMultiplier={getMaxFontScale(variant, fontSize)}
      style={[textStyle, style]}
      {...props}
    />
  );
}
