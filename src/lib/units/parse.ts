import {
  INCHES_PER_FOOT,
  KILOGRAMS_PER_POUND,
  KILOMETERS_PER_MILE,
  METERS_PER_FOOT,
  METERS_PER_INCH,
  roundToDigits,
  splitInches,
  toDisplayOdometer,
  unitSymbols,
  type UnitSystem,
} from './conversions';
import { formatNumber } from './format';

export type ParseError =
  | 'empty'
  | 'notANumber'
  | 'negative'
  | 'ambiguousComma'
  | 'ambiguousPoint'
  | 'unknownUnit'
  | 'fractionalFeet'
  | 'inchesOutOfRange'
  | 'inchesGivenTwice';

export type ParseResult = { ok: true; value: number } | { ok: false; error: ParseError };

/** The text of a dimension field. `amount` is feet or metres; `inches` is ignored in metric. */
export interface DimensionInput {
  amount: string;
  inches: string;
}

/** Maps each accepted unit spelling to its size in the stored unit. */
type UnitFactors = ReadonlyMap<string, number>;

function createUnitFactors(...entries: [spellings: string, factor: number][]): UnitFactors {
  return new Map(
    entries.flatMap(([spellings, factor]) =>
      spellings.split(' ').map((spelling) => [spelling, factor] as const),
    ),
  );
}

const WEIGHT_UNITS = createUnitFactors(
  ['lb lbs pound pounds #', KILOGRAMS_PER_POUND],
  ['kg kgs kilo kilos kilogram kilograms', 1],
);
const ODOMETER_UNITS = createUnitFactors(
  ['mi mile miles', KILOMETERS_PER_MILE],
  ['km kms kilometer kilometers kilometre kilometres', 1],
);
const INCH_SPELLINGS = `in inch inches " '' ″ ”`;
const FOOT_SPELLINGS = "ft foot feet ' ′ ’";
const INCH_UNITS = createUnitFactors([INCH_SPELLINGS, 1]);
const DIMENSION_UNITS = createUnitFactors(
  [FOOT_SPELLINGS, METERS_PER_FOOT],
  [INCH_SPELLINGS, METERS_PER_INCH],
  ['m meter meters metre metres', 1],
  ['cm', 0.01],
);
const FEET_AND_INCHES_PATTERN = new RegExp(
  `^(\\d+)\\s*(?:${FOOT_SPELLINGS.replaceAll(' ', '|')})\\.?[\\s-]*(\\d.*)$`,
  'i',
);

const succeed = (value: number): ParseResult => ({ ok: true, value });
const fail = (error: ParseError): ParseResult => ({ ok: false, error });

function mapValue(result: ParseResult, convert: (value: number) => number): ParseResult {
  return result.ok ? succeed(convert(result.value)) : result;
}

/** Parses `12500`, `12,500`, `12 500`, `3.8` and, in metric only, the decimal comma of `3,8`. */
export function parseNumber(text: string, unitSystem: UnitSystem): ParseResult {
  const trimmedText = text.trim();
  if (trimmedText === '') return fail('empty');
  if (/^[-−]\s*[\d.]/.test(trimmedText)) return fail('negative');
  if (/^(\d{1,15}(\.\d*)?|\.\d+)$/.test(trimmedText)) return succeed(Number(trimmedText));
  if (/^[1-9]\d{0,2}([,\s]\d{3}){1,4}(\.\d+)?$/.test(trimmedText))
    return succeed(Number(trimmedText.replace(/[,\s]/g, '')));
  if (unitSystem === 'metric' && /^\d{1,15},\d{1,2}$/.test(trimmedText))
    return succeed(Number(trimmedText.replace(',', '.')));
  return fail(/^[\d.]*,[\d.,]*$/.test(trimmedText) ? 'ambiguousComma' : 'notANumber');
}

