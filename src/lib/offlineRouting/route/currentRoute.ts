/** The route being driven: which of its parts the request's vehicle may keep, and where to rejoin. */
import { getBearingDeg, getDistanceM, getTurnAngleDeg, type LatLng } from '@/lib/geo/geometry';
import { encodePolyline } from '@/lib/geo/polyline';
import { getRouteVertices } from '@/lib/routes/routeVertices';

import { convertLatToUnits, convertLngToUnits, ROUNDABOUT } from '../graph/format';
import { measureLengthM, projectOntoLine } from '../graph/lines';
import type { RoadTile } from '../graph/roadTile';
import { findRouteViolations } from '../restrictions';
import type { Exclusion } from '../search/costing';
import type { RouteJoin } from '../search/pathQuery';
import { getFlags, type PathStep, startsAtBorder } from '../search/pathStep';
import type { ExcludedPoint, Route, RouteRequest, RouteWarning, Stop } from '../types';
import { concatSections, type RouteSection, sliceSection, sumManeuvers } from './section';

export interface RouteProgress {
  route: Route;
  /** The last vertex of `route` that the driver passed. */
  shapeIndex: number;
}

/** A reroute that meets none of these vertices goes all the way to the stop. */
const JOIN_WINDOW_VERTEX_COUNT = 800;
/** A shorter edge can lie inside a junction, whose maneuver the route announces before it. */
const MIN_JOIN_EDGE_LENGTH_M = 40;
const SAME_POSITION_DISTANCE_M = 1;
const EXCLUSION_DISTANCE_M = 25;
const EXCLUSION_PREFILTER_DEG = 0.001;
const POSITION_KEY_FACTOR = 2 ** 15;
/** In a polyline, a character below this one ends a value. */
const FIRST_CONTINUATION_CODE = 95;

export class CurrentRoute {
  readonly route: Route;
  /** The route's limits that the vehicle exceeds. They hold even where a pack is too old to know them. */
  readonly exclusions: Exclusion[];
  private readonly section: RouteSection;
  private readonly shapeIndex: number;
  /** The segments ahead that may not be driven, by their first vertex. */
  private readonly closedIndexes: number[];

  constructor({ route, shapeIndex }: RouteProgress, request: RouteRequest) {
    const points = [...getRouteVertices(route)];
    const violations = findRouteViolations(route, request).filter(
      (violation) => violation.shapeIndex >= shapeIndex,
    );
    this.route = route;
    this.shapeIndex = shapeIndex;
    this.section = { ...route, points };
    this.exclusions = violations.map((violation) => createExclusion(violation, points));
    this.closedIndexes = [
      ...violations.map((violation) => violation.shapeIndex),
      ...(request.excludedPoints ?? []).flatMap((point) =>
        findSegmentsAt(point, points, shapeIndex),
      ),
    ];
  }

  /** A later leg between the same two stops, if the vehicle may drive all of it. */
  findLeg(origin: Stop, destination: Stop): RouteSection | null {
    const { legs, stops } = this.route;
    const leg = legs.find(
      (candidate, index) =>
        candidate.startIndex >= this.shapeIndex &&
        isSamePosition(stops[index], origin) &&
        isSamePosition(stops[index + 1], destination) &&
        this.findFirstOpenIndex(candidate.startIndex, candidate.endIndex) === candidate.startIndex,
    );
    return leg ? sliceSection(this.section, leg.startIndex, leg.endIndex) : null;
  }

