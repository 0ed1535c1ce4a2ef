import { fetchAllPages } from '@/lib/api/client';
import type { App } from '@/lib/app';
import { i18n } from '@/lib/i18n';
import type { NewWrite, QueuedWrite } from '@/lib/queue/types';
import { updateCachedList } from '@/lib/storage/cachedLists';
import type { RvProfile } from '@/lib/vehicles/rvProfile';
import { RVS_QUERY_KEY } from '@/lib/vehicles/rvRepository';

import {
  applyLogWrites,
  applyOdometerWrite,
  applyTaskWrite,
  MAINTENANCE_WRITE_PREFIX,
  WRITE_KINDS,
} from './pendingWrites';
import type { MaintenanceTask, NewServiceLog, NewTask, ServiceLog, TaskDetails } from './types';

export const TASKS_QUERY_KEY = ['maintenance', 'tasks'];
export const LOGS_QUERY_KEY = ['maintenance', 'logs'];

const t = i18n.getFixedT(null, 'maintenance', 'writes');

export function fetchTasks({ api }: App, signal?: AbortSignal): Promise<MaintenanceTask[]> {
  return fetchAllPages((cursor) => api.get('/maintenance-tasks', { query: { cursor }, signal }));
}

export function fetchLogs({ api }: App, signal?: AbortSignal): Promise<ServiceLog[]> {
  return fetchAllPages((cursor) => api.get('/service-logs', { query: { cursor }, signal }));
}

/** Keeps a task's writes in order. The prefix ties them to their RV. */
function getResourceKey(rvId: string, recordId: string): string {
  return `${rvId}/${recordId}`;
}

function findWrite({ queue }: App, writeId: string | undefined) {
  return queue.store.getState().writes.find(({ id }) => id === writeId);
}

export function createTask(app: App, task: NewTask): Promise<void> {
  return app.queue.enqueue({
    id: task.id,
    kind: WRITE_KINDS.createTask,
    title: t('createTask', { name: task.name }),
    method: 'post',
    url: '/maintenance-tasks',
    body: task,
    resourceKey: getResourceKey(task.rvId, task.id),
    editHref: `/maintenance/${task.id}/edit?writeId=${task.id}`,
  });
}

/**
 * Sends only `changes`, so that edits of other fields on another device survive. With
 * `failedWriteId`, the changes correct that write instead of following it.
 */
export function updateTask(
  app: App,
  task: MaintenanceTask,
  changes: Partial<TaskDetails>,
  failedWriteId?: string,
): Promise<void> {
  const failedWrite = findWrite(app, failedWriteId);
  if (failedWrite)
    return app.queue.enqueue({
      ...failedWrite,
      body: { ...(failedWrite.body as object), ...changes },
    });

  const id = app.services.createUuid();
  return app.queue.enqueue({
    id,
    kind: WRITE_KINDS.updateTask,
    title: t('updateTask', { name: task.name }),
    method: 'patch',
    url: `/maintenance-tasks/${task.id}`,
    body: changes,
    resourceKey: getResourceKey(task.rvId, task.id),
    editHref: `/maintenance/${task.id}/edit?writeId=${id}`,
  });
}

function enqueueDeletion(app: App, write: Omit<NewWrite, 'id' | 'method'>): Promise<void> {
  return app.queue.enqueue({ ...write, id: app.services.createUuid(), method: 'delete' });
}

export function deleteTask(app: App, task: MaintenanceTask): Promise<void> {
  return enqueueDeletion(app, {
    kind: WRITE_KINDS.deleteTask,
    title: t('deleteTask', { name: task.name }),
    url: `/maintenance-tasks/${task.id}`,
    resourceKey: getResourceKey(task.rvId, task.id),
  });
}

/** Enqueuing the id of a failed log again replaces that write. */
export function logService(app: App, log: NewServiceLog): Promise<void> {
  return app.queue.enqueue({
    id: log.id,
    kind: WRITE_KINDS.createLog,
    title: t('createLog', { name: log.taskName }),
    method: 'post',
    url: '/service-logs',
    body: log,
    resourceKey: getResourceKey(log.rvId, log.taskId),
    editHref: `/maintenance/${log.taskId}/log?writeId=${log.id}`,
  });
}

export function deleteLog(app: App, log: ServiceLog): Promise<void> {
  return enqueueDeletion(app, {
    kind: WRITE_KINDS.deleteLog,
    title: t('deleteLog', { name: log.taskName }),
    url: `/service-logs/${log.id}`,
    resourceKey: getResourceKey(log.rvId, log.taskId ?? log.id),
  });
}

/** Stores the effect of an accepted maintenance write. */
export async function storeMaintenanceResult(app: App, write: QueuedWrite): Promise<void> {
  if (!write.kind.startsWith(MAINTENANCE_WRITE_PREFIX)) return;
  await updateCachedList<MaintenanceTask>(app, TASKS_QUERY_KEY, (tasks) =>
    applyTaskWrite(tasks, write),
  );
  await updateCachedList<ServiceLog>(app, LOGS_QUERY_KEY, (logs) => applyLogWrites(logs, [write]));
  await updateCachedList<RvProfile>(app, RVS_QUERY_KEY, (rvs) => applyOdometerWrite(rvs, write));
}
