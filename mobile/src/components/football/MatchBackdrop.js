import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { getKit } from '../../theme/identityColors.js';
import { ThemeScope, useTheme } from '../../theme/ThemeContext.js';

const KIT_OPACITY = 0.42;

/** A dark panel with each team's colour fading towards the centre. Two of them stack without a seam. */
export function MatchBackdrop({ match, children }) {
  const { colors } = useTheme();
  const gradientId = `backdrop${useId().replace(/\W/g, '')}`;
  const [homeColor, awayColor] = [match.homeTeamId, match.awayTeamId].map((teamId) =>
    teamId ? getKit(teamId).primary : colors.panel,
  );
  return (
    <ThemeScope scheme="dark">
      <View style={{ backgroundColor: colors.panel }}>
        <View style={StyleSheet.absoluteFill} aria-hidden>
          <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
            <Defs>
              <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
                <Stop offset="0" stopColor={homeColor} stopOpacity={KIT_OPACITY} />
                <Stop offset="0.5" stopColor={homeColor} stopOpacity={0} />
                <Stop offset="0.501" stopColor={awayColor} stopOpacity={0} />
                <Stop offset="1" stopColor={awayColor} stopOpacity={KIT_OPACITY} />
              </LinearGradient>
            </Defs>
            <Rect width="1" height="1" fill={`url(#${gradientId})`} />
          </Svg>
        </View>
        {children}
      </View>
    </ThemeScope>
  );
}
