import { getDistanceM, type LatLng } from '@/lib/geo/geometry';
import type { RouteErrorReason } from '@/lib/routes/routeError';
import { isConfirmedClosure } from '@/lib/traffic/trafficAlert';

import { type GuidanceState, isOnRoute } from './guidanceState';
import type { Hazard } from './hazards';
import { OFF_ROUTE_DISTANCE_M } from './progress';
import { getRoadNamesAt, isArrival } from './routePlan';
import type { GuidanceSession, RerouteCause, RerouteFailure } from './session';
import { getBearingAt, getPositionAt } from './track';
import type { Drive, ExcludedPoint } from './types';

/** The most that `POST /routes` accepts. */
const MAX_EXCLUDED_POINT_COUNT = 100;
/** "Avoid this road" means the road after a turn this near, and otherwise the road this far ahead. */
const AVOID_DISTANCE_M = 1500;
/** How long a failure stays on screen while the vehicle is still on its route. */
const FAILURE_NOTICE_MS = 12_000;

/** A change to a drive that needs a new route. Omitted fields keep their value. */
export interface DriveChange {
  stops?: Drive['stops'];
  excludedPoint?: ExcludedPoint;
}

/** The stops that have not been reached. */
export function getRemainingStops({ drive, state }: GuidanceSession): Drive['stops'] {
  return drive.stops.slice(state.status === 'driving' ? state.legIndex : state.legIndex + 1);
}

export function applyDriveChange(session: GuidanceSession, change: DriveChange): Drive {
  const { drive } = session;
  const addedPoints = change.excludedPoint ? [change.excludedPoint] : [];
  return {
    ...drive,
    stops: change.stops ?? getRemainingStops(session),
    excludedPoints: [...drive.excludedPoints, ...addedPoints].slice(-MAX_EXCLUDED_POINT_COUNT),
  };
}

/** A response is late if the vehicle has left the position of the request and is not on its route. */
export function isResponseLate(origin: LatLng, stateOnNewRoute: GuidanceState): boolean {
  const { fix } = stateOnNewRoute;
  return (
    fix !== null && !isOnRoute(stateOnNewRoute) && getDistanceM(origin, fix) > OFF_ROUTE_DISTANCE_M
  );
}

/** A point on the route for `excludedPoints`, which closes the road there in this direction. */
export function createExcludedPoint({ context }: GuidanceSession, alongM: number): ExcludedPoint {
  const { track } = context.plan;
  return { ...getPositionAt(track, alongM), headingDeg: getBearingAt(track, alongM) };
}

/** The hazards ahead that no route may cross: exceeded restrictions and confirmed closures. */
export function findBlockingHazards({ context, state }: GuidanceSession): Hazard[] {
  return context.hazards.filter(
    (hazard) =>
      hazard.startM > state.progressM &&
      (hazard.type === 'restriction' ||
        (hazard.type === 'traffic' && isConfirmedClosure(hazard.alert))),
  );
}

/** The next stretch that the driver can still avoid; null on the last approach to a stop. */
export function findAvoidableStretch({ context: { plan }, state }: GuidanceSession) {
  if (!isOnRoute(state) || state.status !== 'driving') return null;
  const step = plan.steps[state.stepIndex];
  let alongM = state.progressM + AVOID_DISTANCE_M;
  if (step.startM <= alongM) {
    if (isArrival(step.maneuver)) return null;
    const nextStartM = plan.steps[state.stepIndex + 1].startM;
    alongM = step.endM + Math.min(AVOID_DISTANCE_M, nextStartM - step.endM) / 2;
  }
  return { alongM, roadName: getRoadNamesAt(plan, alongM).at(0) ?? null };
}

export function getFailureKind(
  cause: RerouteCause,
  reason: RouteErrorReason,
): RerouteFailure['kind'] {
  if (reason === 'no_safe_exit') return 'noSafeExit';
  if (cause === 'restriction') return 'restriction';
  if (cause !== 'offRoute') return reason === 'no_safe_route' ? 'noAlternative' : 'unchanged';
  if (reason === 'no_safe_route') return 'noSafeRoute';
  return reason === 'outside_coverage' ? 'outsideCoverage' : 'unreachable';
}

/** Whether a failure no longer matters to a vehicle that is on its route. */
export function hasFailureLapsed({ cause, timeMs }: RerouteFailure, nowMs: number): boolean {
  return cause === 'offRoute' || nowMs - timeMs > FAILURE_NOTICE_MS;
}

export function isDangerousFailure(kind: RerouteFailure['kind']): boolean {
  return kind === 'noSafeExit' || kind === 'noSafeRoute' || kind === 'restriction';
}
