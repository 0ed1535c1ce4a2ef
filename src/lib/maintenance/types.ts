import type { Schemas } from '@/lib/api/types';

/** The last service is derived on the phone from `initial*` and the logs, pending ones included. */
export type MaintenanceTask = Omit<
  Schemas['MaintenanceTask'],
  'userId' | 'lastDoneAt' | 'lastOdometerKm'
>;
export type ServiceLog = Schemas['ServiceLog'];

export type NewTask = Required<Schemas['NewMaintenanceTaskRequest']> & { notes: string };
export type TaskDetails = Omit<NewTask, 'id' | 'rvId'>;
export type NewServiceLog = Required<Schemas['NewServiceLogRequest']> & { notes: string };
export type ServiceDetails = Omit<NewServiceLog, 'id' | 'rvId' | 'taskId' | 'taskName'>;
