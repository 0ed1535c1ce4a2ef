import { differenceInCalendarDays, parseISO } from 'date-fns';

import { toDisplayOdometer, type UnitSystem } from '@/lib/units';

import type { MaintenanceTask, ServiceLog } from './types';

export type DueStatus = 'due' | 'soon' | 'ok';

const SOON_FRACTION = 0.9;

export interface LastService {
  doneAt: string;
  odometerKm: number | null;
  isDateLogged: boolean;
  isOdometerLogged: boolean;
}

export interface IntervalProgress {
  /** Days, or whole miles or kilometres. It is negative when the task is overdue. */
  remaining: number;
  /** The elapsed part of the interval. The task is due from 1. */
  fraction: number;
}

export interface TaskProgress {
  task: MaintenanceTask;
  lastService: LastService;
  status: DueStatus;
  fraction: number;
  days: IntervalProgress | null;
  /** Null without a distance interval, or without the readings that measure it. */
  distance: IntervalProgress | null;
}

export interface ProgressContext {
  today: string;
  odometerKm: number | null;
  unitSystem: UnitSystem;
}

/** Takes logs in the order that they were added. The latest date, then the last added, comes first. */
export function sortLogsNewestFirst(logs: readonly ServiceLog[]): ServiceLog[] {
  return [...logs]
    .reverse()
    .sort(
      (first, second) =>
        Number(first.doneAt < second.doneAt) - Number(first.doneAt > second.doneAt),
    );
}

/** The log with the latest date sets the interval. Logs before the initial date are history only. */
export function getLastService(
  task: MaintenanceTask,
  taskLogs: readonly ServiceLog[],
): LastService {
  const logs = sortLogsNewestFirst(taskLogs.filter(({ doneAt }) => doneAt >= task.initialDoneAt));
  const logWithOdometer = logs.find(({ odometerKm }) => odometerKm !== null);
  return {
    doneAt: logs[0]?.doneAt ?? task.initialDoneAt,
    odometerKm: logWithOdometer?.odometerKm ?? task.initialOdometerKm,
    isDateLogged: logs.length > 0,
    isOdometerLogged: logWithOdometer !== undefined,
  };
}

function measureInterval(elapsed: number, interval: number): IntervalProgress {
  const clampedElapsed = Math.max(0, elapsed);
  return { remaining: interval - clampedElapsed, fraction: clampedElapsed / interval };
}

/**
 * Measures in the unit that the user reads, because miles are stored as rounded kilometres: a
 * 5,000 mi interval is due exactly 5,000 mi later. Reaching `intervalKm` always counts as due.
 */
function measureDistance(
  intervalKm: number,
  lastKm: number,
  currentKm: number,
  unitSystem: UnitSystem,
): IntervalProgress {
  const interval = toDisplayOdometer(intervalKm, unitSystem);
  const elapsed = toDisplayOdometer(currentKm, unitSystem) - toDisplayOdometer(lastKm, unitSystem);
  return measureInterval(
    currentKm - lastKm >= intervalKm ? Math.max(elapsed, interval) : elapsed,
    interval,
  );
}

export function getTaskProgress(
  task: MaintenanceTask,
  taskLogs: readonly ServiceLog[],
  { today, odometerKm, unitSystem }: ProgressContext,
): TaskProgress {
  const { intervalDays, intervalKm } = task;
  const lastService = getLastService(task, taskLogs);
  const elapsedDays = differenceInCalendarDays(parseISO(today), parseISO(lastService.doneAt));
  const days = intervalDays === null ? null : measureInterval(elapsedDays, intervalDays);
  const distance =
    intervalKm === null || lastService.odometerKm === null || odometerKm === null
      ? null
      : measureDistance(intervalKm, lastService.odometerKm, odometerKm, unitSystem);
  const fraction = Math.max(days?.fraction ?? 0, distance?.fraction ?? 0);
  const status = fraction >= 1 ? 'due' : fraction >= SOON_FRACTION ? 'soon' : 'ok';
  return { task, lastService, status, fraction, days, distance };
}

/** Returns the most urgent task first, which orders them by Due, Soon and OK. */
export function listTaskProgress(
  tasks: readonly MaintenanceTask[],
  logs: readonly ServiceLog[],
  context: ProgressContext,
): TaskProgress[] {
  const logsByTaskId = new Map<string | null, ServiceLog[]>(tasks.map(({ id }) => [id, []]));
  for (const log of logs) logsByTaskId.get(log.taskId)?.push(log);
  return tasks
    .map((task) => getTaskProgress(task, logsByTaskId.get(task.id) ?? [], context))
    .sort((first, second) => second.fraction - first.fraction);
}
