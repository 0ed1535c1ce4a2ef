import { decode, encode } from '@mapbox/polyline';

import type { LatLng } from './geometry';

const PRECISION = 6;

export function decodePolyline(polyline: string): LatLng[] {
  return decode(polyline, PRECISION).map(([lat, lng]) => ({ lat, lng }));
}

export function encodePolyline(points: readonly LatLng[]): string {
  return encode(
    points.map(({ lat, lng }) => [lat, lng]),
    PRECISION,
  );
}
