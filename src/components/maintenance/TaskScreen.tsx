import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useApp } from '@/components/app/runtimeContext';
import {
  Button,
  Card,
  IconButton,
  ListRow,
  Screen,
  Section,
  SectionHeader,
  Text,
  useConfirmedDeletion,
  useGoBack,
  useUnitSystem,
} from '@/components/ui';
import type { TaskProgress } from '@/lib/maintenance/dueStatus';
import { deleteTask } from '@/lib/maintenance/maintenanceRepository';
import { formatDate, formatOdometer } from '@/lib/units';

import { TaskLoader } from './MaintenanceLoader';
import { ServiceLogList } from './ServiceLogList';
import { TaskSummary } from './TaskCard';
import type { RvMaintenance } from './useGarage';

function TaskDetails({
  progress,
  maintenance,
}: {
  progress: TaskProgress;
  maintenance: RvMaintenance;
}) {
  const { t } = useTranslation('maintenance');
  const app = useApp();
  const goBack = useGoBack();
  const unitSystem = useUnitSystem();
  const confirmDeletion = useConfirmedDeletion();
  const { task, lastService } = progress;
  const logs = maintenance.logs.filter(({ taskId }) => taskId === task.id);

  const confirmTaskDeletion = () =>
    confirmDeletion(
      {
        title: t('task.deleteTitle', { name: task.name }),
        message: t('task.deleteMessage'),
        confirmLabel: t('task.delete'),
      },
      () => {
        goBack();
        return deleteTask(app, task);
      },
    );

  const header = (
    <>
      <Card testID="task-summary">
        <TaskSummary progress={progress} />
        {task.notes !== '' && <Text color="textSecondary">{task.notes}</Text>}
      </Card>
      <Section>
        <ListRow
          icon="calendar-outline"
          title={t('task.lastDone')}
          value={formatDate(lastService.doneAt)}
        />
        {lastService.odometerKm !== null && (
          <ListRow
            icon="speedometer-outline"
            title={t('task.odometerThen')}
            value={formatOdometer(lastService.odometerKm, unitSystem)}
          />
        )}
      </Section>
      <SectionHeader title={t('history.title')} />
      {logs.length === 0 && <Text color="textSecondary">{t('task.noLogs')}</Text>}
    </>
  );

  return (
    <Screen
      title={t('task.title')}
      subtitle={maintenance.rv.name}
      headerRight={
        <>
          <IconButton
            icon="create-outline"
            label={t('task.editTitle')}
            onPress={() => router.push(`/maintenance/${task.id}/edit`)}
          />
          <IconButton icon="trash-outline" label={t('task.delete')} onPress={confirmTaskDeletion} />
        </>
      }
      footer={
        <Button
          label={t('logService')}
          icon="checkmark-done"
          size="large"
          onPress={() => router.push(`/maintenance/${task.id}/log`)}
        />
      }
      list={<ServiceLogList logs={logs} showsTaskName={false} header={header} />}
    />
  );
}

export function TaskScreen({ taskId }: { taskId: string }) {
  const { t } = useTranslation('maintenance');
  return (
    <TaskLoader taskId={taskId} title={t('task.title')}>
      {(progress, maintenance) => <TaskDetails progress={progress} maintenance={maintenance} />}
    </TaskLoader>
  );
}
