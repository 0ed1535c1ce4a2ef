import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useApp, useServices } from '@/components/app/runtimeContext';
import { Chip, ChipGroup, FormTextField, SubmitButton, Text, useGoBack } from '@/components/ui';
import type { LatLng } from '@/lib/geo/geometry';
import { alertSchema, type AlertValues } from '@/lib/moderation/alertForm';
import { TRAFFIC_KINDS } from '@/lib/traffic/trafficAlert';

import { FormSheet } from './FormSheet';
import { PlacementScreen } from './PlacementScreen';
import { useModerationAction } from './useModerationAction';

function AlertSheet({ position, onClose }: { position: LatLng; onClose(): void }) {
  const { t } = useTranslation(['moderation', 'traffic']);
  const { api } = useApp();
  const goBack = useGoBack();
  const [id] = useState(useServices().createUuid);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(alertSchema),
    defaultValues: { kind: 'jam' as const, roadName: '' },
  });
  const { value: kind, onChange: setKind } = useController({ control, name: 'kind' }).field;
  const mutation = useModerationAction({
    send: (values: AlertValues) => api.post('/traffic', { body: { id, ...values, ...position } }),
    describeSuccess: () => t('alerts.saved'),
    onSuccess() {
      onClose();
      goBack();
    },
    isForm: true,
  });

  return (
    <FormSheet
      title={t('alerts.add')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <SubmitButton
          label={t('alerts.form.save')}
          mutation={mutation}
          onPress={handleSubmit((values) => mutation.mutate(values))}
        />
      }
    >
      <ChipGroup label={t('alerts.form.kind')} role="radiogroup">
        {TRAFFIC_KINDS.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={t(`traffic:alerts.${option}`)}
            isSelected={option === kind}
            onPress={() => setKind(option)}
          />
        ))}
      </ChipGroup>
      <FormTextField
        control={control}
        name="roadName"
        label={t('alerts.form.roadName')}
        hint={t('alerts.form.roadNameHint')}
      />
      <Text variant="support" color="textSecondary">
        {t(kind === 'closure' ? 'alerts.form.closureEffect' : 'alerts.form.warningEffect')}
      </Text>
    </FormSheet>
  );
}

export function NewAlertScreen() {
  const { t } = useTranslation('moderation', { keyPrefix: 'alerts' });
  return (
    <PlacementScreen
      title={t('add')}
      hint={t('placeHint')}
      renderForm={(position, onClose) => <AlertSheet position={position} onClose={onClose} />}
    />
  );
}
