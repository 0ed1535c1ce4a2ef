import { encodePolyline } from '@/lib/geo/polyline';

import { applyVehicleDefaults } from '../restrictions';
import type { Route, RouteRequest } from '../types';
import type { CurrentRoute } from './currentRoute';
import { formatWarning } from './instructions';
import { concatSections, type RouteSection, sumManeuvers } from './section';

/** Joins one section per leg into the shape that the server returns. */
export function assembleRoute(
  request: RouteRequest,
  sections: RouteSection[],
  fields: Pick<Route, 'id' | 'roadDataDate' | 'nearbyRestrictions'>,
  currentRoute?: CurrentRoute,
): Route {
  let startIndex = 0;
  const legs = sections.map(({ points, maneuvers }) => {
    startIndex += points.length;
    return {
      distanceM: sumManeuvers(maneuvers, 'distanceM'),
      durationS: sumManeuvers(maneuvers, 'durationS'),
      startIndex: startIndex - points.length,
      endIndex: startIndex - 1,
    };
  });
  const { points, ...lists } = sections.map(assignLegIndex).reduce(concatSections);
  return {
    ...fields,
    ...lists,
    tripId: request.tripId ?? null,
    rvId: request.rvId ?? null,
    computedAt: new Date().toISOString(),
    stops: request.stops.map(({ lat, lng, label }) => ({ lat, lng, label: label ?? '' })),
    vehicle: applyVehicleDefaults(request),
    polyline: currentRoute?.encodePolyline(points) ?? encodePolyline(points),
    distanceM: sumManeuvers(lists.maneuvers, 'distanceM'),
    durationS: sumManeuvers(lists.maneuvers, 'durationS'),
    legs,
    warnings: [...new Set(lists.warningDetails.map(formatWarning))],
    avoidedRestrictions: [],
    carRoutes: [],
  };
}

function assignLegIndex(section: RouteSection, legIndex: number): RouteSection {
  const warningDetails = section.warningDetails.map((warning) => ({ ...warning, legIndex }));
  return { ...section, warningDetails };
}
