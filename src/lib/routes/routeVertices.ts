import type { LatLng } from '@/lib/geo/geometry';
import { decodePolyline } from '@/lib/geo/polyline';

import type { Route } from './types';

const verticesByRoute = new WeakMap<object, readonly LatLng[]>();

/** The decoded polyline. It is cached, because the preview, the map and guidance all need it. */
export function getRouteVertices(route: Pick<Route, 'polyline'>): readonly LatLng[] {
  const vertices = verticesByRoute.get(route) ?? decodePolyline(route.polyline);
  verticesByRoute.set(route, vertices);
  return vertices;
}
