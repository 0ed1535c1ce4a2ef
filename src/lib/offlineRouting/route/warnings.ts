import { getDistanceM, type LatLng } from '@/lib/geo/geometry';

import { DEAD_END, FERRY, MOTORWAY, ROAD_CLASS_MASK, TOLL, UNPAVED } from '../graph/format';
import { isClosingRestriction } from '../restrictions';
import type { Costing } from '../search/costing';
import { getExitedZones } from '../search/pathStep';
import type { Restriction, RouteWarning } from '../types';
import { type DrivenPath, type DrivenStep, findVertexAt, getRoadLabel } from './drivenSteps';

type WarningKind = RouteWarning['kind'];

const MAX_SILENT_STOP_OFFSET_M = 100;

/** A stop that is null gets no warning about its distance from the road. */
export function buildWarnings(
  path: DrivenPath,
  costing: Costing,
  origin: LatLng | null,
  destination: LatLng | null,
): RouteWarning[] {
  const warnings: RouteWarning[] = origin ? buildStopWarning(path, origin, 0) : [];
  for (const step of path.steps) {
    // Leaving a dead end that the path entered is turning round, by a loop if not on the spot.
    if (step.isUTurn || getExitedZones(step) & DEAD_END) {
      const warning = createWarning(path, step, 'uTurn');
      warnings.push({ ...warning, endIndex: step.startIndex, distanceM: 0 });
    }
    for (const kind of findRoadWarningKinds(step, costing)) {
      addSpanWarning(warnings, createWarning(path, step, kind));
    }
    for (const { restriction, startM, endM } of costing.findSpans(step)) {
      if (!restriction) continue;
      const startIndex = findVertexAt(path, step, startM);
      addSpanWarning(warnings, {
        ...createWarning(path, step, getWarningKind(restriction)),
        ...path.points[startIndex],
        startIndex,
        endIndex: Math.min(findVertexAt(path, step, endM) + 1, step.endIndex),
        distanceM: Math.round(Math.min(endM, step.endM) - Math.max(startM, step.startM)),
        limitM: restriction.limitM,
        limitKg: restriction.limitKg,
      });
    }
  }
  return destination
    ? warnings.concat(buildStopWarning(path, destination, path.points.length - 1))
    : warnings;
}

function findRoadWarningKinds({ flags }: DrivenStep, { request }: Costing): WarningKind[] {
  const avoided = request.avoidRoadTypes ?? [];
  const kinds: WarningKind[] = [];
  if (flags & UNPAVED) kinds.push('unpaved');
  if (flags & FERRY) kinds.push('ferry');
  if (flags & TOLL && avoided.includes('tolls')) kinds.push('toll');
  if ((flags & ROAD_CLASS_MASK) === MOTORWAY && avoided.includes('highways')) kinds.push('highway');
  return kinds;
}

function getWarningKind(restriction: Restriction): WarningKind {
  // Each advisory restriction kind is also a warning kind.
  if (!isClosingRestriction(restriction)) return restriction.kind as WarningKind;
  return restriction.destinationOnly ? 'destinationOnly' : 'startsOnClosedRoad';
}

function createWarning(path: DrivenPath, step: DrivenStep, kind: WarningKind): RouteWarning {
  return {
    kind,
    legIndex: 0,
    startIndex: step.startIndex,
    endIndex: step.endIndex,
    ...path.points[step.startIndex],
    roadName: getRoadLabel(step.signs),
    distanceM: Math.round(step.endM - step.startM),
    limitM: null,
    limitKg: null,
  };
}

/** Extends the warning that `warning` continues, if there is one. */
function addSpanWarning(warnings: RouteWarning[], warning: RouteWarning): void {
  const continued = warnings.find(
    (other) =>
      other.endIndex >= warning.startIndex &&
      other.kind === warning.kind &&
      other.limitM === warning.limitM &&
      other.limitKg === warning.limitKg,
  );
  if (!continued) {
    warnings.push(warning);
  } else if (warning.endIndex > continued.endIndex) {
    continued.endIndex = warning.endIndex;
    continued.distanceM += warning.distanceM;
    continued.roadName ??= warning.roadName;
  }
}

function buildStopWarning(path: DrivenPath, stop: LatLng, index: number): RouteWarning[] {
  const distanceM = Math.round(getDistanceM(stop, path.points[index]));
  if (distanceM <= MAX_SILENT_STOP_OFFSET_M) return [];
  const warning = createWarning(path, path.steps[0], 'stopOffset');
  const { lat, lng } = stop;
  return [{ ...warning, startIndex: index, endIndex: index, lat, lng, roadName: null, distanceM }];
}
