import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Card,
  FormMeasurementField,
  FormNumberField,
  FormSwitchRow,
  FormTextField,
  Section,
  SectionHeader,
  UnitSystemControl,
} from '@/components/ui';
import { unitSymbols, type UnitSystem } from '@/lib/units';
import {
  convertRvFormValues,
  isPlausible,
  MAX_RV_NAME_LENGTH,
  readMeasurement,
  toRvFormValues,
  type MeasurementName,
  type RvDetails,
  type RvFormContext,
  type RvFormValues,
} from '@/lib/vehicles/rvForm';
import { hasSecondVehicle, isTrailer } from '@/lib/vehicles/rvProfile';

import { RvDiagram } from './RvDiagram';
import { RvTypePicker } from './RvTypePicker';

interface RvFormFieldsProps {
  form: UseFormReturn<RvFormValues, unknown, RvDetails>;
  context: RvFormContext;
  /** A saved RV's odometer is updated in the Garage, which checks for a lower reading. */
  hasOdometerField: boolean;
}

export function RvFormFields({ form, context, hasOdometerField }: RvFormFieldsProps) {
  const { t } = useTranslation('vehicles', { keyPrefix: 'form' });
  const { control } = form;
  const values = useWatch({ control }) as RvFormValues;
  const symbols = unitSymbols[context.unitSystem];
  const secondVehicle = isTrailer(values.type) ? 'towVehicle' : 'towedVehicle';

  function getPlausibleValue(name: MeasurementName): number | null {
    const result = readMeasurement(values, name, context);
    return result.ok && isPlausible(name, result.value) ? result.value : null;
  }

  function convertUnits(unitSystem: UnitSystem) {
    const convertedValues = convertRvFormValues(values, context, unitSystem);
    form.reset(toRvFormValues({ ...context, unitSystem }));
    form.reset(convertedValues, { keepDefaultValues: true });
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('name')}
        placeholder={t('namePlaceholder')}
        maxLength={MAX_RV_NAME_LENGTH}
        autoCapitalize="words"
      />
      <RvTypePicker
        value={values.type}
        onChange={(type) => form.setValue('type', type, { shouldDirty: true })}
      />

      <SectionHeader title={t('size')} />
      <UnitSystemControl onChange={convertUnits} />
      <Card>
        <RvDiagram
          type={values.type}
          towing={values.towing}
          heightM={getPlausibleValue('heightM')}
          lengthM={getPlausibleValue('lengthM')}
          towLengthM={getPlausibleValue('towLengthM')}
        />
      </Card>
      <FormMeasurementField
        control={control}
        name="heightM"
        label={t('height')}
        hint={t('heightHint')}
      />
      <FormMeasurementField
        control={control}
        name="lengthM"
        label={t('length')}
        hint={t('lengthHint')}
      />
      <FormNumberField
        control={control}
        name="weightKg"
        label={t('weight')}
        hint={t('weightHint')}
        suffix={symbols.weight}
      />
      <FormMeasurementField
        control={control}
        name="widthM"
        label={t('width')}
        hint={t('widthHint')}
      />
      {hasOdometerField && (
        <FormNumberField
          control={control}
          name="odometerKm"
          label={t('odometer')}
          hint={t('odometerHint')}
          suffix={symbols.distance}
        />
      )}

      <Section>
        <FormSwitchRow
          control={control}
          name="carriesPropane"
          icon="mci:propane-tank-outline"
          title={t('carriesPropane')}
          subtitle={t('carriesPropaneHint')}
        />
        {!isTrailer(values.type) && (
          <FormSwitchRow
            control={control}
            name="towing"
            icon="car-outline"
            title={t('towing')}
            subtitle={t('towingHint')}
          />
        )}
      </Section>

      {hasSecondVehicle(values) && (
        <>
          <SectionHeader title={t(`${secondVehicle}.title`)} />
          <FormMeasurementField
            control={control}
            name="towLengthM"
            label={t(`${secondVehicle}.length`)}
            hint={t(`${secondVehicle}.lengthHint`)}
          />
          <FormNumberField
            control={control}
            name="towWeightKg"
            label={t(`${secondVehicle}.weight`)}
            hint={t(`${secondVehicle}.weightHint`)}
            suffix={symbols.weight}
          />
        </>
      )}
    </>
  );
}