function parseQuantity(
  text: string,
  unitSystem: UnitSystem,
  units: UnitFactors,
  defaultUnit: string,
): ParseResult {
  const [, numberText = text, unitText = ''] = /^(.*\d)\s*([^\d.,]*)\.?$/.exec(text.trim()) ?? [];
  const result = parseNumber(numberText, unitSystem);
  if (!result.ok) return result;
  const factor = units.get(unitText.trim().toLowerCase() || defaultUnit);
  return factor === undefined ? fail('unknownUnit') : succeed(result.value * factor);
}

/** Parses a quantity in the thousands, where `12.500` may mean either 12.5 or 12,500. */
function parseLargeQuantity(
  text: string,
  unitSystem: UnitSystem,
  units: UnitFactors,
  defaultUnit: string,
): ParseResult {
  if (/^\d{1,3}\.\d{3}(?!\d)/.test(text.trim())) return fail('ambiguousPoint');
  return parseQuantity(text, unitSystem, units, defaultUnit);
}

/** Returns kilograms. A typed unit overrides `unitSystem`. */
export function parseWeight(text: string, unitSystem: UnitSystem): ParseResult {
  const result = parseLargeQuantity(text, unitSystem, WEIGHT_UNITS, unitSymbols[unitSystem].weight);
  return mapValue(result, (weightKg) => roundToDigits(weightKg, 3));
}

/** Returns whole kilometres, which convert back to the same whole miles. */
export function parseOdometer(text: string, unitSystem: UnitSystem): ParseResult {
  return mapValue(
    parseLargeQuantity(text, unitSystem, ODOMETER_UNITS, unitSymbols[unitSystem].distance),
    Math.round,
  );
}

function parseFeetAndInches(feetText: string, inchesText: string): ParseResult {
  const feetInMeters = parseQuantity(feetText, 'imperial', DIMENSION_UNITS, 'ft');
  if (!feetInMeters.ok) return feetInMeters;
  const inches = parseQuantity(inchesText, 'imperial', INCH_UNITS, 'in');
  if (!inches.ok) return inches;
  if (inches.value >= INCHES_PER_FOOT) return fail('inchesOutOfRange');
  return succeed(feetInMeters.value + inches.value * METERS_PER_INCH);
}

function parseUnroundedDimension(
  { amount, inches }: DimensionInput,
  unitSystem: UnitSystem,
): ParseResult {
  // A metric field hides `inches`, which may still hold text from before the units changed.
  const hasInches = unitSystem === 'imperial' && inches.trim() !== '';
  const [, feetText, inlineInchesText] = FEET_AND_INCHES_PATTERN.exec(amount.trim()) ?? [];
  if (feetText && inlineInchesText) {
    return hasInches ? fail('inchesGivenTwice') : parseFeetAndInches(feetText, inlineInchesText);
  }
  // People write 12.10 for 12 ft 10 in; reading it as 12.1 ft would understate a height by 9 in.
  if (unitSystem === 'imperial' && /^\d+\.\d*[1-9]\d*$/.test(amount.trim()))
    return fail('fractionalFeet');
  if (hasInches) return parseFeetAndInches(amount.trim() || '0', inches);
  return parseQuantity(amount, unitSystem, DIMENSION_UNITS, unitSymbols[unitSystem].dimension);
}

/** Returns metres to 0.1 mm, which represents every whole inch exactly. */
export function parseDimension(input: DimensionInput, unitSystem: UnitSystem): ParseResult {
  return mapValue(parseUnroundedDimension(input, unitSystem), (meters) => roundToDigits(meters, 4));
}

export function toDimensionInput(meters: number | null, unitSystem: UnitSystem): DimensionInput {
  if (meters === null) return { amount: '', inches: '' };
  if (unitSystem === 'metric') return { amount: String(roundToDigits(meters, 2)), inches: '' };
  const { feet, inches } = splitInches(Math.round(meters / METERS_PER_INCH));
  return { amount: String(feet), inches: String(inches) };
}

export function toOdometerInput(distanceKm: number | null, unitSystem: UnitSystem): string {
  return distanceKm === null ? '' : formatNumber(toDisplayOdometer(distanceKm, unitSystem));
}
