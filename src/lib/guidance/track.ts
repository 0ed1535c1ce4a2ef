import {
  getBearingDeg,
  getDistanceM,
  getTurnAngleDeg,
  type LatLng,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '@/lib/geo/geometry';

/** A polyline measured along its length. An `alongM` is a distance from its first vertex. */
export interface Track {
  vertices: readonly LatLng[];
  vertexAlongM: Float64Array;
  /** A zero-length segment repeats the bearing of the segment before it. */
  segmentBearingsDeg: Float64Array;
  lengthM: number;
}

export interface TrackProjection {
  alongM: number;
  offsetM: number;
  bearingDeg: number;
}

export function buildTrack(vertices: readonly LatLng[]): Track {
  if (vertices.length < 2) {
    throw new RangeError(`A track needs at least 2 vertices, got ${vertices.length}`);
  }
  const vertexAlongM = new Float64Array(vertices.length);
  const segmentBearingsDeg = new Float64Array(vertices.length - 1);
  let lengthM = 0;
  let bearingDeg = 0;
  for (let index = 1; index < vertices.length; index += 1) {
    const segmentLengthM = getDistanceM(vertices[index - 1], vertices[index]);
    if (segmentLengthM > 0) bearingDeg = getBearingDeg(vertices[index - 1], vertices[index]);
    lengthM += segmentLengthM;
    vertexAlongM[index] = lengthM;
    segmentBearingsDeg[index - 1] = bearingDeg;
  }
  return { vertices, vertexAlongM, segmentBearingsDeg, lengthM };
}

/** Binary search for the segment that contains `alongM`, clamped to the track. */
export function findSegmentIndex({ vertexAlongM }: Track, alongM: number): number {
  let low = 0;
  let high = vertexAlongM.length - 2;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (vertexAlongM[middle] <= alongM) low = middle;
    else high = middle - 1;
  }
  return low;
}

export function getPositionAt(track: Track, alongM: number): LatLng {
  const index = findSegmentIndex(track, alongM);
  const start = track.vertices[index];
  const end = track.vertices[index + 1];
  const startM = track.vertexAlongM[index];
  const lengthM = track.vertexAlongM[index + 1] - startM;
  const fraction = lengthM === 0 ? 0 : Math.min(1, Math.max(0, (alongM - startM) / lengthM));
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lng: start.lng + (end.lng - start.lng) * fraction,
  };
}

export function getBearingAt(track: Track, alongM: number): number {
  return track.segmentBearingsDeg[findSegmentIndex(track, alongM)];
}

/** The smaller angle between two bearings, 0 to 180. */
export function getAngleBetween(firstDeg: number, secondDeg: number): number {
  return Math.abs(getTurnAngleDeg(firstDeg, secondDeg));
}

/** Projects `position` onto the part of one segment that lies between `fromM` and `toM`. */
export function projectOntoSegment(
  track: Track,
  index: number,
  position: LatLng,
  fromM = 0,
  toM = track.lengthM,
): TrackProjection {
  const start = track.vertices[index];
  const end = track.vertices[index + 1];
  const startM = track.vertexAlongM[index];
  const lengthM = track.vertexAlongM[index + 1] - startM;
  const lngScale = Math.cos(position.lat * RADIANS_PER_DEGREE);
  const segmentX = (end.lng - start.lng) * lngScale;
  const segmentY = end.lat - start.lat;
  const pointX = (position.lng - start.lng) * lngScale;
  const pointY = position.lat - start.lat;

  let fraction = 0;
  if (lengthM > 0) {
    const unclamped = (pointX * segmentX + pointY * segmentY) / (segmentX ** 2 + segmentY ** 2);
    const minFraction = Math.max(0, (fromM - startM) / lengthM);
    const maxFraction = Math.min(1, (toM - startM) / lengthM);
    fraction = Math.min(maxFraction, Math.max(minFraction, unclamped));
  }
  return {
    alongM: startM + lengthM * fraction,
    offsetM:
      Math.hypot(pointX - segmentX * fraction, pointY - segmentY * fraction) * METERS_PER_DEGREE,
    bearingDeg: track.segmentBearingsDeg[index],
  };
}

/** The projection of `position` between `fromM` and `toM` with the lowest cost; the first on a tie. */
export function findBestProjection(
  track: Track,
  position: LatLng,
  { fromM, toM }: { fromM: number; toM: number },
  getCost: (projection: TrackProjection) => number,
): TrackProjection {
  const firstIndex = findSegmentIndex(track, fromM);
  const lastIndex = findSegmentIndex(track, toM);
  let best = projectOntoSegment(track, firstIndex, position, fromM, toM);
  let bestCost = getCost(best);
  for (let index = firstIndex + 1; index <= lastIndex; index += 1) {
    const projection = projectOntoSegment(track, index, position, fromM, toM);
    const cost = getCost(projection);
    if (cost < bestCost) {
      best = projection;
      bestCost = cost;
    }
  }
  return best;
}
