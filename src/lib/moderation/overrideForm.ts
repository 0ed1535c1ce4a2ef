import { z } from 'zod';

import type { Schemas } from '../api/types';
import { i18n } from '../i18n';
import {
  formatDimension,
  formatDistance,
  formatNumber,
  formatWeight,
  METERS_PER_MILE,
  parseDimension,
  parseNumber,
  parseWeight,
  toDimensionInput,
  toDisplayWeight,
  type UnitSystem,
} from '../units';
import type { OverrideKind, RestrictionReport } from './types';

const t = i18n.getFixedT(null, 'moderation');

/** The one field that each kind needs, and the range that the server accepts for it. */
export const OVERRIDE_FIGURES = {
  height: { field: 'dimension', range: [0.5, 10] },
  weight: { field: 'weight', range: [100, 100_000] },
  length: { field: 'dimension', range: [0.5, 40] },
  width: { field: 'dimension', range: [0.5, 10] },
  hazardousPass: { field: 'radius', range: [100, 50_000] },
  notHazardousPass: { field: 'radius', range: [100, 50_000] },
} as const satisfies Record<OverrideKind, object>;
export const OVERRIDE_KINDS = Object.keys(OVERRIDE_FIGURES) as OverrideKind[];

const MAX_NOTE_LENGTH = 500;
const FORMATTERS = { dimension: formatDimension, weight: formatWeight, radius: formatDistance };

const overrideFieldsSchema = z.object({
  kind: z.enum(OVERRIDE_KINDS),
  dimension: z.object({ amount: z.string(), inches: z.string() }),
  weight: z.string(),
  radius: z.string(),
  note: z
    .string()
    .trim()
    .max(MAX_NOTE_LENGTH, t('overrides.form.noteTooLong', { max: MAX_NOTE_LENGTH })),
});
export type OverrideValues = z.input<typeof overrideFieldsSchema>;
export type OverrideInput = Omit<Schemas['RestrictionOverrideRequest'], 'lat' | 'lng'>;

function parseFigure(values: OverrideValues, unitSystem: UnitSystem) {
  const { field } = OVERRIDE_FIGURES[values.kind];
  if (field === 'dimension') return parseDimension(values.dimension, unitSystem);
  if (field === 'weight') return parseWeight(values.weight, unitSystem);
  const result = parseNumber(values.radius, unitSystem);
  const metersPerUnit = unitSystem === 'metric' ? 1000 : METERS_PER_MILE;
  return result.ok ? { ...result, value: Math.round(result.value * metersPerUnit) } : result;
}

/** Validates only the field that the chosen kind uses. */
export function createOverrideSchema(unitSystem: UnitSystem) {
  return overrideFieldsSchema.transform((values, context): OverrideInput => {
    const { kind, note } = values;
    const { field, range } = OVERRIDE_FIGURES[kind];
    function reportIssue(message: string) {
      context.addIssue({ code: 'custom', path: [field], message });
      return z.NEVER;
    }

    const result = parseFigure(values, unitSystem);
    if (!result.ok && result.error !== 'empty') {
      return reportIssue(i18n.t(`units:parseErrors.${result.error}`));
    }
    if (!result.ok) {
      return reportIssue(t(`overrides.form.${field === 'radius' ? 'radius' : 'limit'}Missing`));
    }
    if (result.value < range[0] || result.value > range[1]) {
      const [min, max] = range.map((bound) => FORMATTERS[field](bound, unitSystem));
      return reportIssue(t('overrides.form.outOfRange', { min, max }));
    }
    const property = { dimension: 'limitM', weight: 'limitKg', radius: 'radiusM' }[field];
    return { kind, note, [property]: result.value };
  });
}

export function getOverrideValues(
  unitSystem: UnitSystem,
  report?: RestrictionReport,
): OverrideValues {
  return {
    kind: report?.kind ?? 'height',
    dimension: toDimensionInput(report?.limitM ?? null, unitSystem),
    weight: report?.limitKg ? formatNumber(toDisplayWeight(report.limitKg, unitSystem)) : '',
    radius: '',
    note: '',
  };
}
