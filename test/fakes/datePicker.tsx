import { createElement } from 'react';

import type { DatePickerProps } from '@/lib/services/datePicker';

/** A host element, because the Node tests load this module and cannot import React Native. */
export function FakeDatePicker({ value, onChange }: DatePickerProps) {
  return createElement('TextInput', { testID: 'date-picker', value, onChangeText: onChange });
}
