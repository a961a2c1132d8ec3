import { View } from 'react-native';
import { spacing } from '../theme/tokens.js';

/** Children in a column. `gap` and `padding` are spacing token names; `isFlexible` takes the remaining space. */
export function Column({ gap, padding, align, justify, isFlexible, style, ...props }) {
  const layout = {
    gap: spacing[gap],
    padding: spacing[padding],
    alignItems: align,
    justifyContent: justify,
    ...(isFlexible && { flex: 1, minWidth: 0 }),
  };
  return <View style={[layout, style]} {...props} />;
}

export function Row({ align = 'center', isWrapped, style, ...props }) {
  const layout = { flexDirection: 'row', flexWrap: isWrapped ? 'wrap' : 'nowrap' };
  return <Column align={align} style={[layout, style]} {...props} />;
}
