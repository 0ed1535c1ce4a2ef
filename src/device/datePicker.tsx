import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns';
import { useCallback } from 'react';
import { Platform } from 'react-native';

import type { DatePickerProps } from '@/lib/services/datePicker';
import { palettes } from '@/lib/theme';
import { toCalendarDate } from '@/lib/units';

/** An inline calendar on iOS, and a dialog on Android. */
export function DatePicker({
  label,
  value,
  maximumDate,
  colorScheme,
  onChange,
  onClose,
}: DatePickerProps) {
  // Android resets its open dialog whenever this callback's identity changes.
  const selectDate = useCallback(
    (_event: unknown, date: Date) => {
      if (Platform.OS === 'android') onClose();
      onChange(toCalendarDate(date));
    },
    [onChange, onClose],
  );

  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="date"
      display={Platform.select({ ios: 'inline', default: 'default' })}
      value={parseISO(value)}
      maximumDate={maximumDate === undefined ? undefined : parseISO(maximumDate)}
      themeVariant={colorScheme}
      accentColor={palettes[colorScheme].accentText}
      onValueChange={selectDate}
      onDismiss={onClose}
    />
  );
}
