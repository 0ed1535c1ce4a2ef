import { z } from 'zod';

import { i18n } from '@/lib/i18n';
import {
  formatDimension,
  formatNumber,
  formatOdometer,
  formatWeight,
  parseDimension,
  parseOdometer,
  parseWeight,
  toDimensionInput,
  toDisplayWeight,
  toOdometerInput,
  type DimensionInput,
  type ParseResult,
  type UnitSystem,
} from '@/lib/units';

import { hasSecondVehicle, isTrailer, RV_TYPES, type RvProfile } from './rvProfile';

export const MAX_RV_NAME_LENGTH = 40;

/** Plausible values as [minimum, maximum]. A test compares them with the API's schema. */
export const MEASUREMENT_RANGES = {
  heightM: [1.5, 4.6],
  lengthM: [2.4, 15],
  widthM: [1.4, 3],
  weightKg: [200, 30_000],
  towLengthM: [1.5, 13],
  towWeightKg: [50, 15_000],
  odometerKm: [0, 3_000_000],
} as const;

export type MeasurementName = keyof typeof MEASUREMENT_RANGES;
export type RvDetails = Omit<RvProfile, 'id' | 'userId'>;
export type RvDraft = Omit<RvDetails, MeasurementName> & Record<MeasurementName, number | null>;

export const NEW_RV_DRAFT: RvDraft = {
  name: '',
  type: 'classA',
  heightM: null,
  lengthM: null,
  widthM: 2.6,
  weightKg: null,
  towing: false,
  towLengthM: null,
  towWeightKg: null,
  carriesPropane: true,
  odometerKm: null,
};

const MEASUREMENT_NAMES = Object.keys(MEASUREMENT_RANGES) as MeasurementName[];

const dimensionInputSchema = z.object({ amount: z.string(), inches: z.string() });
const formValuesSchema = z.object({
  name: z.string(),
  type: z.enum(RV_TYPES),
  heightM: dimensionInputSchema,
  lengthM: dimensionInputSchema,
  widthM: dimensionInputSchema,
  weightKg: z.string(),
  towing: z.boolean(),
  towLengthM: dimensionInputSchema,
  towWeightKg: z.string(),
  carriesPropane: z.boolean(),
  odometerKm: z.string(),
});

export type RvFormValues = z.infer<typeof formValuesSchema>;

interface MeasurementCodec {
  toInput(value: number | null, unitSystem: UnitSystem): string | DimensionInput;
  parse(input: string | DimensionInput, unitSystem: UnitSystem): ParseResult;
  format(value: number, unitSystem: UnitSystem): string;
}

const dimensionCodec: MeasurementCodec = {
  toInput: toDimensionInput,
  parse: parseDimension,
  format: formatDimension,
};
const weightCodec: MeasurementCodec = {
  toInput: (weightKg, unitSystem) =>
    weightKg === null ? '' : formatNumber(toDisplayWeight(weightKg, unitSystem)),
  parse: parseWeight,
  format: formatWeight,
};

const CODECS: Record<MeasurementName, MeasurementCodec> = {
  heightM: dimensionCodec,
  lengthM: dimensionCodec,
  widthM: dimensionCodec,
  weightKg: weightCodec,
  towLengthM: dimensionCodec,
  towWeightKg: weightCodec,
  odometerKm: { toInput: toOdometerInput, parse: parseOdometer, format: formatOdometer },
};

function mapMeasurements<Value>(getValue: (name: MeasurementName) => Value) {
  return Object.fromEntries(MEASUREMENT_NAMES.map((name) => [name, getValue(name)])) as Record<
    MeasurementName,
    Value
  >;
}

/** Reads and writes the form of one RV. `saved` holds the values that the form started from. */
export interface RvFormContext {
  saved: RvDraft;
  unitSystem: UnitSystem;
}

export function toRvFormValues({ saved, unitSystem }: RvFormContext): RvFormValues {
  const { name, type, towing, carriesPropane } = saved;
  const inputs = mapMeasurements((field) => CODECS[field].toInput(saved[field], unitSystem));
  return { name, type, towing, carriesPropane, ...inputs } as RvFormValues;
}

/** An untouched field keeps its saved value, so that 3.8 m shown as 12′6″ does not become 3.81 m. */
export function readMeasurement(
  values: RvFormValues,
  name: MeasurementName,
  { saved, unitSystem }: RvFormContext,
): ParseResult {
  const savedValue = saved[name];
  const isUntouched =
    JSON.stringify(values[name]) === JSON.stringify(CODECS[name].toInput(savedValue, unitSystem));
  return isUntouched && savedValue !== null
    ? { ok: true, value: savedValue }
    : CODECS[name].parse(values[name], unitSystem);
}

/** Rewrites the measurements in `targetSystem`. Text that does not parse is left as typed. */
export function convertRvFormValues(
  values: RvFormValues,
  context: RvFormContext,
  targetSystem: UnitSystem,
): RvFormValues {
  const inputs = mapMeasurements((name) => {
    const result = readMeasurement(values, name, context);
    return result.ok ? CODECS[name].toInput(result.value, targetSystem) : values[name];
  });
  return { ...values, ...inputs } as RvFormValues;
}

export function isPlausible(name: MeasurementName, value: number): boolean {
  const [minimum, maximum] = MEASUREMENT_RANGES[name];
  return value >= minimum && value <= maximum;
}

function describeProblem(
  name: MeasurementName,
  result: ParseResult,
  unitSystem: UnitSystem,
): string | null {
  if (!result.ok) {
    if (result.error !== 'empty') return i18n.t(`units:parseErrors.${result.error}`);
    return name === 'odometerKm' ? null : i18n.t(`vehicles:errors.required.${name}`);
  }
  if (isPlausible(name, result.value)) return null;
  const [value, minimum, maximum] = [result.value, ...MEASUREMENT_RANGES[name]].map((figure) =>
    CODECS[name].format(figure, unitSystem),
  );
  return i18n.t('vehicles:errors.implausible', { value, minimum, maximum });
}

export function createRvFormSchema(context: RvFormContext) {
  return formValuesSchema.transform((values, refinement): RvDetails => {
    const addIssue = (field: string, message: string) =>
      refinement.addIssue({ code: 'custom', path: [field], message });
    const name = values.name.trim();
    if (name === '') addIssue('name', i18n.t('vehicles:errors.required.name'));

    const measurements = mapMeasurements((field) => {
      if ((field === 'towLengthM' || field === 'towWeightKg') && !hasSecondVehicle(values))
        return null;
      const result = readMeasurement(values, field, context);
      const problem = describeProblem(field, result, context.unitSystem);
      if (problem) addIssue(field, problem);
      return result.ok ? result.value : null;
    });
    // A required measurement is null only when an issue was added, and then zod discards the result.
    return {
      ...values,
      ...measurements,
      name,
      towing: values.towing && !isTrailer(values.type),
    } as RvDetails;
  });
}
