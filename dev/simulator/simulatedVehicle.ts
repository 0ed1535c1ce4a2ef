import { getBearingDeg, getDistanceM, type LatLng, movePoint } from '@/lib/geo/geometry';
import { findSpanAt, findSpanIndex, type RoutePlan } from '@/lib/guidance/routePlan';
import { getBearingAt, getPositionAt } from '@/lib/guidance/track';

const ACCELERATION_MPS2 = 1.5;
const TURN_SPEED_MPS = 7;
const MIN_CRUISE_SPEED_MPS = 6;
const MAX_CRUISE_SPEED_MPS = 29;
const SHARP_MANEUVER_PATTERN = /^(left|right|sharp|uturn|roundabout|arrive)/;

export interface SimulatedVehicle {
  position: LatLng;
  headingDeg: number;
  speedMps: number;
  /** Its distance along the route that it follows. */
  alongM: number;
}

export function createVehicleAt(
  plan: RoutePlan,
  alongM: number,
  speedMps: number,
): SimulatedVehicle {
  return {
    position: getPositionAt(plan.track, alongM),
    headingDeg: getBearingAt(plan.track, alongM),
    speedMps,
    alongM,
  };
}

/** The planned speed of the stretch, less what it takes to brake for a turn ahead. */
function getTargetSpeedMps(plan: RoutePlan, alongM: number): number {
  const stretch = findSpanAt(plan.stretches, alongM);
  const plannedMps = stretch ? (stretch.endM - stretch.startM) / stretch.maneuver.durationS : 0;
  const cruiseMps = Math.min(MAX_CRUISE_SPEED_MPS, Math.max(MIN_CRUISE_SPEED_MPS, plannedMps));
  const step = plan.steps[findSpanIndex(plan.steps, alongM)];
  if (!step || !SHARP_MANEUVER_PATTERN.test(step.maneuver.type)) return cruiseMps;
  const distanceM = Math.max(0, step.startM - alongM);
  return Math.min(cruiseMps, Math.sqrt(TURN_SPEED_MPS ** 2 + 2 * ACCELERATION_MPS2 * distanceM));
}

/** The vehicle one second further along the route. It stops at `endM`. */
export function driveAlongRoute(
  plan: RoutePlan,
  vehicle: SimulatedVehicle,
  endM: number,
): SimulatedVehicle {
  const targetMps = getTargetSpeedMps(plan, vehicle.alongM);
  const speedMps = Math.min(
    vehicle.speedMps + ACCELERATION_MPS2,
    Math.max(vehicle.speedMps - 2 * ACCELERATION_MPS2, targetMps),
  );
  const alongM = Math.min(endM, vehicle.alongM + speedMps);
  return createVehicleAt(plan, alongM, alongM === endM ? 0 : speedMps);
}

/** The vehicle one second further in a straight line, off any route. */
export function driveStraight(vehicle: SimulatedVehicle, headingDeg: number): SimulatedVehicle {
  const speedMps = Math.max(TURN_SPEED_MPS, vehicle.speedMps - ACCELERATION_MPS2);
  const position = movePoint(vehicle.position, headingDeg, speedMps);
  return { ...vehicle, position, headingDeg, speedMps };
}

/** The vehicle one second further towards its position on the route, or along the route once there. */
export function driveTowardsRoute(
  plan: RoutePlan,
  vehicle: SimulatedVehicle,
  endM: number,
): SimulatedVehicle {
  const target = getPositionAt(plan.track, vehicle.alongM);
  if (getDistanceM(vehicle.position, target) <= TURN_SPEED_MPS) {
    return driveAlongRoute(plan, vehicle, endM);
  }
  return driveStraight(vehicle, getBearingDeg(vehicle.position, target));
}
