import { Image } from 'expo-image';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../theme/ThemeContext.js';
import { spacing } from '../theme/tokens.js';
import { Button } from './Button.js';
import { IconTile } from './IconTile.js';
import { Column } from './Stack.js';
import { Text } from './Text.js';

/** Below this window height, in unscaled text units, the artwork shrinks to keep the texts in view. */
const MIN_HEIGHT_FOR_FULL_ARTWORK = 700;
const MAX_TEXT_WIDTH = 310;

function IconArtwork({ icon, tone, size }) {
  const { colors } = useTheme();
  return (
    <Column align="center" justify="center" style={{ width: size, height: size }}>
      <View style={StyleSheet.absoluteFill} aria-hidden>
        <Svg width={size} height={size} viewBox="0 0 148 148">
          <Circle cx={74} cy={74} r={60} fill={colors.inset} />
          <Circle
            cx={74}
            cy={74}
            r={72}
            fill="none"
            stroke={colors.accentOutline}
            strokeWidth={2}
            strokeDasharray="2 8"
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <View style={styles.tilted}>
        <IconTile icon={icon} tone={tone} size={size / 2} />
      </View>
    </Column>
  );
}

/** An `artwork` image or an `icon`, what is going on, and the next step. `action` is the props of a `Button`. */
export function EmptyState({ artwork, icon, tone = 'brand', title, message, action, children }) {
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_HEIGHT_FOR_FULL_ARTWORK;
  return (
    <Column gap="lg" align="center" justify="center" style={[styles.container, isCompact && styles.compactContainer]}>
      {artwork ? (
        <Image
          source={artwork}
          accessibilityLabel=""
          contentFit="contain"
          style={isCompact ? styles.compactArtwork : styles.artwork}
        />
      ) : (
        <IconArtwork icon={icon} tone={tone} size={isCompact ? 96 : 148} />
      )}
      <Column gap="sm" style={{ maxWidth: MAX_TEXT_WIDTH * fontScale }}>
        <Text variant="headline" role="heading" align="center">
          {title}
        </Text>
        {Boolean(message) && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </Column>
      {action && <Button {...action} style={styles.action} />}
      {children && (
        <Column gap="sm" style={styles.children}>
          {children}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: spacing.xxl },
  compactContainer: { paddingVertical: 0 },
  artwork: { width: 260, height: 220 },
  compactArtwork: { width: 156, height: 132 },
  tilted: { transform: [{ rotate: '-8deg' }] },
  action: { minWidth: 200 },
  children: { alignSelf: 'stretch' },
});