  /** A test for steps that drive the current leg, if that leg ends at `destination`. */
  createJoinFinder(destination: Stop): ((step: PathStep) => RouteJoin | null) | undefined {
    const legIndex = this.findLegIndex(this.shapeIndex);
    if (legIndex < 0 || !isSamePosition(this.route.stops[legIndex + 1], destination)) return;
    const { points } = this.section;
    const { endIndex } = this.route.legs[legIndex];
    const firstIndex = this.findFirstOpenIndex(this.shapeIndex, endIndex);
    const indexesByPosition = new Map<number, number>();
    const windowEnd = Math.min(endIndex, firstIndex + JOIN_WINDOW_VERTEX_COUNT);
    for (let index = firstIndex; index < windowEnd; index++) {
      const { lat, lng } = points[index];
      indexesByPosition.set(getPositionKey(convertLngToUnits(lng), convertLatToUnits(lat)), index);
    }
    const findVertex = (tile: RoadTile, node: number) => {
      const x = tile.originX + tile.nodeX[node];
      const y = tile.originY + tile.nodeY[node];
      const index = indexesByPosition.get(getPositionKey(x, y)) ?? -1;
      const isExact =
        index >= 0 &&
        convertLngToUnits(points[index].lng) === x &&
        convertLatToUnits(points[index].lat) === y;
      return isExact && !tile.isBorderNode(node) ? index : -1;
    };

    return (step) => {
      const shapeIndex = findVertex(step.tile, step.tile.startNodes[step.edge ^ 1]);
      if (shapeIndex < 0 || getFlags(step) & ROUNDABOUT) return null;
      const { firstStep, lengthM } = findWholeEdge(step);
      const startIndex = findVertex(firstStep.tile, firstStep.tile.startNodes[firstStep.edge]);
      if (startIndex < 0 || startIndex >= shapeIndex || lengthM < MIN_JOIN_EDGE_LENGTH_M)
        return null;
      const routeLengthM = measureLengthM(points.slice(startIndex, shapeIndex + 1));
      if (Math.abs(routeLengthM - lengthM) > 2 + lengthM / 100) return null;
      const { durationS, laterManeuvers } = this.measureRemainder(shapeIndex);
      return {
        shapeIndex,
        remainingDurationS: durationS + sumManeuvers(laterManeuvers, 'durationS'),
      };
    };
  }

  /** Continues `head`, which ends at the route's vertex `shapeIndex`, to the end of that leg. */
  spliceLeg(head: RouteSection, shapeIndex: number): RouteSection {
    const { distanceM, durationS } = this.measureRemainder(shapeIndex);
    const maneuvers = head.maneuvers.map((maneuver, index) =>
      index < head.maneuvers.length - 1
        ? maneuver
        : {
            ...maneuver,
            distanceM: maneuver.distanceM + distanceM,
            durationS: maneuver.durationS + durationS,
          },
    );
    const { endIndex } = this.route.legs[this.findLegIndex(shapeIndex)];
    const tail = sliceSection(this.section, shapeIndex, endIndex);
    const leg = concatSections({ ...head, maneuvers, points: head.points.slice(0, -1) }, tail);
    return { ...leg, warningDetails: mergeSplitWarnings(leg, head.warningDetails.length) };
  }

  /** Encodes `points`, and copies the text of the vertices with which this route ends too. */
  encodePolyline(points: LatLng[]): string {
    const { polyline } = this.route;
    const ownPoints = this.section.points;
    let sharedCount = 0;
    while (
      sharedCount < points.length &&
      points[points.length - 1 - sharedCount] === ownPoints[ownPoints.length - 1 - sharedCount]
    ) {
      sharedCount++;
    }
    // Each vertex is stored relative to the one before, so the first shared one is encoded anew.
    const copiedCount = Math.max(sharedCount - 1, 0);
    let offset = 0;
    for (let valueCount = 2 * (ownPoints.length - copiedCount); valueCount > 0; offset++) {
      if (polyline.charCodeAt(offset) < FIRST_CONTINUATION_CODE) valueCount--;
    }
    return encodePolyline(points.slice(0, points.length - copiedCount)) + polyline.slice(offset);
  }

  private findLegIndex(shapeIndex: number): number {
    return this.route.legs.findIndex((leg) => leg.endIndex >= shapeIndex);
  }

