import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useStyles, useTheme } from '../theme/ThemeContext.js';
import { fontFamilies } from '../theme/tokens.js';
import { Icon } from './Icon.js';
import { Column, Row } from './Stack.js';
import { Text } from './Text.js';
import { useAnnouncement } from './useAnnouncement.js';

export function FieldError({ message }) {
  useAnnouncement(message);
  return (
    Boolean(message) && (
      <Text variant="label" color="error" role="alert">
        {message}
      </Text>
    )
  );
}

export function TextField({ label, icon, hint, errorMessage, isValid, onBlur, style, inputStyle, ...inputProps }) {
  const styles = useStyles(createStyles);
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Column gap="sm" style={style}>
      <Text variant="label">{label}</Text>
      <Row gap="sm" style={[styles.frame, isFocused && styles.focused, Boolean(errorMessage) && styles.invalid]}>
        {icon && <Icon name={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textTertiary}
          selectionColor={colors.accentOutline}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multiline, inputStyle]}
          {...inputProps}
        />
        {Boolean(errorMessage) && !inputProps.multiline && <Icon name="alert-circle" color="error" />}
        {isValid && !errorMessage && <Icon name="check" color="success" />}
      </Row>
      <FieldError message={errorMessage} />
      {Boolean(hint) && !errorMessage && (
        <Text variant="detail" color="textSecondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const createStyles = ({ colors, spacing, radii }) =>
  StyleSheet.create({
    frame: {
      paddingHorizontal: spacing.md,
      borderRadius: radii.md,
      borderWidth: 1,
      borderColor: colors.fieldOutline,
      backgroundColor: colors.card,
    },
    focused: { borderColor: colors.accentOutline, boxShadow: `0 0 0 1px ${colors.accentOutline}` },
    invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 48,
      padding: 0,
      color: colors.text,
      fontFamily: fontFamilies[500],
      fontSize: 16,
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
    multiline: { minHeight: 104, paddingVertical: spacing.md, textAlignVertical: 'top' },
  });
