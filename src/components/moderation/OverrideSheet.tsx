import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useApp } from '@/components/app/runtimeContext';
import {
  Chip,
  ChipGroup,
  describeRequestError,
  FormMeasurementField,
  FormNumberField,
  FormTextField,
  SubmitButton,
  useGoBack,
  useUnitSystem,
} from '@/components/ui';
import { hasErrorStatus } from '@/lib/api/errors';
import type { LatLng } from '@/lib/geo/geometry';
import {
  createOverrideSchema,
  getOverrideValues,
  OVERRIDE_FIGURES,
  OVERRIDE_KINDS,
  type OverrideInput,
} from '@/lib/moderation/overrideForm';
import type { RestrictionReport } from '@/lib/moderation/types';
import { unitSymbols } from '@/lib/units';

import { FormSheet } from './FormSheet';
import { useModerationAction } from './useModerationAction';

interface OverrideSheetProps {
  position: LatLng;
  /** The report to accept. Without one, the moderator chooses the kind. */
  report?: RestrictionReport;
  onClose(): void;
}

export function OverrideSheet({ position, report, onClose }: OverrideSheetProps) {
  const { t } = useTranslation('moderation');
  const { api } = useApp();
  const unitSystem = useUnitSystem();
  const goBack = useGoBack();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createOverrideSchema(unitSystem)),
    defaultValues: getOverrideValues(unitSystem, report),
  });
  const { value: kind, onChange: setKind } = useController({ control, name: 'kind' }).field;
  const { field } = OVERRIDE_FIGURES[kind];
  const limitProps = { control, label: t('overrides.form.limit') };

  function saveOverride(input: OverrideInput) {
    if (!report) {
      return api.post('/moderation/restriction-overrides', { body: { ...input, ...position } });
    }
    return api.post('/moderation/restriction-reports/{report_id}/accept', {
      path: { report_id: report.id },
      body: { limitM: input.limitM, limitKg: input.limitKg, ...position },
    });
  }

  const mutation = useModerationAction({
    send: saveOverride,
    describeSuccess: () => t('overrides.saved'),
    onSuccess() {
      onClose();
      goBack();
    },
    isForm: true,
  });

  function describeError(error: Error) {
    const isOffRoad =
      hasErrorStatus(error, 400) && ('lat' in error.fieldErrors || 'roadName' in error.fieldErrors);
    return isOffRoad ? t('overrides.form.noRoad') : describeRequestError(error);
  }

  return (
    <FormSheet
      title={report ? t(`kinds.${report.kind}`) : t('overrides.add')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <SubmitButton
          label={t('overrides.form.save')}
          mutation={mutation}
          describeError={describeError}
          onPress={handleSubmit((input) => mutation.mutate(input))}
        />
      }
    >
      {!report && (
        <ChipGroup label={t('overrides.form.kind')} role="radiogroup">
          {OVERRIDE_KINDS.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={t(`kinds.${option}`)}
              isSelected={option === kind}
              onPress={() => setKind(option)}
            />
          ))}
        </ChipGroup>
      )}
      {field === 'dimension' && (
        <FormMeasurementField
          {...limitProps}
          name="dimension"
          hint={t('overrides.form.limitHint')}
        />
      )}
      {field === 'weight' && (
        <FormNumberField {...limitProps} name="weight" suffix={unitSymbols[unitSystem].weight} />
      )}
      {field === 'radius' && (
        <FormNumberField
          control={control}
          name="radius"
          label={t('overrides.form.radius')}
          suffix={unitSymbols[unitSystem].distance}
        />
      )}
      {!report && <FormTextField control={control} name="note" label={t('overrides.form.note')} />}
    </FormSheet>
  );
}
