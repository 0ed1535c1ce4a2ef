export type UnitSystem = 'imperial' | 'metric';

export const INCHES_PER_FOOT = 12;
export const METERS_PER_INCH = 0.0254;
export const METERS_PER_FOOT = 0.3048;
export const METERS_PER_MILE = 1609.344;
export const KILOMETERS_PER_MILE = 1.609344;
export const KILOGRAMS_PER_POUND = 0.45359237;

export const unitSymbols = {
  imperial: { dimension: 'ft', weight: 'lb', distance: 'mi', speed: 'mph' },
  metric: { dimension: 'm', weight: 'kg', distance: 'km', speed: 'km/h' },
} as const;

/** Converts to pounds or kilograms, unrounded. */
export function toDisplayWeight(weightKg: number, unitSystem: UnitSystem): number {
  return unitSystem === 'imperial' ? weightKg / KILOGRAMS_PER_POUND : weightKg;
}

/** Converts to whole miles or kilometres, as an odometer shows them. */
export function toDisplayOdometer(distanceKm: number, unitSystem: UnitSystem): number {
  return Math.round(unitSystem === 'imperial' ? distanceKm / KILOMETERS_PER_MILE : distanceKm);
}

export function splitInches(totalInches: number): { feet: number; inches: number } {
  return { feet: Math.floor(totalInches / INCHES_PER_FOOT), inches: totalInches % INCHES_PER_FOOT };
}

export function roundToDigits(value: number, fractionDigits: number): number {
  return Number(value.toFixed(fractionDigits));
}
