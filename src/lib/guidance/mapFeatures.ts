import type { Feature, FeatureCollection } from 'geojson';

import { getDistanceM } from '@/lib/geo/geometry';
import { convertToLngLat, createFeatureCollection, createPointFeature } from '@/lib/map/features';
import type { OverlayLayer } from '@/lib/services/map';

import type { GuidanceContext } from './guidanceState';
import { isArrival, type Step } from './routePlan';
import { getBearingAt, getPositionAt, sliceTrack, type Track } from './track';
import type { Restriction } from './types';

/** How much of the route the maneuver arrow covers on either side of the junction. */
const ARROW_ARM_M = 45;
const ARROW_MIN_ZOOM = 14.5;
const SAME_SIGN_DISTANCE_M = 200;

const ARROW_LINE = {
  type: 'line',
  minzoom: ARROW_MIN_ZOOM,
  layout: { 'line-cap': 'round', 'line-join': 'round' },
} as const;

export const MANEUVER_LAYERS: OverlayLayer[] = [
  { ...ARROW_LINE, id: 'maneuver-casing', paint: { 'line-color': '#0B3D66', 'line-width': 11 } },
  { ...ARROW_LINE, id: 'maneuver-line', paint: { 'line-color': '#FFFFFF', 'line-width': 7 } },
  {
    id: 'maneuver-arrowhead',
    type: 'symbol',
    minzoom: ARROW_MIN_ZOOM,
    filter: ['has', 'bearingDeg'],
    layout: {
      'icon-image': 'maneuver-arrowhead',
      'icon-rotate': ['get', 'bearingDeg'],
      'icon-rotation-alignment': 'map',
      'icon-pitch-alignment': 'map',
      'icon-allow-overlap': true,
    },
  },
];

export const TRAFFIC_LAYERS: OverlayLayer[] = [
  {
    id: 'traffic-work-zones',
    type: 'line',
    paint: {
      'line-color': '#FF9F1C',
      'line-width': ['interpolate', ['linear'], ['zoom'], 10, 4, 16, 8],
      'line-dasharray': [2, 1],
    },
  },
  {
    id: 'traffic-alerts',
    type: 'symbol',
    filter: ['==', ['geometry-type'], 'Point'],
    layout: { 'icon-image': 'traffic-alert', 'icon-allow-overlap': true },
  },
];

function createLineFeature(track: Track, fromM: number, toM: number): Feature {
  const coordinates = sliceTrack(track, fromM, toM).map(convertToLngLat);
  return { type: 'Feature', properties: {}, geometry: { type: 'LineString', coordinates } };
}

/** An arrow along the route through the junction of `step`. */
export function createManeuverFeatures(track: Track, step: Step): FeatureCollection {
  if (isArrival(step.maneuver)) return createFeatureCollection([]);
  const tipM = step.endM + ARROW_ARM_M;
  return createFeatureCollection([
    createLineFeature(track, step.startM - ARROW_ARM_M, tipM),
    createPointFeature(getPositionAt(track, tipM), { bearingDeg: getBearingAt(track, tipM) }),
  ]);
}

/** An icon at the start of each alert, and a line along each work zone. */
export function createTrafficFeatures({ plan, hazards }: GuidanceContext): FeatureCollection {
  const alerts = hazards.filter((hazard) => hazard.type === 'traffic');
  return createFeatureCollection([
    ...alerts
      .filter(({ alert }) => alert.polyline)
      .map(({ startM, endM }) => createLineFeature(plan.track, startM, endM)),
    ...alerts.map(({ startM }) => createPointFeature(getPositionAt(plan.track, startM))),
  ]);
}

/** The restrictions on and near the route that the RV exceeds. One that is both is listed once. */
export function listExceededRestrictions({
  hazards,
  nearbyHazards,
}: GuidanceContext): Restriction[] {
  const onRoute = hazards.flatMap((hazard) =>
    hazard.type === 'restriction' ? [hazard.restriction] : [],
  );
  const isOnRoute = (nearby: Restriction) =>
    onRoute.some(
      (each) => each.kind === nearby.kind && getDistanceM(each, nearby) < SAME_SIGN_DISTANCE_M,
    );
  return [
    ...onRoute,
    ...nearbyHazards.map(({ restriction }) => restriction).filter((each) => !isOnRoute(each)),
  ];
}
