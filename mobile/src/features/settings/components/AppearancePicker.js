import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon.js';
import { Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { ThemeScope, useStyles } from '../../../theme/ThemeContext.js';

const SCHEMES_BY_APPEARANCE = { system: ['light', 'dark'], light: ['light'], dark: ['dark'] };

function PageThumbnail() {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.page}>
      <View style={styles.accentBar} />
      <View style={styles.textBar} />
      <View style={[styles.textBar, styles.shortBar]} />
    </View>
  );
}

export function AppearancePicker({ value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Row role="radiogroup" aria-label={t('settings.appearance')} gap="md" padding="md" align="flex-start">
      {Object.entries(SCHEMES_BY_APPEARANCE).map(([appearance, schemes]) => {
        const isSelected = appearance === value;
        const label = t(`settings.appearances.${appearance}`);
        return (
          <Touchable
            key={appearance}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onChange(appearance)}
            style={styles.option}
          >
            <Row align="stretch" style={[styles.preview, isSelected && styles.selectedPreview]}>
              {schemes.map((scheme) => (
                <ThemeScope key={scheme} scheme={scheme}>
                  <PageThumbnail />
                </ThemeScope>
              ))}
            </Row>
            <Row gap="xs" justify="center" isWrapped>
              <Icon
                name={isSelected ? 'check-circle' : 'circle-outline'}
                size={18}
                color={isSelected ? 'accentText' : 'textTertiary'}
              />
              <Text variant="label" color={isSelected ? 'text' : 'textSecondary'} maxFontSizeMultiplier={1.5}>
                {label}
              </Text>
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

const createStyles = ({ colors, spacing, radii }) =>
  StyleSheet.create({
    option: { flex: 1, gap: spacing.sm },
    preview: { height: 72, borderRadius: radii.sm, borderWidth: 2, borderColor: colors.outline, overflow: 'hidden' },
    selectedPreview: { borderColor: colors.accentOutline },
    page: { flex: 1, gap: 6, padding: spacing.sm, justifyContent: 'center', backgroundColor: colors.page },
    accentBar: { height: 16, borderRadius: 4, backgroundColor: colors.accent },
    textBar: { height: 6, borderRadius: 3, backgroundColor: colors.neutralEdge },
    shortBar: { width: '60%' },
  });
