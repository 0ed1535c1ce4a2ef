import { getBearingDeg, getDistanceM, movePoint, type LatLng } from '../geo/geometry';
import { getRouteVertices } from '../routes/routeVertices';
import type { RoutedLeg } from './tripLegs';

export type DrivingMeasure = 'distanceM' | 'durationS';

export function getLegManeuvers({ section, sectionLegIndex }: RoutedLeg) {
  const { startIndex, endIndex } = section.legs[sectionLegIndex];
  return section.maneuvers.filter(
    ({ shapeIndex }) => shapeIndex >= startIndex && shapeIndex <= endIndex,
  );
}

function findPointAtDistance(points: readonly LatLng[], distanceM: number): LatLng {
  let remainingM = distanceM;
  for (let index = 1; index < points.length; index++) {
    const [from, to] = [points[index - 1], points[index]];
    const segmentM = getDistanceM(from, to);
    if (remainingM < segmentM) return movePoint(from, getBearingDeg(from, to), remainingM);
    remainingM -= segmentM;
  }
  return points[points.length - 1];
}

/** The point reached after driving `amount` on a leg. Speed is constant between two maneuvers. */
export function findPointOnLeg(leg: RoutedLeg, measure: DrivingMeasure, amount: number): LatLng {
  const { endIndex } = leg.section.legs[leg.sectionLegIndex];
  const points = getRouteVertices(leg.section);
  let remainingAmount = amount;
  for (const maneuver of getLegManeuvers(leg)) {
    if (remainingAmount < maneuver[measure]) {
      const distanceM = (maneuver.distanceM * remainingAmount) / maneuver[measure];
      return findPointAtDistance(points.slice(maneuver.shapeIndex, endIndex + 1), distanceM);
    }
    remainingAmount -= maneuver[measure];
  }
  return points[endIndex];
}
