export interface LatLng {
  lat: number;
  lng: number;
}

/** West, south, east and north, in degrees. */
export type BoundingBox = [number, number, number, number];

const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export function getDistanceM(from: LatLng, to: LatLng): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const latCosines =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(latSine ** 2 + latCosines * lngSine ** 2));
}

/** Clockwise from north, 0 to 360. A planar approximation, for points in the same region. */
export function getBearingDeg(from: LatLng, to: LatLng): number {
  const east = (to.lng - from.lng) * Math.cos(((from.lat + to.lat) / 2) * RADIANS_PER_DEGREE);
  return (Math.atan2(east, to.lat - from.lat) / RADIANS_PER_DEGREE + 360) % 360;
}

/** The turn from one bearing to another, -180 to 180. Right turns are positive. */
export function getTurnAngleDeg(fromDeg: number, toDeg: number): number {
  return ((((toDeg - fromDeg) % 360) + 540) % 360) - 180;
}

export function movePoint(from: LatLng, bearingDeg: number, distanceM: number): LatLng {
  const distanceDeg = distanceM / METERS_PER_DEGREE;
  const bearing = bearingDeg * RADIANS_PER_DEGREE;
  return {
    lat: from.lat + distanceDeg * Math.cos(bearing),
    lng: from.lng + (distanceDeg * Math.sin(bearing)) / Math.cos(from.lat * RADIANS_PER_DEGREE),
  };
}

export function getBoundingBox(points: readonly LatLng[]): BoundingBox {
  const box: BoundingBox = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lng } of points) {
    box[0] = Math.min(box[0], lng);
    box[1] = Math.min(box[1], lat);
    box[2] = Math.max(box[2], lng);
    box[3] = Math.max(box[3], lat);
  }
  return box;
}
