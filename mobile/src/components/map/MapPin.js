import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeContext.js';
import { TOUCH_TARGET } from '../../theme/tokens.js';
import { Icon } from '../Icon.js';

const PIN_PATH = 'M17 41C11 33 2 26 2 17a15 15 0 0 1 30 0c0 9-9 16-15 24Z';

/** A marker's content. Its tip is at the bottom centre, so the marker's `anchorY` is 1. */
export function MapPin({ icon, isHighlighted, isLarge }) {
  const { colors } = useTheme();
  const scale = isLarge ? 1.3 : 1;
  const contrastColor = isHighlighted ? colors.onAccent : colors.white;
  return (
    <View style={styles.target}>
      <View>
        <Svg width={34 * scale} height={43 * scale} viewBox="0 0 34 43">
          <Path
            d={PIN_PATH}
            fill={isHighlighted ? colors.accent : colors.panel}
            stroke={contrastColor}
            strokeWidth={1.75}
            strokeLinejoin="round"
          />
        </Svg>
        <View style={[styles.head, { height: 35 * scale }]}>
          <Icon name={icon} size={18 * scale} color={contrastColor} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'flex-end' },
  head: { position: 'absolute', left: 0, right: 0, alignItems: 'center', justifyContent: 'center' },
});
