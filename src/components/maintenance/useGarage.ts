import { useMemo } from 'react';

import { useApp } from '@/components/app/runtimeContext';
import { useCachedQuery } from '@/components/app/useCachedQuery';
import { useQueuedWrites } from '@/components/app/useQueuedWrites';
import { useUnitSystem } from '@/components/ui';
import { useStoredRvs } from '@/components/vehicles/useRvProfiles';
import { listTaskProgress, type TaskProgress } from '@/lib/maintenance/dueStatus';
import {
  fetchLogs,
  fetchTasks,
  LOGS_QUERY_KEY,
  TASKS_QUERY_KEY,
} from '@/lib/maintenance/maintenanceRepository';
import {
  applyLogWrites,
  applyOdometerWrite,
  applyTaskWrite,
} from '@/lib/maintenance/pendingWrites';
import type { ServiceLog } from '@/lib/maintenance/types';
import type { RvProfile } from '@/lib/vehicles/rvProfile';
import { applyRvWrite } from '@/lib/vehicles/rvRepository';

import { useToday } from './useToday';

const STALE_TIME_MS = 60_000;

export interface RvMaintenance {
  rv: RvProfile;
  /** The most urgent first. */
  tasks: TaskProgress[];
  /** In the order that they were added. */
  logs: ServiceLog[];
}

/**
 * The user's RVs and their maintenance, with pending writes applied. `failedWriteId` applies that
 * failed write too, so that a form can correct it.
 */
export function useGarage(failedWriteId?: string) {
  const app = useApp();
  const today = useToday();
  const unitSystem = useUnitSystem();
  const rvsQuery = useStoredRvs();
  const tasksQuery = useCachedQuery({
    queryKey: TASKS_QUERY_KEY,
    queryFn: (signal) => fetchTasks(app, signal),
    staleTime: STALE_TIME_MS,
  });
  const logsQuery = useCachedQuery({
    queryKey: LOGS_QUERY_KEY,
    queryFn: (signal) => fetchLogs(app, signal),
    staleTime: STALE_TIME_MS,
  });
  const queuedWrites = useQueuedWrites();

  const writes = useMemo(
    () => queuedWrites.filter(({ id, failure }) => !failure || id === failedWriteId),
    [queuedWrites, failedWriteId],
  );
  const rvs = useMemo(
    () =>
      rvsQuery.data &&
      writes.reduce(
        (list, write) => applyOdometerWrite(applyRvWrite(list, write), write),
        rvsQuery.data,
      ),
    [rvsQuery.data, writes],
  );
  const maintenance = useMemo(() => {
    if (!tasksQuery.data || !logsQuery.data) return undefined;
    const allTasks = writes.reduce(applyTaskWrite, tasksQuery.data);
    const allLogs = applyLogWrites(logsQuery.data, writes);
    return rvs?.map((rv): RvMaintenance => {
      const logs = allLogs.filter(({ rvId }) => rvId === rv.id);
      const tasks = allTasks.filter(({ rvId }) => rvId === rv.id);
      return {
        rv,
        logs,
        tasks: listTaskProgress(tasks, logs, { today, unitSystem, odometerKm: rv.odometerKm }),
      };
    });
  }, [rvs, tasksQuery.data, logsQuery.data, writes, today, unitSystem]);

  return {
    rvs,
    maintenance,
    error: rvsQuery.error ?? tasksQuery.error ?? logsQuery.error,
    refetch: () => Promise.all([rvsQuery.refetch(), tasksQuery.refetch(), logsQuery.refetch()]),
  };
}

export function countDueTasks(maintenance: readonly RvMaintenance[]): number {
  return maintenance.flatMap(({ tasks }) => tasks).filter(({ status }) => status === 'due').length;
}
