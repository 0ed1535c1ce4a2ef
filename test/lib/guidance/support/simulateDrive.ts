import type { LatLng } from '@/lib/geo/geometry';
import { advanceGuidance, failReroute, switchRoute } from '@/lib/guidance/engine';
import { createGuidanceState } from '@/lib/guidance/guidanceState';
import { isResponseLate } from '@/lib/guidance/rerouting';
import { buildRoutePlan, findSpanAt, isArrival, type RoutePlan } from '@/lib/guidance/routePlan';
import { findBestProjection, getAngleBetween, getPositionAt } from '@/lib/guidance/track';
import type { Route } from '@/lib/guidance/types';

import {
  createVehicleAt,
  driveAlongRoute,
  type SimulatedVehicle,
} from '../../../../dev/simulator/simulatedVehicle';
import { createRandom } from '../../../support/random';
import { createNoisyReceiver } from './noisyReceiver';
import { createPromptAudit } from './promptAudit';

const MAX_DRIVE_S = 6 * 3600;
const RED_LIGHT_PROBABILITY = 0.002;
const RED_LIGHT_S = 25;
const MAX_WRONG_TURN_COUNT = 2;
/** At this distance before a turn, the driver decides whether to miss it. */
const DECISION_DISTANCE_M = 150;
const WRONG_TURN_PROBABILITY = 0.25;
/** The driver takes up a new route if it passes this close, within this distance of its start. */
const ON_ROAD_OFFSET_M = 2;
const NEW_ROUTE_SEARCH_M = 500;

/** A route to the drive's destination; null if there is none. */
export type Router = (
  origin: LatLng,
  headingDeg: number | null,
  excludedPoint?: LatLng,
) => Promise<Route | null>;

export interface DriveResult {
  faults: string[];
  distanceM: number;
  promptCount: number;
  wrongTurnCount: number;
  rerouteCount: number;
}

/** How far along `plan` the vehicle is, if it is driving on the first part of it. */
function findAlongM({ track }: RoutePlan, vehicle: SimulatedVehicle): number | null {
  const getCost = ({ offsetM, bearingDeg }: { offsetM: number; bearingDeg: number }) =>
    getAngleBetween(bearingDeg, vehicle.headingDeg) < 60 ? offsetM : Infinity;
  const window = { fromM: 0, toM: NEW_ROUTE_SEARCH_M };
  const projection = findBestProjection(track, vehicle.position, window, getCost);
  return getCost(projection) <= ON_ROAD_OFFSET_M ? projection.alongM : null;
}

/**
 * Drives `route` to its end with GPS noise, red lights and wrong turns. A wrong turn follows real
 * roads: it is the router's answer when the road after the next turn is excluded.
 */
export async function simulateDrive(
  route: Route,
  router: Router,
  seed: number,
): Promise<DriveResult> {
  const random = createRandom(seed);
  const receiveSignal = createNoisyReceiver(random);
  const result: DriveResult = {
    faults: [],
    distanceM: 0,
    promptCount: 0,
    wrongTurnCount: 0,
    rerouteCount: 0,
  };
  let guidedPlan = buildRoutePlan(route);
  let drivenPlan = guidedPlan;
  let audit = createPromptAudit(guidedPlan);
  let state = createGuidanceState(0);
  let vehicle = createVehicleAt(drivenPlan, 0, 0);
  let response: { origin: LatLng; route: Route | null; dueS: number } | null = null;
  let decidedStep = null;
  let redLightEndS = 0;

  function followPlan(plan: RoutePlan): boolean {
    const alongM = findAlongM(plan, vehicle);
    if (alongM === null) return false;
    drivenPlan = plan;
    vehicle = { ...vehicle, alongM };
    return true;
  }

  for (let timeS = 1; timeS < MAX_DRIVE_S && state.status !== 'arrived'; timeS += 1) {
    if (random() < RED_LIGHT_PROBABILITY && vehicle.speedMps < 16)
      redLightEndS = timeS + RED_LIGHT_S;
    const speedCapMps = timeS < redLightEndS ? Math.max(0, vehicle.speedMps - 3) : Infinity;
    const endM = Math.min(drivenPlan.track.lengthM, vehicle.alongM + speedCapMps);
    const moved = driveAlongRoute(drivenPlan, vehicle, endM);
    vehicle = { ...moved, speedMps: moved.alongM - vehicle.alongM };
    result.distanceM += vehicle.speedMps;

    if (response && timeS >= response.dueS) {
      const plan = response.route && buildRoutePlan(response.route);
      const newState = plan && switchRoute(plan, state);
      if (plan && newState && !isResponseLate(response.origin, newState)) {
        result.faults.push(...audit.findFaults());
        [guidedPlan, state, audit] = [plan, newState, createPromptAudit(plan)];
      } else {
        state = failReroute(state, false);
      }
      response = null;
    }
    const isFollowing = drivenPlan === guidedPlan || (audit.isEmpty() && followPlan(guidedPlan));
    if (isFollowing) audit.recordPosition(timeS, vehicle);

    const isInTunnel = findSpanAt(drivenPlan.tunnels, vehicle.alongM) !== null;
    const context = { plan: guidedPlan, hazards: [], nearbyHazards: [] };
    const transition = advanceGuidance(
      context,
      state,
      receiveSignal(vehicle, timeS * 1000, isInTunnel),
    );
    state = transition.state;
    for (const announcement of transition.announcements) {
      if (announcement.type !== 'maneuver') continue;
      result.promptCount += 1;
      audit.recordPrompt(timeS, announcement, vehicle.alongM);
    }
    if (transition.needsReroute) {
      if (isFollowing) result.faults.push(`false reroute at ${timeS} s`);
      result.rerouteCount += 1;
      const origin = { lat: state.fix!.lat, lng: state.fix!.lng };
      const dueS = timeS + 1 + Math.floor(random() * 3);
      response = { origin, route: await router(origin, state.headingDeg), dueS };
    }

    const step = guidedPlan.steps[state.stepIndex];
    const isDeciding =
      isFollowing && step !== decidedStep && step.startM - vehicle.alongM < DECISION_DISTANCE_M;
    if (isDeciding && !isArrival(step.maneuver) && result.wrongTurnCount < MAX_WRONG_TURN_COUNT) {
      decidedStep = step;
      if (random() < WRONG_TURN_PROBABILITY) {
        const excludedPoint = getPositionAt(guidedPlan.track, step.endM + 40);
        const detour = await router(vehicle.position, vehicle.headingDeg, excludedPoint);
        if (detour && followPlan(buildRoutePlan(detour))) result.wrongTurnCount += 1;
      }
    }
  }
  result.faults.push(...audit.findFaults());
  const remainingM = drivenPlan.track.lengthM - vehicle.alongM;
  if (state.status !== 'arrived') result.faults.push('did not arrive');
  else if (drivenPlan === guidedPlan && remainingM > 100) {
    result.faults.push(`arrived ${Math.round(remainingM)} m early`);
  }
  return result;
}
