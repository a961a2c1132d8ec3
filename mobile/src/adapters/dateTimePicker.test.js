import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { dateTimePicker } from './dateTimePicker.js';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Opens the platform's picker, and returns the props that the library received. */
function openPicker(props) {
  if (Platform.OS === 'android') {
    dateTimePicker.openDialog(props);
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }
  render(<dateTimePicker.InlinePicker {...props} />);
  return screen.UNSAFE_getByType(NativePicker).props;
}

test('the selected date is reported without the native event', () => {
  const onChange = jest.fn();
  const selectedDate = new Date(2027, 5, 12);
  const { onValueChange } = openPicker({ mode: 'date', value: new Date(2027, 5, 1), onChange });

  onValueChange({ nativeEvent: { timestamp: selectedDate.getTime(), utcOffset: 0 } }, selectedDate);

  expect(onChange).toHaveBeenCalledWith(selectedDate);
});
