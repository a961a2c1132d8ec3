import { StyleSheet, useWindowDimensions } from 'react-native';
import { TONES } from '../theme/colors.js';
import { useTheme } from '../theme/ThemeContext.js';
import { radii, spacing } from '../theme/tokens.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Column, Row } from './Stack.js';
import { Text } from './Text.js';
import { useAnnouncement } from './useAnnouncement.js';

/** With less room than this for the texts, the action moves under them. */
const MIN_TEXT_WIDTH = 140;
/** A strip does not scroll away, so its texts grow less. */
const MAX_STRIP_FONT_SCALE = 1.4;

/** `action` is the props of a `Button`. `isFullWidth` makes it a strip under a header. */
export function Banner({ tone = 'info', icon, title, message, action, isFullWidth }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { foreground, background } = TONES[tone];
  const toneStyle = { backgroundColor: colors[background], borderLeftColor: colors[foreground] };
  const maxFontScale = isFullWidth ? MAX_STRIP_FONT_SCALE : 2;
  useAnnouncement(tone === 'error' ? title : null);
  return (
    <Row
      gap="md"
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.banner, !isFullWidth && styles.rounded, toneStyle]}
    >
      {icon && <Icon name={icon} size={22} color={foreground} />}
      <Row isFlexible isWrapped>
        <Column style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * Math.min(fontScale, maxFontScale) }]}>
          <Text variant="label" maxFontSizeMultiplier={maxFontScale}>
            {title}
          </Text>
          {Boolean(message) && (
            <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={maxFontScale}>
              {message}
            </Text>
          )}
        </Column>
        {action && (
          <Button variant="link" color={foreground} maxFontScale={maxFontScale} {...action} style={styles.action} />
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg },
  rounded: { borderRadius: radii.sm, borderLeftWidth: 4, paddingLeft: spacing.md },
  texts: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.md },
  action: { flexShrink: 1, marginLeft: 'auto', marginRight: -spacing.md },
});
