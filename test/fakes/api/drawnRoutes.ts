import { getBearingDeg, getDistanceM, type LatLng, movePoint } from '@/lib/geo/geometry';
import { encodePolyline } from '@/lib/geo/polyline';
import type { Maneuver, Route } from '@/lib/guidance/types';

import { buildRoute } from './routes';

const ORIGIN: LatLng = { lat: 35, lng: -111 };
const VERTEX_SPACING_M = 50;

/** Metres east and north of the origin. */
export type Point = [eastM: number, northM: number];

/** A maneuver and the road after it, which runs through `points`. */
export interface DrawnStretch extends Partial<Maneuver> {
  points: Point[];
  speedMps?: number;
}

export function convertPoint([eastM, northM]: Point): LatLng {
  return movePoint(movePoint(ORIGIN, 0, northM), 90, eastM);
}

function buildManeuver(values: Partial<Maneuver>): Maneuver {
  return { ...buildRoute().maneuvers[0], roadName: null, distanceM: 0, durationS: 0, ...values };
}

function appendLine(vertices: LatLng[], end: LatLng): number {
  const start = vertices.at(-1)!;
  const lengthM = getDistanceM(start, end);
  const count = Math.max(1, Math.round(lengthM / VERTEX_SPACING_M));
  for (let index = 1; index < count; index += 1) {
    vertices.push(movePoint(start, getBearingDeg(start, end), (lengthM * index) / count));
  }
  vertices.push(end);
  return lengthM;
}

/** A route from `start` with one leg per list of stretches, and a vertex every 50 m. */
export function drawRoute(
  start: Point,
  legs: DrawnStretch[][],
  values: Partial<Route> = {},
): Route {
  const vertices: LatLng[] = [];
  const maneuvers: Maneuver[] = [];
  const routeLegs = legs.map((stretches) => {
    const leg = { startIndex: vertices.length, endIndex: 0, distanceM: 0, durationS: 0 };
    vertices.push(vertices.at(-1) ?? convertPoint(start));
    for (const { points, speedMps = 15, ...maneuver } of stretches) {
      const shapeIndex = vertices.length - 1;
      let distanceM = 0;
      for (const point of points) distanceM += appendLine(vertices, convertPoint(point));
      const durationS = distanceM / speedMps;
      maneuvers.push(buildManeuver({ ...maneuver, shapeIndex, distanceM, durationS }));
      leg.distanceM += distanceM;
      leg.durationS += durationS;
    }
    leg.endIndex = vertices.length - 1;
    maneuvers.push(
      buildManeuver({ type: 'arrive', instruction: 'Arrive.', shapeIndex: leg.endIndex }),
    );
    return leg;
  });
  const stopIndexes = [0, ...routeLegs.map((leg) => leg.endIndex)];
  return buildRoute({
    polyline: encodePolyline(vertices),
    maneuvers,
    legs: routeLegs,
    stops: stopIndexes.map((index) => ({ ...vertices[index], label: '' })),
    ...values,
  });
}

/** 2 km north on Main Street, then 2 km east on Oak Road. */
export function drawTownRoute(values: Partial<Route> = {}): Route {
  const turn: DrawnStretch = {
    type: 'right',
    instruction: 'Turn right onto Oak Road.',
    roadName: 'Oak Road',
    points: [[2000, 2000]],
  };
  return drawRoute([0, 0], [[{ roadName: 'Main Street', points: [[0, 2000]] }, turn]], values);
}

/** 10 km north on I 17, then exit 298 from the right one of three lanes. */
export function drawHighwayRoute(values: Partial<Route> = {}): Route {
  const through = { directions: ['through' as const], usable: false, activeDirection: null };
  const exit: DrawnStretch = {
    type: 'exitRight',
    instruction: 'Take exit 298 onto AZ 89A toward Sedona.',
    exitNumber: '298',
    roadRefs: ['AZ 89A'],
    toward: ['Sedona'],
    laneDetails: [
      through,
      through,
      { directions: ['through', 'slightRight'], usable: true, activeDirection: 'slightRight' },
    ],
    points: [[1000, 12_000]],
  };
  const highway: DrawnStretch = {
    instruction: 'Drive north on I 17.',
    roadRefs: ['I 17'],
    points: [[0, 10_000]],
    speedMps: 29,
  };
  return drawRoute([0, 0], [[highway, exit]], values);
}

/** North on Main Street, with a stop every 2 km. */
export function drawTripRoute(legCount: number, startNorthM = 0): Route {
  const legs = Array.from({ length: legCount }, (_, index): DrawnStretch[] => [
    { roadName: 'Main Street', points: [[0, startNorthM + 2000 * (index + 1)]] },
  ]);
  return drawRoute([0, startNorthM], legs);
}
