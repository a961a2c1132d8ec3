import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../components/Chip.js';
import { DateTimeField } from '../../../components/DateTimeField.js';
import { StepperRow, SwitchRow } from '../../../components/OptionRows.js';
import { Column, Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { FieldError } from '../../../components/TextField.js';
import { getValidationMessage } from '../../../i18n/errorMessages.js';
import { spacing } from '../../../theme/tokens.js';

function useOption(control, name) {
  const { field, fieldState } = useController({ control, name });
  const message = fieldState.error?.message;
  return { value: field.value, onChange: field.onChange, errorMessage: message && getValidationMessage(message) };
}

export function DateTimeOption({ control, name, ...props }) {
  return <DateTimeField {...useOption(control, name)} {...props} />;
}

export function StepperOption({ control, name, ...rowProps }) {
  const { value, onChange } = useOption(control, name);
  return <StepperRow value={value} onChange={onChange} {...rowProps} />;
}

export function SwitchOption({ control, name, ...rowProps }) {
  const { value, onChange } = useOption(control, name);
  return <SwitchRow value={value} onChange={onChange} {...rowProps} />;
}

/** Any number of `choices`, each `{ value, label }`. The selection keeps their order. */
export function ChipsOption({ control, name, label, choices, isFlexible }) {
  const { value: selectedValues, onChange, errorMessage } = useOption(control, name);

  function toggleValue(toggledValue) {
    const isSelected = (value) =>
      value === toggledValue ? !selectedValues.includes(value) : selectedValues.includes(value);
    onChange(choices.map(({ value }) => value).filter(isSelected));
  }

  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      <Row isWrapped role="group" aria-label={label} style={!isFlexible && styles.chips}>
        {choices.map((choice) => (
          <Chip
            key={choice.value}
            role="checkbox"
            isFlexible={isFlexible}
            label={choice.label}
            isSelected={selectedValues.includes(choice.value)}
            onPress={() => toggleValue(choice.value)}
          />
        ))}
      </Row>
      <FieldError message={errorMessage} />
    </Column>
  );
}

const styles = StyleSheet.create({ chips: { columnGap: spacing.sm } });
