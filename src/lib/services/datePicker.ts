import type { ColorScheme } from '@/lib/theme';

/** The platform's date picker, which is open while it is mounted. Dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  label: string;
  value: string;
  maximumDate?: string;
  colorScheme: ColorScheme;
  onChange: (date: string) => void;
  onClose: () => void;
}
