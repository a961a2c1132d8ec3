import { ActivityIndicator, StyleSheet } from 'react-native';
import { useStyles, useTheme } from '../theme/ThemeContext.js';
import { TOUCH_TARGET } from '../theme/tokens.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { useIsTextLarge } from './useIsTextLarge.js';

const CONTENT_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  destructive: 'white',
  text: 'textSecondary',
  link: 'accentText',
  destructiveText: 'error',
};

export function Button({
  label,
  icon,
  trailingIcon,
  variant = 'primary',
  color: contentColor = CONTENT_COLORS[variant],
  maxFontScale = 2,
  isCompact,
  isLoading,
  disabled,
  style,
  ...props
}) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const hasIcons = !useIsTextLarge();
  const color = disabled ? 'textTertiary' : contentColor;
  const isFilled = ['primary', 'secondary', 'destructive'].includes(variant);
  const isSmall = isCompact || !isFilled;
  return (
    <Touchable
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      aria-label={label}
      style={[
        styles.button,
        isSmall && styles.compact,
        styles[variant],
        disabled && isFilled && styles.disabled,
        style,
      ]}
      {...props}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        hasIcons && icon && <Icon name={icon} color={color} size={isSmall ? 18 : 20} />
      )}
      <Text
        variant={isSmall ? 'label' : 'bodyStrong'}
        weight={isFilled ? 700 : 600}
        color={color}
        align="center"
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </Text>
      {hasIcons && trailingIcon && <Icon name={trailingIcon} color={color} size={isSmall ? 18 : 20} />}
    </Touchable>
  );
}

const createStyles = ({ colors, spacing, radii }) =>
  StyleSheet.create({
    button: {
      minHeight: 52,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.xl,
      paddingVertical: spacing.sm,
      borderRadius: radii.md,
    },
    compact: { minHeight: TOUCH_TARGET, gap: 6, paddingHorizontal: spacing.md },
    primary: { backgroundColor: colors.accent },
    secondary: { borderWidth: 1, borderColor: colors.fieldOutline },
    destructive: { backgroundColor: colors.live },
    disabled: { backgroundColor: colors.inset, borderColor: colors.outline },
    label: { flexShrink: 1 },
  });
