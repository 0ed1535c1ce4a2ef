import type { LatLng } from '@/lib/geo/geometry';

const COORDINATE_PAIR_PATTERN = /^\s*(-?\d{1,2}\.\d+)\s*[,\s]\s*(-?\d{1,3}\.\d+)\s*$/;

export function formatCoordinates({ lat, lng }: LatLng): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

export function isValidPosition({ lat, lng }: LatLng): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
}

/** Reads decimal degrees, latitude first, as campground listings give them. */
export function parseCoordinates(text: string): LatLng | null {
  const match = COORDINATE_PAIR_PATTERN.exec(text);
  const position = match && { lat: Number(match[1]), lng: Number(match[2]) };
  return position && isValidPosition(position) ? position : null;
}
