import { getBearingDeg, getDistanceM } from '@/lib/geo/geometry';
import type { LocationFix } from '@/lib/services/location';

/** About 135 mph: no RV covers more ground between two fixes. */
const MAX_SPEED_MPS = 60;
const DEFAULT_ACCURACY_M = 10;
/** Below this speed a receiver's course is noise. */
export const MOVING_SPEED_MPS = 1.5;

export interface Motion {
  speedMps: number;
  /** Null while standing still. */
  headingDeg: number | null;
}

export function getAccuracyM(fix: LocationFix): number {
  return fix.accuracyM ?? DEFAULT_ACCURACY_M;
}

/** False for a repeated or earlier timestamp, and for an impossible jump. */
export function isPlausibleSuccessor(previous: LocationFix, fix: LocationFix): boolean {
  const elapsedS = (fix.timeMs - previous.timeMs) / 1000;
  const maxDistanceM = MAX_SPEED_MPS * elapsedS + getAccuracyM(previous) + getAccuracyM(fix);
  return elapsedS > 0 && getDistanceM(previous, fix) <= maxDistanceM;
}

/** The receiver's speed and course, or their estimate from the previous fix where it gives none. */
export function measureMotion(previous: LocationFix | null, fix: LocationFix): Motion {
  const estimatedSpeedMps =
    previous && fix.timeMs > previous.timeMs
      ? getDistanceM(previous, fix) / ((fix.timeMs - previous.timeMs) / 1000)
      : 0;
  const speedMps = Math.min(MAX_SPEED_MPS, fix.speedMps ?? estimatedSpeedMps);
  if (speedMps < MOVING_SPEED_MPS) return { speedMps, headingDeg: null };
  return { speedMps, headingDeg: fix.headingDeg ?? (previous && getBearingDeg(previous, fix)) };
}
