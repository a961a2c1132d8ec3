import { MAX_EVENT_MINUTE } from '@cupside/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { Card } from '../../../components/Card.js';
import { Icon } from '../../../components/Icon.js';
import { IconButton } from '../../../components/IconButton.js';
import { Column, Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { FieldError } from '../../../components/TextField.js';
import { getValidationMessage } from '../../../i18n/errorMessages.js';
import { useStyles, useTheme } from '../../../theme/ThemeContext.js';
import { fontFamilies, TOUCH_TARGET } from '../../../theme/tokens.js';

/** The form's `minute`: stepped, typed, or left empty. */
export function MinuteField({ control, label }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { colors, isDark } = useTheme();
  const { field, fieldState } = useController({ control, name: 'minute' });
  const fieldLabel = label ?? t('match.minute');
  const minute = Number(field.value) || 0;
  return (
    <Column gap="xs">
      <Card variant="inset" style={styles.card}>
        <Row gap="xs">
          <Icon name="timer-outline" color="textSecondary" />
          <Text variant="bodyStrong" maxFontSizeMultiplier={1.4} style={styles.label}>
            {fieldLabel}
          </Text>
          <IconButton
            icon="minus"
            label={t('common.decrease', { label: fieldLabel })}
            disabled={minute <= 0}
            onPress={() => field.onChange(minute - 1)}
          />
          <TextInput
            aria-label={fieldLabel}
            value={String(field.value ?? '')}
            onChangeText={field.onChange}
            inputMode="numeric"
            maxLength={3}
            placeholder="–"
            placeholderTextColor={colors.textTertiary}
            selectionColor={colors.accentOutline}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            maxFontSizeMultiplier={1.3}
            selectTextOnFocus
            style={styles.input}
          />
          <IconButton
            icon="plus"
            label={t('common.increase', { label: fieldLabel })}
            disabled={minute >= MAX_EVENT_MINUTE}
            onPress={() => field.onChange(minute + 1)}
          />
        </Row>
      </Card>
      <FieldError message={fieldState.error && getValidationMessage(fieldState.error.message)} />
    </Column>
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    card: { padding: spacing.xs, paddingLeft: spacing.md },
    label: { flex: 1, marginLeft: spacing.xs },
    input: {
      width: 60,
      minHeight: TOUCH_TARGET,
      padding: 0,
      textAlign: 'center',
      color: colors.text,
      fontFamily: fontFamilies[800],
      fontSize: 24,
    },
  });
