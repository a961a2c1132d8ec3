import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useAdapters } from '../adapters/AdaptersContext.js';
import { formatDate, formatTime } from '../i18n/formatDates.js';
import { useStyles } from '../theme/ThemeContext.js';
import { Button } from './Button.js';
import { formatFieldValue, parseFieldValue } from './dateTimeValues.js';
import { Icon } from './Icon.js';
import { Sheet } from './overlay/Sheet.js';
import { Column } from './Stack.js';
import { Text } from './Text.js';
import { FieldError } from './TextField.js';
import { Touchable } from './Touchable.js';

function PickerSheet({ value, onChange, onClose, ...pickerProps }) {
  const { t } = useTranslation();
  const { InlinePicker } = useAdapters().dateTimePicker;
  const [selectedDate, setSelectedDate] = useState(value);

  function handleConfirm() {
    onClose();
    onChange(selectedDate);
  }

  return (
    <Sheet
      title={pickerProps.label}
      onClose={onClose}
      footer={<Button label={t('dateTimeField.confirm')} onPress={handleConfirm} />}
    >
      <InlinePicker {...pickerProps} value={selectedDate} onChange={setSelectedDate} />
    </Sheet>
  );
}

/**
 * `value` is `YYYY-MM-DD` when `mode` is `date`, `HH:mm` when it is `time`, or `null`. `minimumDate` is `YYYY-MM-DD`.
 * `dateFormat` is a format name of `formatDate`.
 */
export function DateTimeField({ label, mode, value, minimumDate, dateFormat = 'day', errorMessage, onChange, style }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { openDialog } = useAdapters().dateTimePicker;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const date = parseFieldValue(value, mode);
  const earliestDate = parseFieldValue(minimumDate, 'date') ?? undefined;
  const initialDate = date ?? new Date();
  const pickerProps = {
    label,
    mode,
    value: earliestDate > initialDate ? earliestDate : initialDate,
    minimumDate: earliestDate,
    onChange: (selectedDate) => onChange(formatFieldValue(selectedDate, mode)),
  };
  const valueText = date && (mode === 'date' ? formatDate(value, dateFormat) : formatTime(date));
  const shownText = valueText ?? t(`dateTimeField.placeholder.${mode}`);

  function openPicker() {
    Keyboard.dismiss();
    if (openDialog) openDialog(pickerProps);
    else setIsSheetOpen(true);
  }

  return (
    <Column gap="sm" style={style}>
      <Text variant="label">{label}</Text>
      <Touchable
        aria-label={label}
        accessibilityValue={{ text: shownText }}
        onPress={openPicker}
        style={[styles.frame, Boolean(errorMessage) && styles.invalid]}
      >
        <Icon name={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'} color="textSecondary" />
        <Text weight={500} color={date ? 'text' : 'textTertiary'} maxFontSizeMultiplier={1.5} style={styles.value}>
          {shownText}
        </Text>
        {Boolean(errorMessage) && <Icon name="alert-circle" color="error" />}
      </Touchable>
      <FieldError message={errorMessage} />
      {isSheetOpen && <PickerSheet {...pickerProps} onClose={() => setIsSheetOpen(false)} />}
    </Column>
  );
}

const createStyles = ({ colors, spacing, radii }) =>
  StyleSheet.create({
    frame: {
      minHeight: 50,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      borderRadius: radii.md,
      borderWidth: 1,
      borderColor: colors.fieldOutline,
      backgroundColor: colors.card,
    },
    invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
    value: { flex: 1 },
  });
