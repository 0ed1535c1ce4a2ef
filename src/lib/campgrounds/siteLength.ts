import { METERS_PER_FOOT, type UnitSystem } from '../units';

/** The range that the server accepts for a site. */
const MIN_SITE_LENGTH_M = 3;
const MAX_SITE_LENGTH_M = 60;
const TYPICAL_SITE_LENGTH_M = 12;
const STEP_LENGTHS_M: Record<UnitSystem, number> = { imperial: METERS_PER_FOOT, metric: 0.5 };
const STEP_TOLERANCE = 0.05;

/** The next whole foot or half metre in `direction`, or null at the end of the range. */
export function stepSiteLength(
  lengthM: number | null,
  direction: 1 | -1,
  unitSystem: UnitSystem,
): number | null {
  const stepM = STEP_LENGTHS_M[unitSystem];
  const stepCount = (direction * (lengthM ?? TYPICAL_SITE_LENGTH_M)) / stepM;
  const nextLengthM = direction * (Math.floor(stepCount + STEP_TOLERANCE) + 1) * stepM;
  return nextLengthM >= MIN_SITE_LENGTH_M && nextLengthM <= MAX_SITE_LENGTH_M ? nextLengthM : null;
}
