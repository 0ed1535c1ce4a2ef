import { z } from 'zod';

import { i18n } from '@/lib/i18n';

import type { UnitSystem } from './conversions';
import { parseDimension, parseNumber, parseOdometer, parseWeight, type ParseResult } from './parse';

/** Returns the parsed value, null for an empty field, or reports the parse error to zod. */
function unwrapParseResult(result: ParseResult, context: z.RefinementCtx): number | null {
  if (result.ok) return result.value;
  if (result.error === 'empty') return null;
  context.addIssue({ code: 'custom', message: i18n.t(`units:parseErrors.${result.error}`) });
  return z.NEVER;
}

export function createNumberSchema(unitSystem: UnitSystem) {
  return z
    .string()
    .transform((text, context) => unwrapParseResult(parseNumber(text, unitSystem), context));
}

export function createWeightSchema(unitSystem: UnitSystem) {
  return z
    .string()
    .transform((text, context) => unwrapParseResult(parseWeight(text, unitSystem), context));
}

export function createOdometerSchema(unitSystem: UnitSystem) {
  return z
    .string()
    .transform((text, context) => unwrapParseResult(parseOdometer(text, unitSystem), context));
}

export function createDimensionSchema(unitSystem: UnitSystem) {
  return z
    .object({ amount: z.string(), inches: z.string() })
    .transform((input, context) => unwrapParseResult(parseDimension(input, unitSystem), context));
}
