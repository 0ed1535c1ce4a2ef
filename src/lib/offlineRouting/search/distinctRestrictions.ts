import { getRuleKey } from '../graph/tileRestrictions';
import { isClosedByMarginOnly, type Vehicle } from '../restrictions';
import type { LimitingRestriction, Restriction } from '../types';

/** Lists each rule once, in the shape of the API's limiting and avoided restrictions. */
export function listDistinctRestrictions(
  restrictions: Restriction[],
  vehicle: Vehicle,
  legIndex: number,
): LimitingRestriction[] {
  const restrictionsByRule = new Map<string, LimitingRestriction>();
  for (const restriction of restrictions) {
    const key = getRuleKey(restriction);
    if (restrictionsByRule.has(key)) continue;
    const marginOnly = isClosedByMarginOnly(restriction, vehicle);
    restrictionsByRule.set(key, { ...restriction, legIndex, marginOnly });
  }
  return [...restrictionsByRule.values()];
}
