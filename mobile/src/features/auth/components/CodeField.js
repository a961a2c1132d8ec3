import { SIGN_IN_CODE_LENGTH } from '@cupside/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Column, Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { FieldError } from '../../../components/TextField.js';
import { getValidationMessage } from '../../../i18n/errorMessages.js';
import { useStyles, useTheme } from '../../../theme/ThemeContext.js';

/** Keeps the digits of `text`. A whole code pasted after `previousCode` replaces it. */
function extractCode(text, previousCode) {
  const digits = text.replace(/\D/g, '');
  const isPasteAppended = digits.startsWith(previousCode) && digits.length >= previousCode.length + SIGN_IN_CODE_LENGTH;
  return digits.slice(isPasteAppended ? previousCode.length : 0).slice(0, SIGN_IN_CODE_LENGTH);
}

/** The form's `code`, one box per digit. A single input covers the boxes, so that paste and autofill work. */
export function CodeField({ control, onComplete }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { field, fieldState } = useController({ control, name: 'code' });
  const { ref, value, onChange } = field;
  const message = fieldState.error?.message;
  const activeIndex = isFocused ? Math.min(value.length, SIGN_IN_CODE_LENGTH - 1) : null;

  function handleChangeText(text) {
    const code = extractCode(text, value);
    if (code === value) return;
    onChange(code);
    if (code.length === SIGN_IN_CODE_LENGTH) onComplete();
  }

  return (
    <Column gap="sm">
      <Text variant="label">{t('auth.code')}</Text>
      <View>
        <Row gap="sm" aria-hidden>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View key={index} style={[styles.box, index === activeIndex && styles.active, message && styles.invalid]}>
              <Text variant="title" isTabular>
                {value[index]}
              </Text>
            </View>
          ))}
        </Row>
        <TextInput
          ref={ref}
          aria-label={t('auth.code')}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          autoFocus
          caretHidden
          style={styles.input}
        />
      </View>
      <FieldError message={message && getValidationMessage(message)} />
    </Column>
  );
}

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    box: {
      flex: 1,
      height: 60,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.md,
      borderWidth: 1,
      borderColor: colors.fieldOutline,
      backgroundColor: colors.card,
    },
    active: { borderWidth: 2, borderColor: colors.accentOutline, backgroundColor: colors.accentTint },
    invalid: { borderColor: colors.error, backgroundColor: colors.errorTint },
    // iOS sends no touches to a view with an opacity of 0.01 or less.
    input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: colors.transparent, fontSize: 16 },
  });
