import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../../theme/ThemeContext.js';

/** Darkens the `top` or `bottom` edge of a picture, so that white text on it stays readable. */
export function EdgeShade({ edge, height }) {
  const { colors } = useTheme();
  const gradientId = useId();
  const [y1, y2] = edge === 'top' ? [0, 1] : [1, 0];
  return (
    <View style={[styles.shade, { [edge]: 0, height }]} aria-hidden>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} x2={0} y1={y1} y2={y2}>
            <Stop offset={0} stopColor={colors.black} stopOpacity={0.8} />
            <Stop offset={0.55} stopColor={colors.black} stopOpacity={0.5} />
            <Stop offset={1} stopColor={colors.black} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ shade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' } });
