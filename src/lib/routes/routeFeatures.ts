import type { Feature, LineString } from 'geojson';

import { type BoundingBox, getBoundingBox, type LatLng } from '@/lib/geo/geometry';
import { decodePolyline } from '@/lib/geo/polyline';
import { convertToLngLat, createFeatureCollection, createPointFeature } from '@/lib/map/features';
import type { UnitSystem } from '@/lib/units';

import { formatRestrictionSign } from './describeRoute';
import { getRouteVertices } from './routeVertices';
import type { Restriction, Route } from './types';

function createLineFeature(kind: string, points: readonly LatLng[]): Feature<LineString> {
  const coordinates = points.map(convertToLngLat);
  return { type: 'Feature', properties: { kind }, geometry: { type: 'LineString', coordinates } };
}

/** The routes' lines, the stretches that carry a warning and, optionally, a car's shorter ways. */
export function createRouteLineFeatures(routes: readonly Route[], includesCarRoutes = true) {
  return createFeatureCollection(
    routes.flatMap((route) => {
      const { warningDetails, carRoutes } = route;
      const points = getRouteVertices(route);
      return [
        ...(includesCarRoutes ? carRoutes : []).map((carRoute) =>
          createLineFeature('car', decodePolyline(carRoute.polyline)),
        ),
        createLineFeature('route', points),
        ...warningDetails
          .filter(({ startIndex, endIndex }) => endIndex > startIndex)
          .map(({ startIndex, endIndex }) =>
            createLineFeature('warning', points.slice(startIndex, endIndex + 1)),
          ),
      ];
    }),
  );
}

/** One stop is a pin, two are an origin and a pin, and more are numbered from 1. */
export function createStopFeatures(stops: readonly LatLng[], isNumbered = stops.length > 2) {
  return createFeatureCollection(
    stops.map((stop, index) => {
      const image = index === stops.length - 1 ? 'destination' : 'origin';
      return createPointFeature(
        stop,
        isNumbered
          ? { index, image: 'stop', number: `${index + 1}` }
          : { index, image, number: '' },
      );
    }),
  );
}

/** For the layers of `createSignLayers`. */
export function createSignFeatures(restrictions: readonly Restriction[], unitSystem: UnitSystem) {
  return createFeatureCollection(
    restrictions.map((restriction, index) =>
      createPointFeature(restriction, {
        index,
        label: formatRestrictionSign(restriction, unitSystem),
      }),
    ),
  );
}

/** Includes what the route avoids, so that the reason for a detour is in view. */
export function getRouteBounds(route: Route): BoundingBox {
  return getBoundingBox([...getRouteVertices(route), ...route.stops, ...route.avoidedRestrictions]);
}
