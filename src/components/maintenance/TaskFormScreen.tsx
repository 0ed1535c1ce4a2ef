import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useApp } from '@/components/app/runtimeContext';
import {
  Banner,
  FormDateField,
  FormNumberField,
  FormTextField,
  Screen,
  SubmitButton,
  Text,
  useUnitSystem,
  useUnsavedChangesGuard,
} from '@/components/ui';
import type { TaskProgress } from '@/lib/maintenance/dueStatus';
import { createTaskSchema, MAINTENANCE_LIMITS } from '@/lib/maintenance/formSchemas';
import { createTask, updateTask } from '@/lib/maintenance/maintenanceRepository';
import type { TaskDetails } from '@/lib/maintenance/types';
import { formatDate, toOdometerInput, unitSymbols } from '@/lib/units';
import type { RvProfile } from '@/lib/vehicles/rvProfile';

import { IntervalFields, toIntervalInputs } from './IntervalFields';
import { RvLoader, TaskLoader, type TaskRouteProps } from './MaintenanceLoader';
import { useToday } from './useToday';

interface TaskFormProps {
  title: string;
  rv: RvProfile;
  /** The task to edit. Without it, the form creates one. */
  progress?: TaskProgress;
  failedWriteId?: string;
}

function TaskForm({ title, rv, progress, failedWriteId }: TaskFormProps) {
  const { t } = useTranslation('maintenance', { keyPrefix: 'task' });
  const app = useApp();
  const today = useToday();
  const unitSystem = useUnitSystem();
  const { task, lastService } = progress ?? {};
  // A service that was logged in a time zone further east can be dated tomorrow.
  const latestDate = lastService && lastService.doneAt > today ? lastService.doneAt : today;
  const [newTaskId] = useState(() => app.services.createUuid());
  const {
    control,
    handleSubmit,
    formState: { isDirty, dirtyFields },
  } = useForm({
    resolver: zodResolver(createTaskSchema({ today: latestDate, unitSystem })),
    defaultValues: {
      name: task?.name ?? '',
      ...toIntervalInputs(task ?? { intervalDays: null, intervalKm: null }, unitSystem),
      lastDoneAt: lastService?.doneAt ?? today,
      lastOdometerKm: toOdometerInput(
        lastService ? lastService.odometerKm : rv.odometerKm,
        unitSystem,
      ),
      notes: task?.notes ?? '',
    },
  });
  const { leaveScreen } = useUnsavedChangesGuard(isDirty);

  async function saveTask(details: TaskDetails): Promise<void> {
    if (!task) return createTask(app, { id: newTaskId, rvId: rv.id, ...details });
    const changes = Object.fromEntries(
      Object.entries(details).filter(([field]) => dirtyFields[field as keyof TaskDetails]),
    );
    if (isDirty || failedWriteId) await updateTask(app, task, changes, failedWriteId);
  }
  const saving = useMutation({ mutationFn: saveTask, onSuccess: () => leaveScreen() });

  return (
    <Screen
      title={title}
      subtitle={rv.name}
      footer={
        <SubmitButton
          label={t('save')}
          mutation={saving}
          onPress={handleSubmit((details) => saving.mutate(details))}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('name')}
        placeholder={t('namePlaceholder')}
        maxLength={MAINTENANCE_LIMITS.nameLength}
      />
      <IntervalFields control={control} daysName="intervalDays" distanceName="intervalKm" />
      <Text variant="support" color="textMuted">
        {t('intervalHint')}
      </Text>
      {lastService?.isDateLogged ? (
        <Banner message={t('setByLog', { date: formatDate(lastService.doneAt) })} />
      ) : (
        <FormDateField
          control={control}
          name="lastDoneAt"
          label={t('lastDone')}
          maximumDate={today}
        />
      )}
      {!lastService?.isOdometerLogged && (
        <FormNumberField
          control={control}
          name="lastOdometerKm"
          label={t('lastOdometer')}
          suffix={unitSymbols[unitSystem].distance}
        />
      )}
      <FormTextField
        control={control}
        name="notes"
        label={t('notes')}
        multiline
        maxLength={MAINTENANCE_LIMITS.notesLength}
      />
    </Screen>
  );
}

export function NewTaskScreen({ rvId }: { rvId: string }) {
  const title = useTranslation('maintenance').t('task.newTitle');
  return (
    <RvLoader rvId={rvId} title={title}>
      {({ rv }) => <TaskForm title={title} rv={rv} />}
    </RvLoader>
  );
}

export function EditTaskScreen({ taskId, failedWriteId }: TaskRouteProps) {
  const title = useTranslation('maintenance').t('task.editTitle');
  return (
    <TaskLoader taskId={taskId} failedWriteId={failedWriteId} title={title}>
      {(progress, { rv }) => (
        <TaskForm title={title} rv={rv} progress={progress} failedWriteId={failedWriteId} />
      )}
    </TaskLoader>
  );
}
