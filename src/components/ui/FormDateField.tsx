import { useCallback, useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Keyboard, Pressable } from 'react-native';

import { useServices } from '@/components/app/runtimeContext';
import { radii, sizes, spacing } from '@/lib/theme';
import { formatDate } from '@/lib/units';

import { Field, type FieldProps } from './Field';
import type { FormBinding } from './FormFields';
import { Icon } from './Icon';
import { Text } from './Text';
import { createStyles, useTheme } from './theme';

type FormDateFieldProps<Values extends FieldValues, Output> = FormBinding<Values, string, Output> &
  Omit<FieldProps, 'error'> & { maximumDate?: string };

/** Edits a `YYYY-MM-DD` date with the platform's picker. */
export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  maximumDate,
  ...fieldProps
}: FormDateFieldProps<Values, Output>) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const { DatePicker } = useServices();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const closePicker = useCallback(() => setIsOpen(false), []);

  function togglePicker() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <Pressable
        role="button"
        aria-label={`${fieldProps.label}, ${formatDate(value)}`}
        aria-expanded={isOpen}
        onPress={togglePicker}
        style={({ pressed }) => [
          styles.button,
          fieldState.invalid && styles.invalid,
          pressed && styles.pressed,
        ]}
      >
        <Text style={styles.value}>{formatDate(value)}</Text>
        <Icon name="calendar-outline" />
      </Pressable>
      {isOpen && (
        <DatePicker
          label={fieldProps.label}
          value={value}
          maximumDate={maximumDate}
          colorScheme={scheme}
          onChange={onChange}
          onClose={closePicker}
        />
      )}
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.search,
    paddingHorizontal: 14,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.errorText },
  pressed: { backgroundColor: colors.surfacePressed },
  value: { flex: 1 },
}));
