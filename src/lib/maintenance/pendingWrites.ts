import type { QueuedWrite } from '@/lib/queue/types';
import { getUrlRecordId, upsertItem } from '@/lib/storage/cachedLists';
import type { RvProfile } from '@/lib/vehicles/rvProfile';

import type { MaintenanceTask, NewServiceLog, NewTask, ServiceLog, TaskDetails } from './types';

export const MAINTENANCE_WRITE_PREFIX = 'maintenance.';

export const WRITE_KINDS = {
  createTask: 'maintenance.task.create',
  updateTask: 'maintenance.task.update',
  deleteTask: 'maintenance.task.delete',
  createLog: 'maintenance.log.create',
  deleteLog: 'maintenance.log.delete',
} as const;

// Each function below predicts the server's result for one list. It returns its argument for a write
// that does not concern that list, and applying a write twice changes nothing.

function changeTask(
  task: MaintenanceTask,
  { lastDoneAt, lastOdometerKm, ...changes }: Partial<TaskDetails>,
): MaintenanceTask {
  return {
    ...task,
    ...changes,
    initialDoneAt: lastDoneAt ?? task.initialDoneAt,
    initialOdometerKm: lastOdometerKm === undefined ? task.initialOdometerKm : lastOdometerKm,
  };
}

export function applyTaskWrite(
  tasks: MaintenanceTask[],
  { kind, url, body }: QueuedWrite,
): MaintenanceTask[] {
  switch (kind) {
    case WRITE_KINDS.createTask: {
      const { lastDoneAt, lastOdometerKm, ...task } = body as NewTask;
      return upsertItem(tasks, {
        ...task,
        initialDoneAt: lastDoneAt,
        initialOdometerKm: lastOdometerKm,
      });
    }
    case WRITE_KINDS.updateTask:
      return tasks.map((task) =>
        task.id === getUrlRecordId(url) ? changeTask(task, body as Partial<TaskDetails>) : task,
      );
    case WRITE_KINDS.deleteTask:
      return tasks.filter(({ id }) => id !== getUrlRecordId(url));
    default:
      return tasks;
  }
}

/** Takes all the writes at once: a history and a backlog can both be long. */
export function applyLogWrites(logs: ServiceLog[], writes: QueuedWrite[]): ServiceLog[] {
  const logWrites = writes.filter(
    ({ kind }) => kind.startsWith(MAINTENANCE_WRITE_PREFIX) && kind !== WRITE_KINDS.createTask,
  );
  if (logWrites.length === 0) return logs;
  const logsById = new Map(logs.map((log) => [log.id, log]));

  function changeTaskLogs(taskId: string, changes: Partial<ServiceLog>): void {
    for (const log of logsById.values()) {
      if (log.taskId === taskId) logsById.set(log.id, { ...log, ...changes });
    }
  }

  for (const { kind, url, body } of logWrites) {
    const recordId = getUrlRecordId(url);
    if (kind === WRITE_KINDS.createLog)
      logsById.set((body as NewServiceLog).id, body as NewServiceLog);
    if (kind === WRITE_KINDS.deleteLog) logsById.delete(recordId);
    if (kind === WRITE_KINDS.deleteTask) changeTaskLogs(recordId, { taskId: null });
    if (kind === WRITE_KINDS.updateTask) {
      const { name } = body as Partial<TaskDetails>;
      if (name !== undefined) changeTaskLogs(recordId, { taskName: name });
    }
  }
  return [...logsById.values()];
}

/** A reading in a task or a log raises the RV's odometer and never lowers it. */
export function applyOdometerWrite(
  rvs: RvProfile[],
  { kind, body, resourceKey }: QueuedWrite,
): RvProfile[] {
  if (!kind.startsWith(MAINTENANCE_WRITE_PREFIX)) return rvs;
  const { odometerKm, lastOdometerKm } = (body ?? {}) as Partial<NewServiceLog & NewTask>;
  const readingKm = odometerKm ?? lastOdometerKm ?? null;
  if (readingKm === null) return rvs;
  return rvs.map((rv) =>
    resourceKey?.startsWith(`${rv.id}/`)
      ? { ...rv, odometerKm: Math.max(rv.odometerKm ?? 0, readingKm) }
      : rv,
  );
}
