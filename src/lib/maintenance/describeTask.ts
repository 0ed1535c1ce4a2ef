import { i18n } from '@/lib/i18n';
import { formatNumber, formatOdometer, unitSymbols, type UnitSystem } from '@/lib/units';

import type { TaskProgress } from './dueStatus';
import type { MaintenanceTask } from './types';

const DAYS_PER_YEAR = 365;

const t = i18n.getFixedT(null, 'maintenance');

function formatDays(dayCount: number): string {
  return t('days', { count: dayCount, amount: formatNumber(dayCount) });
}

function joinAlternatives([first, second]: string[]): string {
  return second === undefined ? first : t('alternatives', { first, second });
}

/** As in "Every 90 days or 5,000 mi". */
export function describeInterval(
  { intervalDays, intervalKm }: Pick<MaintenanceTask, 'intervalDays' | 'intervalKm'>,
  unitSystem: UnitSystem,
): string {
  const intervals: string[] = [];
  if (intervalDays !== null) {
    intervals.push(
      intervalDays % DAYS_PER_YEAR === 0
        ? t('years', { count: intervalDays / DAYS_PER_YEAR })
        : formatDays(intervalDays),
    );
  }
  if (intervalKm !== null) intervals.push(formatOdometer(intervalKm, unitSystem));
  return t('every', { interval: joinAlternatives(intervals) });
}

/** As in "12 days or 400 mi left" and "10 days overdue". */
export function describeRemaining(
  { days, distance, status }: TaskProgress,
  unitSystem: UnitSystem,
): string {
  const formatDistance = (amount: number) =>
    `${formatNumber(amount)} ${unitSymbols[unitSystem].distance}`;
  const measures = [
    ...(days ? [{ ...days, format: formatDays }] : []),
    ...(distance ? [{ ...distance, format: formatDistance }] : []),
  ];
  if (measures.length === 0) return t('needsOdometer');
  if (status !== 'due')
    return t('left', {
      amount: joinAlternatives(measures.map(({ remaining, format }) => format(remaining))),
    });

  const [{ remaining, format }] = measures.sort(
    (first, second) => second.fraction - first.fraction,
  );
  return remaining === 0 ? t('dueNow') : t('overdue', { amount: format(-remaining) });
}

export function formatCost(costCents: number): string {
  return `$${formatNumber(Math.floor(costCents / 100))}.${String(costCents % 100).padStart(2, '0')}`;
}
