import { i18n } from '@/lib/i18n';
import { METERS_PER_FOOT, METERS_PER_MILE, type UnitSystem } from '@/lib/units';

const t = i18n.getFixedT(null, 'guidance', 'spoken.units');

function roundToStep(value: number, step: number): number {
  return Math.max(step, Math.round(value / step) * step);
}

function describeImperialDistance(distanceM: number): string {
  const miles = distanceM / METERS_PER_MILE;
  if (miles < 0.2) return t('feet', { count: roundToStep(distanceM / METERS_PER_FOOT, 100) });
  if (miles < 0.375) return t('quarterMile');
  if (miles < 0.625) return t('halfMile');
  if (miles < 0.875) return t('threeQuartersMile');
  return t('miles', { count: roundToStep(miles, miles < 2 ? 0.5 : 1) });
}

function describeMetricDistance(distanceM: number): string {
  if (distanceM < 950) {
    return t('meters', { count: roundToStep(distanceM, distanceM < 300 ? 50 : 100) });
  }
  return t('kilometers', { count: roundToStep(distanceM / 1000, distanceM < 2000 ? 0.5 : 1) });
}

/** A distance in words, rounded to what a driver can judge. */
export function describeSpokenDistance(distanceM: number, unitSystem: UnitSystem): string {
  return unitSystem === 'metric'
    ? describeMetricDistance(distanceM)
    : describeImperialDistance(distanceM);
}

/** Replaces the unit symbols of a formatted limit, which speech engines skip or spell out. */
export function expandUnitSymbols(text: string): string {
  return text
    .replace(/(\d+)′/g, (_match, count) => `${t('feet', { count: Number(count) })} `)
    .replace(/(\d+)″/g, (_match, count) => t('inches', { count: Number(count) }))
    .replace(/([\d.]+) m\b/g, (_match, count) => t('meters', { count: Number(count) }))
    .replace(/([\d,]+) lb\b/g, (_match, value) => t('pounds', { value }))
    .replace(/([\d,]+) kg\b/g, (_match, value) => t('kilograms', { value }))
    .replace(/ +(?=[ .,]|$)/g, '');
}
