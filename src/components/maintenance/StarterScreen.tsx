import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { z } from 'zod';

import { useApp } from '@/components/app/runtimeContext';
import {
  Card,
  FormDateField,
  FormNumberField,
  FormSwitchRow,
  Screen,
  StatusView,
  SubmitButton,
  Text,
  useUnitSystem,
  useUnsavedChangesGuard,
} from '@/components/ui';
import { createStarterSchema } from '@/lib/maintenance/formSchemas';
import { createTask } from '@/lib/maintenance/maintenanceRepository';
import { listStarterTasks } from '@/lib/maintenance/starterTasks';
import { spacing } from '@/lib/theme';
import { toOdometerInput, unitSymbols } from '@/lib/units';

import { IntervalFields, toIntervalInputs } from './IntervalFields';
import { RvLoader } from './MaintenanceLoader';
import type { RvMaintenance } from './useGarage';
import { useToday } from './useToday';

type StarterSelection = z.output<ReturnType<typeof createStarterSchema>>;

function StarterForm({ rv, tasks: existingTasks }: RvMaintenance) {
  const { t } = useTranslation('maintenance');
  const app = useApp();
  const today = useToday();
  const unitSystem = useUnitSystem();
  const [suggestions] = useState(() =>
    listStarterTasks(rv)
      .map(({ key, intervalDays, intervalKm }) => ({
        id: app.services.createUuid(),
        name: t(`starter.tasks.${key}.name`),
        notes: t(`starter.tasks.${key}.notes`),
        intervalDays,
        intervalKm,
      }))
      .filter(({ name }) => !existingTasks.some(({ task }) => task.name === name)),
  );
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createStarterSchema({ today, unitSystem })),
    defaultValues: {
      lastDoneAt: today,
      lastOdometerKm: toOdometerInput(rv.odometerKm, unitSystem),
      tasks: suggestions.map((suggestion) => ({
        isSelected: true,
        ...toIntervalInputs(suggestion, unitSystem),
      })),
    },
  });
  const choices = useWatch({ control, name: 'tasks' });
  const count = choices.filter(({ isSelected }) => isSelected).length;
  const { leaveScreen } = useUnsavedChangesGuard(formState.isDirty);

  async function createTasks({ tasks, ...lastService }: StarterSelection): Promise<void> {
    for (const [index, intervals] of tasks.entries()) {
      if (intervals)
        await createTask(app, { ...suggestions[index], rvId: rv.id, ...intervals, ...lastService });
    }
  }
  const creation = useMutation({ mutationFn: createTasks, onSuccess: () => leaveScreen() });

  if (suggestions.length === 0) {
    return (
      <Screen title={t('starter.title')} subtitle={rv.name}>
        <StatusView
          icon="checkmark-done"
          title={t('starter.completeTitle')}
          message={t('starter.completeMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('starter.title')}
      subtitle={rv.name}
      footer={
        <SubmitButton
          label={t('starter.add', { count })}
          disabled={count === 0}
          mutation={creation}
          onPress={handleSubmit((selection) => creation.mutate(selection))}
        />
      }
    >
      <Text color="textSecondary">{t('starter.introduction')}</Text>
      <FormDateField
        control={control}
        name="lastDoneAt"
        label={t('starter.startDate')}
        hint={t('starter.startDateHint')}
        maximumDate={today}
      />
      <FormNumberField
        control={control}
        name="lastOdometerKm"
        label={t('odometer.label')}
        suffix={unitSymbols[unitSystem].distance}
      />
      {suggestions.map(({ id, name, notes, intervalKm }, index) => (
        <Card key={id} isPadded={false} accessibilityLabel={name}>
          <FormSwitchRow
            control={control}
            name={`tasks.${index}.isSelected`}
            title={name}
            subtitle={notes}
          />
          {choices[index].isSelected && (
            <View style={styles.intervals}>
              <IntervalFields
                control={control}
                daysName={`tasks.${index}.intervalDays`}
                distanceName={intervalKm === null ? undefined : `tasks.${index}.intervalKm`}
              />
            </View>
          )}
        </Card>
      ))}
    </Screen>
  );
}

export function StarterScreen({ rvId }: { rvId: string }) {
  const { t } = useTranslation('maintenance');
  return (
    <RvLoader rvId={rvId} title={t('starter.title')}>
      {(maintenance) => <StarterForm {...maintenance} />}
    </RvLoader>
  );
}

const styles = StyleSheet.create({
  intervals: { padding: spacing.lg, paddingTop: 0 },
});
