import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../theme/ThemeContext.js';
import { spacing } from '../theme/tokens.js';
import { Button } from './Button.js';
import { IconTile } from './IconTile.js';
import { Column } from './Stack.js';
import { Text } from './Text.js';

function IconArtwork({ icon, tone }) {
  const { colors } = useTheme();
  return (
    <Column align="center" justify="center" style={styles.iconArtwork}>
      <View style={StyleSheet.absoluteFill} aria-hidden>
        <Svg width={148} height={148}>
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
        <IconTile icon={icon} tone={tone} size={72} />
      </View>
    </Column>
  );
}

/** An `artwork` image or an `icon`, what is going on, and the next step. `action` is the props of a `Button`. */
export function EmptyState({ artwork, icon, tone = 'brand', title, message, action, children }) {
  return (
    <Column gap="lg" align="center" justify="center" style={styles.container}>
      {artwork ? (
        <Image source={artwork} accessibilityLabel="" contentFit="contain" style={styles.artwork} />
      ) : (
        <IconArtwork icon={icon} tone={tone} />
      )}
      <Column gap="sm" style={styles.texts}>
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
  artwork: { width: 260, height: 220 },
  iconArtwork: { width: 148, height: 148 },
  tilted: { transform: [{ rotate: '-8deg' }] },
  texts: { maxWidth: 310 },
  action: { minWidth: 200 },
  children: { alignSelf: 'stretch' },
});
