import { getBearingDeg, type LatLng, movePoint } from '@/lib/geo/geometry';

import { getDistanceToStepM } from './driveFigures';
import { MOVING_SPEED_MPS } from './fixFilter';
import { isOnRoute } from './guidanceState';
import type { GuidanceSession } from './session';
import { getBearingAt, getPositionAt } from './track';

/** The camera takes this long to reach each target, which is the time between two fixes. */
export const CAMERA_TRANSITION_S = 1;
const STANDING_ZOOM = 16.6;
const HIGHWAY_ZOOM = 14.6;
const HIGHWAY_ZOOM_SPEED_MPS = 29;
/** In the last seconds before a maneuver the camera closes in, so that the junction can be read. */
const CLOSE_IN_S = 20;
const MANEUVER_ZOOM = 16;
/** The course is averaged over this much road on either side, so that bends turn the map smoothly. */
const COURSE_WINDOW_M = 15;

export interface FollowCamera {
  center: LatLng;
  bearing: number;
  zoom: number;
}

function getZoom(session: GuidanceSession, speedMps: number): number {
  const speedFraction = Math.min(1, speedMps / HIGHWAY_ZOOM_SPEED_MPS);
  const cruiseZoom = STANDING_ZOOM + (HIGHWAY_ZOOM - STANDING_ZOOM) * speedFraction;
  if (cruiseZoom >= MANEUVER_ZOOM) return cruiseZoom;
  const nearness = Math.max(0, 1 - getDistanceToStepM(session) / (speedMps * CLOSE_IN_S));
  return cruiseZoom + (MANEUVER_ZOOM - cruiseZoom) * nearness;
}

/** Where the vehicle will be when the camera's transition ends, course up. */
export function getFollowCamera(session: GuidanceSession): FollowCamera {
  const { state, context } = session;
  const { track, legs } = context.plan;
  const isMoving =
    state.speedMps >= MOVING_SPEED_MPS && state.signal !== 'lost' && state.status === 'driving';
  const speedMps = isMoving ? state.speedMps : 0;
  const zoom = getZoom(session, speedMps);
  const leadM = speedMps * CAMERA_TRANSITION_S;

  if (state.fix !== null && !isOnRoute(state)) {
    const bearing = state.headingDeg ?? getBearingAt(track, state.progressM);
    return { center: movePoint(state.fix, bearing, leadM), bearing, zoom };
  }
  const { startM, endM } = legs[state.legIndex];
  const alongM = Math.min(endM, state.progressM + leadM);
  const bearing = getBearingDeg(
    getPositionAt(track, Math.max(startM, alongM - COURSE_WINDOW_M)),
    getPositionAt(track, Math.min(endM, alongM + COURSE_WINDOW_M)),
  );
  return { center: getPositionAt(track, alongM), bearing, zoom };
}
