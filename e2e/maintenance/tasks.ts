import { randomUUID } from 'node:crypto';

import { format, subDays } from 'date-fns';

import type { Schemas } from '../../src/lib/api/types';
import type { Account } from '../support/accounts';

export function getPastDate(dayCount: number): string {
  return format(subDays(new Date(), dayCount), 'yyyy-MM-dd');
}

export function addTask(
  { api, user }: Account,
  values: Partial<Schemas['NewMaintenanceTaskRequest']> = {},
) {
  const defaults = {
    id: randomUUID(),
    rvId: user.activeRvId!,
    name: 'Inspect roof seals',
    intervalDays: 90,
    lastDoneAt: getPastDate(100),
  };
  return api.post('/maintenance-tasks', { body: { ...defaults, ...values } });
}

export function addLog(
  { api }: Account,
  task: Schemas['MaintenanceTask'],
  values: Partial<Schemas['NewServiceLogRequest']> = {},
) {
  const defaults = {
    id: randomUUID(),
    rvId: task.rvId,
    taskId: task.id,
    taskName: task.name,
    doneAt: task.lastDoneAt,
  };
  return api.post('/service-logs', { body: { ...defaults, ...values } });
}
