import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryStatus, Screen } from '@/components/ui';
import { MissingItemStatus } from '@/components/vehicles/MissingItemStatus';
import type { TaskProgress } from '@/lib/maintenance/dueStatus';

import { useGarage, type RvMaintenance } from './useGarage';

interface UnavailableScreenProps {
  title: string;
  garage: ReturnType<typeof useGarage>;
  notFound: { title: string; message: string };
}

function UnavailableScreen({ title, garage, notFound }: UnavailableScreenProps) {
  return (
    <Screen title={title}>
      {garage.maintenance ? (
        <MissingItemStatus icon="construct-outline" {...notFound} />
      ) : (
        <QueryStatus query={garage} />
      )}
    </Screen>
  );
}

interface RvLoaderProps {
  rvId: string;
  title: string;
  children: (maintenance: RvMaintenance) => ReactNode;
}

/** Renders `children` with the RV's maintenance, or a screen that says why it is unavailable. */
export function RvLoader({ rvId, title, children }: RvLoaderProps) {
  const { t } = useTranslation('vehicles');
  const garage = useGarage();
  const maintenance = garage.maintenance?.find(({ rv }) => rv.id === rvId);
  if (maintenance) return children(maintenance);
  return (
    <UnavailableScreen
      title={title}
      garage={garage}
      notFound={{ title: t('notFound.title'), message: t('notFound.message') }}
    />
  );
}

export interface TaskRouteProps {
  taskId: string;
  failedWriteId?: string;
}

interface TaskLoaderProps extends TaskRouteProps {
  title: string;
  children: (progress: TaskProgress, maintenance: RvMaintenance) => ReactNode;
}

/** Renders `children` with the task, or a screen that says why it is unavailable. */
export function TaskLoader({ taskId, failedWriteId, title, children }: TaskLoaderProps) {
  const { t } = useTranslation('maintenance');
  const garage = useGarage(failedWriteId);
  for (const maintenance of garage.maintenance ?? []) {
    const progress = maintenance.tasks.find(({ task }) => task.id === taskId);
    if (progress) return children(progress, maintenance);
  }
  return (
    <UnavailableScreen
      title={title}
      garage={garage}
      notFound={{ title: t('task.notFoundTitle'), message: t('task.notFoundMessage') }}
    />
  );
}
