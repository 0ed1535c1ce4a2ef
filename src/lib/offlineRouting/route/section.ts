import type { LatLng } from '@/lib/geo/geometry';

import type { Maneuver, Route } from '../types';

/** A leg or a part of one. Indexes point into its own `points`. */
export interface RouteSection extends Pick<
  Route,
  'maneuvers' | 'speedLimits' | 'tunnels' | 'warningDetails' | 'routeRestrictions'
> {
  points: LatLng[];
}

type IndexedLists = Omit<RouteSection, 'points'>;

export function sumManeuvers(maneuvers: Maneuver[], field: 'distanceM' | 'durationS'): number {
  return maneuvers.reduce((total, maneuver) => total + maneuver[field], 0);
}

/** Applies `mapIndex` to every index of the lists. */
function mapIndexes(lists: IndexedLists, mapIndex: (index: number) => number): IndexedLists {
  const mapPoint = <T extends { shapeIndex: number }>(item: T): T => ({
    ...item,
    shapeIndex: mapIndex(item.shapeIndex),
  });
  const mapSpan = <T extends { startIndex: number; endIndex: number }>(item: T): T => ({
    ...item,
    startIndex: mapIndex(item.startIndex),
    endIndex: mapIndex(item.endIndex),
  });
  return {
    maneuvers: lists.maneuvers.map(mapPoint),
    routeRestrictions: lists.routeRestrictions.map(mapPoint),
    speedLimits: lists.speedLimits.map(mapSpan),
    tunnels: lists.tunnels.map(mapSpan),
    warningDetails: lists.warningDetails.map(mapSpan),
  };
}

/** The part of `section` between two of its vertices. */
export function sliceSection(section: RouteSection, first: number, last: number): RouteSection {
  const isInside = ({ shapeIndex }: { shapeIndex: number }) =>
    shapeIndex >= first && shapeIndex <= last;
  const overlaps = ({ startIndex, endIndex }: { startIndex: number; endIndex: number }) =>
    startIndex <= last && (endIndex > first || startIndex >= first);
  const lists = {
    maneuvers: section.maneuvers.filter(isInside),
    routeRestrictions: section.routeRestrictions.filter(isInside),
    speedLimits: section.speedLimits.filter(overlaps),
    tunnels: section.tunnels.filter(overlaps),
    warningDetails: section.warningDetails.filter(overlaps),
  };
  return {
    points: section.points.slice(first, last + 1),
    ...mapIndexes(lists, (index) => Math.max(index - first, 0)),
  };
}

export function concatSections(first: RouteSection, second: RouteSection): RouteSection {
  const shifted = mapIndexes(second, (index) => index + first.points.length);
  return {
    points: first.points.concat(second.points),
    maneuvers: first.maneuvers.concat(shifted.maneuvers),
    routeRestrictions: first.routeRestrictions.concat(shifted.routeRestrictions),
    speedLimits: first.speedLimits.concat(shifted.speedLimits),
    tunnels: first.tunnels.concat(shifted.tunnels),
    warningDetails: first.warningDetails.concat(shifted.warningDetails),
  };
}
