import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../../theme/ThemeContext.js';

/** Darkens the top `height` of the stadium, which reaches the logo and the status bar in a short window. */
export function SkyFade({ height }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.fade, { height }]} aria-hidden>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="skyFade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.55" stopColor={colors.night} />
            <Stop offset="1" stopColor={colors.night} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#skyFade)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ fade: { position: 'absolute', top: 0, left: 0, right: 0 } });
