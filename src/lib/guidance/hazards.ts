import { getDistanceM, type LatLng } from '@/lib/geo/geometry';
import { decodePolyline } from '@/lib/geo/polyline';
import { findRouteViolations, findViolatedRestrictions } from '@/lib/offlineRouting/restrictions';
import type { TrafficAlert } from '@/lib/traffic/trafficAlert';

import { HIGHWAY_SPEED_MPS, TWO_MILES_M } from './prompts';
import { convertToSpan, type RoutePlan, type Span } from './routePlan';
import { buildTrack, findBestProjection, getAngleBetween, type Track } from './track';
import type { Restriction, RouteWarning, Vehicle } from './types';

const ONE_MILE_M = TWO_MILES_M / 2;
const REMINDER_LEAD_S = 25;
const MIN_REMINDER_DISTANCE_M = 300;
const MIN_PASS_GAP_M = 50;
const APPROACH_OFFSET_M = 20;
const APPROACH_HEADING_TOLERANCE_DEG = 45;

/** Warnings about the route as a whole, which the preview shows and a driver cannot act on. */
const PREVIEW_ONLY_WARNING_KINDS: readonly RouteWarning['kind'][] = [
  'stopOffset',
  'toll',
  'highway',
];

/** Something on the route that the driver is warned of. Its `key` is stable across reroutes. */
export type Hazard = Span & { key: string } & (
    | { type: 'restriction'; restriction: Restriction }
    | { type: 'warning'; warning: RouteWarning }
    | { type: 'traffic'; alert: TrafficAlert }
  );

export type TrafficHazard = Extract<Hazard, { type: 'traffic' }>;

/** An exceeded restriction near the route, with the roads that lead into it. */
export interface NearbyHazard {
  key: string;
  restriction: Restriction;
  approaches: Track[];
}

export function createHazardKey({ kind, lat, lng }: LatLng & { kind: string }): string {
  return `${kind}:${lat.toFixed(4)},${lng.toFixed(4)}`;
}

/**
 * Gives each pass over the same hazard its own key, so that each is announced. Passes are counted
 * from the route's end, which a reroute does not move.
 */
function numberPasses(hazards: Hazard[]): Hazard[] {
  return hazards.map((hazard) => {
    const laterPasses = hazards.filter(
      ({ key, startM }) => key === hazard.key && startM > hazard.endM + MIN_PASS_GAP_M,
    );
    return { ...hazard, key: `${hazard.key}#${laterPasses.length}` };
  });
}

export function findRouteHazards({ route, track }: RoutePlan, vehicle: Vehicle): Hazard[] {
  const violations = findRouteViolations(route, vehicle).map((restriction): Hazard => {
    const alongM = track.vertexAlongM[restriction.shapeIndex];
    const key = createHazardKey(restriction);
    return { type: 'restriction', key, restriction, startM: alongM, endM: alongM };
  });
  const warnings = route.warningDetails
    .filter((warning) => !PREVIEW_ONLY_WARNING_KINDS.includes(warning.kind))
    .map((warning): Hazard => {
      // Keyed by its end, because a reroute that begins inside the stretch moves its start.
      const key = createHazardKey({ kind: warning.kind, ...track.vertices[warning.endIndex] });
      return { type: 'warning', key, warning, ...convertToSpan(track, warning) };
    });
  return numberPasses([...violations, ...warnings]);
}

export function findNearbyHazards({ route }: RoutePlan, vehicle: Vehicle): NearbyHazard[] {
  return findViolatedRestrictions(route.nearbyRestrictions, vehicle).map((restriction) => ({
    key: createHazardKey(restriction),
    restriction,
    approaches: restriction.approachPolylines
      .map((polyline) => decodePolyline(polyline))
      .filter((vertices) => vertices.length >= 2)
      .map(buildTrack),
  }));
}

/** How far ahead a hazard is shown and announced. */
export function getLeadDistanceM(hazard: Hazard, speedMps: number): number {
  const isSevere =
    hazard.type === 'restriction' ||
    (hazard.type === 'warning' && hazard.warning.kind === 'hazardousPass');
  return isSevere || speedMps >= HIGHWAY_SPEED_MPS ? TWO_MILES_M : ONE_MILE_M;
}

/** An exceeded restriction is announced a second time, while there is still room to stop. */
export function isReminderDue(hazard: Hazard, distanceM: number, speedMps: number): boolean {
  const reminderM = Math.max(MIN_REMINDER_DISTANCE_M, speedMps * REMINDER_LEAD_S);
  return hazard.type === 'restriction' && distanceM <= reminderM;
}

function measureApproach(approach: Track, position: LatLng, headingDeg: number): number | null {
  if (getDistanceM(position, approach.vertices.at(-1)!) > approach.lengthM + APPROACH_OFFSET_M) {
    return null;
  }
  const wholeTrack = { fromM: 0, toM: approach.lengthM };
  const nearest = findBestProjection(approach, position, wholeTrack, ({ offsetM }) => offsetM);
  const isApproaching =
    nearest.offsetM <= APPROACH_OFFSET_M &&
    nearest.alongM < approach.lengthM &&
    getAngleBetween(headingDeg, nearest.bearingDeg) <= APPROACH_HEADING_TOLERANCE_DEG;
  return isApproaching ? approach.lengthM - nearest.alongM : null;
}

/** The nearest hazard whose road the vehicle is on, heading towards it. */
export function findApproachedHazard(
  nearbyHazards: readonly NearbyHazard[],
  position: LatLng,
  headingDeg: number,
): { hazard: NearbyHazard; distanceM: number } | null {
  let nearest = null;
  for (const hazard of nearbyHazards) {
    for (const approach of hazard.approaches) {
      const distanceM = measureApproach(approach, position, headingDeg);
      if (distanceM !== null && (nearest === null || distanceM < nearest.distanceM)) {
        nearest = { hazard, distanceM };
      }
    }
  }
  return nearest;
}
