import { useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { textVariants } from '../../theme/tokens.js';
import { Text } from '../Text.js';
import { estimateWordWidth } from './estimateWordWidth.js';
import { useTextScale } from './useTextScale.js';

const NO_BREAK_SPACE = '\u00A0';

/** Keeps the "B" of "2nd in Group B" from standing alone on a line. */
const attachSuffix = (name) => name.replace(/ (\S)$/, `${NO_BREAK_SPACE}$1`);

/**
 * A team's or player's `name` on up to two lines. If a word is wider than a line, the name is truncated on one line
 * instead of being broken inside that word. The other props are those of `Text`.
 */
export function NameText({ name, variant = 'label', maxFontSizeMultiplier = 1.4, ...textProps }) {
  const [hasOversizedWord, setHasOversizedWord] = useState(false);
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const windowKey = `${windowWidth}:${fontScale}`;
  const lineRef = useRef({ windowKey, width: 0 });
  const fontSize = textVariants[variant].size * useTextScale(maxFontSizeMultiplier);
  const displayedName = attachSuffix(name);

  function handleLayout({ nativeEvent: { layout } }) {
    // Wrapped text can measure narrower than its line. Comparing with the widest layout so far prevents oscillation.
    const previousWidth = lineRef.current.windowKey === windowKey ? lineRef.current.width : 0;
    lineRef.current = { windowKey, width: Math.max(previousWidth, layout.width) };
    setHasOversizedWord(estimateWordWidth(displayedName) * fontSize > lineRef.current.width);
  }

  return (
    <Text
      {...{ variant, maxFontSizeMultiplier }}
      numberOfLines={hasOversizedWord ? 1 : 2}
      onLayout={handleLayout}
      {...textProps}
    >
      {displayedName}
    </Text>
  );
}