  /** The first vertex from which the route is open up to `endIndex`. */
  private findFirstOpenIndex(startIndex: number, endIndex: number): number {
    const closedIndexes = this.closedIndexes.filter((index) => index <= endIndex);
    return Math.max(startIndex, ...closedIndexes.map((index) => index + 1));
  }

  /** The distance and time from a vertex to the next maneuver, and the leg's maneuvers from there. */
  private measureRemainder(shapeIndex: number) {
    const { maneuvers, points } = this.section;
    const { endIndex } = this.route.legs[this.findLegIndex(shapeIndex)];
    const nextIndex = maneuvers.findIndex((maneuver) => maneuver.shapeIndex >= shapeIndex);
    const current = maneuvers[nextIndex - 1];
    const distanceM = measureLengthM(points.slice(shapeIndex, maneuvers[nextIndex].shapeIndex + 1));
    return {
      distanceM: Math.round(distanceM),
      durationS: Math.round((current.durationS * distanceM) / Math.max(current.distanceM, 1)),
      laterManeuvers: maneuvers.slice(nextIndex).filter((later) => later.shapeIndex <= endIndex),
    };
  }
}

function isSamePosition(first: LatLng, second: LatLng): boolean {
  return getDistanceM(first, second) < SAME_POSITION_DISTANCE_M;
}

/** A small integer, which repeats every third of a degree. */
function getPositionKey(x: number, y: number): number {
  return (x % POSITION_KEY_FACTOR) * POSITION_KEY_FACTOR + (y % POSITION_KEY_FACTOR);
}

/** Follows `step` back across tile borders to the junction at which its edge starts. */
function findWholeEdge(step: PathStep) {
  let firstStep = step;
  let lengthM = step.endM - step.startM;
  while (firstStep.previous && startsAtBorder(firstStep)) {
    firstStep = firstStep.previous;
    lengthM += firstStep.endM - firstStep.startM;
  }
  return { firstStep, lengthM };
}

function createExclusion(
  { shapeIndex, ...restriction }: Route['routeRestrictions'][number],
  points: LatLng[],
): Exclusion {
  const start = points[shapeIndex];
  const end = points[shapeIndex + 1] ?? start;
  // A stretch is positioned at its first vertex, where other roads meet it.
  const position = isSamePosition(restriction, start)
    ? { lat: (start.lat + end.lat) / 2, lng: (start.lng + end.lng) / 2 }
    : { lat: restriction.lat, lng: restriction.lng };
  return { ...position, headingDeg: getBearingDeg(start, end), restriction };
}

function findSegmentsAt(point: ExcludedPoint, points: LatLng[], firstIndex: number): number[] {
  const indexes = [];
  for (let index = firstIndex; index < points.length - 1; index++) {
    const start = points[index];
    const end = points[index + 1];
    const latReach = Math.abs(end.lat - start.lat) + EXCLUSION_PREFILTER_DEG;
    if (Math.abs(point.lat - start.lat) > latReach) continue;
    const { distanceM, bearingDeg } = projectOntoLine([start, end], point);
    const angleDeg = Math.abs(getTurnAngleDeg(bearingDeg, point.headingDeg ?? bearingDeg));
    if (distanceM <= EXCLUSION_DISTANCE_M && angleDeg <= 90) indexes.push(index);
  }
  return indexes;
}

/** Joins the two halves of a warning that the splice cut. */
function mergeSplitWarnings({ warningDetails, points }: RouteSection, headCount: number) {
  const merged: RouteWarning[] = warningDetails.slice(0, headCount);
  for (const warning of warningDetails.slice(headCount)) {
    const index = merged.findIndex(
      (other) =>
        other.kind === warning.kind &&
        other.startIndex < other.endIndex &&
        other.endIndex === warning.startIndex,
    );
    if (index < 0) {
      merged.push(warning);
      continue;
    }
    const { endIndex } = warning;
    const lengthM = measureLengthM(points.slice(merged[index].startIndex, endIndex + 1));
    merged[index] = { ...merged[index], endIndex, distanceM: Math.round(lengthM) };
  }
  return merged;
}
