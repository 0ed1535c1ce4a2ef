import { TextInput } from 'react-native';

import type { DatePickerProps } from '@/lib/services/datePicker';

export function FakeDatePicker({ value, onChange }: DatePickerProps) {
  return <TextInput testID="date-picker" value={value} onChangeText={onChange} />;
}
