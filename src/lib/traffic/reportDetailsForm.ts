import { z } from 'zod';

import { i18n } from '@/lib/i18n';
import {
  createDimensionSchema,
  createWeightSchema,
  formatDimension,
  formatWeight,
  toDimensionInput,
  toDisplayWeight,
  type UnitSystem,
} from '@/lib/units';

import type { ReportDetails } from './restrictionReports';

export const MAX_NOTE_LENGTH = 500;
/** 5 to 25 ft, and 1 to 100 short tons: outside these a figure is a typing error. */
const CLEARANCE_RANGE_M = { min: 1.524, max: 7.62 };
const WEIGHT_RANGE_KG = { min: 907.18, max: 90_718.5 };

function createRangeCheck({ min, max }: typeof WEIGHT_RANGE_KG, format: (value: number) => string) {
  return z.refine<number | null>(
    (value) => value === null || (value >= min && value <= max),
    i18n.t('traffic:reports.form.outOfRange', { min: format(min), max: format(max) }),
  );
}

/** Parses only the figure of the chosen kind; the other field keeps its text but is not sent. */
export function createReportDetailsSchema(unitSystem: UnitSystem) {
  const note = z.string().trim().max(MAX_NOTE_LENGTH);
  const height = createDimensionSchema(unitSystem).check(
    createRangeCheck(CLEARANCE_RANGE_M, (meters) => formatDimension(meters, unitSystem)),
  );
  const weight = createWeightSchema(unitSystem).check(
    createRangeCheck(WEIGHT_RANGE_KG, (weightKg) => formatWeight(weightKg, unitSystem)),
  );
  return z
    .discriminatedUnion('kind', [
      z.object({ kind: z.literal('height'), height, weight: z.string(), note }),
      z.object({ kind: z.literal('weight'), height: height.in, weight, note }),
    ])
    .transform((fields): ReportDetails => ({
      kind: fields.kind,
      limitM: fields.kind === 'height' ? fields.height : null,
      limitKg: fields.kind === 'weight' ? fields.weight : null,
      note: fields.note,
    }));
}

export function createReportDetailsFields(details: ReportDetails, unitSystem: UnitSystem) {
  const { kind, limitM, limitKg, note } = details;
  const weight = limitKg === null ? '' : String(Math.round(toDisplayWeight(limitKg, unitSystem)));
  return { kind, height: toDimensionInput(limitM, unitSystem), weight, note };
}
