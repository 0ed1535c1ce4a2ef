import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spacing } from '@/lib/theme';
import { unitSymbols, type DimensionInput } from '@/lib/units';

import { Field, type FieldProps } from './Field';
import { SwitchRow, type SwitchRowProps } from './ListRow';
import { Input, TextField, type TextFieldProps } from './TextField';
import { createStyles } from './theme';
import { useUnitSystem } from './useSettings';

/** Binds a component to the react-hook-form field `name`, which holds a `Value`. */
export interface FormBinding<Values extends FieldValues, Value, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
}

type FormTextFieldProps<Values extends FieldValues, Output> = FormBinding<
  Values,
  string | undefined,
  Output
> &
  Omit<TextFieldProps, 'value' | 'onChangeText' | 'error' | 'ref'>;

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}

/** Holds the typed text; the form's schema parses it. */
export function FormNumberField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
) {
  return <FormTextField<Values, Output> inputMode="decimal" autoCorrect={false} {...props} />;
}

/** Edits a `DimensionInput` as feet and inches, or as metres, according to the unit setting. */
export function FormMeasurementField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormBinding<Values, DimensionInput, Output> & Omit<FieldProps, 'error'>) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const unitSystem = useUnitSystem();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const { amount, inches }: DimensionInput = value;
  const { label, hint } = fieldProps;
  const error = fieldState.error?.message;
  const isImperial = unitSystem === 'imperial';
  const sharedProps = {
    onBlur,
    isInvalid: Boolean(error),
    accessibilityHint: error ?? hint,
    frameStyle: styles.part,
  };

  return (
    <Field {...fieldProps} error={error}>
      <View style={styles.parts}>
        <Input
          {...sharedProps}
          ref={ref}
          aria-label={t(isImperial ? 'measurement.feet' : 'measurement.meters', { label })}
          inputMode={isImperial ? 'numeric' : 'decimal'}
          suffix={unitSymbols[unitSystem].dimension}
          value={amount}
          onChangeText={(text) => onChange({ amount: text, inches })}
        />
        {isImperial && (
          <Input
            {...sharedProps}
            aria-label={t('measurement.inches', { label })}
            inputMode="decimal"
            suffix="in"
            value={inches}
            onChangeText={(text) => onChange({ amount, inches: text })}
          />
        )}
      </View>
    </Field>
  );
}

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: FormBinding<Values, boolean, Output> & Omit<SwitchRowProps, 'value' | 'onValueChange'>) {
  const { field } = useController({ control, name });
  return <SwitchRow value={field.value} onValueChange={field.onChange} {...rowProps} />;
}

const useStyles = createStyles(() => ({
  parts: { flexDirection: 'row', gap: spacing.sm },
  part: { flex: 1 },
}));
