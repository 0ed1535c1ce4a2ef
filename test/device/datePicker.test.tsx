import DateTimePicker from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker } from '@/device/datePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

function renderPicker() {
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  render(<DatePicker label="Date" value="2024-03-10" colorScheme="light" {...handlers} />);
  return { ...handlers, nativeProps: screen.UNSAFE_getByType(DateTimePicker).props };
}

test('opens at local midnight of the calendar date', () => {
  expect(renderPicker().nativeProps.value).toEqual(new Date(2024, 2, 10));
});

test('reports the local date, even late in the day', () => {
  const { nativeProps, onChange } = renderPicker();

  nativeProps.onValueChange({}, new Date(2024, 2, 11, 23, 59));

  expect(onChange).toHaveBeenCalledWith('2024-03-11');
});

test('closes after a choice only on Android, where it is a dialog', () => {
  const { nativeProps, onClose } = renderPicker();

  nativeProps.onValueChange({}, new Date(2024, 2, 11));

  expect(onClose).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
