import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, type FormBinding } from '@/components/ui';
import { countCharacters, TEXT_LIMITS, type TextFieldName } from '@/lib/reviews/forms';

interface CountedTextFieldProps<Values extends FieldValues, Output> extends FormBinding<
  Values,
  string | undefined,
  Output
> {
  limits: TextFieldName;
  label: string;
  placeholder?: string;
}

/** A multi-line field that counts characters. It never truncates what the user typed or pasted. */
export function CountedTextField<Values extends FieldValues, Output>({
  limits,
  ...fieldProps
}: CountedTextFieldProps<Values, Output>) {
  const { t } = useTranslation('reviews', { keyPrefix: 'form' });
  const { min, max } = TEXT_LIMITS[limits];
  const length = countCharacters(useWatch({ control: fieldProps.control, name: fieldProps.name }));
  return (
    <FormTextField<Values, Output>
      multiline
      hint={length < min ? t('minimumHint', { min }) : t('characterCount', { length, max })}
      {...fieldProps}
    />
  );
}
