import {
  getBearingDeg,
  type LatLng,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '@/lib/geo/geometry';

export interface LineProjection {
  distanceM: number;
  segmentIndex: number;
  /** The share of the line's length that lies before the nearest point. */
  fraction: number;
  bearingDeg: number;
}

export function getMetersPerLngDegree(lat: number): number {
  return METERS_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Each vertex's distance along the line, on a plane at the line's middle latitude. */
export function measureOffsetsM(points: readonly LatLng[]): number[] {
  const metersPerLngDegree = getMetersPerLngDegree(points[points.length >> 1].lat);
  const offsetsM = [0];
  for (let index = 1; index < points.length; index++) {
    const east = (points[index].lng - points[index - 1].lng) * metersPerLngDegree;
    const north = (points[index].lat - points[index - 1].lat) * METERS_PER_DEGREE;
    offsetsM.push(offsetsM[index - 1] + Math.sqrt(east * east + north * north));
  }
  return offsetsM;
}

export function measureLengthM(points: readonly LatLng[]): number {
  return measureOffsetsM(points)[points.length - 1];
}

export function projectOntoLine(points: readonly LatLng[], position: LatLng): LineProjection {
  const metersPerLngDegree = getMetersPerLngDegree(position.lat);
  let nearest = { distanceM: Infinity, segmentIndex: 0, offsetM: 0 };
  let lengthM = 0;
  for (let index = 0; index < points.length - 1; index++) {
    const x = (points[index].lng - position.lng) * metersPerLngDegree;
    const y = (points[index].lat - position.lat) * METERS_PER_DEGREE;
    const east = (points[index + 1].lng - points[index].lng) * metersPerLngDegree;
    const north = (points[index + 1].lat - points[index].lat) * METERS_PER_DEGREE;
    const segmentM = Math.hypot(east, north);
    if (segmentM === 0) continue;
    const share = Math.min(Math.max(-(x * east + y * north) / segmentM ** 2, 0), 1);
    const distanceM = Math.hypot(x + share * east, y + share * north);
    if (distanceM < nearest.distanceM) {
      nearest = { distanceM, segmentIndex: index, offsetM: lengthM + share * segmentM };
    }
    lengthM += segmentM;
  }
  const { distanceM, segmentIndex, offsetM } = nearest;
  const bearingDeg = getBearingDeg(points[segmentIndex], points[segmentIndex + 1]);
  return { distanceM, segmentIndex, fraction: lengthM > 0 ? offsetM / lengthM : 0, bearingDeg };
}

/** The part of the line between two shares of its length. */
export function sliceLine(points: LatLng[], startFraction: number, endFraction: number): LatLng[] {
  const offsetsM = measureOffsetsM(points);
  const lengthM = offsetsM[points.length - 1];
  const startM = startFraction * lengthM;
  const endM = endFraction * lengthM;
  const interpolatePoint = (offsetM: number): LatLng => {
    const next = offsetsM.findIndex((vertexOffsetM) => vertexOffsetM > offsetM);
    return next < 0
      ? points[points.length - 1]
      : interpolateSegment(points, offsetsM, next, offsetM);
  };
  const innerPoints = points.filter(
    (_, index) => offsetsM[index] > startM && offsetsM[index] < endM,
  );
  return [interpolatePoint(startM), ...innerPoints, interpolatePoint(endM)];
}

/** The point at `offsetM` along the line, which lies on the segment that ends at `endIndex`. */
export function interpolateSegment(
  points: LatLng[],
  offsetsM: number[],
  endIndex: number,
  offsetM: number,
): LatLng {
  const from = points[endIndex - 1];
  const to = points[endIndex];
  const share = (offsetM - offsetsM[endIndex - 1]) / (offsetsM[endIndex] - offsetsM[endIndex - 1]);
  return {
    lat: from.lat + share * (to.lat - from.lat),
    lng: from.lng + share * (to.lng - from.lng),
  };
}
