import { getBoundingBox, type BoundingBox, type LatLng } from '../geo/geometry';
import { getRouteVertices } from '../routes/routeVertices';
import type { Restriction, Route } from '../routes/types';
import type { LegFailure, TripRoute } from './types';

export interface RoutedLeg {
  status: 'routed';
  section: Route;
  /** The leg's index in `section.legs`. */
  sectionLegIndex: number;
  distanceM: number;
  durationS: number;
}

export type TripLeg = RoutedLeg | { status: 'failed'; failure: LegFailure } | { status: 'pending' };

export interface DrivingTotals {
  distanceM: number;
  durationS: number;
  /** False while any leg is pending or failed: the figures then cover the other legs. */
  isComplete: boolean;
}

export function getPositionsKey(positions: readonly LatLng[]): string {
  return positions.map(({ lat, lng }) => `(${lat},${lng})`).join('');
}

/**
 * One leg per pair of consecutive stops. Legs are matched by position, so a `tripRoute` from
 * before an edit still serves the legs that the edit left alone, and never a changed one.
 */
export function getTripLegs(stops: readonly LatLng[], tripRoute: TripRoute | undefined): TripLeg[] {
  const legsByKey = new Map<string, TripLeg>();
  for (const section of tripRoute?.sections ?? []) {
    section.legs.forEach(({ distanceM, durationS }, sectionLegIndex) => {
      const key = getPositionsKey(section.stops.slice(sectionLegIndex, sectionLegIndex + 2));
      legsByKey.set(key, { status: 'routed', section, sectionLegIndex, distanceM, durationS });
    });
  }
  for (const failure of tripRoute?.failures ?? []) {
    legsByKey.set(getPositionsKey([failure.origin, failure.destination]), {
      status: 'failed',
      failure,
    });
  }
  return stops
    .slice(1)
    .map(
      (stop, index) =>
        legsByKey.get(getPositionsKey([stops[index], stop])) ?? { status: 'pending' },
    );
}

/** The sections that follow `stops` throughout. A section from before an edit may not. */
export function getCurrentSections(
  stops: readonly LatLng[],
  tripRoute: TripRoute | undefined,
): Route[] {
  const stopsKey = getPositionsKey(stops);
  return (tripRoute?.sections ?? []).filter((section) =>
    stopsKey.includes(getPositionsKey(section.stops)),
  );
}

/** The route through exactly these stops, or null. */
export function getCompleteRoute(
  stops: readonly LatLng[],
  tripRoute: TripRoute | undefined,
): Route | null {
  const sections = getCurrentSections(stops, tripRoute);
  return sections.find((section) => section.stops.length === stops.length) ?? null;
}

export function sumLegs(legs: readonly TripLeg[]): DrivingTotals {
  const routedLegs = legs.filter((leg) => leg.status === 'routed');
  return {
    distanceM: routedLegs.reduce((total, leg) => total + leg.distanceM, 0),
    durationS: routedLegs.reduce((total, leg) => total + leg.durationS, 0),
    isComplete: routedLegs.length === legs.length,
  };
}

export function getBlockingRestrictions(legs: readonly TripLeg[]): Restriction[] {
  return legs.flatMap((leg) => (leg.status === 'failed' ? leg.failure.limitingRestrictions : []));
}

export function getTripBounds(
  stops: readonly LatLng[],
  sections: readonly Route[],
): BoundingBox | null {
  const points = sections.flatMap(getRouteVertices).concat(stops);
  return points.length === 0 ? null : getBoundingBox(points);
}
