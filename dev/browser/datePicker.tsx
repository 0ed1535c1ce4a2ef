import type { DatePickerProps } from '@/lib/services/datePicker';

export function DatePicker({ label, value, maximumDate, colorScheme, onChange }: DatePickerProps) {
  return (
    <input
      type="date"
      aria-label={label}
      defaultValue={value}
      max={maximumDate}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{ colorScheme, fontSize: 16, padding: 12 }}
    />
  );
}
