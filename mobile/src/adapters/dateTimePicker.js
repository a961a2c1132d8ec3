import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from '../theme/ThemeContext.js';
import { logError } from './logError.js';

function openDialog({ mode, value, minimumDate, onChange }) {
  DateTimePickerAndroid.open({
    mode,
    value,
    minimumDate,
    is24Hour: getCalendars()[0].uses24hourClock ?? undefined,
    onValueChange: (_event, date) => onChange(date),
    onError: logError,
  });
}

function InlinePicker({ label, mode, value, minimumDate, onChange }) {
  const { colors, isDark } = useTheme();
  return (
    <NativePicker
      accessibilityLabel={label}
      mode={mode}
      value={value}
      minimumDate={minimumDate}
      display={mode === 'date' ? 'inline' : 'spinner'}
      accentColor={colors.accentText}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(_event, date) => onChange(date)}
      style={styles.picker}
    />
  );
}

/**
 * Has either `openDialog(props)`, for a system dialog, or an `InlinePicker` component for the app to present.
 * Both take `{ label, mode, value, minimumDate, onChange }`, with `Date` values.
 */
export const dateTimePicker = Platform.OS === 'android' ? { openDialog } : { InlinePicker };

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
