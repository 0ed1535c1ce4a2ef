import type { Schemas } from '@/lib/api/types';

import { createApiError, type FakeApi } from './fakeApi';

export function buildTask(
  values: Partial<Schemas['MaintenanceTask']> = {},
): Schemas['MaintenanceTask'] {
  const { initialDoneAt = '2024-01-10', initialOdometerKm = null } = values;
  return {
    id: 'task-1',
    userId: 'user-1',
    rvId: 'rv-1',
    name: 'Inspect roof seals',
    intervalDays: 90,
    intervalKm: null,
    initialDoneAt,
    initialOdometerKm,
    lastDoneAt: initialDoneAt,
    lastOdometerKm: initialOdometerKm,
    notes: '',
    ...values,
  };
}

export function buildLog(values: Partial<Schemas['ServiceLog']> = {}): Schemas['ServiceLog'] {
  return {
    id: 'log-1',
    rvId: 'rv-1',
    taskId: 'task-1',
    taskName: 'Inspect roof seals',
    doneAt: '2024-06-01',
    odometerKm: null,
    costCents: null,
    notes: '',
    ...values,
  };
}

/** Adds the maintenance endpoints, and returns their mutable state. */
export function addMaintenanceEndpoints(
  api: FakeApi,
  tasks: Schemas['MaintenanceTask'][] = [],
  logs: Schemas['ServiceLog'][] = [],
) {
  const state = { tasks, logs };

  api.handle('get', '/maintenance-tasks', () => ({ results: state.tasks, next: null }));
  api.handle('post', '/maintenance-tasks', ({ body }) => {
    const task = buildTask({
      ...body,
      notes: body.notes ?? '',
      initialDoneAt: body.lastDoneAt,
      initialOdometerKm: body.lastOdometerKm ?? null,
    });
    state.tasks.push(task);
    return task;
  });
  api.handle('patch', '/maintenance-tasks/{task_id}', ({ path, body }) => {
    const task = state.tasks.find(({ id }) => id === path.task_id);
    if (!task) throw createApiError(404, 'not_found');
    return Object.assign(task, body);
  });
  api.handle('delete', '/maintenance-tasks/{task_id}', ({ path }) => {
    state.tasks = state.tasks.filter(({ id }) => id !== path.task_id);
    return undefined;
  });
  api.handle('get', '/service-logs', () => ({ results: state.logs, next: null }));
  api.handle('post', '/service-logs', ({ body }) => {
    const log = buildLog({ ...body, notes: body.notes ?? '' });
    state.logs.push(log);
    return log;
  });
  api.handle('delete', '/service-logs/{log_id}', ({ path }) => {
    state.logs = state.logs.filter(({ id }) => id !== path.log_id);
    return undefined;
  });
  return state;
}
