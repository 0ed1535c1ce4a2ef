import { z } from 'zod';

import { i18n } from '@/lib/i18n';
import {
  createNumberSchema,
  createOdometerSchema,
  formatNumber,
  formatOdometer,
  type UnitSystem,
} from '@/lib/units';
import { MEASUREMENT_RANGES } from '@/lib/vehicles/rvForm';

import { formatCost } from './describeTask';

/** A test compares these with the API's schema. */
export const MAINTENANCE_LIMITS = {
  nameLength: 60,
  notesLength: 2000,
  intervalDays: 7305,
  intervalKm: 500_000,
  costCents: 100_000_000,
} as const;

const EARLIEST_DATE = '1950-01-01';

const t = i18n.getFixedT(null, 'maintenance', 'errors');

export interface FormContext {
  today: string;
  unitSystem: UnitSystem;
}

interface Intervals {
  intervalDays: number | null;
  intervalKm: number | null;
}

const isBlankOrWithin = (minimum: number, maximum: number) => (value: number | null) =>
  value === null || (value >= minimum && value <= maximum);

function createServiceDateSchema(today: string) {
  return z
    .string()
    .refine((date) => date <= today, t('futureDate'))
    .refine((date) => date >= EARLIEST_DATE, t('ancientDate'));
}

function createReadingSchema(unitSystem: UnitSystem) {
  const [minimum, maximum] = MEASUREMENT_RANGES.odometerKm;
  return createOdometerSchema(unitSystem).refine(
    isBlankOrWithin(minimum, maximum),
    t('tooLarge', { maximum: formatOdometer(maximum, unitSystem) }),
  );
}

function createIntervalFields(unitSystem: UnitSystem) {
  const { intervalDays, intervalKm } = MAINTENANCE_LIMITS;
  return {
    intervalDays: createNumberSchema(unitSystem).refine(
      (days) => isBlankOrWithin(1, intervalDays)(days) && Number.isInteger(days ?? 0),
      t('intervalDays', { maximum: formatNumber(intervalDays) }),
    ),
    intervalKm: createOdometerSchema(unitSystem).refine(
      isBlankOrWithin(1, intervalKm),
      t('intervalDistance', { maximum: formatOdometer(intervalKm, unitSystem) }),
    ),
  };
}

function requireInterval({ intervalDays, intervalKm }: Intervals, context: z.RefinementCtx): void {
  if (intervalDays === null && intervalKm === null)
    context.addIssue({ code: 'custom', path: ['intervalDays'], message: t('noInterval') });
}

const createMissingReadingIssue = () => ({
  path: ['lastOdometerKm'],
  message: t('readingForDistance'),
});

export function createTaskSchema({ today, unitSystem }: FormContext) {
  return z
    .object({
      name: z.string().trim().min(1, t('name')),
      ...createIntervalFields(unitSystem),
      lastDoneAt: createServiceDateSchema(today),
      lastOdometerKm: createReadingSchema(unitSystem),
      notes: z.string().trim(),
    })
    .superRefine(requireInterval)
    .refine(
      (task) => task.intervalKm === null || task.lastOdometerKm !== null,
      createMissingReadingIssue(),
    );
}

/** The output's `tasks` has null in the position of each task that was switched off. */
export function createStarterSchema({ today, unitSystem }: FormContext) {
  const selectedTask = z
    .object({ isSelected: z.literal(true), ...createIntervalFields(unitSystem) })
    .superRefine(requireInterval);
  const task = z
    .object({ isSelected: z.boolean(), intervalDays: z.string(), intervalKm: z.string() })
    .pipe(
      z.discriminatedUnion('isSelected', [
        selectedTask,
        z.object({
          isSelected: z.literal(false),
          intervalDays: z.string(),
          intervalKm: z.string(),
        }),
      ]),
    )
    .transform((value): Intervals | null =>
      value.isSelected ? { intervalDays: value.intervalDays, intervalKm: value.intervalKm } : null,
    );
  return z
    .object({
      lastDoneAt: createServiceDateSchema(today),
      lastOdometerKm: createReadingSchema(unitSystem),
      tasks: z.array(task),
    })
    .refine(
      ({ tasks, lastOdometerKm }) =>
        lastOdometerKm !== null || !tasks.some((intervals) => intervals?.intervalKm),
      createMissingReadingIssue(),
    );
}

export function createServiceSchema(
  { today, unitSystem }: FormContext,
  isReadingRequired: boolean,
) {
  const { costCents } = MAINTENANCE_LIMITS;
  return z.object({
    doneAt: createServiceDateSchema(today),
    odometerKm: createReadingSchema(unitSystem).refine(
      (reading) => !isReadingRequired || reading !== null,
      t('readingForDistance'),
    ),
    costCents: z
      .string()
      .transform((text) => text.replace('$', ''))
      .pipe(createNumberSchema(unitSystem))
      .transform((cost) => (cost === null ? null : Math.round(cost * 100)))
      .refine(isBlankOrWithin(0, costCents), t('tooLarge', { maximum: formatCost(costCents) })),
    notes: z.string().trim(),
  });
}

export function createOdometerFormSchema(unitSystem: UnitSystem) {
  return z.object({ odometerKm: createReadingSchema(unitSystem).pipe(z.number(t('reading'))) });
}
