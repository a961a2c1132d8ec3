import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { parseFieldValue } from '../../src/components/dateTimeValues.js';

function InlinePicker({ mode, onChange }) {
  return <TextInput testID="date-time-picker" onChangeText={(text) => onChange(parseFieldValue(text, mode))} />;
}

export const fakeDateTimePicker = { InlinePicker };

/** Sets the `DateTimeField` named `label` to `value`, which is `YYYY-MM-DD` or `HH:mm`. */
export async function pickDateTime(label, value) {
  fireEvent.press(await screen.findByRole('button', { name: label }));
  fireEvent.changeText(await screen.findByTestId('date-time-picker'), value);
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}
