import { StyleSheet } from 'react-native';
import { TONES } from '../theme/colors.js';
import { useTheme } from '../theme/ThemeContext.js';
import { Icon } from './Icon.js';
import { Row } from './Stack.js';
import { Text } from './Text.js';

export function Badge({ label, icon, leading, tone = 'neutral', style }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {icon ? <Icon name={icon} size={13} color={foreground} /> : leading}
      <Text variant="captionStrong" color={foreground} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ badge: { minHeight: 22, paddingHorizontal: 8, borderRadius: 7 } });
