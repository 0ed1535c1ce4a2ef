import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns';
import { useMemo } from 'react';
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
  const maximum = useMemo(
    () => (maximumDate === undefined ? undefined : parseISO(maximumDate)),
    [maximumDate],
  );
  return (
    <DateTimePicker
      aria-label={label}
      mode="date"
      display={Platform.select({ ios: 'inline', default: 'default' })}
      value={parseISO(value)}
      maximumDate={maximum}
      themeVariant={colorScheme}
      accentColor={palettes[colorScheme].accentText}
      onValueChange={(_, date) => {
        // Android's dialog has closed by now, and would reopen if the picker stayed mounted.
        if (Platform.OS === 'android') onClose();
        onChange(toCalendarDate(date));
      }}
      onDismiss={onClose}
    />
  );
}
