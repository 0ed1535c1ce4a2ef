import type { LatLng } from '@/lib/geo/geometry';

import type { Span } from './routePlan';
import { findBestProjection, getAngleBetween, type Track, type TrackProjection } from './track';

/** How far the window reaches behind the last match, and beyond the distance travelled. */
const WINDOW_MARGIN_M = 60;
/** Between two fixes the road may be this many times longer than the distance travelled. */
const WINDOW_CURVATURE_FACTOR = 2;
const HEADING_TOLERANCE_DEG = 30;
/** The costs are in metres of offset, so the opposite carriageway loses to any usable match. */
const OPPOSITE_HEADING_COST_M = 60;
const WINDOW_END_COST_M = 25;

export interface MatchQuery {
  position: LatLng;
  headingDeg: number | null;
  /** The part of the track that the vehicle can be on. */
  bounds: Span;
  lastMatchM: number;
  /** The distance covered since the last match; null when unknown, which searches all of `bounds`. */
  travelledM: number | null;
}

/** Finds the vehicle on the track, looking only at a window around the last match. */
export function matchPosition(track: Track, query: MatchQuery): TrackProjection {
  const { position, headingDeg, bounds, lastMatchM, travelledM } = query;
  const reachM =
    travelledM === null ? Infinity : travelledM * WINDOW_CURVATURE_FACTOR + WINDOW_MARGIN_M;
  const fromM = Math.max(bounds.startM, lastMatchM - WINDOW_MARGIN_M);
  const toM = Math.min(bounds.endM, lastMatchM + reachM);
  const expectedM = lastMatchM + (travelledM ?? 0);
  const windowLengthM = Math.max(WINDOW_MARGIN_M, toM - fromM);

  return findBestProjection(track, position, { fromM, toM }, (projection) => {
    const headingErrorDeg =
      headingDeg === null ? 0 : getAngleBetween(headingDeg, projection.bearingDeg);
    const headingCostM =
      (OPPOSITE_HEADING_COST_M * Math.max(0, headingErrorDeg - HEADING_TOLERANCE_DEG)) /
      (180 - HEADING_TOLERANCE_DEG);
    const progressCostM =
      WINDOW_END_COST_M * Math.min(1, Math.abs(projection.alongM - expectedM) / windowLengthM);
    return projection.offsetM + headingCostM + progressCostM;
  });
}
