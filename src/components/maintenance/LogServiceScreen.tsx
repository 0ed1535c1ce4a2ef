import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useApp } from '@/components/app/runtimeContext';
import {
  FormDateField,
  FormNumberField,
  FormTextField,
  Screen,
  SubmitButton,
  Text,
  useToast,
  useUnitSystem,
  useUnsavedChangesGuard,
} from '@/components/ui';
import { createServiceSchema, MAINTENANCE_LIMITS } from '@/lib/maintenance/formSchemas';
import { logService } from '@/lib/maintenance/maintenanceRepository';
import type { MaintenanceTask, ServiceDetails, ServiceLog } from '@/lib/maintenance/types';
import { toOdometerInput, unitSymbols } from '@/lib/units';
import type { RvProfile } from '@/lib/vehicles/rvProfile';

import { TaskLoader, type TaskRouteProps } from './MaintenanceLoader';
import { useConfirmReading } from './useConfirmReading';
import { useToday } from './useToday';

interface LogServiceFormProps {
  rv: RvProfile;
  task: MaintenanceTask;
  /** A log that the server refused, to correct and send again. */
  failedLog?: ServiceLog;
}

function LogServiceForm({ rv, task, failedLog }: LogServiceFormProps) {
  const { t } = useTranslation('maintenance');
  const app = useApp();
  const toast = useToast();
  const today = useToday();
  const unitSystem = useUnitSystem();
  const confirmReading = useConfirmReading(rv);
  const [logId] = useState(() => failedLog?.id ?? app.services.createUuid());
  const isReadingRequired = task.intervalKm !== null;
  const { doneAt, odometerKm, costCents, notes } = failedLog ?? {
    doneAt: today,
    odometerKm: rv.odometerKm,
    costCents: null,
    notes: '',
  };
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createServiceSchema({ today, unitSystem }, isReadingRequired)),
    defaultValues: {
      doneAt,
      odometerKm: toOdometerInput(odometerKm, unitSystem),
      costCents: costCents === null ? '' : (costCents / 100).toFixed(2),
      notes,
    },
  });
  const { leaveScreen } = useUnsavedChangesGuard(formState.isDirty);

  const saving = useMutation({
    mutationFn: (details: ServiceDetails) =>
      logService(app, { id: logId, rvId: rv.id, taskId: task.id, taskName: task.name, ...details }),
    onSuccess: () => {
      toast.show({ message: t('log.saved'), tone: 'success' });
      leaveScreen();
    },
  });
  const submit = handleSubmit(async (details) => {
    if (await confirmReading(details.odometerKm)) saving.mutate(details);
  });

  return (
    <Screen
      title={t('logService')}
      subtitle={task.name}
      footer={<SubmitButton label={t('log.save')} mutation={saving} onPress={submit} />}
    >
      <FormDateField control={control} name="doneAt" label={t('log.date')} maximumDate={today} />
      <FormNumberField
        control={control}
        name="odometerKm"
        label={t(isReadingRequired ? 'odometer.label' : 'log.odometerOptional')}
        suffix={unitSymbols[unitSystem].distance}
      />
      <FormNumberField
        control={control}
        name="costCents"
        label={t('log.cost')}
        leading={<Text color="textMuted">$</Text>}
      />
      <FormTextField
        control={control}
        name="notes"
        label={t('task.notes')}
        placeholder={t('log.notesPlaceholder')}
        multiline
        maxLength={MAINTENANCE_LIMITS.notesLength}
      />
    </Screen>
  );
}

export function LogServiceScreen({ taskId, failedWriteId }: TaskRouteProps) {
  const { t } = useTranslation('maintenance');
  return (
    <TaskLoader taskId={taskId} failedWriteId={failedWriteId} title={t('logService')}>
      {({ task }, { rv, logs }) => (
        <LogServiceForm
          rv={rv}
          task={task}
          failedLog={logs.find(({ id }) => id === failedWriteId)}
        />
      )}
    </TaskLoader>
  );
}
