import { formatFieldValue, parseFieldValue } from '../../../mobile/src/components/dateTimeValues.js';
import { useTheme } from '../../../mobile/src/theme/ThemeContext.js';
import { fontFamilies } from '../../../mobile/src/theme/tokens.js';

function InlinePicker({ label, mode, value, minimumDate, onChange }) {
  const { colors, isDark, radii, spacing } = useTheme();
  const colorScheme = isDark ? 'dark' : 'light';

  function handleChange(event) {
    const date = parseFieldValue(event.target.value, mode);
    if (date) onChange(date);
  }

  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={formatFieldValue(value, mode)}
      min={minimumDate && formatFieldValue(minimumDate, mode)}
      onChange={handleChange}
      style={{
        padding: spacing.lg,
        border: `1px solid ${colors.fieldOutline}`,
        borderRadius: radii.md,
        background: colors.card,
        color: colors.text,
        colorScheme,
        font: `20px ${fontFamilies[600]}`,
      }}
    />
  );
}

export const browserDateTimePicker = { InlinePicker };
