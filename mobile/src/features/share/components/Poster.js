import { StyleSheet } from 'react-native';
import { Wedges } from '../../../components/Header.js';
import { Logo } from '../../../components/Logo.js';
import { Column, Row } from '../../../components/Stack.js';
import { FontScalingContext, Text } from '../../../components/Text.js';
import { ThemeScope } from '../../../theme/ThemeContext.js';
import { darkColors } from '../../../theme/colors.js';
import { spacing } from '../../../theme/tokens.js';

/** The frame of a shared image, the same in both themes and at every text size. `ref` is the view to capture. */
export function Poster({ ref, title, subtitle, note, children }) {
  return (
    <ThemeScope scheme="dark">
      <FontScalingContext value={false}>
        <Column ref={ref} collapsable={false} style={styles.poster}>
          {Boolean(title) && (
            <Column padding="lg" style={styles.band}>
              <Wedges color={darkColors.accentLight} />
              <Text variant="subheadline" weight={800} color="onAccent">
                {title}
              </Text>
              <Text variant="label" color="onAccentSecondary">
                {subtitle}
              </Text>
            </Column>
          )}
          <Column gap="sm" padding="md">
            {children}
          </Column>
          <Row gap="md" justify="space-between" style={styles.footer}>
            <Logo size={24} isTwoTone />
            <Text variant="caption" color="textSecondary" align="right" style={styles.note}>
              {note}
            </Text>
          </Row>
        </Column>
      </FontScalingContext>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  poster: { backgroundColor: darkColors.panel },
  band: { backgroundColor: darkColors.accent, overflow: 'hidden' },
  footer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  note: { flexShrink: 1 },
});
