import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { Chip, ChipGroup, Field, type IconName } from '@/components/ui';

interface SingleChoiceFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  options: { value: string | boolean; label: string; icon?: IconName }[];
  /** Whether pressing the chosen option again sets the field to null. */
  isOptional?: boolean;
}

export function SingleChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
  isOptional = false,
}: SingleChoiceFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} error={fieldState.error?.message}>
      <ChipGroup role="radiogroup" label={label}>
        {options.map(({ value, ...chipProps }) => (
          <Chip
            key={String(value)}
            {...chipProps}
            role="radio"
            isSelected={field.value === value}
            onPress={() => field.onChange(isOptional && field.value === value ? null : value)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
