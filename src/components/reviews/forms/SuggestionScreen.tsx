import { Controller, FormProvider, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useApp } from '@/components/app/runtimeContext';
import { ParkTypeChips } from '@/components/campgrounds/ChoiceChips';
import { Field, FormTextField } from '@/components/ui';
import { submitSuggestion } from '@/lib/reviews/contributions';
import {
  getSuggestionValues,
  suggestionSchema,
  type SuggestionInput,
  type SuggestionValues,
} from '@/lib/reviews/forms';

import { VerificationGate } from '../VerificationGate';
import { ContributionForm } from './ContributionForm';
import { ParkFactsFields } from './ParkFactsFields';
import { PositionField } from './PositionField';

function SuggestionFields({
  control,
}: {
  control: Control<SuggestionValues, unknown, SuggestionInput>;
}) {
  const { t } = useTranslation('reviews', { keyPrefix: 'suggestion' });
  return (
    <>
      <FormTextField control={control} name="name" label={t('name')} autoCapitalize="words" />
      <Controller
        control={control}
        name="position"
        render={({ field, fieldState }) => (
          <PositionField
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Field label={t('types')}>
        <Controller
          control={control}
          name="types"
          render={({ field }) => (
            <ParkTypeChips label={t('types')} value={field.value} onChange={field.onChange} />
          )}
        />
      </Field>
      <ParkFactsFields>
        <FormTextField control={control} name="phone" label={t('phone')} inputMode="tel" />
        <FormTextField
          control={control}
          name="website"
          label={t('website')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </ParkFactsFields>
    </>
  );
}

export function SuggestionScreen() {
  const { t } = useTranslation('reviews', { keyPrefix: 'suggestion' });
  const app = useApp();
  return (
    <VerificationGate title={t('title')}>
      <ContributionForm
        kind="suggestion"
        title={t('title')}
        submitLabel={t('submit')}
        successMessage={t('success')}
        schema={suggestionSchema}
        getValues={(write) => getSuggestionValues(write?.body)}
        onSubmit={(id, suggestion) => submitSuggestion(app, id, suggestion)}
      >
        {(form) => (
          <FormProvider {...form}>
            <SuggestionFields control={form.control} />
          </FormProvider>
        )}
      </ContributionForm>
    </VerificationGate>
  );
}
