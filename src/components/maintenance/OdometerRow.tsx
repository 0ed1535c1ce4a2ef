import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useApp } from '@/components/app/runtimeContext';
import { FormNumberField, ListRow, ModalSheet, SubmitButton, useUnitSystem } from '@/components/ui';
import { createOdometerFormSchema } from '@/lib/maintenance/formSchemas';
import { formatOdometer, toOdometerInput, unitSymbols } from '@/lib/units';
import { isTrailer, type RvProfile } from '@/lib/vehicles/rvProfile';
import { updateRv } from '@/lib/vehicles/rvRepository';

import { useConfirmReading } from './useConfirmReading';

function OdometerSheet({ rv, onClose }: { rv: RvProfile; onClose: () => void }) {
  const { t } = useTranslation(['maintenance', 'ui']);
  const app = useApp();
  const unitSystem = useUnitSystem();
  const confirmReading = useConfirmReading(rv);
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(createOdometerFormSchema(unitSystem)),
    defaultValues: { odometerKm: toOdometerInput(rv.odometerKm, unitSystem) },
  });
  const update = useMutation({
    mutationFn: (odometerKm: number) => updateRv(app, rv, { odometerKm }),
    onSuccess: onClose,
  });
  const submit = handleSubmit(async ({ odometerKm }) => {
    if (await confirmReading(odometerKm)) update.mutate(odometerKm);
  });

  return (
    <ModalSheet
      isVisible
      title={t('odometer.update')}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
      footer={<SubmitButton label={t('ui:save')} mutation={update} onPress={submit} />}
    >
      <FormNumberField
        control={control}
        name="odometerKm"
        label={t('odometer.reading')}
        hint={isTrailer(rv.type) ? t('odometer.trailerHint') : undefined}
        suffix={unitSymbols[unitSystem].distance}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => submit()}
      />
    </ModalSheet>
  );
}

export function OdometerRow({ rv }: { rv: RvProfile }) {
  const { t } = useTranslation('maintenance', { keyPrefix: 'odometer' });
  const unitSystem = useUnitSystem();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        icon="speedometer-outline"
        title={t('label')}
        value={rv.odometerKm === null ? t('notSet') : formatOdometer(rv.odometerKm, unitSystem)}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <OdometerSheet rv={rv} onClose={() => setIsEditing(false)} />}
    </>
  );
}
