import type { LatLng } from '@/lib/geo/geometry';

const COORDINATE_PAIR_PATTERN = /^\s*(-?\d{1,2}\.\d+)\s*[,\s]\s*(-?\d{1,3}\.\d+)\s*$/;

export function formatCoordinates({ lat, lng }: LatLng): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** Returns null unless both values are numbers within their ranges. */
export function parsePositionParameters(parameters: { lat?: string; lng?: string }): LatLng | null {
  const lat = Number(parameters.lat || NaN);
  const lng = Number(parameters.lng || NaN);
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

/** Reads decimal degrees, latitude first, as campground listings give them. */
export function parseCoordinates(text: string): LatLng | null {
  const [, lat, lng] = COORDINATE_PAIR_PATTERN.exec(text) ?? [];
  return parsePositionParameters({ lat, lng });
}
