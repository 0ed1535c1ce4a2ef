import { formatDimension, formatWeight, roundToDigits, type UnitSystem } from '@/lib/units';

import { hasSecondVehicle, type RvProfile } from './rvProfile';

export type RouteDimensions = Pick<
  RvProfile,
  'heightM' | 'lengthM' | 'weightKg' | 'widthM' | 'type' | 'towing' | 'carriesPropane'
>;

/** Returns the figures that routing uses: the length and weight are those of the whole combination. */
export function getRouteDimensions(rv: RvProfile): RouteDimensions {
  const isCombination = hasSecondVehicle(rv);
  const { heightM, widthM, type, towing, carriesPropane } = rv;
  return {
    heightM,
    widthM,
    lengthM: roundToDigits(rv.lengthM + (isCombination ? (rv.towLengthM ?? 0) : 0), 4),
    weightKg: roundToDigits(rv.weightKg + (isCombination ? (rv.towWeightKg ?? 0) : 0), 3),
    type,
    towing,
    carriesPropane,
  };
}

/** Formats the whole combination, as in `13′4″ · 42′ · 24,000 lb`. */
export function formatRvDimensions(rv: RvProfile, unitSystem: UnitSystem): string {
  const { heightM, lengthM, weightKg } = getRouteDimensions(rv);
  return [
    formatDimension(heightM, unitSystem),
    formatDimension(lengthM, unitSystem),
    formatWeight(weightKg, unitSystem),
  ].join(' · ');
}
