import {
  METERS_PER_FOOT,
  METERS_PER_INCH,
  METERS_PER_MILE,
  roundToDigits,
  splitInches,
  toDisplayOdometer,
  toDisplayWeight,
  unitSymbols,
  type UnitSystem,
} from './conversions';

export interface QuantityParts<Unit extends string> {
  value: string;
  unit: Unit;
}

type RoundingFunction = (value: number) => number;

/** Limits arrive rounded to whole millimetres and kilograms; these tolerances undo that rounding. */
const DIMENSION_LIMIT_TOLERANCE_M = 0.001;
const WEIGHT_LIMIT_TOLERANCE_KG = 1;

/** Formats with thousands separators and without trailing zeros. */
export function formatNumber(value: number, maxFractionDigits = 0): string {
  const [integerPart = '', fractionPart] = String(roundToDigits(value, maxFractionDigits)).split(
    '.',
  );
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, ',');
  return fractionPart ? `${groupedPart}.${fractionPart}` : groupedPart;
}

function formatRoundedDimension(
  meters: number,
  unitSystem: UnitSystem,
  round: RoundingFunction,
): string {
  if (unitSystem === 'metric') return `${formatNumber(round(meters * 100) / 100, 2)} m`;
  const { feet, inches } = splitInches(round(meters / METERS_PER_INCH));
  return inches === 0 ? `${feet}′` : `${feet}′${inches}″`;
}

/** Formats a height, length or width to the nearest inch or centimetre. */
export function formatDimension(meters: number, unitSystem: UnitSystem): string {
  return formatRoundedDimension(meters, unitSystem, Math.round);
}

/** Formats a clearance or another limit, rounded down so that it is never overstated. */
export function formatDimensionLimit(meters: number, unitSystem: UnitSystem): string {
  return formatRoundedDimension(meters + DIMENSION_LIMIT_TOLERANCE_M, unitSystem, Math.floor);
}

export function formatWeight(weightKg: number, unitSystem: UnitSystem): string {
  return `${formatNumber(toDisplayWeight(weightKg, unitSystem))} ${unitSymbols[unitSystem].weight}`;
}

/** Formats a weight limit, rounded down to a multiple of 10 lb or 10 kg. */
export function formatWeightLimit(weightKg: number, unitSystem: UnitSystem): string {
  const displayWeight = toDisplayWeight(weightKg + WEIGHT_LIMIT_TOLERANCE_KG, unitSystem);
  return `${formatNumber(Math.floor(displayWeight / 10) * 10)} ${unitSymbols[unitSystem].weight}`;
}

function formatShortDistance(distance: number): string {
  const step = distance < 300 ? 10 : 50;
  return formatNumber(Math.round(distance / step) * step);
}

function formatLongDistance(distance: number): string {
  return distance < 9.95 ? distance.toFixed(1) : formatNumber(distance);
}

/** Rounds a travel distance to the precision that a driver can use. */
export function getDistanceParts(
  meters: number,
  unitSystem: UnitSystem,
): QuantityParts<'ft' | 'mi' | 'm' | 'km'> {
  if (unitSystem === 'metric') {
    return meters < 975
      ? { value: formatShortDistance(meters), unit: 'm' }
      : { value: formatLongDistance(meters / 1000), unit: 'km' };
  }
  const feet = meters / METERS_PER_FOOT;
  return feet < 975
    ? { value: formatShortDistance(feet), unit: 'ft' }
    : { value: formatLongDistance(meters / METERS_PER_MILE), unit: 'mi' };
}

export function formatDistance(meters: number, unitSystem: UnitSystem): string {
  const { value, unit } = getDistanceParts(meters, unitSystem);
  return `${value} ${unit}`;
}

export function getSpeedParts(
  metersPerSecond: number,
  unitSystem: UnitSystem,
): QuantityParts<'mph' | 'km/h'> {
  const metersPerUnit = unitSystem === 'imperial' ? METERS_PER_MILE : 1000;
  return {
    value: formatNumber((metersPerSecond * 3600) / metersPerUnit),
    unit: unitSymbols[unitSystem].speed,
  };
}

export function formatOdometer(distanceKm: number, unitSystem: UnitSystem): string {
  return `${formatNumber(toDisplayOdometer(distanceKm, unitSystem))} ${unitSymbols[unitSystem].distance}`;
}

/** Formats to the nearest minute. A positive duration is never shown as zero. */
export function formatDuration(seconds: number): string {
  const totalMinutes = seconds > 0 ? Math.max(1, Math.round(seconds / 60)) : 0;
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} hr` : `${hours} hr ${minutes} min`;
}

/** Formats in decimal units, as the phone's storage settings do. */
export function formatBytes(byteCount: number): string {
  if (byteCount < 999_500) return `${formatNumber(Math.ceil(byteCount / 1e3))} KB`;
  if (byteCount < 999_500_000)
    return `${formatNumber(byteCount / 1e6, byteCount < 1e8 ? 1 : 0)} MB`;
  return `${formatNumber(byteCount / 1e9, 1)} GB`;
}
